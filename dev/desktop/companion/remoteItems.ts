import type { DesktopState } from '../state/DesktopState';
import { getPictureId, hashPath, joinPath } from '../state/identifiers';
import type { Library } from '../state/Library';
import {
  createBibleRow,
  createDeckRow,
  createTitledRow,
  type RowContent,
} from '../state/scheduleRows';
import type { RemoteItem } from './requestSchemas';
import { findSongForItem } from './songLookup';
import { readSentVerse } from './verseSelection';

function readSongItem(library: Library, item: RemoteItem, songNumber: number): RowContent {
  const title = item.title ?? '';
  const displayText = songNumber > 0 ? `${songNumber} - ${title}` : title;
  const fields = { displayText, songNumber, title, songbook: item.songbook ?? '' };
  return { type: 'song', title, refId: findSongForItem(library.songs, fields)?.id ?? null, fields };
}

function readPictureItem(
  library: Library,
  item: Partial<RemoteItem>,
  folderPath: string,
): RowContent {
  const imagePath = item.imagePath || undefined;
  const fileName = imagePath?.split(/[\\/]/).at(-1);
  const folderName = item.folderName ?? folderPath;
  const imageCount = item.imageCount ?? 0;
  const displayText = fileName ?? `${folderName} (${imageCount} images)`;
  const folder = library.findFolder(folderPath);
  const picture = folder?.pictures.find(
    (other) => !imagePath || joinPath(folderPath, other.fileName) === imagePath,
  );
  return {
    type: 'picture',
    title: fileName ?? folderName,
    refId: folder && picture ? getPictureId(folder, picture.fileName) : null,
    fields: { displayText, folderPath, folderName, imageCount, imagePath },
  };
}

function readDeckItem(item: Partial<RemoteItem>, filePath: string): RowContent {
  const fileName = item.fileName ?? filePath;
  const slideCount = item.slideCount ?? 0;
  const displayText = `${fileName} (${slideCount} slides)`;
  const fields = { displayText, filePath, fileName, slideCount, fileType: item.fileType ?? '' };
  return { type: 'presentation', title: fileName, refId: hashPath(filePath), fields };
}

/** The keys that are present decide the type; the item's `type` key does not. */
export function readItemByKeys(library: Library, item: RemoteItem): RowContent | undefined {
  const { songNumber, bookName, chapter, verseNumber, folderPath, filePath, mediaUrl, url } = item;
  if (songNumber != null) return readSongItem(library, item, songNumber);
  if (bookName != null && chapter != null && verseNumber != null) {
    const text = { verseRange: item.verseRange ?? '', verseText: item.verseText ?? '' };
    return createBibleRow(readSentVerse(library, { bookName, chapter, verseNumber, ...text }));
  }
  if (folderPath != null) return readPictureItem(library, item, folderPath);
  if (filePath != null) return readDeckItem(item, filePath);
  if (mediaUrl != null) return createTitledRow('media', item.mediaTitle ?? mediaUrl, { mediaUrl });
  if (item.strongsNumber != null) {
    const text = `${item.title ?? ''} (${item.transliteration ?? ''}): ${item.definition ?? ''}`;
    const displayText = `${item.title ?? ''} (${item.strongsNumber})`;
    return createTitledRow('dictionary', item.title ?? '', { displayText, text });
  }
  if (item.announcementText != null) return createTitledRow('announcement', item.announcementText);
  return url == null ? undefined : createTitledRow('website', item.websiteTitle ?? url, { url });
}

function readItemByFolderId(state: DesktopState, item: RemoteItem): RowContent | undefined {
  const listing = state.pictures.listings.get(item['folder-id'] ?? '');
  if (!listing || item.folderPath != null) return undefined;
  const keys = { folderName: listing.name, imageCount: listing.fileNames.length };
  return readPictureItem(state.library, keys, listing.path);
}

function readItemByDeckId(state: DesktopState, item: RemoteItem): RowContent | undefined {
  const hasOtherTarget = item.filePath != null || item['folder-id'] != null;
  if (hasOtherTarget || (item.type ?? 'presentation') !== 'presentation') return undefined;
  const deck = state.library.findDeck(item.id);
  if (deck && state.decks.renderedDecks.has(deck)) return createDeckRow(deck);
  // A row id, or a deck that is still rendering, resolves to a copy without a slide count.
  const filePath = state.schedule.rows.find(
    ({ id, type, refId }) => type === 'presentation' && [id, refId].includes(item.id),
  )?.fields.filePath;
  return filePath ? readDeckItem({ fileName: item.title ?? '' }, filePath) : undefined;
}

export function readItem(state: DesktopState, item: RemoteItem): RowContent | undefined {
  return (
    readItemByFolderId(state, item) ??
    readItemByDeckId(state, item) ??
    readItemByKeys(state.library, item)
  );
}
