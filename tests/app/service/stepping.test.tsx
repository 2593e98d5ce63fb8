import { screen } from '@testing-library/react-native';
import { PROTOCOLS } from '../../support/launchApp';
import { expectNoCommand, expectProjected, holdCommands } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, findNowShowing, tap } from '../../support/userActions';

async function stepTo(direction: 'Previous' | 'Next', description: string) {
  await tap(direction);
  await findNowShowing(description);
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Next follows the play order through a repeated chorus, and Previous returns', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showSong('Alpha', 1);
    await findNowShowing('Alpha, Chorus · 2 of 4');

    await stepTo('Next', 'Alpha, Verse 2 · 3 of 4');
    await stepTo('Next', 'Alpha, Chorus · 4 of 4');
    await stepTo('Previous', 'Alpha, Verse 2 · 3 of 4');

    const shownIndexes = desktop.getScreenHistory().map((entry) => entry?.sectionIndex);
    expect(shownIndexes).toEqual([1, 2, 3, 2]);
  });

  test('verses step across a chapter end in both directions, and past the ends of a range', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showVerse('Matthew 1:25');
    await findNowShowing('Matthew 1:25');

    await stepTo('Next', 'Matthew 2:1');
    await stepTo('Previous', 'Matthew 1:25');

    for (const [direction, title] of [
      ['Next', 'John 1:5'],
      ['Previous', 'John 1:1'],
    ] as const) {
      desktop.operator.showVerse('John 1:2-4');
      await findNowShowing('John 1:2[-–]4');
      await tap(direction);
      await expectProjected(desktop, { title, text: `Text of ${title}.` });
      await findNowShowing(title);
    }
  });

  test('fast taps on Next add up for sections, pictures and verses across a chapter end', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const cases = [
      [() => operator.showSong('Alpha'), 'Alpha, Verse 1', 'Alpha, Chorus · 4 of 4'],
      [() => operator.showPicture('Harvest', 'a.jpg'), 'a.jpg', 'd.jpg'],
      [() => operator.showVerse('Matthew 1:24'), 'Matthew 1:24', 'Matthew 2:2'],
    ] as const;

    for (const [showItem, origin, expected] of cases) {
      showItem();
      await findNowShowing(origin);
      const releaseCommands = holdCommands(desktop);

      for (let index = 0; index < 3; index++) await tap('Next');
      releaseCommands();

      expect(await findNowShowing(expected)).toBeOnTheScreen();
    }
  });

  test('at the end of an item only Previous is enabled, and it steps back within the item', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const cases = [
      [() => operator.showSong('Alpha', 3), 'Alpha', 'Alpha, Verse 2'],
      [() => operator.showVerse('Matthew 2:4'), 'Matthew 2:4', 'Matthew 2:3'],
      [() => operator.showSlide('Sermon', 6), 'Sermon', 'Sermon, Slide 6 of 7'],
      [() => operator.showPicture('Harvest', 'd.jpg'), 'd.jpg', 'c.jpg'],
    ] as const;

    for (const [showItem, origin, expected] of cases) {
      showItem();
      await findNowShowing(origin);
      await findButton('Previous');

      expect(screen.getByLabelText('Next')).toBeDisabled();

      await stepTo('Previous', expected);
    }
  });

  test('at the start of an item only Next is enabled', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const cases = [
      [() => operator.showSong('Beta'), 'Beta'],
      [() => operator.showVerse('John 1:1'), 'John 1:1'],
      [() => operator.showSlide('Notices'), 'Notices'],
      [() => operator.showPicture('Camp', 'fire.jpg'), 'fire.jpg'],
    ] as const;

    for (const [showItem, title] of cases) {
      showItem();
      await findNowShowing(title);
      await findButton('Next');

      expect(screen.getByLabelText('Previous')).toBeDisabled();
    }
  });

  test('a video cannot be stepped, can be cleared, and is not restored as the song before it', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showSong('Alpha', 1);
    await findButton('Next');

    desktop.operator.showVideo('Mission report');

    await findNowShowing(protocol === 'companion' ? 'Mission report' : 'Other content');
    expect(screen.getByLabelText('Next')).toBeDisabled();
    expect(screen.getByLabelText('Previous')).toBeDisabled();

    await tap('Clear screen');

    await screen.findByText('Nothing on screen.');
    expect(desktop.getScreen()).toBeNull();
    expect(screen.queryByLabelText('Restore')).toBeNull();
  });

  test('the title opens the live item of every kind at its position, and sends no command', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const cases = [
      [() => operator.showSong('Beta', 2), 'Beta', /^Verse 2, Second verse of Beta.*Live$/],
      // Verse 25 is not mounted until the list has scrolled to it.
      [() => operator.showVerse('Matthew 1:25'), 'Matthew 1:25', /^Verse 25,.*Live$/],
      [() => operator.showSlide('Notices', 4), 'Notices', 'Slide 5, Live'],
      [() => operator.showPicture('Camp', 'tent.jpg'), 'tent.jpg', 'tent.jpg, Live'],
    ] as const;

    for (const [showItem, title, expectedLabel] of cases) {
      showItem();

      await tap(new RegExp(`^Now showing: ${title}`));

      expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
    }
    await expectNoCommand(desktop);
  });
});

test('Next from a title slide shows the first section', async () => {
  const { desktop } = await launchWithSmallLibrary('companion');
  desktop.operator.showSong('Alpha');
  desktop.operator.showTitleSlide();
  await findNowShowing('Alpha$');

  await tap('Next');

  await expectProjected(desktop, { sectionLabel: 'Verse 1' });
});

test('Next after a refused step continues from the live position', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  desktop.operator.showSong('Alpha');
  desktop.faults.add({ type: 'respond', status: 500, method: 'POST', once: true });
  await tap('Next');
  await screen.findByText('The computer reported an error.');

  await tap('Next');

  await expectProjected(desktop, { sectionIndex: 1 });
});
