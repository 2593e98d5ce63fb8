import { findLiveScheduleItem } from '../utils/scheduleCursor';
import type { DesktopSession } from './desktopSession';

type SyncedStores = Pick<
  DesktopSession,
  'connectionStore' | 'statusStore' | 'projectionStore' | 'scheduleStore'
>;

/** Called on every status, so that a refetch that failed is repeated with the next poll. */
export function refreshStaleSchedule(stores: SyncedStores): void {
  const { schedule, loadFailure, refreshSchedule } = stores.scheduleStore.getState();
  const reportedRevision = stores.statusStore.getState().status?.scheduleRevision;
  const isStale = loadFailure !== null || schedule?.revision !== reportedRevision;
  if (isStale && stores.connectionStore.getState().state === 'online') void refreshSchedule();
}

/** Keeps the schedule cursor on the live row, whoever projected it. */
export function trackLiveScheduleItem(stores: SyncedStores): void {
  const { statusStore, projectionStore, scheduleStore } = stores;

  function moveCursorToLiveItem(): void {
    const liveItem = statusStore.getState().status?.current;
    const { schedule, cursorItemId, moveCursor } = scheduleStore.getState();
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
  // Only the first load: a live song that is then added at the end must not skip the whole order.
  scheduleStore.subscribe(({ schedule }, previous) => {
    if (schedule && !previous.schedule) moveCursorToLiveItem();
  });
}
