const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?!\d)\p{Nd}/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Unicode encodes the digits of every script in runs of ten that start at zero. */
function getAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGITS, getAsciiDigit);
}

/** Removes directional marks, zero-width characters and surrounding whitespace. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '').trim();
}

/** Converts full-width forms and the digits of any script to ASCII. Keeps case and punctuation. */
export function normalizeInput(text: string): string {
  return convertDigitsToAscii(removeInvisibleCharacters(text).normalize('NFKC'));
}
