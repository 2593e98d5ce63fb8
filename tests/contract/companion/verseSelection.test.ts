import { buildBook, buildTranslation } from '../../../dev/fixtures/builders';
import { connect, getOutcome } from '../support';

const VERSE_TEXTS = ['I will lift up mine eyes unto the hills.', 'My help cometh.', 'He keepeth.'];

/** `titleNumber` is the wrong verse number of a title that precedes verse 1. */
function buildPsalm(titleNumber?: number) {
  const rows = VERSE_TEXTS.map((text, index) => ({ chapter: 1, verse: index + 1, text }));
  const titleRows = titleNumber ? [{ chapter: 1, verse: titleNumber, text: 'A Song.' }] : [];
  const book = buildBook({ id: 19, name: 'Psalms', verses: [...titleRows, ...rows] });
  return [buildTranslation({ books: [book] })];
}

const listShownTexts = (desktop) => desktop.getScreenHistory().map((screen) => screen?.text);

describe('a title row before verse 1', () => {
  test.each([2, 31])('is not listed under the number %i', async (titleNumber) => {
    const { client } = await connect('companion', { translations: buildPsalm(titleNumber) });
    const verses = await client.fetchVerses({ translationId: 'tst.spb', book: '19', chapter: 1 });
    expect(verses.map(({ text }) => text)).toEqual(VERSE_TEXTS);
  });

  test('is never shown for the verse whose number it has', async () => {
    const { desktop, findVerses, project } = await connect('companion', {
      translations: buildPsalm(2),
    });
    await project(await findVerses('19', 1, 2));
    expect(listShownTexts(desktop)).toEqual([VERSE_TEXTS[1]]);
  });
});

describe('with long verses split', () => {
  const options = { translations: buildPsalm(), longVerseWordCount: 5, delays: { commandMs: 20 } };

  test('shows the whole of a long verse', async () => {
    const { desktop, findVerses, project } = await connect('companion', options);
    await project(await findVerses('19', 1, 1));
    expect(desktop.getScreen().text).toBe(VERSE_TEXTS[0]);
  });

  test('shows the whole of a long verse that is already live', async () => {
    const { desktop, findVerses, project, waitForLiveItem } = await connect('companion', options);
    desktop.operator.showVerse('Psalms 1:1');
    await waitForLiveItem({ title: 'Psalms 1:1' });
    await project(await findVerses('19', 1, 1));
    expect(listShownTexts(desktop)).toEqual([VERSE_TEXTS[0], 'I will lift up', VERSE_TEXTS[0]]);
  });

  test('selects a short verse once', async () => {
    const { desktop, findVerses, project } = await connect('companion', options);
    await project(await findVerses('19', 1, 2));
    expect(desktop.getCommands({ path: '/api/bible/select' })).toHaveLength(1);
  });
});

describe('while the operator browses behind a live verse', () => {
  async function connectWithHold() {
    const phone = await connect('companion', {
      translations: buildPsalm(),
      schedule: [{ type: 'bible', reference: 'Psalms 1:3' }],
    });
    phone.desktop.operator.showVerse('Psalms 1:1');
    phone.desktop.operator.browseVerse('Psalms 1:2');
    phone.desktop.clearScreenHistory();
    return phone;
  }

  test('shows the tapped verse and never the browsed one', async () => {
    const { desktop, findVerses, project } = await connectWithHold();
    await project(await findVerses('19', 1, 3));
    expect(listShownTexts(desktop)).toEqual([VERSE_TEXTS[2]]);
  });

  test("shows a row's verse and never the browsed one", async () => {
    const { desktop, projectRow } = await connectWithHold();
    await projectRow(0);
    expect(listShownTexts(desktop)).toEqual([VERSE_TEXTS[2]]);
  });

  test('keeps the hold when the tap is replaced before its confirmation', async () => {
    const { desktop, findVerses, project, waitForLiveItem } = await connectWithHold();
    const controller = new AbortController();
    const hold = desktop.faults.add({ type: 'hold', path: '/api/bible/select' });
    const outcome = getOutcome(project(await findVerses('19', 1, 3), controller.signal));
    await hold.matched;
    controller.abort();
    hold.release();
    await waitForLiveItem({ title: 'Psalms 1:3' });
    await waitForLiveItem({ title: 'Psalms 1:3' });
    expect(await outcome).toBe('cancelled');
    expect(desktop.getCommands({ path: 'bible_hold' })).toEqual([]);
  });
});

test('projects a Bible row from a device that may not release the hold', async () => {
  const { desktop, projectRow } = await connect('companion', {
    schedule: [{ type: 'bible', reference: 'John 3:16' }],
  });
  desktop.access.setPermission('canPresent', false);
  expect(await getOutcome(projectRow(0))).toBe('succeeded');
});
