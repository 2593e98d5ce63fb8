import { screen, waitFor } from '@testing-library/react-native';
import { colors } from '../../../src/theme/colors';
import { setAppState } from '../../support/appState';
import {
  EMPTY_LIBRARY,
  getCommandPaths,
  launchApp,
  launchConfiguredApp,
  launchConnectedApp,
  PROTOCOLS,
  startDesktop,
  waitForPolls,
} from '../../support/launchApp';
import { waitForStoredText } from '../../support/storedText';
import {
  findButton,
  findConnectedStatus,
  findNowShowing,
  tap,
  typeSearch,
  waitForButtonLabels,
  waitUntilOnline,
} from '../../support/userActions';
import { launchSongList, SONG_ROW, SONGS } from '../songs/support';
import { fireManualTimers, MANUAL_DELAY_MS, OFFLINE_TITLE } from './support';

const STATUS_ROUTE = { path: '/api/status' };

function launchHome(protocol, timing = {}) {
  return launchConnectedApp(protocol, { ...EMPTY_LIBRARY, songs: SONGS, timing });
}

/** The app retries only when the test makes it. */
async function launchOfflineHome(protocol) {
  const app = await launchHome(protocol, { retryIntervalMs: MANUAL_DELAY_MS });
  await app.desktop.stop();
  await screen.findByText(OFFLINE_TITLE);
  await app.desktop.start();
  return app;
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('the banner stays through an automatic retry, and goes when it succeeds', async () => {
    const { desktop } = await launchOfflineHome(protocol);
    const banner = screen.getByText(OFFLINE_TITLE);
    const hold = desktop.faults.add({ type: 'hold', ...STATUS_ROUTE });

    fireManualTimers();
    await hold.matched;

    expect(banner).toBeOnTheScreen();
    expect(await findButton('Reconnect')).not.toBeBusy();
    expect(screen.queryByText('Connecting…')).not.toBeOnTheScreen();
    hold.release();
    await findConnectedStatus();
    expect(banner).not.toBeOnTheScreen();
  });

  test('regained Wi-Fi reconnects without waiting for the retry', async () => {
    const { device } = await launchOfflineHome(protocol);

    device.setNetworkConnected(true);

    expect(await findConnectedStatus()).toBeOnTheScreen();
  });

  test('the background has no poll or socket, and the foreground catches up at once', async () => {
    const { desktop } = await launchHome(protocol, { pollIntervalMs: MANUAL_DELAY_MS });

    setAppState('background');
    await waitFor(() => expect(desktop.getOpenSocketCount()).toBe(0));
    expect(fireManualTimers()).toBe(0);
    desktop.operator.showSong('Beta');
    setAppState('active');

    expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen();
    expect(await findNowShowing('Beta')).toBeOnTheScreen();
    expect(getCommandPaths(desktop)).toEqual([]);
  });

  test('a tap as Wi-Fi drops shows the failure, and nothing is sent after it returns', async () => {
    const { desktop, device } = await launchSongList(protocol);
    await tap(/^2, Beta/);
    await findButton(/^Verse 2/);
    const stall = desktop.faults.add({ type: 'stall', path: '/api/project', once: true });

    await tap(/^Verse 2/);
    await stall.matched;
    await desktop.stop();
    device.setNetworkConnected(false);

    expect(await screen.findByText(/^The computer didn’t confirm that/)).toBeOnTheScreen();
    await screen.findByText(OFFLINE_TITLE);
    await desktop.start();
    device.setNetworkConnected(true);
    await findButton('Verse 2, Second verse of Beta in Hymnal');
    await waitForPolls(desktop);
    expect(getCommandPaths(desktop)).toEqual(['/api/project']);
    expect(desktop.getScreen()).toBeNull();
  });

  test('a relaunch while offline lists the saved songs with their songbooks', async () => {
    const { desktop, device } = await launchHome(protocol);
    await waitForStoredText('Gamma');
    await waitForPolls(desktop);
    screen.unmount();
    await desktop.stop();

    launchApp({ device });
    await screen.findByText(OFFLINE_TITLE);
    await tap('Songs');
    await typeSearch('gam');

    await waitForButtonLabels(SONG_ROW, ['3, Gamma, Gospel']);
    expect(screen.getByText('Saved just now')).toBeOnTheScreen();
  });
});

test('Reconnect turns the grey indicator green', async () => {
  await launchOfflineHome('revision');
  const onlineStyle = { backgroundColor: colors.onlineIndicator };
  expect(screen.getByTestId('connection-indicator')).not.toHaveStyle(onlineStyle);

  await tap('Reconnect');

  await findConnectedStatus();
  expect(screen.getByTestId('connection-indicator')).toHaveStyle(onlineStyle);
});

test('a return to the foreground reconnects without waiting for the retry', async () => {
  await launchOfflineHome('revision');

  setAppState('background');
  expect(fireManualTimers()).toBe(0);
  setAppState('active');

  expect(await findConnectedStatus()).toBeOnTheScreen();
});

test('one failed poll shows no banner, and the second does', async () => {
  const { desktop } = await launchHome('revision');
  desktop.faults.add({ type: 'refuse', ...STATUS_ROUTE, once: true });
  const secondPoll = desktop.faults.add({ type: 'hold', ...STATUS_ROUTE });

  await secondPoll.matched;
  expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen();
  await desktop.stop();

  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('a network that reports no connectivity stays online while the desktop answers', async () => {
  const { desktop, device } = await launchHome('revision');
  const indicatorText = screen.getByText(/^Connected to/);

  device.setNetworkConnected(false);
  await waitForPolls(desktop);

  expect(indicatorText).toHaveTextContent(/^Connected to/);
  expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen();
});

test('a list that was never saved asks for the computer, and loads on reconnection', async () => {
  const desktop = await startDesktop({ ...EMPTY_LIBRARY, songs: [SONGS[0]] });
  await desktop.stop();
  await launchConfiguredApp(desktop, 'companion');
  await tap('Songs');
  await screen.findByText('This needs the computer');

  await desktop.start();

  await waitUntilOnline();
  await waitForButtonLabels(SONG_ROW, ['1, Alpha, Hymnal']);
});

test('offline, nothing is marked live and every command is disabled', async () => {
  const { desktop } = await launchSongList('companion');
  desktop.operator.showSong('Alpha');
  await tap(/^1, Alpha/);
  await findButton(/^Verse 1.*, Live$/);

  await desktop.stop();

  await screen.findByText(OFFLINE_TITLE);
  expect(screen.queryByText('Live')).not.toBeOnTheScreen();
  expect(screen.queryByText('Nothing on screen.')).not.toBeOnTheScreen();
  for (const label of [/^Verse 1/, 'Add to schedule', 'Clear screen', 'Next']) {
    expect(screen.getByLabelText(label)).toBeDisabled();
  }
});
