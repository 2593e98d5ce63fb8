import {
  extendSelection,
  findAdjacentVerse,
  isVerseInRange,
  startSelection,
} from '../verseSelection';

function selectVerses(anchorVerse: number, ...tappedVerses: number[]) {
  const { fromVerse, toVerse } = tappedVerses.reduce(extendSelection, startSelection(anchorVerse));
  return [fromVerse, toVerse];
}

function createVerses(chapter: number, numbers: number[]) {
  return numbers.map((verse) => ({ book: '40', chapter, verse, text: '' }));
}

function createRange(chapter: number, fromVerse: number, toVerse = fromVerse) {
  return { translationId: 'kjv', book: '40', chapter, fromVerse, toVerse };
}

test('a new selection holds only its anchor', () => {
  expect(selectVerses(16)).toEqual([16, 16]);
});

test('taps on both sides of the anchor extend both ends', () => {
  expect(selectVerses(16, 18, 14)).toEqual([14, 18]);
});

test('a tap inside the selection shortens the end on its side of the anchor', () => {
  expect(selectVerses(16, 20, 12, 17)).toEqual([12, 17]);
  expect(selectVerses(16, 20, 12, 15)).toEqual([15, 20]);
});

test('a tap on the anchor leaves only the anchor', () => {
  expect(selectVerses(16, 20, 12, 16)).toEqual([16, 16]);
});

test('a range includes both of its ends', () => {
  const range = createRange(1, 2, 4);
  expect([1, 2, 3, 4, 5].filter((verse) => isVerseInRange(verse, range))).toEqual([2, 3, 4]);
});

test('the adjacent verses of a range lie outside it, across skipped numbers', () => {
  const verses = createVerses(1, [1, 2, 4, 5, 7, 8]);
  expect(findAdjacentVerse(verses, createRange(1, 4, 5), 1)?.verse).toBe(7);
  expect(findAdjacentVerse(verses, createRange(1, 4, 5), -1)?.verse).toBe(2);
});

test('a chapter has no verse beyond its ends', () => {
  const verses = createVerses(1, [1, 2]);
  expect(findAdjacentVerse(verses, createRange(1, 2), 1)).toBeUndefined();
  expect(findAdjacentVerse(verses, createRange(1, 1), -1)).toBeUndefined();
});

test('the next chapter is entered at its first verse, and the previous one at its last', () => {
  expect(findAdjacentVerse(createVerses(2, [1, 26]), createRange(1, 25), 1)?.verse).toBe(1);
  expect(findAdjacentVerse(createVerses(1, [1, 25]), createRange(2, 1), -1)?.verse).toBe(25);
});
