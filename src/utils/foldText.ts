import { foldLetterVariants } from './foldLetterVariants';
import { convertDigitsToAscii } from './normalizeInput';

// Removed before normalization, which turns `´` into a space and `№` and `™` into letters.
const APOSTROPHES_AND_SIGNS = /['`´‘’‛′＇ʹʻʼʽʾʿꞌ\u05f3\u05f4№™]/g;
// Only marks that are optional in writing. Indic and Thai vowel signs and kana voicing marks stay.
const OPTIONAL_MARK_RANGES = [
  '\\u0300-\\u036f\\u0483-\\u0489\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\u20d0-\\u20ff', // Accents
  '\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7', // Hebrew points
  '\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed', // Arabic vowels, tatweel
  '\\u0730-\\u074a\\u093c', // Syriac vowels, Devanagari nukta
  '\\ufe00-\\ufe0f\\p{Cf}', // Variation selectors, joiners, directional marks
];
const OPTIONAL_MARKS = new RegExp(`[${OPTIONAL_MARK_RANGES.join('')}]`, 'gu');
const NON_ASCII = /[^\0-\x7f]/;
// A single space is not matched: replacing each one would double the time to fold lyrics.
const ASCII_SEPARATORS = /[^a-z\d](?:[^a-z\d]+|(?<! ))/g;
const UNICODE_SEPARATORS = /[^\p{L}\p{M}\d](?:[^\p{L}\p{M}\d]+|(?<! ))/gu;

function foldNonAsciiText(text: string): string {
  const letters = text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
  return foldLetterVariants(convertDigitsToAscii(letters)).replace(UNICODE_SEPARATORS, ' ');
}

/**
 * Reduces text to lower-case words separated by single spaces, without accents, apostrophes,
 * punctuation or leading zeros, and with ASCII digits. The result has no RegExp metacharacter.
 */
export function foldText(text: string): string {
  const bareText = text.replace(APOSTROPHES_AND_SIGNS, '');
  const words = NON_ASCII.test(bareText)
    ? foldNonAsciiText(bareText)
    : bareText.toLowerCase().replace(ASCII_SEPARATORS, ' ');
  return (words.includes('0') ? words.replace(/(^|\D)0+(?=\d)/g, '$1') : words).trim();
}

export function removeSpaces(foldedText: string): string {
  return foldedText.replaceAll(' ', '');
}

/** Whether folded text has nothing but digits and spaces. True for empty text. */
export function isNumeric(foldedText: string): boolean {
  return /^[\d ]*$/.test(foldedText);
}
