import { screen } from '@testing-library/react-native';
import { setAppState } from '../../support/appState';
import { createMockDeviceServices } from '../../support/createMockDeviceServices';
import {
  EMPTY_LIBRARY,
  launchApp,
  launchConfiguredApp,
  startDesktop,
  waitForPolls,
} from '../../support/launchApp';
import { tap, waitForButtonLabels } from '../../support/userActions';
import { launchSongList, SONG_LABELS, SONG_ROW } from '../songs/support';
import { typeAddress } from './support';

const LOCAL_NETWORK_HEADING = 'Check that Verger is allowed on your network';

async function launchWithUnreachableDesktop(deviceState = {}) {
  const desktop = await startDesktop(EMPTY_LIBRARY);
  const fault = desktop.faults.add({ type: 'refuse' });
  const device = launchApp({ device: createMockDeviceServices(deviceState) });
  await typeAddress(desktop, 'revision');
  return { desktop, device, fault };
}

/** The phone has connected to the desktop before. */
async function launchOfflineApp() {
  const desktop = await startDesktop(EMPTY_LIBRARY);
  desktop.faults.add({ type: 'refuse' });
  await launchConfiguredApp(desktop, 'revision');
  await screen.findByText('You’re offline');
  return desktop;
}

describe('the local network screen', () => {
  test('opens when a first test fails at once, and rechecks on each return', async () => {
    const { device, fault } = await launchWithUnreachableDesktop();
    await tap('Test connection');
    await screen.findByText(LOCAL_NETWORK_HEADING);
    await tap('Open Settings');
    expect(device.openSettingsCount).toBe(1);
    setAppState('active');
    await screen.findByText('Still can’t reach the computer');

    fault.remove();
    setAppState('active');

    expect(await screen.findByText('Version 3.2.0')).toBeOnTheScreen();
    expect(screen.queryByText(LOCAL_NETWORK_HEADING)).not.toBeOnTheScreen();
  });

  test('opens when a first saved address fails, and closes once a retry connects', async () => {
    const { desktop, fault } = await launchWithUnreachableDesktop();
    await tap('Save');
    await screen.findByText(LOCAL_NETWORK_HEADING);

    fault.remove();

    await screen.findByText('Nothing on screen.');
    await waitForPolls(desktop);
    expect(screen.queryByText(LOCAL_NETWORK_HEADING)).not.toBeOnTheScreen();
  });

  test('stays closed without Wi-Fi, where Can’t connect? still leads to it', async () => {
    await launchWithUnreachableDesktop({ localIpAddress: null });
    await tap('Test connection');
    await screen.findByText(/^Can’t reach the computer/);

    await tap('Can’t connect?');
    await tap('Local network access');

    expect(await screen.findByText(LOCAL_NETWORK_HEADING)).toBeOnTheScreen();
  });

  test('stays closed for a computer that connected before', async () => {
    await waitForPolls(await launchOfflineApp());

    expect(screen.queryByText(LOCAL_NETWORK_HEADING)).not.toBeOnTheScreen();
  });

  test('returns to the screen that it was opened from once a retry connects', async () => {
    const { desktop } = await launchSongList('revision');
    await waitForButtonLabels(SONG_ROW, SONG_LABELS);
    await desktop.stop();
    await tap('Can’t connect?');
    await tap('Local network access');
    await screen.findByText(LOCAL_NETWORK_HEADING);

    await desktop.start();

    await waitForButtonLabels(SONG_ROW, SONG_LABELS);
  });
});

test('the offline banner leads to every cause', async () => {
  await launchOfflineApp();

  await tap('Can’t connect?');

  for (const cause of [/server is switched off/, /on guest Wi-Fi/, /has changed/, /^A firewall/]) {
    expect(screen.getByText(cause)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Local network access')).toBeOnTheScreen();
});
