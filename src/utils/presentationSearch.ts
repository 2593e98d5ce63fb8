import type { Presentation } from '../types/media';
import { foldText } from './foldText';

const MAX_RESULT_COUNT = 5;

/** Presentations whose title contains every word of `query`. */
export function searchPresentations(presentations: Presentation[], query: string): Presentation[] {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const matches = presentations.filter(({ title }) => {
    const foldedTitle = foldText(title);
    return words.every((word) => foldedTitle.includes(word));
  });
  return matches.slice(0, MAX_RESULT_COUNT);
}
