import { screen, waitFor } from '@testing-library/react-native';
import { buildBook, buildDeck, buildSong, buildTranslation } from '../../../dev/fixtures/builders';
import { launchApp, PROTOCOLS } from '../../support/launchApp';
import { expectNoCommand, expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import {
  findButton,
  findConnectedStatus,
  findNowShowing,
  getButtonLabels,
  tap,
  typeSearch,
} from '../../support/userActions';

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('one field finds a song title, a deck and a book, and searching sends no command', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, {
      songs: [buildSong({ number: '3', title: 'John Saw the City' })],
      decks: [buildDeck({ title: 'Studies in John' })],
      schedule: [],
    });
    await tap('Quick find');

    await typeSearch('john');

    await findButton('3, John Saw the City, Hymnal');
    await findButton('John, 2 chapters');
    await tap('Studies in John, 6 slides');
    await findButton('Slide 6');
    await expectNoCommand(desktop);
  });

  test('Shown earlier lists each past item once, newest first, and returns to its last position', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const steps = [
      [() => operator.showSlide('Notices', 3), 'Notices'],
      [() => operator.step(), 'Notices, Slide 5'],
      [() => operator.showSong('Alpha', 2), 'Alpha, Verse 2'],
      [() => operator.showVerse('John 1:2'), 'John 1:2'],
      [() => operator.step(), 'John 1:3'],
      [() => operator.showPicture('Camp', 'tent.jpg'), 'tent.jpg'],
    ] as const;
    for (const [performStep, description] of steps) {
      performStep();
      await findNowShowing(description);
    }
    await tap('Quick find');

    await screen.findByText('Shown earlier');
    expect(getButtonLabels(/^Show /)).toEqual([
      'Show John 1:3 again',
      'Show Alpha again',
      'Show Notices again',
    ]);

    await tap('Show Notices again');
    await findNowShowing('Notices, Slide 5');
    await tap('Quick find');
    await tap('Show Alpha again');
    await expectProjected(desktop, { title: 'Alpha', sectionIndex: 2 });
  });

  test('section chips jump to the next chorus, from which Next continues in play order', async () => {
    const lyrics = '[Verse 1]\nOne\n{Chorus}\nRefrain\n[Verse 2]\nTwo\n[Bridge]\nThree';
    const order = ['Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Bridge'];
    const { desktop } = await launchWithSmallLibrary(protocol, {
      songs: [buildSong({ title: 'Alpha', lyrics, order })],
    });
    desktop.operator.showSong('Alpha', 2);
    await tap(/^Now showing: Alpha, Verse 2/);
    expect(await findButton('Jump to Verse 1')).toHaveTextContent('V1');
    expect(screen.getByLabelText('Jump to Bridge')).toHaveTextContent('B');
    expect(screen.getByLabelText('Jump to Verse 2')).toBeSelected();

    await tap('Jump to Chorus');

    await findNowShowing('Alpha, Chorus · 4 of 5');
    expect(screen.getByLabelText('Jump to Chorus')).toBeSelected();

    await tap('Next');
    await findNowShowing('Alpha, Bridge');
    await tap('Jump to Chorus');

    await expectProjected(desktop, { sectionLabel: 'Chorus', sectionIndex: 3 });
  });
});

test('Shown earlier is empty again after a relaunch', async () => {
  const { desktop, device } = await launchWithSmallLibrary('revision');
  desktop.operator.showSong('Alpha');
  await findNowShowing('Alpha');
  desktop.operator.clearScreen();
  await tap('Quick find');
  await findButton('Show Alpha again');
  screen.unmount();

  launchApp({ device });
  await findConnectedStatus();
  await tap('Quick find');

  expect(await screen.findByText('Find anything fast')).toBeOnTheScreen();
});

test('a bare number finds songs, not the books whose names begin with it', async () => {
  await launchWithSmallLibrary('revision', {
    songs: [buildSong({ number: '1', title: 'Alpha' })],
    translations: [buildTranslation({ books: [buildBook({ id: 62, name: '1 John' })] })],
  });
  await tap('Quick find');

  await typeSearch('1');

  await waitFor(() => expect(getButtonLabels(/^1/)).toEqual(['1, Alpha, Hymnal']));
});

test('offline, Quick find still lists songs, and their Project buttons are disabled', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await tap('Quick find');
  await typeSearch('8');
  await findButton('Project Beta');

  await desktop.stop();
  await screen.findByText('You’re offline');
  await typeSearch('7');

  expect(await screen.findByLabelText('Project Alpha')).toBeDisabled();
});
