import * as fc from 'fast-check';

import { buildSongSearchIndex, searchSongs } from '../songSearch';

type SongRow = readonly [number: string | null, title: string, songbookId?: string];

function createSongs(rows: readonly SongRow[]) {
  return rows.map(([number, title, songbookId = 'hymns'], index) => ({
    id: `s${index}`,
    number,
    title,
    songbookId,
    sections: null,
  }));
}

async function searchRows(rows: SongRow[], query: string, songbookId: string | null = null) {
  return searchSongs(await buildSongSearchIndex(createSongs(rows)), query, songbookId);
}

async function findTitles(titles: string[], query: string) {
  const rows = titles.map((title, index): SongRow => [String(index + 1), title]);
  return (await searchRows(rows, query)).map((song) => song.title);
}

async function findNumbers(rows: SongRow[], query: string, songbookId: string | null = null) {
  return (await searchRows(rows, query, songbookId)).map((song) => song.number);
}

const NUMBERED_ROWS: SongRow[] = [
  ['120', 'Amazing Love'],
  ['0012', 'Amazing Grace'],
  ['112', 'Amazing Day'],
  ['12a', 'Abide with Me'],
  ['7', 'Psalm 12', 'psalter'],
];

test.each(['12', '012', '#12', '№ 12', '12.', ' 12 ', '１２', '١٢'])(
  '%j lists the exact number, then number prefixes, and no title',
  async (query) => {
    expect(await findNumbers(NUMBERED_ROWS, query)).toEqual(['0012', '12a', '120']);
  },
);

test.each(['12A', '12 a', '12-a'])('%j lists the lettered number first', async (query) => {
  expect((await findNumbers(NUMBERED_ROWS, query))[0]).toBe('12a');
});

test.each(['12 amazing', 'amazing 12'])('%j matches both number and title', async (query) => {
  expect(await findNumbers(NUMBERED_ROWS, query)).toEqual(['0012', '120']);
});

test('a number within a title is found together with a word', async () => {
  expect(await findNumbers(NUMBERED_ROWS, 'psalm 12')).toEqual(['7']);
});

test('the leading zeros of a padded number keep it listed while it is typed', async () => {
  expect(await findNumbers(NUMBERED_ROWS, '00')).toContain('0012');
});

test('the number 12-1 is not the number 121', async () => {
  expect(await findNumbers([['12-1', 'Alpha']], '121')).toEqual([]);
});

test('an empty query lists natural number order, then unnumbered songs by title', async () => {
  const rows: SongRow[] = [[null, 'Zion'], [null, 'Éden'], ...NUMBERED_ROWS];
  const songs = await searchRows(rows, ' ');
  expect(songs.map((song) => song.number ?? song.title).join()).toBe(
    '7,0012,12a,112,120,Éden,Zion',
  );
});

test.each(['', '7', 'a'])('a songbook limits the results of %j', async (query) => {
  expect(await findNumbers([...NUMBERED_ROWS, ['7', 'Alpha']], query, 'psalter')).toEqual(['7']);
});

test('an exact title precedes title starts, word starts and other matches', async () => {
  const expectedTitles = ['Grace!', 'Grace Alone', 'Amazing Grace', 'No Disgrace'];
  expect(await findTitles([...expectedTitles].reverse(), 'grace')).toEqual(expectedTitles);
});

test('a title that starts with the word precedes one that starts with its letters', async () => {
  expect(await findTitles(['A Mansion', 'Amazing'], 'ama')).toEqual(['Amazing', 'A Mansion']);
});

test.each([
  ['viata', 'Viață'],
  ['coeur', 'Mon cœur'],
  ['duc', 'Đức Chúa'],
  ['slamanya', 'S’lamanya'],
  ['alas and did', 'Alas! And Did My Saviour Bleed'],
  ['все', 'Всё для Тебя'],
  ['grace amaz', 'Amazing Grace'],
  ['amazinggrace', 'Amazing Grace'],
  ['everlasting', 'The Ever-lasting Arms'],
  ['ever lasting', 'The Everlasting Arms'],
  ['l amour', 'L’amour de Dieu'],
  ['χριστός', 'ΧΡΙΣΤΟΣΑΝΕΣΤΗ'],
  ['يسوع', 'يَسُوعُ حَيٌّ'],
  ['恩典', '奇異恩典'],
  ['주하나님', '주 하나님 지으신'],
  ['한', '하나님'],
  ['यीशु', 'प्रभु यीशु'],
  ['พระคุณ', 'โอพระคุณพระเจ้า'],
  ['(live) a+b?', 'A+B [Live]'],
])('%j finds only %j', async (query, title) => {
  expect(await findTitles(['Holy, Holy, Holy', title], query)).toEqual([title]);
});

test('a word does not match the end of one word plus the start of the next', async () => {
  expect(await findTitles(['All Over the World'], 'love')).toEqual([]);
});

test('a pasted page of text matches nothing', async () => {
  expect(await findTitles(['A'], 'a'.repeat(100_000))).toEqual([]);
});

test('changing a result does not change later results', async () => {
  const searchIndex = await buildSongSearchIndex(createSongs(NUMBERED_ROWS));
  searchSongs(searchIndex, 'a', null).length = 0;
  expect(searchSongs(searchIndex, 'a', null)).toHaveLength(5);
});

test('each keystroke gives the results of a search that narrows nothing', async () => {
  const createText = (letters: string, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...letters), maxLength });
  const songbookId = fc.constantFrom('hymns', 'psalter');
  const row = fc.tuple(fc.option(createText('012a', 3)), createText('abß01 -’한', 8), songbookId);
  const search = fc.tuple(createText('abs01 -’하나', 6), fc.option(songbookId));
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 30 }), fc.array(search), async (rows, searches) => {
      const searchIndex = await buildSongSearchIndex(createSongs(rows));
      for (const [text, filter] of searches) {
        for (let length = 0; length <= text.length; length += 1) {
          const query = text.slice(0, length);
          const freshIndex = { ...searchIndex, previousSearch: null, searchesByInitial: new Map() };
          const expectedSongs = searchSongs(freshIndex, query, filter);
          expect(searchSongs(searchIndex, query, filter)).toEqual(expectedSongs);
        }
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('any song is found by its own title', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      expect(await findTitles([`a${text}`], `a${text}`)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
