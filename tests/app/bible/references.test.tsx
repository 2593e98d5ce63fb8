import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildBook, buildTranslation } from '../../../dev/fixtures/builders';
import { KING_JAMES_VERSION } from '../../../dev/fixtures/kingJamesVersion';
import { SYNODAL_TRANSLATION } from '../../../dev/fixtures/synodalTranslation';
import { PROTOCOLS } from '../../support/launchApp';
import { expectNoCommand, expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, findNowShowing, tap, typeSearch } from '../../support/userActions';

const ARABIC_VERSE = 'لأنه هكذا أحب الله العالم حتى بذل ابنه الوحيد';
const ARABIC_BIBLE = buildTranslation({
  books: [buildBook({ name: 'يوحنا', verses: [{ chapter: 3, verse: 16, text: ARABIC_VERSE }] })],
});

async function openBible(protocol, translation) {
  const { desktop } = await launchWithSmallLibrary(protocol, { translations: [translation] });
  await tap('Bible');
  return desktop;
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('references as people type them show their text and project that passage', async () => {
    const desktop = await openBible(protocol, KING_JAMES_VERSION);
    const cases = [
      ['jn 3 16', 'John 3:16', /^For God so loved/],
      ['1co13:4-7', '1 Corinthians 13:4-7', /^Charity suffereth long.*endureth all things\.$/],
      ['John 3.16', 'John 3:16', /^For God so loved/],
      ['jude 3', 'Jude 1:3', /^Beloved, when I gave/],
      ['John 3:16-18', 'John 3:16-18', /^For God so loved.*For God sent not.*He that believeth/],
    ] as const;

    for (const [query, title, text] of cases) {
      await typeSearch(query);
      expect(await screen.findByText(text)).toBeOnTheScreen();
      await tap('Project');
      await expectProjected(desktop, { title, text: expect.stringMatching(text) });
    }
  });

  test('a verse past the end of the chapter names the last verse and sends nothing', async () => {
    const desktop = await openBible(protocol, KING_JAMES_VERSION);

    await typeSearch('John 3:37');

    expect(await screen.findByText('John 3 has 36 verses.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Project')).toBeDisabled();
    expect(screen.getByLabelText('Add to schedule')).toBeDisabled();
    await expectNoCommand(desktop);
  });

  test('a Russian Bible matches its own book names and keeps its own numbering', async () => {
    const desktop = await openBible(protocol, SYNODAL_TRANSLATION);

    await typeSearch('Ин 3:16');
    await tap('Project');
    await expectProjected(desktop, { title: 'От Иоанна 3:16' });

    await typeSearch('Пс 22:1');
    await tap('Project');
    await expectProjected(desktop, { text: expect.stringContaining('Господь — Пастырь мой') });
    expect(await findNowShowing('Псалтирь 22:1')).toBeOnTheScreen();
    expect(await findButton('Псалтирь 22:1, Live')).toBeOnTheScreen();
  });

  test('an Arabic reference with Arabic digits is projected, and its text aligns right', async () => {
    const desktop = await openBible(protocol, ARABIC_BIBLE);

    await typeSearch('يوحنا ٣:١٦');
    expect(await screen.findByText(ARABIC_VERSE)).toHaveStyle({ textAlign: 'right' });
    await tap('Project');
    await expectProjected(desktop, { text: ARABIC_VERSE });

    await tap(/^يوحنا 3:16/);

    await findButton(/^Verse 16,/);
    expect(screen.getByText(ARABIC_VERSE)).toHaveStyle({ textAlign: 'right' });
  });
});

test('a range that starts at a verse that the translation skips projects its other verses', async () => {
  const verses = [1, 3, 4].map((verse) => ({ chapter: 1, verse, text: `Words ${verse}.` }));
  const desktop = await openBible(
    'companion',
    buildTranslation({ books: [buildBook({ verses })] }),
  );
  await typeSearch('John 1:2-4');
  await screen.findByText('Words 3. Words 4.');

  await tap('Project');

  await expectProjected(desktop, { text: 'Words 3. Words 4.' });
});

test('other candidates are listed below the best match, and open without projecting', async () => {
  const desktop = await openBible('revision', KING_JAMES_VERSION);

  await typeSearch('john 1:9');
  await screen.findByText(/^That was the true Light/);
  await tap('1 John 1:9');

  expect(await findButton(/^Verse 9, If we confess our sins/)).toBeOnTheScreen();
  await expectNoCommand(desktop);
});

test('a reference that cannot be projected says why and offers no enabled Project', async () => {
  await openBible('revision', KING_JAMES_VERSION);
  const cases = [
    ['John 22:1', 'John has 21 chapters.'],
    ['John 3:35-40', 'John 3 has 36 verses.'],
    ['Ps 119:1-51', 'A reading can have up to 50 verses. Split it into shorter parts.'],
    ['Hezekiah 3:16', 'No book or verse matches'],
  ];

  for (const [query, message] of cases) {
    await typeSearch(query);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Project', disabled: false })).toBeNull();
  }
});

test.each([
  ['John 3:1', 'John has 2 chapters.'],
  ['John 1:7', 'John 1 has 6 verses.'],
])('a screen reader hears why %s cannot be projected', async (query, message) => {
  await launchWithSmallLibrary('revision');
  await tap('Bible');

  await typeSearch(query);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message),
  );
});

test('a typed range of exactly 50 verses can be projected', async () => {
  const books = [buildBook({ verseCounts: [55] })];
  const desktop = await openBible('revision', buildTranslation({ books }));

  await typeSearch('John 1:1-50');
  await tap('Project');

  await expectProjected(desktop, { title: 'John 1:1-50' });
});

test('a book name alone opens its chapters', async () => {
  await launchWithSmallLibrary('revision');
  await tap('Bible');

  await typeSearch('mat');
  await tap('Matthew, 2 chapters');

  expect(await findButton('Chapter 2')).toBeOnTheScreen();
});
