/** The numbers of a reference. An omitted part is null. */
export interface BibleLocation {
  chapter: number | null;
  fromVerse: number | null;
  toVerse: number | null;
}

const RANGE_SEPARATORS = /[\p{Pd}\u2212~\u30fc]+|through|thru|to/gu;
const VERSE_SEPARATORS = /v(?:erses?|s|v)?|[.;\u060c\u061b\u066b\u3001\u3002章篇장편]/g;
const VERSE_SUFFIXES = /[节節절]|(\d)[abc]\b/g;

/** Reduces the text to numbers with one of `:`, `,`, `-` or a space between them. */
function normalizeSeparators(text: string): string {
  return text
    .toLowerCase()
    .replace(VERSE_SUFFIXES, '$1')
    .replace(RANGE_SEPARATORS, '-')
    .replace(VERSE_SEPARATORS, ':')
    .replace(/[\s\p{P}]+$/u, '')
    .replace(/\s*([:,-])[\s:]*/g, '$1')
    .replace(/\s+/g, ' ');
}

function createVerseRange(
  chapter: number,
  fromVerse: number,
  toVerse: number,
): BibleLocation | null {
  return fromVerse >= 1 && fromVerse <= toVerse ? { chapter, fromVerse, toVerse } : null;
}

/**
 * Reads the text after a book name, such as `3:16-18`. Returns null for other text and for verses
 * that are not one range in one chapter. The chapter is not checked against the book.
 */
export function parseBibleLocation(text: string, hasOneChapter: boolean): BibleLocation | null {
  const location = normalizeSeparators(text);
  if (location === '') return { chapter: null, fromVerse: null, toVerse: null };
  if (!/^\d{1,6}(?:[:, -]\d{1,6})*$/.test(location)) return null;

  const [first = 0, second = 0, third = 0, fourth = 0] = location.split(/\D/).map(Number);
  const separators = location.replace(/\d/g, '');
  if (separators === '') {
    // `jude 3` is a verse; `jude 1` is the chapter, as it is on the way to `jude 1:3`.
    return hasOneChapter && first > 1
      ? createVerseRange(1, first, first)
      : { chapter: first, fromVerse: null, toVerse: null };
  }
  if (separators === '-') return hasOneChapter ? createVerseRange(1, first, second) : null;
  if (/^[:, ]$/.test(separators)) return createVerseRange(first, second, second);
  if (/^[:, ][ -]$/.test(separators)) return createVerseRange(first, second, third);
  // `3:16,17` lists verses, which are a range only when they are adjacent.
  if (/^[:, ][:,]$/.test(separators) && third === second + 1) {
    return createVerseRange(first, second, third);
  }
  if (/^[:, ]-[:, ]$/.test(separators) && third === first) {
    return createVerseRange(first, second, fourth);
  }
  return null;
}
