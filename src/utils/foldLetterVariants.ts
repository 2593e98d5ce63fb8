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

// A Korean keyboard attaches a consonant to the previous syllable until its vowel is typed, so
// final and initial consonants are one letter.
const HANGUL_FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const HANGUL_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

const BASE_LETTERS = new Map([
  ...Object.entries(LETTER_VARIANTS).flatMap(([base, variants]) =>
    [...variants].map((variant) => [variant, base] as const),
  ),
  ...[...HANGUL_FINALS].map((final, index) => [final, HANGUL_INITIALS.charAt(index)] as const),
]);
const VARIANT_LETTERS = new RegExp(`[${[...BASE_LETTERS.keys()].join('')}]`, 'g');
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

/** Replaces letters of lower-case, decomposed text with their base letters. */
export function foldLetterVariants(text: string): string {
  return text
    .replace(VARIANT_LETTERS, (variant) => BASE_LETTERS.get(variant) ?? variant)
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET));
}
