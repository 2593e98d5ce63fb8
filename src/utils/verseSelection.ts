import type { BibleRange, Verse } from '../types/bible';
import type { StepDirection } from '../types/projection';

export interface VerseSelection {
  /** The verse that the long press started on. */
  anchorVerse: number;
  fromVerse: number;
  toVerse: number;
}

export function startSelection(verse: number): VerseSelection {
  return { anchorVerse: verse, fromVerse: verse, toVerse: verse };
}

/** Moves the end on the tapped side of the anchor. A tap on the anchor leaves only the anchor. */
export function extendSelection(selection: VerseSelection, verse: number): VerseSelection {
  if (verse > selection.anchorVerse) return { ...selection, toVerse: verse };
  if (verse < selection.anchorVerse) return { ...selection, fromVerse: verse };
  return startSelection(verse);
}

export function isVerseInRange(
  verse: number,
  { fromVerse, toVerse }: Pick<BibleRange, 'fromVerse' | 'toVerse'>,
): boolean {
  return verse >= fromVerse && verse <= toVerse;
}

/** The nearest of `verses` after or before `range`. They may be from an adjacent chapter. */
export function findAdjacentVerse(
  verses: Verse[],
  range: BibleRange,
  direction: StepDirection,
): Verse | undefined {
  const edgeVerse = direction === 1 ? range.toVerse : range.fromVerse;
  const getOffset = ({ chapter, verse }: Verse): number =>
    chapter - range.chapter || verse - edgeVerse;
  return direction === 1
    ? verses.find((verse) => getOffset(verse) > 0)
    : verses.filter((verse) => getOffset(verse) < 0).at(-1);
}
