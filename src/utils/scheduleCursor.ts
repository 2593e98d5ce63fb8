import type { LiveItem } from '../types/projection';
import type { ScheduleItem } from '../types/schedule';
import { parseBibleRefId } from './bibleRange';

// The cursor is the id of the row that was live most recently. No desktop reports it.

function hasSameContent(item: ScheduleItem, liveItem: LiveItem): boolean {
  return item.kind === liveItem.kind && item.refId === liveItem.refId;
}

/** True when the live item is a verse of the row's range, or a picture of the row's folder. */
function containsLiveItem(item: ScheduleItem, liveItem: LiveItem): boolean {
  if (liveItem.kind === 'picture') return item.refId === liveItem.folderId;
  const rowRange = item.bibleRange;
  const liveRange = liveItem.kind === 'bible' ? parseBibleRefId(liveItem.refId) : null;
  return (
    rowRange !== null &&
    liveRange?.book === rowRange.book &&
    liveRange.chapter === rowRange.chapter &&
    liveRange.fromVerse >= rowRange.fromVerse &&
    liveRange.toVerse <= rowRange.toVerse
  );
}

export function matchesLiveItem(item: ScheduleItem, liveItem: LiveItem): boolean {
  return hasSameContent(item, liveItem) || containsLiveItem(item, liveItem);
}

/**
 * The cursor row wins among duplicates, then the first one after it. Another row matches by equal
 * content only, so an unplanned verse or picture does not move the cursor.
 */
export function findLiveScheduleItem(
  items: ScheduleItem[],
  liveItem: LiveItem,
  cursorItemId: string | null,
): ScheduleItem | undefined {
  const cursorIndex = items.findIndex((item) => item.id === cursorItemId);
  const cursorItem = items[cursorIndex];
  if (cursorItem && matchesLiveItem(cursorItem, liveItem)) return cursorItem;

  const nextItem = findNextScheduleItem(items, cursorItemId);
  if (nextItem?.kind === 'picture' && matchesLiveItem(nextItem, liveItem)) return nextItem;

  const searchOrder = [...items.slice(cursorIndex + 1), ...items.slice(0, cursorIndex + 1)];
  return searchOrder.find((item) => hasSameContent(item, liveItem));
}

export function findNextScheduleItem(
  items: ScheduleItem[],
  cursorItemId: string | null,
): ScheduleItem | undefined {
  const cursorIndex = items.findIndex((item) => item.id === cursorItemId);
  return items.slice(cursorIndex + 1).find((item) => item.isProjectable);
}

/** When the cursor row was removed, the nearest remaining row above it takes its position. */
export function relocateCursor(
  previousItems: ScheduleItem[],
  items: ScheduleItem[],
  cursorItemId: string | null,
): string | null {
  const remainingIds = new Set(items.map((item) => item.id));
  const cursorIndex = previousItems.findIndex((item) => item.id === cursorItemId);
  const candidates = previousItems.slice(0, cursorIndex + 1).reverse();
  return candidates.find((item) => remainingIds.has(item.id))?.id ?? null;
}
