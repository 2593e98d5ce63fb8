import { findLiveScheduleItem } from '../utils/scheduleCursor';
import type { DesktopSession } from './desktopSession';

type SyncedStores = Pick<
  DesktopSession,
  'connectionStore' | 'statusStore' | 'projectionStore' | 'scheduleStore'
>;

interface ScheduleSync {
  refresh: () => void;
  /** Called on every status, so that a refetch that failed is repeated with the next poll. */
  refreshIfStale: () => void;
}

/** Follows the reported revision with one request at a time for each value. */
export function createScheduleSync(stores: SyncedStores): ScheduleSync {
  const { connectionStore, statusStore, scheduleStore } = stores;
  let pendingRefresh: { revision: number | undefined } | null = null;

  function refresh(): void {
    const request = { revision: statusStore.getState().status?.scheduleRevision };
    pendingRefresh = request;
    void scheduleStore
      .getState()
      .refreshSchedule()
      .then(() => {
        if (pendingRefresh === request) pendingRefresh = null;
      });
  }

  function refreshIfStale(): void {
    const { schedule, loadFailure } = scheduleStore.getState();
    const revision = statusStore.getState().status?.scheduleRevision;
    if (connectionStore.getState().state !== 'online') return;
    if (pendingRefresh && pendingRefresh.revision === revision) return;
    if (loadFailure !== null || schedule?.revision !== revision) refresh();
  }

  return { refresh, refreshIfStale };
}

/** Keeps the schedule cursor on the live row, whoever projected it. */
export function trackLiveScheduleItem(stores: SyncedStores): void {
  const { statusStore, projectionStore, scheduleStore } = stores;
  /** The live item changed while the shown schedule was outdated, so its row may be missing. */
  let isAwaitingSchedule = false;

  function moveCursorToLiveItem(): void {
    const { current: liveItem, scheduleRevision } = statusStore.getState().status ?? {};
    const { schedule, cursorItemId, moveCursor } = scheduleStore.getState();
    isAwaitingSchedule = schedule?.revision !== scheduleRevision;
    if (!liveItem || !schedule) return;
    // The live state can arrive before the command resolves; the tapped row wins among duplicates.
    const command = projectionStore.getState().pendingCommand;
    const preferredItemId = command?.type === 'projectScheduleItem' ? command.itemId : cursorItemId;
    const item = findLiveScheduleItem(schedule.items, liveItem, preferredItemId);
    if (item) moveCursor(item.id);
  }

  statusStore.subscribe(({ status }, previous) => {
    if (status?.current !== previous.status?.current) moveCursorToLiveItem();
  });
  // Not on every load: a live song that is then added at the end must not skip the whole order.
  scheduleStore.subscribe(({ schedule }, previous) => {
    if (isAwaitingSchedule && schedule !== previous.schedule) moveCursorToLiveItem();
  });
}
