import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { setWindowSize } from '../../support/windowSize';
import { launchSongList } from '../songs/support';
import { OFFLINE_TITLE } from './support';

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 260 } }));
}

async function launchOfflineSongList(windowHeight: number) {
  act(() => setWindowSize(390, windowHeight));
  const { desktop } = await launchSongList('revision');
  await desktop.stop();
  await screen.findByText(OFFLINE_TITLE);
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('in a low window, the offline banner is hidden while the keyboard is open', async () => {
  await launchOfflineSongList(568);

  emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen();

  emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('in a tall window, the offline banner stays while the keyboard is open', async () => {
  await launchOfflineSongList(844);

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});
