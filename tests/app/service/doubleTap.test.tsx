import { act, fireEvent, screen } from '@testing-library/react-native';
import { GUARD_DURATION_MS } from '../../../src/hooks/useDoubleTapGuard';
import { expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, longPress, tap, typeSearch } from '../../support/userActions';

const realSetTimeout = globalThis.setTimeout;

/** Holds the guard's timer until the returned function is called, however slow the machine is. */
function holdGuardTimer() {
  const callbacks = [];
  // Not a Jest mock, which Testing Library would take for fake timers.
  globalThis.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs === GUARD_DURATION_MS
      ? void callbacks.push(callback)
      : realSetTimeout(callback, delayMs, ...parameters);
  return () => act(() => callbacks.forEach((callback) => callback()));
}

afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
});

test('a double tap on Up next cannot project the row after it', async () => {
  const endGuard = holdGuardTimer();
  const { desktop } = await launchWithSmallLibrary('revision');

  await tap('Project Sermon');
  await expectProjected(desktop, { title: 'Sermon' });

  expect(await screen.findByLabelText('Project Notices')).toBeDisabled();
  endGuard();
  expect(screen.getByLabelText('Project Notices')).toBeEnabled();
});

test('a double tap on the range bar cannot project the verse under it', async () => {
  const endGuard = holdGuardTimer();
  await launchWithSmallLibrary('revision');
  await tap('Bible');
  await typeSearch('John 1');
  await tap('John 1');
  await longPress(/^Verse 1,/);

  await tap('Add to schedule');

  expect(screen.getByLabelText(/^Verse 5,/)).toBeDisabled();
  endGuard();
  expect(screen.getByLabelText(/^Verse 5,/)).toBeEnabled();
});

test('a double tap on Reconnect lands on the banner, not on the control that replaces it', async () => {
  const endGuard = holdGuardTimer();
  const { desktop } = await launchWithSmallLibrary('revision', {
    timing: { retryIntervalMs: 60_000 },
  });
  await desktop.stop();
  const reconnectButton = await findButton('Reconnect');
  await desktop.start();

  fireEvent.press(reconnectButton);
  await screen.findByText(/^Connected to/);

  expect(reconnectButton).toBeOnTheScreen();
  endGuard();
  expect(screen.queryByLabelText('Reconnect')).not.toBeOnTheScreen();
});
