import * as fc from 'fast-check';

import { findBibleReferences, findMissingChapter } from '../bibleReference';

/** Each row is `id name chapterCount`. */
function createBooks(rows: string) {
  return rows.split(/,\s*/).map((row) => {
    const [, id = '', name = '', chapterCount] = /^(\S+) (.+) (\d+)$/.exec(row) ?? [];
    const testament = Number(id) < 40 ? ('OT' as const) : ('NT' as const);
    return { id, name, testament, chapterCount: Number(chapterCount) };
  });
}

const ENGLISH_BOOKS = createBooks(`7 Judges 21, 9 I Samuel 31, 13 1 Chronicles 29, 18 Job 42,
  19 Psalms 150, 22 Song of Solomon 8, 23 Isaiah 66, 32 Jonah 4, 40 Matthew 28, 43 John 21,
  46 1 Corinthians 16, 47 2 Corinthians 13, 50 Philippians 4, 57 Philemon 1, 59 James 5,
  62 1 John 5, 63 2 John 1, 65 Jude 1, 66 Revelation 22, 67 Tobit 14`);
const RUSSIAN_BOOKS = createBooks(`9 1-я Царств 31, 11 3-я Царств 22, 19 Псалтирь 151, 32 Ионы 4,
  42 От Луки 24, 43 От Иоанна 21, 59 Иакова 5, 62 1-е Иоанна 5, 45 К Римлянам 16`);

function findReferences(query: string, books = ENGLISH_BOOKS) {
  return findBibleReferences(query, books).map(({ bookId, chapter, fromVerse, toVerse }) =>
    [bookId, chapter, fromVerse, toVerse].filter((part) => part !== null).join(' '),
  );
}

test('an omitted part is null', () => {
  expect(findBibleReferences('tobit', ENGLISH_BOOKS)).toEqual([
    { bookId: '67', chapter: null, fromVerse: null, toVerse: null },
  ]);
});

test.each([
  'jn 3 16',
  'John 3.16',
  'John 3,16',
  'JOHN3:16',
  'john 3 : 16',
  'john 3v16',
  'John chapter 3 verse 16',
  'St. John ch. 3 v. 16',
  'john 3:16-',
  'john 3:16a',
  '(John 3:16).',
  'Ｊｏｈｎ　３：１６',
  '\u200fjohn \u200e٣:١٦\u200f',
])('%j is John 3:16', (query) => {
  expect(findReferences(query)[0]).toBe('43 3 16 16');
});

test.each(['-', '–', ' — ', '−', '～', ' ', ' to ', '-3:'])('%j separates a range', (separator) => {
  expect(findReferences(`john 3:16${separator}18`)[0]).toBe('43 3 16 18');
});

test.each(['1 John', '1jn', '1. John', 'I John', '1st john', 'first john'])(
  '%j names only 1 John',
  (name) => {
    expect(findReferences(`${name} 4:8`)).toEqual(['62 4 8 8']);
  },
);

test.each([
  ['1co13:4-7', '46 13 4 7'],
  ['john 3:', '43 3'],
  ['john 3:16,17', '43 3 16 17'],
  ['jude 3', '65 1 3 3'],
  ['Jude 1:3', '65 1 3 3'],
  ['jude 3-5', '65 1 3 5'],
  ['jude 1', '65 1'],
  ['jud 25', '65 1 25 25'],
  ['psalm 23', '19 23'],
  ['phil 4:13', '50 4 13 13'],
  ['phlm 6', '57 1 6 6'],
  ['isa 53', '23 53'],
  ['1 sam 3', '9 3'],
  ['1st ch 3', '13 3'],
  ['song of songs 2', '22 2'],
  ['solomon 2', '22 2'],
  ['revelations 21', '66 21'],
  ['John 3:37', '43 3 37 37'],
])('the best match for %j is %j', (query, expectedReference) => {
  expect(findReferences(query)[0]).toBe(expectedReference);
});

test.each([
  ['jud 3', ['7 3', '65 1 3 3']],
  ['jude 3', ['65 1 3 3']],
  ['cor 13', ['46 13', '47 13']],
  ['john 3:16', ['43 3 16 16', '62 3 16 16']],
  ['2', ['47', '63']],
])('%j lists the candidates %j', (query, expectedReferences) => {
  expect(findReferences(query)).toEqual(expectedReferences);
});

test.each([
  '',
  '123',
  '3:16',
  'amazing grace',
  'john 0',
  'john 22',
  'john 3:0',
  'john 3:18-16',
  'john 3:16,18',
  'john 3:36-4:2',
  'john 3-4',
  'jude 2:3',
  'john 3 times',
])('%j has no candidate', (query) => {
  expect(findReferences(query)).toEqual([]);
});

test.each([
  ['Ин 3:16', '43 3 16 16'],
  ['Иоанна 3:16', '43 3 16 16'],
  ['1 Ин 4:8', '62 4 8 8'],
  ['Иак 1:5', '59 1 5 5'],
  ['Пс 22:1', '19 22 1 1'],
  ['Псалом 22', '19 22'],
  ['Иона 2', '32 2'],
  ['3 Цар 3', '11 3'],
  ['jn 3:16', '43 3 16 16'],
  ['1 kgs 3', '11 3'],
])('in a Russian Bible, %j is %j', (query, expectedReference) => {
  expect(findReferences(query, RUSSIAN_BOOKS)[0]).toBe(expectedReference);
});

test.each([
  ['يوحنا ٣:١٦', '62 يوحنا الأولى 5, 43 إنجيل يُوحَنَّا 21', '43 3 16 16'],
  ['١ يو ٣:١٦', '62 يوحنا الأولى 5, 43 يوحنا 21', '62 3 16 16'],
  ['تك 1', '1 التكوين 50', '1 1'],
  ['1. Mose 1,1', '1 1. Mose 50, 2 2. Mose 40', '1 1 1 1'],
  ['Jo 3:16', '18 Jó 42, 43 João 21', '43 3 16 16'],
  ['Jó 3:16', '18 Jó 42, 43 João 21', '18 3 16 16'],
  ['요한1서 4장 8절', '43 요한복음 21, 62 요한1서 5', '62 4 8 8'],
  ['롬 8:28', '45 로마서 16', '45 8 28 28'],
  ['太第5章3節', '40 馬太福音 28', '40 5 3 3'],
  ['Psalm 151', '19 Psalms 150, 70 Psalm 151 1', '70'],
  ['jn 3', 'JON Jonah 4, JHN John 21', 'JHN 3'],
])('%j in the books %j is %j', (query, rows, expectedReference) => {
  expect(findReferences(query, createBooks(rows))[0]).toBe(expectedReference);
});

test('English names do not apply to ids that are not Protestant positions', () => {
  const books = createBooks('1 Матфея 28, 8 2 Коринфянам 13, 27 Откровение 22');
  expect(findReferences('gen 1', books)).toEqual([]);
});

test.each([
  ['john 22', { bookId: '43', chapter: 22 }],
  ['jn 22:1', { bookId: '43', chapter: 22 }],
  ['jude 2:3', { bookId: '65', chapter: 2 }],
  ['john 21', null],
  ['john 3:18-16', null],
  ['jo 30', null],
  ['grace 99', null],
])('the missing chapter of %j is %j', (query, expectedChapter) => {
  expect(findMissingChapter(query, ENGLISH_BOOKS)).toEqual(expectedChapter);
});

test('any written reference parses to itself', () => {
  const verseCount = fc.integer({ min: 1, max: 176 });
  const parts = [fc.constantFrom(...ENGLISH_BOOKS), fc.nat(), verseCount, verseCount] as const;
  fc.assert(
    fc.property(...parts, fc.constantFrom(...':., v'), (book, seed, from, count, separator) => {
      const chapter = (seed % book.chapterCount) + 1;
      const query = `${book.name} ${chapter}${separator}${from}-${from + count}`;
      expect(findReferences(query)[0]).toBe(`${book.id} ${chapter} ${from} ${from + count}`);
    }),
    { seed: 1, numRuns: 300 },
  );
});

const queryArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[12i]? ?(j|jo|jn|jud|ph|co|s) ?\d{0,2}[:., -]?\d{0,2}[,-]?\d{0,2}$/),
);

test('any text gives only possible chapters and ordered verses', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      for (const reference of findBibleReferences(query, ENGLISH_BOOKS)) {
        const book = ENGLISH_BOOKS.find(({ id }) => id === reference.bookId);
        expect(reference.chapter ?? 1).toBeLessThanOrEqual(book?.chapterCount ?? 0);
        expect(Math.min(reference.chapter ?? 1, reference.fromVerse ?? 1)).toBeGreaterThan(0);
        expect(reference.toVerse ?? 0).toBeGreaterThanOrEqual(reference.fromVerse ?? 0);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the order of the book list does not affect the candidates', () => {
  const shuffledBooks = fc.shuffledSubarray(ENGLISH_BOOKS, { minLength: ENGLISH_BOOKS.length });
  fc.assert(
    fc.property(queryArbitrary, shuffledBooks, (query, books) => {
      expect(findReferences(query, books)).toEqual(findReferences(query));
    }),
    { seed: 1 },
  );
});
