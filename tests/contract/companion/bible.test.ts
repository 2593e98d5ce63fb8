import { buildBook, buildTranslation } from '../../../dev/fixtures/builders';
import { KING_JAMES_VERSION } from '../../../dev/fixtures/kingJamesVersion';
import { connect, createSignal, getOutcome } from '../support';

const FILE_ROUTE = { path: /^\/api\/bible\/file\/translation\// };

test('leaves a single primary verse to the desktop, which adds its parallel translations', async () => {
  const { findVerses, project, getCommands } = await connect('companion');
  await project(await findVerses('43', 3, 16));
  expect(getCommands()).toMatchObject([
    { body: { bookId: 43, verseRange: '', useClientText: false } },
    { path: 'bible_hold', body: { hold: false } },
  ]);
});

test('lists the books of a further translation once it is downloaded, with progress', async () => {
  const { client } = await connect('companion', {
    translations: [buildTranslation(), KING_JAMES_VERSION],
  });
  const [, { id, books }] = await client.fetchTranslations();
  expect(books).toBeNull();
  const fractions = [];
  await client.downloadTranslation(id, {
    signal: createSignal(),
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions.at(-1)).toBe(1);
  expect((await client.fetchTranslations())[1].books).toHaveLength(66);
});

test('stops a download that is cancelled while it is parsed', async () => {
  const { client } = await connect('companion', {
    translations: [buildTranslation(), KING_JAMES_VERSION],
  });
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();
  expect(
    await getOutcome(
      client.downloadTranslation('kjv.spb', { signal: controller.signal, onProgress }),
    ),
  ).toBe('cancelled');
  expect((await client.fetchTranslations())[1].books).toBeNull();
});

test('downloads a translation once for concurrent chapters', async () => {
  const { desktop, client } = await connect('companion');
  await Promise.all(
    [1, 3].map((chapter) => client.fetchVerses({ translationId: 'rst.spb', book: '43', chapter })),
  );
  expect(desktop.getRequests(FILE_ROUTE)).toHaveLength(1);
});

test('does not take a login page for a Bible', async () => {
  const { desktop, client } = await connect('companion');
  desktop.faults.add({ type: 'loginPage', ...FILE_ROUTE });
  const options = { signal: createSignal(), onProgress: jest.fn() };
  expect(await getOutcome(client.downloadTranslation('rst.spb', options))).toBe('invalidResponse');
});

test('reads a name from the start of a file whose rest never arrives', async () => {
  const { desktop, client } = await connect('companion', { translations: [KING_JAMES_VERSION] });
  desktop.faults.add({ type: 'stallBody', ...FILE_ROUTE });
  expect(await client.fetchTranslations()).toMatchObject([{ name: 'King James Version' }]);
});

test('derives a name from the file name when the file cannot be read', async () => {
  const translations = [buildTranslation({ id: 'kjv' }), buildTranslation({ id: 'reina_valera' })];
  const { desktop, client } = await connect('companion', { translations });
  desktop.faults.add({ type: 'respond', status: 404, ...FILE_ROUTE });
  expect(await client.fetchTranslations()).toMatchObject([
    { name: 'KJV' },
    { name: 'Reina Valera' },
  ]);
});

test('tells two translations with the same book names apart', async () => {
  const verses = [{ chapter: 1, verse: 1, text: 'Other words.' }];
  const translations = [
    buildTranslation(),
    buildTranslation({ id: 'alt', books: [buildBook({ verses })] }),
  ];
  const { findVerses, project, getLiveItem } = await connect('companion', { translations });
  for (const translationIndex of [1, 0]) {
    const verse = await findVerses('43', 1, 1, 1, translationIndex);
    await project(verse);
    expect(getLiveItem().refId).toBe(verse.refId);
  }
});

test('lists books above 66 as additional', async () => {
  const books = [buildBook({ id: 40, name: 'Matthew' }), buildBook({ id: 67, name: 'Tobit' })];
  const { client } = await connect('companion', { translations: [buildTranslation({ books })] });
  const [translation] = await client.fetchTranslations();
  expect(translation.books.map(({ testament }) => testament)).toEqual(['NT', 'additional']);
});
