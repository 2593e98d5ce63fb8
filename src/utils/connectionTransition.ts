import type { ConnectionState } from '../types/connection';

const MAX_FAILED_POLL_COUNT = 2;

export interface ConnectionPhase {
  state: ConnectionState;
  failedPollCount: number;
}

export type ConnectionEvent =
  | 'settingsSaved'
  | 'statusSucceeded'
  | 'statusFailed'
  /** A request other than the poll failed with a network error. */
  | 'requestFailed'
  /** The phone reported a lost link. It is a hint, so it counts as one failed poll. */
  | 'linkLost'
  | 'reconnectRequested'
  /** The live state cannot be trusted again until a status call succeeds. */
  | 'appBackgrounded';

function createPhase(state: ConnectionState): ConnectionPhase {
  return { state, failedPollCount: 0 };
}

export function getNextConnectionPhase(
  phase: ConnectionPhase,
  event: ConnectionEvent,
): ConnectionPhase {
  const { state } = phase;
  if (state === 'unconfigured') {
    return event === 'settingsSaved' ? createPhase('connecting') : phase;
  }
  switch (event) {
    case 'settingsSaved':
      return createPhase('connecting');
    case 'statusSucceeded':
      return createPhase('online');
    case 'statusFailed': {
      const failedPollCount = phase.failedPollCount + 1;
      const isTolerated = state === 'online' && failedPollCount < MAX_FAILED_POLL_COUNT;
      return isTolerated ? { state, failedPollCount } : createPhase('offline');
    }
    case 'requestFailed':
      return state === 'online' ? createPhase('offline') : phase;
    case 'linkLost':
      return state === 'online' ? { state, failedPollCount: MAX_FAILED_POLL_COUNT - 1 } : phase;
    case 'reconnectRequested':
      return state === 'offline' ? createPhase('connecting') : phase;
    case 'appBackgrounded':
      return state === 'online' ? createPhase('connecting') : phase;
  }
}
