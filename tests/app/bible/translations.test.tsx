import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBook, buildTranslation } from '../../../dev/fixtures/builders';
import { SYNODAL_TRANSLATION } from '../../../dev/fixtures/synodalTranslation';
import { PROTOCOLS, waitForPolls } from '../../support/launchApp';
import { expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { readStoredText } from '../../support/storedText';
import { findButton, findNowShowing, tap } from '../../support/userActions';

const FILE_ROUTE = { path: /^\/api\/bible\/file\/translation\// };
const translations = [buildTranslation(), SYNODAL_TRANSLATION];

async function openPicker() {
  await tap('Bible');
  await tap('Choose translation, Test Bible');
}

async function chooseSynodal() {
  fireEvent.press(await screen.findByRole('radio', { name: /^Синодальный перевод/ }));
}

async function selectTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('James opens and projects in a Bible that lists it before Romans', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, {
      translations: [SYNODAL_TRANSLATION],
    });
    await tap('Bible');
    await selectTab('New Testament');

    await tap('Иакова');
    await tap(/^Verse 2, С великою радостью/);

    await expectProjected(desktop, { title: 'Иакова 1:2' });
  });

  test('a second translation is projected and stepped in its own words, which are not stored', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, { translations });
    await openPicker();
    expect(await screen.findByRole('radio', { name: /^Test Bible/ })).toBeChecked();
    expect(screen.queryByText(/\.spb/)).toBeNull();

    await chooseSynodal();
    await tap('Бытие');
    await tap(/^Verse 2,/);
    await findButton(/^Verse 2,.*Live$/);
    await tap('Next');

    await expectProjected(desktop, { text: 'И сказал Бог: да будет свет. И стал свет.' });
    expect(await readStoredText()).not.toContain('да будет свет');
  });

  test('without a Bible the screen says what to do, and lists the books once one is loaded', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, { translations: [] });
    await tap('Bible');
    expect(await screen.findByText(/^Choose a Bible in the computer’s settings/)).toBeOnTheScreen();

    desktop.operator.setTranslations([buildTranslation()]);
    // Only the Companion API announces the change.
    if (protocol === 'revision') await tap('Refresh');

    expect(await findButton('John')).toBeOnTheScreen();
  });
});

test('a New Testament with an additional book has no Old Testament tab, and projects that book', async () => {
  const longName = 'The Prayer of Azariah and the Song of the Three Holy Children';
  const books = [buildBook(), buildBook({ id: 70, name: longName })];
  const { desktop } = await launchWithSmallLibrary('companion', {
    translations: [buildTranslation({ books })],
  });
  await tap('Bible');

  await selectTab('Other books');

  expect(screen.queryByRole('tab', { name: 'Old Testament' })).toBeNull();
  expect(screen.getByText(longName)).not.toHaveProp('numberOfLines');
  await tap(longName);
  await tap(/^Verse 3,/);
  await expectProjected(desktop, { title: `${longName} 1:3` });
});

test('a download shows progress, and cancelling it keeps the current translation', async () => {
  const { desktop } = await launchWithSmallLibrary('companion', { translations });
  await openPicker();
  const download = desktop.faults.add({ type: 'hold', ...FILE_ROUTE });
  await chooseSynodal();
  await screen.findByRole('progressbar', { name: 'Синодальный перевод' });

  await tap('Cancel');
  download.release();
  await waitForPolls(desktop);

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.getByRole('radio', { name: /^Test Bible/ })).toBeChecked();
});

test('a failed download is reported, and choosing the translation again completes it', async () => {
  const { desktop } = await launchWithSmallLibrary('companion', { translations });
  await openPicker();
  desktop.faults.add({ type: 'respond', status: 500, once: true, ...FILE_ROUTE });

  await chooseSynodal();
  await screen.findByText('The computer reported an error.');
  await chooseSynodal();

  expect(await findButton('Бытие')).toBeOnTheScreen();
});

test('the chosen translation stays chosen through a lost connection', async () => {
  const { desktop } = await launchWithSmallLibrary('companion', { translations });
  await openPicker();
  await chooseSynodal();
  await findButton('Бытие');

  await desktop.stop();
  await screen.findByText('You’re offline');
  await desktop.start();
  await waitFor(() => expect(screen.queryByText('You’re offline')).toBeNull());
  await waitForPolls(desktop);

  expect(screen.getByLabelText('Choose translation, Синодальный перевод')).toBeOnTheScreen();
});

// A Companion desktop's operator shows verses from the primary translation only.
test('Next steps a verse that the operator showed in a translation that the phone has not chosen', async () => {
  const { desktop } = await launchWithSmallLibrary('revision', { translations });
  desktop.operator.showVerse('Бытие 1:2', 'rst');
  await findNowShowing('Бытие 1:2');

  await tap('Next');

  await expectProjected(desktop, { text: 'И сказал Бог: да будет свет. И стал свет.' });
});
