import type { Song } from '../types/song';
import { removeSpaces } from './foldText';
import type { SongEntry } from './songEntry';

export interface TitleSearch {
  /** Folded text. */
  query: string;
  /** The matches in index order. A query that extends `query` can match only these. */
  entries: SongEntry[];
  rankedSongs: Song[];
}

/** Keeps the entries that have `word` in the title or, for `12 amazing`, at the number's start. */
function filterByWord(entries: SongEntry[], word: string): SongEntry[] {
  const isNumber = /^\d/.test(word);
  // `everlasting` finds "Ever-lasting", but `love` does not find "All Over".
  const joinedWordsPattern = new RegExp(` ${[...word].join(' ?')}`);
  return entries.filter(
    (entry) =>
      (entry.compactTitle.includes(word) &&
        (entry.title.includes(word) || joinedWordsPattern.test(entry.title))) ||
      (isNumber && entry.numberKey.startsWith(word)),
  );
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

/** `query` must start with `base.query`, whose complete words are not checked again. */
export function narrowTitleSearch(base: TitleSearch, query: string): TitleSearch {
  if (query === base.query) return base;
  const uncheckedWords = query.slice(base.query.lastIndexOf(' ') + 1).split(' ');
  const entries = uncheckedWords.reduce(filterByWord, base.entries);
  return { query, entries, rankedSongs: rankTitleMatches(entries, query) };
}
