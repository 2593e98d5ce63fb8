import { buildBook, buildTranslation } from '../../dev/fixtures/builders';
import { SYNODAL_TRANSLATION } from '../../dev/fixtures/synodalTranslation';
import { PROTOCOLS, connect, getOutcome } from './support';

describe.each(PROTOCOLS)('the Bible over the %s API', (protocol) => {
  test('lists every translation by a readable name, the primary first', async () => {
    const { client } = await connect(protocol);
    const translations = await client.fetchTranslations();
    expect(translations.map(({ name }) => name)).toEqual([
      'King James Version',
      SYNODAL_TRANSLATION.name,
    ]);
    expect(translations[0].books).toHaveLength(66);
    expect(translations[0].books[42]).toEqual({
      id: '43',
      name: 'John',
      testament: 'NT',
      chapterCount: 21,
    });
  });

  test('lists no translation when no Bible is loaded', async () => {
    const { client } = await connect(protocol, { translations: [] });
    expect(await client.fetchTranslations()).toEqual([]);
  });

  test('lists skipped and repeated verse numbers once each', async () => {
    const verses = [1, 2, 2, 4].map((verse, index) => ({
      chapter: 1,
      verse,
      text: `Row ${index}.`,
    }));
    const translations = [buildTranslation({ books: [buildBook({ verses })] })];
    const { client, findVerses } = await connect(protocol, { translations });
    expect(await client.fetchVerses((await findVerses('43', 1, 1)).bibleRange)).toEqual([
      { book: '43', chapter: 1, verse: 1, text: 'Row 0.' },
      { book: '43', chapter: 1, verse: 2, text: 'Row 1. Row 2.' },
      { book: '43', chapter: 1, verse: 4, text: 'Row 3.' },
    ]);
  });

  test('shows every verse of a range', async () => {
    const { desktop, findVerses, project, getLiveItem } = await connect(protocol);
    const range = await findVerses('43', 3, 16, 18);
    await project(range);
    expect(desktop.getScreen().text).toMatch(
      /^For God so loved.*For God sent not.*He that believeth/,
    );
    expect(getLiveItem().refId).toBe(range.refId);
  });

  test.each([
    ['59', 1, 'Иаков, раб Бога'],
    ['19', 22, 'Псалом Давида'],
  ])("addresses book %s, chapter %i by the module's own numbers", async (book, chapter, text) => {
    const { desktop, findVerses, project } = await connect(protocol, {
      translations: [SYNODAL_TRANSLATION],
    });
    await project(await findVerses(book, chapter, 1));
    expect(desktop.getScreen().text).toContain(text);
  });

  test('shows a further translation and reports it as live', async () => {
    const { desktop, findVerses, project, getLiveItem } = await connect(protocol);
    const verse = await findVerses('43', 3, 16, 16, 1);
    await project(verse);
    expect(desktop.getScreen().text).toContain('Ибо так возлюбил');
    expect(getLiveItem().refId).toBe(verse.refId);
  });

  test("reports the operator's range by its refId", async () => {
    const { desktop, findVerses, waitForLiveItem, getLiveItem } = await connect(protocol);
    desktop.operator.showVerse('Psalms 23:1-3');
    await waitForLiveItem({ kind: 'bible' });
    expect(getLiveItem().refId).toBe((await findVerses('19', 23, 1, 3)).refId);
  });

  test('reports a missing verse as notFound and shows nothing', async () => {
    const { desktop, findVerses, project } = await connect(protocol);
    expect(await getOutcome(project(await findVerses('43', 3, 37)))).toBe('notFound');
    expect(desktop.getScreenHistory()).toEqual([]);
  });

  test('reports a missing chapter as notFound', async () => {
    const { client, findVerses } = await connect(protocol);
    const { bibleRange } = await findVerses('43', 22, 1);
    expect(await getOutcome(client.fetchVerses(bibleRange))).toBe('notFound');
  });
});
