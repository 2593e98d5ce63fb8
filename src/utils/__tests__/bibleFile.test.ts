import * as fc from 'fast-check';

import { BibleFileParser, getTestament, mergeVerseRows, separateTitleRows } from '../bibleFile';

function parseFile(...pieces) {
  const parser = new BibleFileParser();
  pieces.forEach((piece) => parser.append(piece));
  return parser.finish();
}

function listRows(file) {
  return [...file.chaptersByBook.values()].flatMap((chapters) => [...chapters.values()].flat());
}

const FILE_LINES = [
  '##Title:\tSynodal Bible',
  '##Abbreviation: RST',
  '##Copyright: none',
  '59\tJames\t5',
  '19 Psalms of David 150',
  '9\t1 Samuel\t31',
  '-----',
  'B019C023V001\t19\t22\t1\tThe Lord is my shepherd',
  'B059C001V001 59 1 1 James, a servant',
];

test.each(['\n', '\r\n'])(
  'reads metadata, books and verses with the line ending %j',
  (lineEnding) => {
    expect(parseFile(FILE_LINES.join(lineEnding))).toMatchObject({
      title: 'Synodal Bible',
      abbreviation: 'RST',
      books: [
        { id: '59', name: 'James', testament: 'NT', chapterCount: 1 },
        { id: '19', name: 'Psalms of David', testament: 'OT', chapterCount: 22 },
      ],
    });
  },
);

test("numbers a verse by the module's own numbers, not by its code", () => {
  expect(listRows(parseFile(FILE_LINES.join('\n')))[0]).toEqual({
    book: '19',
    chapter: 22,
    verse: 1,
    text: 'The Lord is my shepherd',
  });
});

test('reads the older layout, whose text follows the code', () => {
  const file = parseFile(
    '43 John 21\nB043C003V016\nFor God\n3 so loved 4\n\nB043C003V017\nFor God sent',
  );
  expect(listRows(file).map(({ text }) => text)).toEqual(['For God\n3 so loved 4', 'For God sent']);
});

test('keeps a verse without text', () => {
  expect(listRows(parseFile('B040C017V021\t40\t17\t21\t\n'))).toEqual([
    { book: '40', chapter: 17, verse: 21, text: '' },
  ]);
});

test('lists a book that the header omits under its id', () => {
  expect(parseFile('B067C001V001 67 1 1 Tobit').books).toMatchObject([{ id: '67', name: '67' }]);
});

test('finds no book in a web page', () => {
  expect(parseFile('<!doctype html>\n<h1>Sign in</h1>').books).toEqual([]);
});

test.each([
  [39, 'OT'],
  [40, 'NT'],
  [66, 'NT'],
  [67, 'additional'],
])('puts book %i in %s', (bookId, testament) => {
  expect(getTestament(bookId)).toBe(testament);
});

const rowArbitrary = fc.record({
  book: fc.constant('43'),
  chapter: fc.constant(3),
  verse: fc.integer({ min: 1, max: 9 }),
  text: fc.string({ unit: 'grapheme' }).map((text) => text.trim()),
});

test('reads back any rows, wherever the text is split', () => {
  fc.assert(
    fc.property(fc.array(rowArbitrary), fc.nat(), (rows, offset) => {
      const text = rows.map((row) => `B043C003V001\t43\t3\t${row.verse}\t${row.text}`).join('\r\n');
      const splitIndex = offset % (text.length + 1);
      expect(listRows(parseFile(text.slice(0, splitIndex), text.slice(splitIndex)))).toEqual(rows);
    }),
  );
});

test('lists only books that have verses, for any mix of lines', () => {
  const line = fc.oneof(
    fc.constantFrom(...FILE_LINES, 'B001C001V001'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { books, chaptersByBook } = parseFile(lines.join('\n'));
      expect(books.map(({ id }) => id).sort()).toEqual([...chaptersByBook.keys()].sort());
    }),
  );
});

test('merges any rows into ascending verses without losing text', () => {
  fc.assert(
    fc.property(fc.array(rowArbitrary), (rows) => {
      const verses = mergeVerseRows(rows);
      expect(verses.map(({ verse }) => verse)).toEqual(
        [...new Set(rows.map(({ verse }) => verse))].sort(),
      );
      for (const row of rows) {
        expect(verses.find(({ verse }) => verse === row.verse).text).toContain(row.text);
      }
    }),
  );
});

test.each([
  [[31, 1, 2], [31]],
  [
    [7, 7, 1, 7],
    [7, 7],
  ],
  [[0, 1, 2], []],
  [[14, 15], []],
])('takes of the rows numbered %j only %j for titles', (verseNumbers, expectedNumbers) => {
  const rows = verseNumbers.map((verse) => ({ book: '19', chapter: 23, verse, text: 'Text' }));
  const { titleRows, verseRows } = separateTitleRows(rows);
  expect(titleRows.map(({ verse }) => verse)).toEqual(expectedNumbers);
  expect([...titleRows, ...verseRows]).toEqual(rows);
});
