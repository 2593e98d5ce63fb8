import type { ProjectedItemRef } from '../types/projection';
import { parseBibleRefId } from './bibleRange';

const MAX_HISTORY_LENGTH = 20;

/** The verses of one chapter share a key, so that stepping through a reading leaves one entry. */
export function getHistoryKey({ kind, refId }: ProjectedItemRef): string {
  const range = kind === 'bible' ? parseBibleRefId(refId) : null;
  return JSON.stringify(range ? [range.translationId, range.book, range.chapter] : [kind, refId]);
}

/** Newest first, with each item once, at its last position. */
export function addToHistory(
  projectionHistory: ProjectedItemRef[],
  item: ProjectedItemRef,
): ProjectedItemRef[] {
  const otherItems = projectionHistory.filter(
    (entry) => getHistoryKey(entry) !== getHistoryKey(item),
  );
  return [item, ...otherItems].slice(0, MAX_HISTORY_LENGTH);
}
