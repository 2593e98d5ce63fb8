import { convertDigitsToAscii } from './normalizeInput';

/** Letters that Unicode does not decompose, and positional forms, under what people type for them. */
const LETTER_VARIANTS: Record<string, string> = {
  ae: 'æ',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  b: 'ɓƀ',
  d: 'đðɖɗ',
  e: 'ɛəǝ',
  f: 'ƒ',
  g: 'ǥɣ',
  h: 'ħ',
  i: 'ıɨɩ',
  k: 'ƙ',
  l: 'ł',
  n: 'ŋɲ',
  o: 'øɔ',
  t: 'ŧ',
  u: 'ʉʊ',
  v: 'ʋ',
  y: 'ƴ',
  σ: 'ς',
  г: 'ґ',
  // Arabic and Persian: alef, kaf, heh, yeh.
  '\u0627': '\u0671',
  '\u0643': '\u06a9',
  '\u0647': '\u0629',
  '\u064a': '\u0649\u06cc',
  // Hebrew final forms: kaf, mem, nun, pe, tsadi.
  '\u05db': '\u05da',
  '\u05de': '\u05dd',
  '\u05e0': '\u05df',
  '\u05e4': '\u05e3',
  '\u05e6': '\u05e5',
};

const BASE_LETTERS = new Map(
  Object.entries(LETTER_VARIANTS).flatMap(([base, variants]) =>
    [...variants].map((variant) => [variant, base] as const),
  ),
);
const VARIANT_LETTERS = new RegExp(`[${[...BASE_LETTERS.keys()].join('')}]`, 'g');

// Removed before normalization, which turns `´` into a space and `№` and `™` into letters.
const APOSTROPHES_AND_SIGNS = /['`´‘’‛′＇ʹʻʼʽʾʿꞌ\u05f3\u05f4№™]/g;
// Only marks that are optional in writing. Indic and Thai vowel signs and kana voicing marks stay.
const OPTIONAL_MARKS = new RegExp(
  [
    '[\\u0300-\\u036f\\u0483-\\u0489\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\u20d0-\\u20ff]', // Accents
    '[\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7]', // Hebrew points
    '[\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed]', // Arabic vowels, tatweel
    '[\\u0730-\\u074a\\u093c]', // Syriac vowels, Devanagari nukta
    '[\\ufe00-\\ufe0f]', // Variation selectors
    '\\p{Cf}',
  ].join('|'),
  'gu',
);
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
const NON_ASCII = /[^\0-\x7f]/;

function foldNonAsciiText(text: string): string {
  return convertDigitsToAscii(text.normalize('NFKD').toLowerCase())
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT_LETTERS, (variant) => BASE_LETTERS.get(variant) ?? variant)
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ');
}

/**
 * Reduces text to lower-case words separated by single spaces, without accents, apostrophes,
 * punctuation or leading zeros, and with ASCII digits. The result has no RegExp metacharacter.
 */
export function foldText(text: string): string {
  const bareText = text.replace(APOSTROPHES_AND_SIGNS, '');
  const words = NON_ASCII.test(bareText)
    ? foldNonAsciiText(bareText)
    : bareText.toLowerCase().replace(/[^a-z\d]+/g, ' ');
  return (words.includes('0') ? words.replace(/(^|\D)0+(?=\d)/g, '$1') : words).trim();
}

export function removeSpaces(foldedText: string): string {
  return foldedText.replaceAll(' ', '');
}

/** Whether folded text has nothing but digits and spaces. True for empty text. */
export function isNumeric(foldedText: string): boolean {
  return /^[\d ]*$/.test(foldedText);
}
