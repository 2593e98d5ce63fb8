import type { StoreApi } from 'zustand/vanilla';
import { createDesktopClient } from '../services/desktop/createDesktopClient';
import type { DesktopClient, DesktopEvent } from '../services/desktop/DesktopClient';
import { DesktopError, getFailureKind } from '../services/desktop/DesktopError';
import { SuspensionGuard } from '../services/desktop/SuspensionGuard';
import type { ConnectionSettings, TimingSettings } from '../types/connection';
import type { DesktopIdentity } from '../types/status';
import { createTaskLimiter, type TaskLimiter } from '../utils/taskLimiter';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createLibrary, type Library } from './library';
import { createLyricsStore, type LyricsStore } from './lyricsStore';
import type { Notice } from './Notice';
import { createProjectionStore, type ProjectionStore } from './projectionStore';
import { createScheduleStore, type ScheduleStore } from './scheduleStore';
import { createScheduleSync, trackLiveScheduleItem } from './scheduleSync';
import type { SessionContext } from './SessionContext';
import { createStatusStore, type StatusStore } from './statusStore';
import { createTranslationStore, type TranslationStore } from './translationStore';

// Originals are several megabytes each; more at once would slow commands on the same Wi-Fi link.
const MAX_CONCURRENT_IMAGE_COUNT = 2;

/**
 * All state that belongs to one desktop. A new address gets a new session, so a late response from
 * the previous desktop has no store to write to.
 */
export interface DesktopSession {
  connectionStore: StoreApi<ConnectionStore>;
  statusStore: StoreApi<StatusStore>;
  projectionStore: StoreApi<ProjectionStore>;
  scheduleStore: StoreApi<ScheduleStore>;
  lyricsStore: StoreApi<LyricsStore>;
  translationStore: StoreApi<TranslationStore>;
  library: Library;
  imageLoadLimiter: TaskLimiter;
  close: () => void;
}

export interface DesktopSessionOptions {
  /** Null leaves the session `unconfigured`. */
  settings: ConnectionSettings | null;
  timing: TimingSettings;
  onNotice: (notice: Notice) => void;
  onConnected: (identity: DesktopIdentity) => void;
}

export function openDesktopSession(options: DesktopSessionOptions): DesktopSession {
  const { settings, timing } = options;
  const sessionController = new AbortController();
  const offlineGuard = new SuspensionGuard();
  const context: SessionContext = {
    desktopId: settings ? `${settings.host}:${settings.port}` : '',
    getOnlineClient,
    createOnlineAssertion: () => offlineGuard.createAssertion(),
    showNotice,
    reportCommandError,
  };
  const connectionStore = createConnectionStore(createClient, timing);
  const statusStore = createStatusStore();
  const scheduleStore = createScheduleStore(context);
  const projectionStore = createProjectionStore(
    context,
    () => statusStore.getState().status?.current ?? null,
    scheduleStore.getState().moveCursor,
  );
  const library = createLibrary(context, connectionStore.getState().reportRequestFailure);
  const session: DesktopSession = {
    connectionStore,
    statusStore,
    projectionStore,
    scheduleStore,
    lyricsStore: createLyricsStore(context, sessionController.signal),
    translationStore: createTranslationStore(context, () => library.reloadList('translations')),
    library,
    imageLoadLimiter: createTaskLimiter(MAX_CONCURRENT_IMAGE_COUNT),
    close() {
      sessionController.abort();
      connectionStore.getState().disconnect();
      library.queryClient.clear();
    },
  };
  const scheduleSync = createScheduleSync(session);

  function createClient(): Promise<DesktopClient> {
    if (!settings) throw new Error('createClient requires settings; received null');
    const { deviceId } = settings;
    return createDesktopClient({ address: settings, deviceId, timing, onEvent: handleEvent });
  }

  function getOnlineClient(): DesktopClient {
    const { state, client } = connectionStore.getState();
    if (state === 'online' && client) return client;
    throw new DesktopError('unreachable', `A request requires state=online; state=${state}`);
  }

  function showNotice(notice: Notice): void {
    const isCancellation = notice.type === 'failed' && notice.failure === 'cancelled';
    if (!isCancellation && !sessionController.signal.aborted) options.onNotice(notice);
  }

  function reportCommandError(error: unknown): void {
    const failure = getFailureKind(error);
    connectionStore.getState().reportRequestFailure(failure);
    // The request may have arrived before the link dropped.
    showNotice({ type: 'failed', failure: failure === 'unreachable' ? 'outcomeUnknown' : failure });
    if (failure !== 'notFound') return;
    library.invalidateContent({ shouldRefetch: true });
    void scheduleStore.getState().refreshSchedule();
  }

  function handleEvent(event: DesktopEvent): void {
    switch (event.type) {
      case 'statusReceived':
        statusStore.getState().receiveStatus(event.status);
        return scheduleSync.refreshIfStale();
      case 'listChanged':
        return void library.reloadList(event.listName);
      case 'approvalsChanged':
        return statusStore.getState().receiveApprovals(event.approvals);
      case 'channelClosed':
        return connectionStore.getState().reportLinkLost();
    }
  }

  function handleOnline(): void {
    const { status } = statusStore.getState();
    if (status) options.onConnected(status);
    scheduleSync.refresh();
  }

  function handleOffline(): void {
    offlineGuard.recordSuspension();
    statusStore.getState().markStatusStale();
    projectionStore.getState().abandonPendingCommand();
    session.lyricsStore.getState().cancelDownload();
    // Queries are disabled now; being stale makes them refetch on reconnection.
    library.invalidateContent({ shouldRefetch: false });
  }

  connectionStore.subscribe(({ state, client }, previous) => {
    // A closed client reports nothing more, not even the end of its approvals.
    if (!client && previous.client) statusStore.getState().receiveApprovals([]);
    if (state === 'online' && previous.state !== 'online') handleOnline();
    if (state !== 'online' && previous.state === 'online') handleOffline();
  });
  trackLiveScheduleItem(session);
  if (settings) connectionStore.getState().connect();
  return session;
}
