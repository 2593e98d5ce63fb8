import { foldText } from './foldText';

/** A book name, or the part of a query that names a book. */
export interface BookName {
  /** The 1 of "1 John", however it was written. */
  ordinal: number | null;
  /** The folded words after the ordinal. */
  words: string[];
  compactText: string;
}

// `і` is the Cyrillic letter, which Ukrainian names use for the Roman numeral.
const ORDINAL_PATTERNS = [
  /^(?:1|[iі]|first)$/,
  /^(?:2|[iі]{2}|second)$/,
  /^(?:3|[iі]{3}|third)$/,
  /^(?:4|iv|fourth)$/,
  /^(?:5|v|fifth)$/,
];
// As in `1st John`, `1re Jean`, `1ª João` and `1-е Иоанна`.
const ORDINAL_SUFFIX = /^(\d) (?:st|nd|rd|th|[aeo]|er|ere|eme|re|[rd][aeo]|[оаь]?[ея]) /;
const ENGLISH_LEAD_IN =
  /^(?:the )?(?:(?:book|gospel|epistle|letter) (?:of|(?:according )?to) (?:the )?)?(?:(?:st|saint) )?/;
const TRAILING_CHAPTER_WORD = / (?:chapter|chap|ch)$| ?第$/;

export function parseOrdinal(word: string): number | null {
  return ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1 || null;
}

export function parseBookName(text: string): BookName {
  const allWords = (foldText(text).match(/\d+|[^\d ]+/g) ?? [])
    .join(' ')
    .replace(ORDINAL_SUFFIX, '$1 ')
    .replace(ENGLISH_LEAD_IN, '')
    .split(' ');
  const [firstWord = '', ...laterWords] = allWords;
  // Alone, `i` is the start of Isaiah.
  const ordinal = laterWords.length > 0 || /\d/.test(firstWord) ? parseOrdinal(firstWord) : null;
  const words = (ordinal === null ? allWords : laterWords)
    .join(' ')
    .replace(TRAILING_CHAPTER_WORD, '')
    .split(' ');
  return { ordinal, words, compactText: words.join('') };
}
