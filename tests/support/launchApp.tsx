import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { MockDesktopServer } from '../../dev/desktop/MockDesktopServer';
import type { MockDesktopOptions, Protocol } from '../../dev/desktop/options';
import { DEFAULT_TIMING } from '../../src/services/desktop/defaultTiming';
import { eraseCachedLists } from '../../src/services/storage/cachedLists';
import type { TimingSettings } from '../../src/types/connection';
import { createMockDeviceServices } from './createMockDeviceServices';
import { saveDesktopAddress } from './saveDesktopAddress';
import { findConnectedStatus } from './userActions';

export const PROTOCOLS: Protocol[] = ['revision', 'companion'];

/** Desktop options that leave out the default content, which takes time to load and render. */
export const EMPTY_LIBRARY: MockDesktopOptions = {
  songs: [],
  translations: [],
  folders: [],
  decks: [],
  schedule: [],
};

// Intervals are short. Timeouts stay long, because rendering blocks the thread that serves requests.
const TEST_TIMING: TimingSettings = {
  ...DEFAULT_TIMING,
  statusTimeoutMs: 25_000,
  requestTimeoutMs: 25_000,
  confirmationTimeoutMs: 25_000,
  pollIntervalMs: 100,
  retryIntervalMs: 200,
};

export interface LaunchOptions {
  device?: ReturnType<typeof createMockDeviceServices>;
  timing?: Partial<TimingSettings>;
}

const runningDesktops: MockDesktopServer[] = [];

configure({ asyncUtilTimeout: 40_000 });

beforeEach(() => {
  // The app runs on real timers and sockets, so its updates cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  await Promise.all(runningDesktops.splice(0).map((desktop) => desktop.stop()));
  await eraseCachedLists();
  await AsyncStorage.clear();
});

/** Starts a desktop that is stopped after the test. */
export async function startDesktop(
  options?: MockDesktopOptions,
  startOptions?: Parameters<MockDesktopServer['start']>[0],
) {
  const desktop = new MockDesktopServer(options);
  runningDesktops.push(desktop);
  await desktop.start(startOptions);
  return desktop;
}

/** Renders the whole app on whatever the phone has stored. */
export function launchApp({ device = createMockDeviceServices(), timing }: LaunchOptions = {}) {
  render(<App deviceServices={device.deviceServices} timing={{ ...TEST_TIMING, ...timing }} />);
  return device;
}

/** Renders the app with the desktop's address already saved. */
export async function launchConfiguredApp(
  desktop: MockDesktopServer,
  protocol: Protocol,
  {
    apiKey = null,
    device = createMockDeviceServices(),
    timing,
  }: LaunchOptions & { apiKey?: string | null } = {},
) {
  await saveDesktopAddress(device.deviceServices, desktop, protocol, apiKey);
  return launchApp({ device, timing });
}

/** Starts a desktop, and resolves once the app shows Home, connected to it. */
export async function launchConnectedApp(
  protocol: Protocol,
  { timing, ...desktopOptions }: MockDesktopOptions & Pick<LaunchOptions, 'timing'> = {},
) {
  const desktop = await startDesktop(desktopOptions);
  const device = await launchConfiguredApp(desktop, protocol, {
    timing,
    apiKey: desktopOptions.apiKey,
  });
  await findConnectedStatus();
  return { desktop, device };
}

/** Resolves after two more polls, by when anything that the app had queued has been sent. */
export async function waitForPolls(desktop: MockDesktopServer) {
  const getPollCount = () => desktop.getRequests({ path: '/api/status' }).length;
  const expectedCount = getPollCount() + 2;
  await waitFor(() => expect(getPollCount()).toBeGreaterThanOrEqual(expectedCount));
}

export function getCommandPaths(desktop: MockDesktopServer) {
  return desktop.getCommands().map(({ path }) => path);
}
