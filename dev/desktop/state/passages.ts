import type { BibleRange } from '../../../src/types/bible';
import type { MockBook, MockTranslation } from '../../fixtures/types';

export interface Passage {
  translation: MockTranslation;
  book: MockBook;
  chapter: number;
  fromVerse: number;
  toVerse: number;
}

/** A verse or range as the desktop's output holds it. */
export interface VerseContent {
  bookName: string;
  chapter: number;
  verseNumber: number;
  /** Empty for a single verse. */
  verseRange: string;
  text: string;
  /** The Revision API's id; null when no translation has the book. */
  refId: string | null;
}

export function getChapterCount(book: MockBook): number {
  return book.verses.reduce((highest, { chapter }) => Math.max(highest, chapter), 0);
}

export function hasVerse(book: MockBook, chapter: number, verse: number): boolean {
  return book.verses.some((row) => row.chapter === chapter && row.verse === verse);
}

export function formatRefId({ translation, book, chapter, fromVerse, toVerse }: Passage): string {
  return `${translation.id}:${book.id}:${chapter}:${fromVerse}-${toVerse}`;
}

export function formatReference(content: VerseContent): string {
  return `${content.bookName} ${content.chapter}:${content.verseRange || content.verseNumber}`;
}

export function readPassage(passage: Passage): VerseContent {
  const { book, chapter, fromVerse, toVerse } = passage;
  const rows = book.verses.filter(
    (row) => row.chapter === chapter && row.verse >= fromVerse && row.verse <= toVerse,
  );
  return {
    bookName: book.name,
    chapter,
    verseNumber: fromVerse,
    verseRange: fromVerse === toVerse ? '' : `${fromVerse}-${toVerse}`,
    text: rows.map((row) => row.text).join(' '),
    refId: formatRefId(passage),
  };
}

export function parseRefId(refId: string): BibleRange | null {
  const [, translationId, book, chapter, fromVerse, toVerse] =
    /^(.+):(\d+):(\d+):(\d+)-(\d+)$/.exec(refId) ?? [];
  if (translationId === undefined || book === undefined) return null;
  return {
    translationId,
    book,
    chapter: Number(chapter),
    fromVerse: Number(fromVerse),
    toVerse: Number(toVerse),
  };
}
