import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setAppState } from '../../support/appState';
import { getCommandPaths, PROTOCOLS } from '../../support/launchApp';
import { expectProjected, holdCommands } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import {
  addToSchedule,
  findButton,
  findNowShowing,
  openSong,
  tap,
} from '../../support/userActions';

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('after the phone was locked, the strip shows the true position and Next continues from it', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showSong('Alpha');
    await findButton('Next');
    setAppState('background');
    desktop.operator.showSong('Beta');
    desktop.operator.step();
    desktop.operator.step();
    const firstPoll = desktop.faults.add({ type: 'hold', path: '/api/status' });

    setAppState('active');

    await firstPoll.matched;
    expect(screen.getByLabelText('Next')).toBeDisabled();
    firstPoll.release();
    await findNowShowing('Beta, Verse 2');
    expect(getCommandPaths(desktop)).toEqual([]);
    await tap('Next');
    await expectProjected(desktop, { title: 'Beta', sectionIndex: 3 });
  });

  test('a haptic confirms a command once it is on screen, and another marks a failure', async () => {
    const { desktop, device } = await launchWithSmallLibrary(protocol);
    desktop.operator.showVerse('John 1:1');
    const releaseCommands = holdCommands(desktop);

    await tap('Next');
    expect(device.playedHaptics).toEqual([]);
    releaseCommands();
    await waitFor(() => expect(device.playedHaptics).toEqual(['confirmation']));

    desktop.faults.add({ type: 'respond', status: 500, method: 'POST' });
    await tap('Next');

    await waitFor(() => expect(device.playedHaptics).toEqual(['confirmation', 'failure']));
  });
});

test('Restore does not offer an item that was replaced and cleared while the phone was locked', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  desktop.operator.showSong('Alpha');
  await findNowShowing('Alpha');
  setAppState('background');
  desktop.operator.showSlide('Sermon', 5);
  desktop.operator.clearScreen();

  setAppState('active');

  await screen.findByText('Nothing on screen.');
  expect(screen.queryByLabelText('Restore')).not.toBeOnTheScreen();
});

test('Up next follows a desktop that went on to a later row while the phone was locked', async () => {
  const { desktop } = await launchWithSmallLibrary('companion');
  await findButton('Project Sermon');
  setAppState('background');
  desktop.operator.addScheduleRow({ type: 'song', song: 'Alpha' }, 2);
  desktop.operator.showScheduleRow(2);

  setAppState('active');

  await findNowShowing('Alpha');
  expect(await findButton('Project a.jpg')).toBeOnTheScreen();
});

test('the display stays awake only while the app is online and in the foreground', async () => {
  const { desktop, device } = await launchWithSmallLibrary('revision');
  const expectAwakeCount = (count) => waitFor(() => expect(device.keepAwakeCount).toBe(count));
  await expectAwakeCount(1);

  setAppState('background');
  await expectAwakeCount(0);
  setAppState('active');
  await expectAwakeCount(1);
  await desktop.stop();

  await expectAwakeCount(0);
});

test('a screen reader hears each change of the live item once', async () => {
  const { desktop } = await launchWithSmallLibrary('companion');
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);
  await screen.findByText('Nothing on screen.');
  await screen.findByText('2 decks');
  announceMock.mockClear();

  desktop.operator.showSlide('Sermon', 1);
  await tap('Next');
  await findNowShowing('Sermon, Slide 3');
  await tap('Clear screen');
  await findButton('Restore');

  await waitFor(() =>
    expect(announceMock.mock.calls.flat()).toEqual([
      'Now showing: Sermon, Slide 2 of 7',
      'Now showing: Sermon, Slide 3 of 7',
      'Nothing on screen.',
    ]),
  );
});

test('a screen reader hears the toast of an added item', async () => {
  await launchWithSmallLibrary('revision');
  await openSong('beta', /^8, Beta/);

  await addToSchedule('Beta');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Added to schedule: Beta',
  );
});

test('the app stays online under a system dialog or the notification shade', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');

  setAppState('inactive');
  desktop.operator.showSong('Alpha');

  expect(await findNowShowing('Alpha')).toBeOnTheScreen();
});
