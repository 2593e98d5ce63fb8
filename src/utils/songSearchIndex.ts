import type { Song } from '../types/song';
import { foldText, removeSpaces } from './foldText';
import { forEachInSlices } from './forEachInSlices';

export interface SongEntry {
  song: Song;
  /** The result of `getNumberKey`; empty for an unnumbered song. */
  numberKey: string;
  /** The folded title, with a space before every word. */
  title: string;
  /** The folded title without spaces. */
  compactTitle: string;
  sortKey: string;
}

export interface SongSearchIndex {
  /** In natural number order, then unnumbered songs by title. Every subset keeps this order. */
  entries: SongEntry[];
  entriesByNumberInitial: Map<string, SongEntry[]>;
  /** A query that extends this one can match only these entries. */
  previousSearch: { query: string; songbookId: string | null; entries: SongEntry[] } | null;
}

const SORTED_NUMBER_WIDTH = 10;

/** `12 a` and `12a` are one number; `12 1` and `121` are not. */
export function getNumberKey(foldedNumber: string): string {
  return foldedNumber.replace(/ (?=\D)|(\D) /g, '$1');
}

function createSongEntry(song: Song): SongEntry {
  const numberKey = getNumberKey(foldText(song.number ?? ''));
  const title = foldText(song.title);
  const paddedNumber = numberKey.replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_WIDTH, '0'),
  );
  return {
    song,
    numberKey,
    title: ` ${title}`,
    compactTitle: removeSpaces(title),
    sortKey: numberKey === '' ? `1${title}` : `0${paddedNumber}`,
  };
}

function compareEntries(first: SongEntry, second: SongEntry): number {
  if (first.sortKey === second.sortKey) return 0;
  return first.sortKey < second.sortKey ? -1 : 1;
}

export async function buildSongSearchIndex(songs: readonly Song[]): Promise<SongSearchIndex> {
  const entries: SongEntry[] = [];
  await forEachInSlices(songs, (song) => entries.push(createSongEntry(song)));
  entries.sort(compareEntries);

  const entriesByNumberInitial = new Map<string, SongEntry[]>();
  await forEachInSlices(entries, (entry) => {
    const initial = entry.numberKey.charAt(0);
    const group = entriesByNumberInitial.get(initial);
    if (group) group.push(entry);
    else entriesByNumberInitial.set(initial, [entry]);
  });
  return { entries, entriesByNumberInitial, previousSearch: null };
}
