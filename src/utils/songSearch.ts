import type { Song } from '../types/song';
import { foldText, isNumeric } from './foldText';
import { forEachInSlices } from './forEachInSlices';
import { createSongEntry, getNumberKey, getSortKey, type SongEntry } from './songEntry';
import { narrowTitleSearch, type TitleSearch } from './titleSearch';

export interface SongSearchIndex {
  /** The search for no text: every song, in natural number order. */
  allSongs: TitleSearch;
  entriesByNumberInitial: Map<string, SongEntry[]>;
  /** The first keystroke has nothing to narrow, so the frequent ones are searched in advance. */
  searchesByInitial: Map<string, TitleSearch>;
  previousSearch: TitleSearch | null;
}

const MAX_QUERY_LENGTH = 500;
const FREQUENT_INITIAL_SHARE = 0.005;

async function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Promise<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  await forEachInSlices(items, (item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

async function createSortedEntries(songs: readonly Song[]): Promise<SongEntry[]> {
  // The distinct keys are sorted natively: a comparator in JavaScript would block for much longer.
  const groups = await groupItems(songs, getSortKey);
  const sortedSongs = [...groups.keys()].sort().flatMap((sortKey) => groups.get(sortKey) ?? []);
  // Entries that are allocated in the order of a search are adjacent in memory, and scan faster.
  const entries: SongEntry[] = [];
  await forEachInSlices(sortedSongs, (song) => entries.push(createSongEntry(song)));
  return entries;
}

export async function buildSongSearchIndex(songs: readonly Song[]): Promise<SongSearchIndex> {
  const entries = await createSortedEntries(songs);
  const allSongs = { query: '', entries, rankedSongs: entries.map((entry) => entry.song) };

  const searchesByInitial = new Map<string, TitleSearch>();
  await forEachInSlices(
    [...(await groupItems(entries, (entry) => entry.compactTitle.charAt(0)))],
    ([initial, group]) => {
      if (group.length >= entries.length * FREQUENT_INITIAL_SHARE) {
        searchesByInitial.set(initial, narrowTitleSearch(allSongs, initial));
      }
    },
  );
  const entriesByNumberInitial = await groupItems(entries, (entry) => entry.numberKey.charAt(0));
  return { allSongs, entriesByNumberInitial, searchesByInitial, previousSearch: null };
}

/** Natural order puts an exact number before the numbers that start with it. */
function findNumberMatches(searchIndex: SongSearchIndex, query: string): Song[] {
  const numberKey = getNumberKey(query);
  // Zeros alone are the start of any padded number.
  const matches =
    numberKey === '0'
      ? searchIndex.allSongs.entries.filter((entry) => entry.numberKey !== '')
      : searchIndex.entriesByNumberInitial
          .get(numberKey.charAt(0))
          ?.filter((entry) => entry.numberKey.startsWith(numberKey));
  return matches?.map((entry) => entry.song) ?? [];
}

function findTitleMatches(searchIndex: SongSearchIndex, query: string): Song[] {
  const { previousSearch, searchesByInitial, allSongs } = searchIndex;
  const base =
    previousSearch && query.startsWith(previousSearch.query)
      ? previousSearch
      : (searchesByInitial.get(query.charAt(0)) ?? allSongs);
  searchIndex.previousSearch = narrowTitleSearch(base, query);
  return searchIndex.previousSearch.rankedSongs;
}

function findMatches(searchIndex: SongSearchIndex, query: string): Song[] {
  if (query === '') return searchIndex.allSongs.rankedSongs;
  if (isNumeric(query)) return findNumberMatches(searchIndex, query);
  const titleMatches = findTitleMatches(searchIndex, query);
  return /\d/.test(query)
    ? [...new Set([...findNumberMatches(searchIndex, query), ...titleMatches])]
    : titleMatches;
}

/**
 * Returns number matches, then title matches, best first. A query of digits matches numbers only,
 * and a query without letters or digits lists every song. `songbookId` null means all songbooks.
 */
export function searchSongs(
  searchIndex: SongSearchIndex,
  query: string,
  songbookId: string | null,
): Song[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const songs = findMatches(searchIndex, foldText(query));
  // Always a copy, because the index keeps `songs`.
  return songbookId === null
    ? songs.slice()
    : songs.filter((song) => song.songbookId === songbookId);
}
