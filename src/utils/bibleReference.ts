import type { BibleBook } from '../types/bible';
import { type BookMatch, compareBookMatches, findBookMatches } from './bibleBookSearch';
import { type BibleLocation, parseBibleLocation } from './bibleLocation';
import { normalizeInput } from './normalizeInput';

export interface BibleReference extends BibleLocation {
  /** A `BibleBook.id`. */
  bookId: string;
}

interface Candidate extends BookMatch {
  /** Null when the text after the name is not a location in this book. */
  location: BibleLocation | null;
}

const MAX_QUERY_LENGTH = 120;

/** A name can contain a digit (요한1서), so the location may start at any number after a letter. */
function findLocationOffsets(text: string): number[] {
  const firstLetterOffset = text.search(/\p{L}/u);
  const numberOffsets = [...text.matchAll(/\d+/g)]
    .map((match) => match.index)
    .filter((offset) => firstLetterOffset >= 0 && offset > firstLetterOffset);
  return [...numberOffsets, text.length];
}

function findCandidates(query: string, books: readonly BibleBook[]): Candidate[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const text = normalizeInput(query);
  return findLocationOffsets(text)
    .flatMap((offset) =>
      findBookMatches(text.slice(0, offset), books).map((match) => ({
        ...match,
        location: parseBibleLocation(text.slice(offset), match.book.chapterCount === 1),
      })),
    )
    .sort(compareBookMatches);
}

function isPossible({ book, location }: Candidate): boolean {
  const chapter = location?.chapter ?? 1;
  return location !== null && chapter >= 1 && chapter <= book.chapterCount;
}

/** A weaker match never replaces the book that was meant: `John 22` is not 2 John 1:22. */
function hasPossibleBestMatch(candidates: Candidate[]): boolean {
  return candidates.some(
    (candidate) => candidate.rank === candidates[0]?.rank && isPossible(candidate),
  );
}

/**
 * Returns what `query` can refer to, best first. An impossible chapter or range gives no
 * candidate. Verses are not checked against the chapter, whose length `books` does not give.
 */
export function findBibleReferences(query: string, books: readonly BibleBook[]): BibleReference[] {
  const candidates = findCandidates(query, books);
  if (!hasPossibleBestMatch(candidates)) return [];
  return candidates
    .filter(isPossible)
    .flatMap(({ book, location }) => (location ? [{ bookId: book.id, ...location }] : []));
}

/** Returns the book and chapter when `query` has no reference only because of its chapter. */
export function findMissingChapter(
  query: string,
  books: readonly BibleBook[],
): { bookId: string; chapter: number } | null {
  const candidates = findCandidates(query, books);
  const [bestCandidate] = candidates;
  const chapter = bestCandidate?.location?.chapter ?? null;
  if (!bestCandidate || chapter === null || hasPossibleBestMatch(candidates)) return null;
  return { bookId: bestCandidate.book.id, chapter };
}
