import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { readStoredJson } from './readStoredJson';

// A list is one manifest row plus pages. A page is a JSON array of items, held in one or more rows.
// Rows are never changed in place, so writing the manifest commits a new list atomically.

const FORMAT_VERSION = 1;
// Android cannot read a row over 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_ROW_LENGTH = 500_000;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  desktopId: z.string(),
  fetchedAt: z.string(),
  /** Counts the writes of the list. It is part of the id of each row that a write adds. */
  generation: z.number().int(),
  /** The row ids of each page. */
  pages: z.array(z.array(z.string())),
});

export type Manifest = Omit<z.infer<typeof manifestSchema>, 'formatVersion'>;

function getRowKey(listName: string, rowId: string): string {
  return `verger:cache:${listName}:${rowId}`;
}

export function readManifest(listName: string): Promise<Manifest | null> {
  return readStoredJson(AsyncStorage.getItem(getRowKey(listName, 'manifest')), manifestSchema);
}

export function writeManifest(listName: string, manifest: Manifest): Promise<void> {
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...manifest });
  return AsyncStorage.setItem(getRowKey(listName, 'manifest'), text);
}

/** Resolves to null when a row is missing or cannot be read. */
export async function readPageText(listName: string, rowIds: string[]): Promise<string | null> {
  const rows = await Promise.all(
    rowIds.map((rowId) => AsyncStorage.getItem(getRowKey(listName, rowId)).catch(() => null)),
  );
  return rows.includes(null) ? null : rows.join('');
}

function splitIntoRows(text: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

/** Resolves to the ids of the rows that now hold `text`. */
export async function writePageText(
  listName: string,
  pageId: string,
  text: string,
): Promise<string[]> {
  const rowIds: string[] = [];
  for (const row of splitIntoRows(text)) {
    const rowId = `${pageId}.${rowIds.length}`;
    await AsyncStorage.setItem(getRowKey(listName, rowId), row);
    rowIds.push(rowId);
  }
  return rowIds;
}

/** Removes the rows that `manifest` does not reference; with null, the whole list. */
export async function removeUnreferencedRows(
  listName: string,
  manifest: Manifest | null,
): Promise<void> {
  const referencedIds = new Set(manifest ? ['manifest', ...manifest.pages.flat()] : []);
  const keyPrefix = getRowKey(listName, '');
  const unreferencedKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(keyPrefix) && !referencedIds.has(key.slice(keyPrefix.length)),
  );
  if (unreferencedKeys.length > 0) await AsyncStorage.multiRemove(unreferencedKeys);
}
