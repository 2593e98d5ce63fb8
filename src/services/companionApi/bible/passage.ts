/** How live frames, schedule rows and requests name verses. */
export interface Passage {
  bookName: string;
  chapter: number;
  verseNumber: number;
  /** Such as "24-25" or "2,4". Empty for one verse. */
  verseRange: string;
  verseText: string;
}

export function getVerseSpan({ verseNumber, verseRange }: Passage): [number, number] {
  const verseNumbers = [verseNumber, ...(verseRange.match(/\d+/g) ?? []).map(Number)];
  return [Math.min(...verseNumbers), Math.max(...verseNumbers)];
}

export function describePassage({ bookName, chapter, verseNumber, verseRange }: Passage): string {
  return `${bookName} ${chapter}:${verseRange.replaceAll('-', '–') || verseNumber}`;
}

export function getPassageKey(passage: Passage): string {
  const { bookName, chapter, verseText } = passage;
  return JSON.stringify([bookName, chapter, getVerseSpan(passage), verseText]);
}
