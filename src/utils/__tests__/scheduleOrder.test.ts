import type { ScheduleItem } from '../../types/schedule';
import { getMovedItemIds, sortByItemIds } from '../scheduleOrder';

const items = ['a', 'b', 'c', 'd'].map((id) => ({ id }) as ScheduleItem);
const getSortedIds = (itemIds: string[]) => sortByItemIds(items, itemIds).map(({ id }) => id);

test.each([
  [0, 2, 'bcad'],
  [3, 0, 'dabc'],
  [2, 3, 'abdc'],
  [1, 1, 'abcd'],
])('moves the row at index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(getMovedItemIds(items, fromIndex, toIndex).join('')).toBe(expected);
});

test('sorts rows into the given order and leaves the input unchanged', () => {
  expect(getSortedIds(['d', 'b', 'a', 'c'])).toEqual(['d', 'b', 'a', 'c']);
  expect(items.map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd']);
});

test('keeps unlisted rows at the end, in their own order', () => {
  expect(getSortedIds(['c', 'a'])).toEqual(['c', 'a', 'b', 'd']);
});

test('ignores the id of a row that was removed', () => {
  expect(getSortedIds(['removed', 'd', 'c', 'b', 'a'])).toEqual(['d', 'c', 'b', 'a']);
});
