import { fireEvent, screen } from '@testing-library/react-native';
import { PROTOCOLS } from '../../support/launchApp';
import { expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, findNowShowing, tap, typeSearch } from '../../support/userActions';

const pressSpy = jest.spyOn(fireEvent, 'press');

async function countTaps(performTask: () => Promise<unknown>) {
  pressSpy.mockClear();
  await performTask();
  return pressSpy.mock.calls.length;
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Tap count: the next section, verse, slide or picture takes one tap on any screen', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const cases = [
      ['Settings', () => operator.showSong('Alpha'), 'Alpha', { sectionLabel: 'Chorus' }],
      ['Pictures', () => operator.showVerse('John 1:1'), 'John 1:1', { title: 'John 1:2' }],
      ['Songs', () => operator.showSlide('Sermon', 2), 'Sermon', { slideIndex: 3 }],
      ['Bible', () => operator.showPicture('Camp', 'fire.jpg'), 'fire', { title: 'tent.jpg' }],
    ] as const;

    for (const [screenName, showItem, title, expected] of cases) {
      await tap(screenName);
      showItem();
      await findNowShowing(title);

      expect(await countTaps(() => tap('Next'))).toBe(1);

      await expectProjected(desktop, expected);
      await tap('Back');
    }
  });

  test('Tap count: Clear takes one tap on any screen', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);

    for (const screenName of ['Quick find', 'Presentations', 'Open schedule']) {
      await tap(screenName);
      desktop.operator.showSong('Alpha');
      await findNowShowing('Alpha');

      expect(await countTaps(() => tap('Clear screen'))).toBe(1);

      await screen.findByText('Nothing on screen.');
      expect(desktop.getScreen()).toBeNull();
      if (screenName !== 'Open schedule') await tap('Back');
    }
  });

  test('Tap count: the next schedule item takes one tap on Home', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showScheduleRow(0);

    expect(await countTaps(() => tap('Project Notices'))).toBe(1);

    await expectProjected(desktop, { title: 'Notices', slideIndex: 0 });
  });

  test('Tap count: a song by number takes two taps plus typing from Home', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);

    const tapCount = await countTaps(async () => {
      await tap('Quick find');
      expect(await screen.findByRole('searchbox')).toHaveProp('autoFocus', true);
      await typeSearch('8');
      await tap('Project Beta');
    });

    expect(tapCount).toBe(2);
    await expectProjected(desktop, { title: 'Beta', sectionIndex: 0 });
  });

  test('Tap count: any verse takes two taps plus typing from Home', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);

    const tapCount = await countTaps(async () => {
      await tap('Quick find');
      await typeSearch('mt 1 21');
      await tap('Project');
    });

    expect(tapCount).toBe(2);
    await expectProjected(desktop, { title: 'Matthew 1:21' });
  });

  test('Tap count: undoing a Clear takes one tap, for every kind and at the same position', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    const { operator } = desktop;
    const cases = [
      [() => operator.showSong('Alpha', 3), 'Alpha, Chorus · 4 of 4'],
      [() => operator.showVerse('John 1:2-4'), 'John 1:2[-–]4'],
      [() => operator.showSlide('Notices', 4), 'Notices, Slide 5 of 6'],
      [() => operator.showPicture('Camp', 'tent.jpg'), 'tent.jpg, Camp · 2 of 2'],
    ] as const;

    for (const [showItem, description] of cases) {
      showItem();
      await findNowShowing(description);
      const clearedScreen = desktop.getScreen();
      await tap('Clear screen');
      await findButton('Restore');
      expect(screen.getByText('Nothing on screen.')).toBeOnTheScreen();

      expect(await countTaps(() => tap('Restore'))).toBe(1);

      await findNowShowing(description);
      expect(desktop.getScreen()).toEqual(clearedScreen);
    }
  });
});
