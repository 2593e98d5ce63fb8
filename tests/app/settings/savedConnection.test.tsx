import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import appConfig from '../../../app.json';
import { buildSong } from '../../../dev/fixtures/builders';
import { TEST_API_KEY } from '../../../dev/fixtures/testApiKey';
import { pressAndroidBack } from '../../support/androidBack';
import {
  EMPTY_LIBRARY,
  launchApp,
  PROTOCOLS,
  startDesktop,
  waitForPolls,
} from '../../support/launchApp';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { waitForStoredText } from '../../support/storedText';
import {
  findConnectedStatus,
  findNowShowing,
  tap,
  typeInField,
  waitForButtonLabels,
  waitUntilOnline,
} from '../../support/userActions';
import { SONG_ROW } from '../songs/support';
import { getAddressFields, launchSettings, typeAddress } from './support';

const DISCARD_TITLE = 'Discard your changes?';
const STORAGE_ERROR = /^The phone couldn’t save this change/;

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a changed host shows no song or live state of the old one, and gets no key', async () => {
    const { desktop: oldDesktop } = await launchSettings(protocol, { apiKey: TEST_API_KEY });
    oldDesktop.operator.showSong('Alpha');
    await findNowShowing('Alpha');
    await waitForStoredText('Gamma');
    const songs = [buildSong({ number: '9', title: 'Omega' })];
    const desktop = await startDesktop({ ...EMPTY_LIBRARY, songs }, { host: '127.0.0.2' });
    const hold = desktop.faults.add({ type: 'hold', path: '/api/songs' });

    await typeAddress(desktop, protocol);
    await tap('Save');
    await screen.findByText('Nothing on screen.');
    await tap('Songs');
    await hold.matched;

    expect(screen.queryByText(/Alpha|Gamma|Gospel/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Restore')).not.toBeOnTheScreen();
    hold.release();
    await waitForButtonLabels(SONG_ROW, ['9, Omega, Hymnal']);
    expect(JSON.stringify(desktop.getRequests())).not.toContain(TEST_API_KEY);
    expect(oldDesktop.getOpenSocketCount()).toBe(0);
  });
});

test('About shows the version, the last connection, the desktop’s id for the phone and privacy', async () => {
  const { desktop } = await launchSettings('companion');

  const [{ headers }] = desktop.getRequests();
  expect(screen.getByText(headers['x-device-id'])).toBeOnTheScreen();
  expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
  expect(screen.getByText(/^ChurchPresenter · .*\d{4}/)).toBeOnTheScreen();
  expect(screen.getByText(/collects nothing about you/)).toBeOnTheScreen();
});

test('Forget this computer erases the settings, the key and the saved lists', async () => {
  const { desktop, device } = await launchWithSmallLibrary('companion', { apiKey: TEST_API_KEY });
  // Settings never reads the picture list, so no read drops it as another desktop's.
  await waitForStoredText('tent.jpg');
  await tap('Settings');

  await tap('Forget this computer');
  await tap('Forget');

  await screen.findByText('Connect to the church computer');
  expect(getAddressFields()).toEqual(['', '8080']);
  await waitFor(() => expect(desktop.getOpenSocketCount()).toBe(0));
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(device.secureItems.size).toBe(0);
});

test('Back asks before dropping an edit: Cancel keeps it, and Discard leaves', async () => {
  const { desktop } = await launchSettings('revision');
  await typeInField('Host', '127.0.0.9');

  await tap('Back');
  await tap('Cancel');
  expect(getAddressFields()[0]).toBe('127.0.0.9');
  await tap('Back');
  await tap('Discard');

  await findConnectedStatus();
  expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
  await tap('Settings');
  expect(getAddressFields()[0]).toBe(desktop.getHost());
});

test('saving the same address in another spelling returns to Home without a question', async () => {
  await launchSettings('revision');
  await typeInField('Host', ' 127,0,0,1');

  await tap('Save');

  await findConnectedStatus();
  expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
});

test('Android’s back button closes a dialog, then the screen, then the app', async () => {
  await launchSettings('revision');
  await tap('Forget this computer');

  // Android gives the back button to an open Modal, not to BackHandler.
  fireEvent(await screen.findByText('Forget this computer?'), 'requestClose');
  await waitFor(() => expect(screen.queryByText('Forget this computer?')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Host')).toBeOnTheScreen();
  pressAndroidBack();

  await findConnectedStatus();
  expect(pressAndroidBack()).toBe(false);
});

test('Android’s back button asks before dropping an edit', async () => {
  await launchSettings('revision');
  await typeInField('Port', '9');

  pressAndroidBack();

  expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('a failed save is reported, keeps the typed text and stays connected', async () => {
  const { desktop } = await launchSettings('revision');
  await waitForPolls(desktop);
  await typeInField('Host', '127.0.0.9');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await tap('Save');

  expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
  expect(getAddressFields()[0]).toBe('127.0.0.9');
  expect(await screen.findByText('Nothing on screen.')).toBeOnTheScreen();
});

test('a failed Forget is reported, and the next launch still connects', async () => {
  const { device } = await launchSettings('companion', { apiKey: TEST_API_KEY });
  jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await tap('Forget this computer');
  await tap('Forget');

  await screen.findByText(STORAGE_ERROR);
  await waitUntilOnline();
  screen.unmount();
  launchApp({ device });
  expect(await findConnectedStatus()).toBeOnTheScreen();
});

test('a screen that crashes offers a way back to Home, still connected', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { device } = await launchSettings('revision');
  device.cameraPermission = 'granted';
  device.deviceServices.QrScanner = () => {
    throw new Error('The camera module is missing');
  };

  await tap('Scan code');
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  await tap('Back to Home');

  expect(await findConnectedStatus()).toBeOnTheScreen();
});
