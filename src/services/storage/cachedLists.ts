import { type CachedListItems, type CachedListName, itemSchemas } from './cachedListSchemas';
import { type CachedList, ListCache } from './ListCache';

export type { CachedListItems };

const listCaches: { [Name in CachedListName]: ListCache<CachedListItems[Name]> } = {
  songbooks: new ListCache('songbooks', itemSchemas.songbooks),
  songs: new ListCache('songs', itemSchemas.songs),
  translations: new ListCache('translations', itemSchemas.translations),
  pictures: new ListCache('pictures', itemSchemas.pictures),
  presentations: new ListCache('presentations', itemSchemas.presentations),
  lyrics: new ListCache('lyrics', itemSchemas.lyrics),
};

/**
 * Resolves to null, and drops the stored list, when it is unreadable or belongs to another format
 * version or desktop. Never rejects.
 */
export function readCachedList<Name extends CachedListName>(
  desktopId: string,
  listName: Name,
): Promise<CachedList<CachedListItems[Name]> | null> {
  return listCaches[listName].readList(desktopId);
}

/**
 * Resolves to false when the write failed; the previous list then stays. Items are compared by
 * identity first, so a changed item must be a new object.
 */
export function writeCachedList<Name extends CachedListName>(
  desktopId: string,
  listName: Name,
  items: readonly CachedListItems[Name][],
): Promise<boolean> {
  return listCaches[listName].writeList(desktopId, items);
}

/** Erases every list, after the writes that were already requested. */
export async function eraseCachedLists(): Promise<void> {
  await Promise.all(Object.values(listCaches).map((listCache) => listCache.eraseList()));
}
