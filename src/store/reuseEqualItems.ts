import { replaceEqualDeep } from '@tanstack/react-query';
import { forEachInSlices } from '../utils/forEachInSlices';
import { hasSameItems } from '../utils/hasSameItems';

/**
 * Resolves to `knownItems` when the list is unchanged, and otherwise to `fetchedItems`. Whatever is
 * keyed by an unchanged item or list (indexes, cache pages, rendered rows) therefore stays valid.
 *
 * Equal items are swapped in place, because the client keeps `fetchedItems` for its next response:
 * it then holds no second copy of them, and the next comparison finds identical objects.
 */
export async function reuseEqualItems<Item extends { id: string }>(
  knownItems: Item[] | undefined,
  fetchedItems: Item[],
): Promise<Item[]> {
  if (!knownItems) return fetchedItems;
  const isUnchanged = (): boolean => hasSameItems(knownItems, fetchedItems);
  if (isUnchanged()) return knownItems;

  const knownItemsById = new Map<string, Item>();
  await forEachInSlices(knownItems, (item) => knownItemsById.set(item.id, item));
  await forEachInSlices(fetchedItems, (item, index) => {
    const knownItem = knownItemsById.get(item.id);
    if (knownItem && replaceEqualDeep(knownItem, item) === knownItem) {
      fetchedItems[index] = knownItem;
    }
  });
  return isUnchanged() ? knownItems : fetchedItems;
}
