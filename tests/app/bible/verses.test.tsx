import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildBook, buildTranslation } from '../../../dev/fixtures/builders';
import { launchApp, PROTOCOLS } from '../../support/launchApp';
import { expectNoCommand, expectProjected, holdCommands } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { readStoredText, waitForStoredText } from '../../support/storedText';
import {
  findButton,
  findNowShowing,
  getButtonLabels,
  longPress,
  tap,
} from '../../support/userActions';

async function openFirstChapter(book: string) {
  await tap('Bible');
  await tap(book);
  await tap(/^Chapter 1\b/);
}

function launchWithBooks(protocol, books) {
  return launchWithSmallLibrary(protocol, { translations: [buildTranslation({ books })] });
}

function getSelectedVerses() {
  return screen
    .queryAllByLabelText(/^Verse \d/)
    .filter((row) => row.props.accessibilityState.selected)
    .map((row) => Number(row.props.accessibilityLabel.match(/\d+/)));
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a tapped verse is pending until the desktop shows it, and then is the only live one', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showVerse('John 1:5');
    await openFirstChapter('John');
    await findButton(/^Verse 5,.*Live$/);
    const releaseCommands = holdCommands(desktop);

    await tap(/^Verse 2,/);
    await findButton('Verse 2, Text of John 1:2., Sending');
    releaseCommands();

    await findButton('Verse 2, Text of John 1:2., Live');
    expect(getButtonLabels(/^Verse.*Live$/)).toHaveLength(1);
    expect(desktop.getScreen()).toMatchObject({ title: 'John 1:2', text: 'Text of John 1:2.' });
  });

  test('taps extend a range in both directions, and only Project shows its verses', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    await openFirstChapter('John');

    await longPress(/^Verse 3,/);
    await tap(/^Verse 4,/);
    await tap(/^Verse 2,/);

    expect(getSelectedVerses()).toEqual([2, 3, 4]);
    await expectNoCommand(desktop);

    await tap('Project');

    await expectProjected(desktop, {
      text: 'Text of John 1:2. Text of John 1:3. Text of John 1:4.',
    });
    await waitFor(() => expect(getButtonLabels(/^Verse.*Live$/)).toHaveLength(3));
  });

  test('skipped and repeated verse numbers are listed once each, and Next crosses the gap', async () => {
    const verses = [1, 2, 2, 4].map((verse) => ({ chapter: 1, verse, text: `Words ${verse}.` }));
    const { desktop } = await launchWithBooks(protocol, [buildBook({ verses })]);
    await tap('Bible');
    await tap('John');

    await tap(/^Verse 2,/);
    expect(getButtonLabels(/^Verse/).map((label) => label.split(',')[0])).toEqual([
      'Verse 1',
      'Verse 2',
      'Verse 4',
    ]);
    await tap('Next');

    await expectProjected(desktop, { title: 'John 1:4' });
  });

  test('offline after a relaunch, books and chapters open and the verses need the computer', async () => {
    const { desktop, device } = await launchWithSmallLibrary(protocol);
    await openFirstChapter('John');
    await tap(/^Verse 2,/);
    await findButton(/^Verse 2,.*Live$/);
    await waitForStoredText('Matthew');
    screen.unmount();
    await desktop.stop();

    launchApp({ device });
    await openFirstChapter('John');

    expect(await screen.findByText('This needs the computer')).toBeOnTheScreen();
    expect(await readStoredText()).not.toContain('Text of');

    await desktop.start();

    expect(await findButton(/^Verse 2,.*Live$/)).toBeOnTheScreen();
  });
});

test('the chapter controls stay within the book, drop the selection and send no command', async () => {
  const { desktop } = await launchWithSmallLibrary('companion');
  await openFirstChapter('John');
  await longPress(/^Verse 2,/);
  expect(screen.getByLabelText('Previous chapter')).toBeDisabled();

  await tap('Next chapter');

  await findButton('Verse 1, Text of John 2:1.');
  expect(screen.getByLabelText('Next chapter')).toBeDisabled();
  expect(getSelectedVerses()).toEqual([]);

  await tap('Previous chapter');

  await findButton('Verse 1, Text of John 1:1.');
  await expectNoCommand(desktop);
});

test('a live verse of another chapter marks no verse of the open one', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await openFirstChapter('John');
  await findButton(/^Verse 2,/);

  desktop.operator.showVerse('John 2:2');

  await findNowShowing('John 2:2');
  expect(getButtonLabels(/^Verse.*Live$/)).toEqual([]);
});

test('a range of 51 verses asks for a split, and one of 50 can be projected', async () => {
  const { desktop } = await launchWithBooks('companion', [buildBook({ verseCounts: [55] })]);
  await tap('Bible');
  await tap('John');
  await longPress(/^Verse 1,/);
  fireEvent.scroll(await findButton(/^Verse 1,/), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2_700 },
      contentSize: { width: 390, height: 55 * 64 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  await tap(/^Verse 51,/);

  const message = 'A reading can have up to 50 verses. Split it into shorter parts.';
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  expect(screen.getByLabelText('Project')).toBeDisabled();
  expect(screen.getByLabelText('Add to schedule')).toBeDisabled();

  await tap(/^Verse 50,/);
  await tap('Project');

  await expectProjected(desktop, { title: 'John 1:1-50' });
});

test('a screen reader starts a range with an action, hears it grow and can cancel it', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await openFirstChapter('John');
  const row = await findButton(/^Verse 2,/);
  const [{ name: actionName, label }] = row.props.accessibilityActions;
  expect(label).toBe('Select a range from here');

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await tap(/^Verse 4,/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('John 1:2–4');

  await tap('Cancel selection');

  expect(getSelectedVerses()).toEqual([]);
  await expectNoCommand(desktop);
});

test('a chapter that fails to load names the error and loads on Try again', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  desktop.faults.add({ type: 'respond', status: 500, path: /\/chapters\/1$/, once: true });
  await openFirstChapter('John');
  await screen.findByText('The computer reported an error.');

  await tap('Try again');

  expect(await findButton(/^Verse 1,/)).toBeOnTheScreen();
});
