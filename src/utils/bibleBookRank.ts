import type { BookName } from './bibleBookName';

/** The ways in which a query can name a book, best first. Gaps leave room for a penalty of 1. */
export const RANK = {
  exact: 0,
  prefix: 1,
  word: 2,
  english: 4,
  inflectedWord: 6,
  letters: 8,
  lettersAcrossWords: 10,
  lettersFromMiddle: 12,
};

const ARABIC_ARTICLE = /^\u0627\u0644/;
// Slavic names are often in the genitive, and people type the nominative: Луки and `Лука`.
const CYRILLIC_STEM = /^([а-я\u0450-\u045f]{3,}?)(?:ом|[аеийоуыья])$/;
// Chinese and Korean abbreviations take any characters of the name: 太 for 馬太福音.
const HAN_OR_HANGUL = /^[\u1100-\u11ff\u3400-\u9fff]/;

function hasLettersInOrder(text: string, letters: string): boolean {
  let offset = 0;
  return letters.split('').every((letter) => {
    offset = text.indexOf(letter, offset) + 1;
    return offset > 0;
  });
}

function isContraction(text: string, letters: string): boolean {
  return text[0] === letters[0] && hasLettersInOrder(text, letters);
}

function hasSameStem(word: string, queryWord: string): boolean {
  return word.startsWith(CYRILLIC_STEM.exec(queryWord)?.[1] ?? queryWord);
}

/** Ranks a query against the desktop's name of a book, ordinals aside; Infinity for no match. */
export function rankBookName(query: BookName, name: BookName): number {
  const words = name.words.flatMap((word) => [word, word.replace(ARABIC_ARTICLE, '')]);
  const matchesEachWord = (isMatch: (word: string, queryWord: string) => boolean): boolean =>
    query.words.every((queryWord) => words.some((word) => isMatch(word, queryWord)));

  if (name.compactText.startsWith(query.compactText)) return RANK.prefix;
  if (matchesEachWord((word, queryWord) => word.startsWith(queryWord))) return RANK.word;
  if (matchesEachWord(hasSameStem)) return RANK.inflectedWord;
  if (matchesEachWord(isContraction)) return RANK.letters;
  if (isContraction(name.compactText, query.compactText)) return RANK.lettersAcrossWords;
  return HAN_OR_HANGUL.test(query.compactText) &&
    hasLettersInOrder(name.compactText, query.compactText)
    ? RANK.lettersFromMiddle
    : Infinity;
}
