import type { ScheduleItem } from '../types/schedule';

/** Rows that `itemIds` does not list were added later, so they stay at the end. */
export function sortByItemIds(items: ScheduleItem[], itemIds: string[]): ScheduleItem[] {
  const indexById = new Map(itemIds.map((id, index) => [id, index]));
  const getIndex = (item: ScheduleItem): number => indexById.get(item.id) ?? itemIds.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

export function getMovedItemIds(
  items: ScheduleItem[],
  fromIndex: number,
  toIndex: number,
): string[] {
  const itemIds = items.map((item) => item.id);
  itemIds.splice(toIndex, 0, ...itemIds.splice(fromIndex, 1));
  return itemIds;
}

/** The rows that are counted and numbered: all but the headings. */
export function getContentItems(items: ScheduleItem[]): ScheduleItem[] {
  return items.filter((item) => item.kind !== 'heading');
}
