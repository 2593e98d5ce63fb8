import { waitFor } from '@testing-library/react-native';
import type { MockDesktopServer } from '../../dev/desktop/MockDesktopServer';
import type { Screen } from '../../dev/desktop/state/screen';
import { getCommandPaths, waitForPolls } from './launchApp';

/** Waits until the projector shows content with the `expected` fields. */
export async function expectProjected(desktop: MockDesktopServer, expected: Partial<Screen>) {
  await waitFor(() => expect(desktop.getScreen()).toMatchObject(expected), { interval: 10 });
}

export async function expectNoCommand(desktop: MockDesktopServer) {
  await waitForPolls(desktop);
  expect(getCommandPaths(desktop)).toEqual([]);
}

/** Holds every command until the returned function is called, so that no tap is confirmed. */
export function holdCommands(desktop: MockDesktopServer) {
  const faults = [
    desktop.faults.add({ type: 'hold', method: 'POST' }),
    // A held heartbeat would make the app close the socket.
    desktop.faults.add({ type: 'hold', method: 'WS', path: /^(?!heartbeat)/ }),
  ];
  return () => faults.forEach((fault) => fault.release());
}
