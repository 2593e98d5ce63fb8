import type { BibleBook } from '../types/bible';
import { type BookName, parseBookName, parseOrdinal } from './bibleBookName';
import { RANK, rankBookName } from './bibleBookRank';
import { ENGLISH_SPELLINGS, hasProtestantIds } from './englishBibleBooks';

export interface BookMatch {
  book: BibleBook;
  /** Lower is better. */
  rank: number;
  /** Orders matches of equal rank; lower is first. */
  priority: number;
}

interface BookEntry {
  book: BibleBook;
  name: BookName;
  /** Also known when the name spells it as a word of its own language. */
  ordinal: number | null;
  englishNames: BookName[];
  priority: number;
}

// `john` means the Gospel before it means 1 John.
const OMITTED_ORDINAL_PENALTY = 1;
// John, Psalms, the other Gospels, Acts, Romans and Isaiah win a tie: `Ин` is John before Jonah.
const MOST_READ_POSITIONS = [43, 19, 40, 41, 42, 44, 45, 23];

const ENGLISH_NAMES = ENGLISH_SPELLINGS.map((spellings) => spellings.map(parseBookName));
const entriesByBooks = new WeakMap<readonly BibleBook[], BookEntry[]>();

function isSameName(first: BookName, second: BookName): boolean {
  return first.ordinal === second.ordinal && first.compactText === second.compactText;
}

function createBookEntries(books: readonly BibleBook[]): BookEntry[] {
  const canUseIds = hasProtestantIds(books);
  return books.map((book) => {
    const name = parseBookName(book.name);
    const positionByName =
      ENGLISH_NAMES.findIndex((names) => names.some((other) => isSameName(name, other))) + 1;
    const position = positionByName || (canUseIds && Number(book.id)) || Infinity;
    const englishNames = ENGLISH_NAMES[position - 1] ?? [];
    const innerOrdinal = parseOrdinal(name.words.find((word) => /\d/.test(word)) ?? '');
    const ordinal = name.ordinal ?? innerOrdinal ?? englishNames[0]?.ordinal ?? null;
    const mostReadIndex = MOST_READ_POSITIONS.indexOf(position);
    const priority = mostReadIndex < 0 ? position : mostReadIndex - MOST_READ_POSITIONS.length;
    return { book, name, ordinal, englishNames, priority };
  });
}

function applyOrdinal(rank: number, query: BookName, ordinal: number | null): number {
  if (query.ordinal === ordinal) return rank;
  return query.ordinal === null ? Math.max(rank, RANK.word) + OMITTED_ORDINAL_PENALTY : Infinity;
}

function rankBook(text: string, query: BookName, entry: BookEntry): number {
  // Accents count in a two-letter name: Portuguese `Jo` is João, and `Jó` is Job.
  const isExact =
    isSameName(query, entry.name) &&
    (query.compactText.length > 2 || text.toLowerCase().includes(entry.book.name.toLowerCase()));
  if (isExact) return RANK.exact;
  const englishRanks = entry.englishNames
    .filter((name) => name.compactText.startsWith(query.compactText))
    .map((name) => applyOrdinal(RANK.english, query, name.ordinal));
  const ownRank = applyOrdinal(rankBookName(query, entry.name), query, entry.ordinal);
  return Math.min(ownRank, ...(query.compactText === '' ? [] : englishRanks));
}

/** Returns the books that `text` can name, in the order of `books`. */
export function findBookMatches(text: string, books: readonly BibleBook[]): BookMatch[] {
  const query = parseBookName(text);
  if (query.compactText === '' && query.ordinal === null) return [];
  const entries = entriesByBooks.get(books) ?? createBookEntries(books);
  entriesByBooks.set(books, entries);
  const matches = entries.map((entry) => ({
    book: entry.book,
    rank: rankBook(text, query, entry),
    priority: entry.priority,
  }));
  // A whole name abbreviates no other: `jude` is not Judges.
  const rankLimit = matches.some(({ rank }) => rank === RANK.exact) ? RANK.letters : Infinity;
  return matches.filter(({ rank }) => rank < rankLimit);
}

export function compareBookMatches(first: BookMatch, second: BookMatch): number {
  return (
    first.rank - second.rank ||
    first.priority - second.priority ||
    first.book.id.length - second.book.id.length ||
    Number(first.book.id > second.book.id) - Number(first.book.id < second.book.id)
  );
}
