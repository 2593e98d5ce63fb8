import type { BibleRange } from '../types/bible';
import type { ProjectedItemRef } from '../types/projection';

export const MAX_RANGE_VERSE_COUNT = 50;

// Anchored at the end, because a translation id is a file name and may contain a colon.
const REF_ID_PATTERN = /^(.*):([^:]+):(\d+):(\d+)-(\d+)$/;

export function formatBibleRefId(range: BibleRange): string {
  return `${range.translationId}:${range.book}:${range.chapter}:${range.fromVerse}-${range.toVerse}`;
}

export function parseBibleRefId(refId: string): BibleRange | null {
  const [, translationId, book, chapter, fromVerse, toVerse] = REF_ID_PATTERN.exec(refId) ?? [];
  if (translationId === undefined || book === undefined) return null;
  return {
    translationId,
    book,
    chapter: Number(chapter),
    fromVerse: Number(fromVerse),
    toVerse: Number(toVerse),
  };
}

export function formatBibleTitle(bookName: string, range: BibleRange): string {
  const { chapter, fromVerse, toVerse } = range;
  return `${bookName} ${chapter}:${fromVerse === toVerse ? fromVerse : `${fromVerse}–${toVerse}`}`;
}

export function createBibleRef(bookName: string, range: BibleRange): ProjectedItemRef {
  return {
    kind: 'bible',
    refId: formatBibleRefId(range),
    sectionIndex: null,
    slideIndex: null,
    title: formatBibleTitle(bookName, range),
  };
}
