import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DesktopClient } from '../services/desktop/DesktopClient';
import { getFailureKind } from '../services/desktop/DesktopError';
import type { TimingSettings } from '../types/connection';
import type { FailureKind } from '../types/failure';
import {
  getNextConnectionPhase,
  type ConnectionEvent,
  type ConnectionPhase,
} from '../utils/connectionTransition';

export interface ConnectionStore extends ConnectionPhase {
  /** Why the app is offline. It stays set during retries, so the banner does not flicker. */
  failure: FailureKind | null;
  isManualReconnect: boolean;
  client: DesktopClient | null;
  connect: () => void;
  reconnect: () => void;
  /** Runs the next poll or retry now. Does nothing in the background. */
  checkConnection: () => void;
  reportLinkLost: () => void;
  reportRequestFailure: (failure: FailureKind) => void;
  pausePolling: () => void;
  resumePolling: () => void;
  disconnect: () => void;
}

export function createConnectionStore(
  createClient: () => Promise<DesktopClient>,
  timing: TimingSettings,
): StoreApi<ConnectionStore> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestCheckId = 0;
  let isPaused = false;
  let linkLostAt = -Infinity;

  return createStore<ConnectionStore>((set, get) => {
    function applyEvent(event: ConnectionEvent, cause: FailureKind | null = null): void {
      const { state, failedPollCount } = getNextConnectionPhase(get(), event);
      const failure = state === 'online' ? null : (cause ?? get().failure);
      const isManualReconnect = state === 'connecting' && get().isManualReconnect;
      set({ state, failedPollCount, failure, isManualReconnect });
    }

    /** Cancels the scheduled check and discards the result of a running one. */
    function cancelCheck(): void {
      clearTimeout(timer);
      latestCheckId += 1;
    }

    function scheduleCheck(elapsedMs: number): void {
      cancelCheck();
      const isOnline = get().state === 'online';
      if (!isOnline) get().client?.suspend();
      const delayMs = isOnline ? timing.pollIntervalMs - elapsedMs : timing.retryIntervalMs;
      timer = setTimeout(get().checkConnection, Math.max(0, delayMs));
    }

    function closeClient(): void {
      get().client?.close();
      set({ client: null });
    }

    async function requestStatus(checkId: number): Promise<FailureKind | null> {
      try {
        const client = get().client ?? (await createClient());
        if (checkId !== latestCheckId) {
          client.close();
          return 'cancelled';
        }
        set({ client });
        await client.refreshStatus();
        return null;
      } catch (error) {
        return getFailureKind(error);
      }
    }

    async function runCheck(): Promise<void> {
      cancelCheck();
      const checkId = latestCheckId;
      const startedAt = Date.now();
      applyEvent('reconnectRequested');
      const failure = await requestStatus(checkId);
      if (checkId !== latestCheckId) return;
      applyEvent(failure ? 'statusFailed' : 'statusSucceeded', failure);
      // The address may now speak the other protocol, which needs another client.
      if (get().failure === 'notPresentationProgram') closeClient();
      scheduleCheck(Date.now() - startedAt);
    }

    return {
      state: 'unconfigured',
      failedPollCount: 0,
      failure: null,
      isManualReconnect: false,
      client: null,

      connect() {
        applyEvent('settingsSaved');
        get().checkConnection();
      },
      reconnect() {
        get().checkConnection();
        set({ isManualReconnect: get().state === 'connecting' });
      },
      checkConnection() {
        if (!isPaused && get().state !== 'unconfigured') void runCheck();
      },
      reportLinkLost() {
        if (get().state !== 'online') return;
        applyEvent('linkLost');
        // A socket that closes after each reopening is left to the poll, or this would loop.
        if (Math.abs(Date.now() - linkLostAt) < timing.pollIntervalMs) return;
        linkLostAt = Date.now();
        get().checkConnection();
      },
      reportRequestFailure(failure) {
        if (failure !== 'unreachable' || get().state !== 'online') return;
        applyEvent('requestFailed', failure);
        scheduleCheck(0);
      },
      pausePolling() {
        isPaused = true;
        cancelCheck();
        applyEvent('appBackgrounded');
        get().client?.suspend();
      },
      resumePolling() {
        isPaused = false;
        get().checkConnection();
      },
      disconnect() {
        get().pausePolling();
        closeClient();
      },
    };
  });
}
