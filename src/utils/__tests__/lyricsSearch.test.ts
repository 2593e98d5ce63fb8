import * as fc from 'fast-check';

import { buildLyricsSearchIndex, searchLyrics } from '../lyricsSearch';

function createEntry(title: string, texts: string[], songbookId = 'hymns') {
  return {
    song: { id: title, number: null, title, songbookId, sections: null },
    sections: texts.map((text, index) => ({ index, label: '', text })),
  };
}

const CHORUS = 'This is my story, this is my song,\n\n  Praising my Saviour all the day long;';
const ASSURANCE = createEntry('Blessed Assurance', [
  'Blessed assurance, Jesus is mine!',
  CHORUS,
  'Perfect submission, all is at rest',
  CHORUS,
]);

async function findLines(text: string, query: string) {
  const searchIndex = await buildLyricsSearchIndex([createEntry('Song', [text])]);
  return searchLyrics(searchIndex, query, null).map((match) => match.line);
}

test('a phrase finds its song once, with the first section and the original line', async () => {
  const searchIndex = await buildLyricsSearchIndex([createEntry('Other', ['Story']), ASSURANCE]);
  expect(searchLyrics(searchIndex, 'this is my story', null)).toEqual([
    { song: ASSURANCE.song, sectionIndex: 1, line: 'This is my story, this is my song,' },
  ]);
});

test.each([
  [CHORUS, 'my song praising', 'This is my story, this is my song,'],
  [CHORUS, 'praising my sav', 'Praising my Saviour all the day long;'],
  ['Первая строка\r\nВсё для Тебя\r\n', 'ВСЕ ДЛЯ', 'Всё для Тебя'],
  ['’Twas grace that taught', 'twas grace', '’Twas grace that taught'],
  ['Lean-ing on\nthe ev-er-last-ing arms', 'everlasting', 'the ev-er-last-ing arms'],
  ['The blood-bought throng', 'blood bought', 'The blood-bought throng'],
  ['奇異恩典\n何等甘甜', '甘甜', '何等甘甜'],
  ['奇異恩典，\n何等甘甜', '恩典何等', '奇異恩典，'],
  ['나 같은 죄인\n살리신 주 은혜', '주은혜', '살리신 주 은혜'],
])('in %j, %j shows the line %j', async (text, query, expectedLine) => {
  expect(await findLines(text, query)).toEqual([expectedLine]);
});

test.each([
  ['is very short', 'my'],
  ['is all digits', '10 000'],
  ['starts inside a word', 'tory'],
  ['has the words in another order', 'story my'],
])('a query that %s matches nothing', async (_, query) => {
  expect(await findLines('My story has 10,000 reasons', query)).toEqual([]);
});

test('a songbook filter applies before the limit of 50 results', async () => {
  const entries = Array.from({ length: 120 }, (_, index) =>
    createEntry(`Song ${index}`, ['Amen'], index < 60 ? 'hymns' : 'psalter'),
  );
  const matches = searchLyrics(await buildLyricsSearchIndex(entries), 'amen', 'psalter');
  expect(matches.map((match) => match.song)).toEqual(
    entries.slice(60, 110).map(({ song }) => song),
  );
});

test('a rebuild does not read lyrics that an earlier build folded', async () => {
  const getText = jest.fn(() => 'Amen');
  const entry = createEntry('Song', ['']);
  Object.defineProperty(entry.sections[0], 'text', { get: getText });
  await buildLyricsSearchIndex([entry]);
  getText.mockClear();
  await buildLyricsSearchIndex([entry, ASSURANCE]);
  expect(getText).not.toHaveBeenCalled();
});

test('each keystroke gives the results of a fresh search, each with its line', async () => {
  const createText = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...'aaab0 -\n恩'), minLength: maxLength / 2, maxLength });
  const songbookId = fc.constantFrom('hymns', 'psalter');
  const songs = fc.array(fc.tuple(createText(60), songbookId), { minLength: 150 });
  const searches = fc.array(fc.tuple(createText(8), fc.option(songbookId)), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(songs, searches, async (rows, typedSearches) => {
      const entries = rows.map(([text, id], index) => createEntry(`Song ${index}`, [text], id));
      const searchIndex = await buildLyricsSearchIndex(entries);
      for (const [text, filter] of typedSearches) {
        for (let length = 1; length <= text.length; length += 1) {
          const query = text.slice(0, length);
          const matches = searchLyrics(searchIndex, query, filter);
          expect(matches).toEqual(
            searchLyrics(await buildLyricsSearchIndex(entries), query, filter),
          );
          expect(matches.map((match) => match.line)).not.toContain('');
        }
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});
