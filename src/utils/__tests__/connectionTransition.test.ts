import type { ConnectionState } from '../../types/connection';
import { getNextConnectionPhase, type ConnectionEvent } from '../connectionTransition';

function getStateAfter(state: ConnectionState, events: readonly ConnectionEvent[]) {
  return events.reduce(getNextConnectionPhase, { state, failedPollCount: 0 }).state;
}

test.each([
  ['unconfigured', ['settingsSaved'], 'connecting'],
  ['connecting', ['statusSucceeded'], 'online'],
  ['connecting', ['statusFailed'], 'offline'],
  ['online', ['statusFailed', 'statusFailed'], 'offline'],
  ['online', ['requestFailed'], 'offline'],
  ['online', ['linkLost', 'statusFailed'], 'offline'],
  ['online', ['appBackgrounded'], 'connecting'],
  ['online', ['settingsSaved'], 'connecting'],
  ['offline', ['reconnectRequested'], 'connecting'],
] as const)('%s followed by %j becomes %s', (state, events, expectedState) => {
  expect(getStateAfter(state, events)).toBe(expectedState);
});

test.each([
  ['online', ['statusFailed']],
  ['online', ['statusFailed', 'statusSucceeded', 'statusFailed']],
  ['online', ['linkLost', 'linkLost']],
  ['online', ['linkLost', 'statusSucceeded', 'statusFailed']],
  ['online', ['reconnectRequested']],
  ['connecting', ['requestFailed', 'linkLost', 'appBackgrounded']],
  ['offline', ['requestFailed', 'linkLost', 'appBackgrounded']],
  ['unconfigured', ['reconnectRequested', 'statusSucceeded', 'statusFailed', 'appBackgrounded']],
] as const)('%s is kept through %j', (state, events) => {
  expect(getStateAfter(state, events)).toBe(state);
});

test('the start of a poll does not reset the count of failed polls', () => {
  const events = ['statusFailed', 'reconnectRequested', 'statusFailed'] as const;
  expect(getStateAfter('online', events)).toBe('offline');
});
