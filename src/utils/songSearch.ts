import type { Song } from '../types/song';
import { foldText, isNumeric, removeSpaces } from './foldText';
import { getNumberKey, type SongEntry, type SongSearchIndex } from './songSearchIndex';

export { buildSongSearchIndex, type SongSearchIndex } from './songSearchIndex';

function filterBySongbook(entries: SongEntry[], songbookId: string | null): SongEntry[] {
  return songbookId === null
    ? entries
    : entries.filter((entry) => entry.song.songbookId === songbookId);
}

/** Natural order puts an exact number before the numbers that start with it. */
function findNumberMatches(searchIndex: SongSearchIndex, query: string): SongEntry[] {
  const numberKey = getNumberKey(query);
  // Zeros alone are the start of any padded number.
  if (numberKey === '0') return searchIndex.entries.filter((entry) => entry.numberKey !== '');
  const candidates = searchIndex.entriesByNumberInitial.get(numberKey.charAt(0)) ?? [];
  return candidates.filter((entry) => entry.numberKey.startsWith(numberKey));
}

/** Keeps the entries that have `word` in the title or, for `12 amazing`, at the number's start. */
function filterByWord(entries: SongEntry[], word: string): SongEntry[] {
  const isNumber = /\d/.test(word);
  // `everlasting` finds "Ever-lasting", but `love` does not find "All Over".
  const joinedWordsPattern = new RegExp(` ${[...word].join(' ?')}`);
  return entries.filter(
    (entry) =>
      (entry.compactTitle.includes(word) &&
        (entry.title.includes(word) || joinedWordsPattern.test(entry.title))) ||
      (isNumber && entry.numberKey.startsWith(word)),
  );
}

function findTitleMatches(
  searchIndex: SongSearchIndex,
  query: string,
  songbookId: string | null,
): SongEntry[] {
  const previous = searchIndex.previousSearch;
  const canNarrow = previous?.songbookId === songbookId && query.startsWith(previous.query);
  const candidates = canNarrow
    ? previous.entries
    : filterBySongbook(searchIndex.entries, songbookId);
  const uncheckedText = canNarrow ? query.slice(previous.query.lastIndexOf(' ') + 1) : query;
  const entries = uncheckedText.split(' ').reduce(filterByWord, candidates);
  searchIndex.previousSearch = { query, songbookId, entries };
  return entries;
}

function rankTitleMatches(entries: SongEntry[], query: string): Song[] {
  const compactQuery = removeSpaces(query);
  const titleStart = ` ${query}`;
  const wordStarts = query.split(' ').map((word) => ` ${word}`);
  const exactMatches: Song[] = [];
  const titleStartMatches: Song[] = [];
  const joinedStartMatches: Song[] = [];
  const wordStartMatches: Song[] = [];
  const otherMatches: Song[] = [];
  for (const { song, title, compactTitle } of entries) {
    if (compactTitle.startsWith(compactQuery)) {
      if (compactTitle === compactQuery) exactMatches.push(song);
      else if (title.startsWith(titleStart)) titleStartMatches.push(song);
      else joinedStartMatches.push(song);
    } else if (wordStarts.every((wordStart) => title.includes(wordStart))) {
      wordStartMatches.push(song);
    } else {
      otherMatches.push(song);
    }
  }
  return exactMatches.concat(titleStartMatches, joinedStartMatches, wordStartMatches, otherMatches);
}

function getSongs(entries: SongEntry[]): Song[] {
  return entries.map((entry) => entry.song);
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
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return getSongs(filterBySongbook(searchIndex.entries, songbookId));

  const numberMatches = /\d/.test(foldedQuery)
    ? getSongs(filterBySongbook(findNumberMatches(searchIndex, foldedQuery), songbookId))
    : [];
  if (isNumeric(foldedQuery)) return numberMatches;

  const titleEntries = findTitleMatches(searchIndex, foldedQuery, songbookId);
  const titleMatches = rankTitleMatches(titleEntries, foldedQuery);
  return numberMatches.length === 0
    ? titleMatches
    : [...new Set([...numberMatches, ...titleMatches])];
}
