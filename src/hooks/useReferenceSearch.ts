import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BibleBook, BibleRange, BibleTranslation } from '../types/bible';
import { formatBibleTitle } from '../utils/bibleRange';
import {
  findBibleReferences,
  findMissingChapter,
  type BibleReference,
} from '../utils/bibleReference';

export interface ReferenceMatch {
  translationId: string;
  book: BibleBook;
  chapter: number | null;
  /** Null when no verse was typed. */
  range: BibleRange | null;
  title: string;
}

export interface ReferenceSearch {
  /** Best first. */
  matches: ReferenceMatch[];
  /** Names the book's last chapter when the typed one is beyond it. */
  chapterErrorMessage: string | null;
}

function createMatch(
  translationId: string,
  book: BibleBook,
  reference: BibleReference,
): ReferenceMatch {
  const { chapter, fromVerse, toVerse } = reference;
  if (chapter === null || fromVerse === null) {
    const title = chapter === null ? book.name : `${book.name} ${chapter}`;
    return { translationId, book, chapter, range: null, title };
  }
  const range = { translationId, book: book.id, chapter, fromVerse, toVerse: toVerse ?? fromVerse };
  return { translationId, book, chapter, range, title: formatBibleTitle(book.name, range) };
}

export function useReferenceSearch(
  query: string,
  translation: BibleTranslation | undefined,
): ReferenceSearch {
  const { t } = useTranslation();
  return useMemo(() => {
    const books = translation?.books;
    if (!books) return { matches: [], chapterErrorMessage: null };
    const matches = findBibleReferences(query, books).flatMap((reference) => {
      const book = books.find(({ id }) => id === reference.bookId);
      return book ? [createMatch(translation.id, book, reference)] : [];
    });
    const outOfRangeBookId = findMissingChapter(query, books)?.bookId;
    const outOfRangeBook = books.find(({ id }) => id === outOfRangeBookId);
    const chapterErrorMessage = outOfRangeBook
      ? t('bible.missingChapter', { book: outOfRangeBook.name, count: outOfRangeBook.chapterCount })
      : null;
    return { matches, chapterErrorMessage };
  }, [query, translation, t]);
}
