import { screen, waitFor } from '@testing-library/react-native';
import { buildDeck } from '../../../dev/fixtures/builders';
import { DEFAULT_DECKS } from '../../../dev/fixtures/decks';
import { PROTOCOLS, waitForPolls } from '../../support/launchApp';
import { expectProjected, holdCommands } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, getButtonLabels, tap } from '../../support/userActions';
import { expectImageOf, getImages, loadAllImages } from './remoteImages';

async function openDeck(title: string) {
  await tap('Presentations');
  await tap(new RegExp(`^${title},`));
}

function getShownSlideIndexes(desktop) {
  return desktop.getScreenHistory().map((entry) => entry?.slideIndex);
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('slide 5 of a deck that is not open goes live, and never slide 5 of the open deck', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.showSlide('Sermon', 0);
    await tap('Presentations');
    await findButton('Sermon, 7 slides, Live');
    expect(getButtonLabels(/slides/)).toEqual(['Sermon, 7 slides, Live', 'Notices, 6 slides']);

    await tap('Notices, 6 slides');
    await tap('Slide 5');

    await findButton('Slide 5, Live');
    expect(desktop.getScreen()).toMatchObject({ text: 'Notices, slide 5' });
    expect(desktop.getScreenHistory().map((entry) => entry?.text)).not.toContain('Sermon, slide 5');
  });

  test('the large slide follows the desktop, and a second deck shows no image of the first', async () => {
    const [firstDeck, , secondDeck] = DEFAULT_DECKS;
    const { desktop } = await launchWithSmallLibrary(protocol, {
      decks: [firstDeck, secondDeck],
      schedule: undefined,
    });
    await openDeck(firstDeck.title);
    await expectImageOf('Slide 2', firstDeck.slides[1].imagePath);
    await tap('Back');
    await tap(new RegExp(`^${secondDeck.title},`));

    await expectImageOf('Slide 2', secondDeck.slides[1].imagePath);
    await expectImageOf('Large view of slide 1', secondDeck.slides[0].imagePath);

    desktop.operator.showSlide(secondDeck.title, 3);

    await findButton('Large view of slide 4, Live');
    await expectImageOf('Large view of slide 4, Live', secondDeck.slides[3].imagePath);
  });

  test('five fast taps on Next move five slides, and further ones stop at the last', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    desktop.operator.setLooping(true);
    await openDeck('Sermon');
    await tap('Slide 1');
    await findButton('Slide 1, Live');
    expect(screen.getByLabelText('Previous slide')).toBeDisabled();

    async function tapNextQuickly(tapCount: number) {
      const releaseCommands = holdCommands(desktop);
      for (let index = 0; index < tapCount; index++) await tap('Next slide');
      releaseCommands();
    }
    await tapNextQuickly(5);
    await findButton('Slide 6, Live');
    await tapNextQuickly(3);
    await findButton('Slide 7, Live');
    await waitForPolls(desktop);

    expect(getShownSlideIndexes(desktop)).toEqual([0, 1, 2, 3, 4, 5, 6]);
    expect(screen.getByLabelText('Next slide')).toBeDisabled();
  });
});

test('Previous and Next of a deck that is not live do not step the live deck', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  desktop.operator.showSlide('Sermon', 2);
  await findButton('Next');

  await openDeck('Notices');

  expect(await screen.findByLabelText('Next slide')).toBeDisabled();
  expect(screen.getByLabelText('Previous slide')).toBeDisabled();
});

test('Clear keeps the same grid mounted, with the last slide in the large view', async () => {
  const decks = [buildDeck({ title: 'Sermon', slideCount: 20 })];
  await launchWithSmallLibrary('revision', { decks, schedule: [] });
  await openDeck('Sermon');
  await tap('Slide 18');
  const tile = await findButton('Slide 18, Live');

  await tap('Clear screen');

  expect((await findButton('Slide 18')) === tile).toBe(true);
  expect(screen.getByLabelText('Large view of slide 18')).toBeOnTheScreen();
});

describe('Companion API', () => {
  async function openDeckWithHiddenSlide() {
    const { desktop } = await launchWithSmallLibrary('companion');
    desktop.operator.hideSlides('Sermon', [3]);
    desktop.operator.showSlide('Sermon', 0);
    await openDeck('Sermon');
    await findButton('Slide 1, Live');
    return desktop;
  }

  test('Next from slide 3 skips the hidden slide 4, and Previous skips it again', async () => {
    const desktop = await openDeckWithHiddenSlide();
    await tap('Slide 3');
    await findButton('Slide 3, Live');

    await tap('Next slide');
    await findButton('Slide 5, Live');
    await tap('Previous slide');
    await findButton('Slide 3, Live');

    expect(getShownSlideIndexes(desktop)).toEqual([0, 2, 4, 2]);
  });

  test('Next skips the hidden slide 4 also while the tap on slide 3 is unconfirmed', async () => {
    const desktop = await openDeckWithHiddenSlide();
    const releaseCommands = holdCommands(desktop);

    await tap('Slide 3');
    await tap('Next slide');
    releaseCommands();

    await waitFor(() => expect(desktop.getScreen().slideIndex).toBeGreaterThan(2));
    expect(desktop.getScreen().slideIndex).toBe(4);
  });

  test('a deck that is still rendering shows as preparing, and fills in by itself', async () => {
    const { desktop } = await launchWithSmallLibrary('companion', { schedule: [] });
    desktop.operator.holdDeckRendering('Notices');
    desktop.operator.addScheduleRow({ type: 'presentation', deck: 'Notices' });
    await tap('Presentations');
    await tap('Notices, Preparing slides…');
    await screen.findByRole('heading', { name: 'Preparing slides…' });

    desktop.operator.finishDeckRendering('Notices');

    await tap('Slide 2');
    await expectProjected(desktop, { text: 'Notices, slide 2' });
  });

  test('with no deck open or scheduled, the list says how to reach one', async () => {
    await launchWithSmallLibrary('companion', { openDeck: null, schedule: [] });

    await tap('Presentations');

    expect(await screen.findByText(/^Open a presentation on the computer/)).toBeOnTheScreen();
  });
});

test('each row of the list shows the first slide of its deck', async () => {
  await launchWithSmallLibrary('revision');
  await tap('Presentations');
  await findButton('Notices, 6 slides');

  loadAllImages();

  const uris = new Set(getImages().map(({ props }) => props.source.uri));
  expect([...uris]).toEqual([expect.stringMatching(/\/0$/), expect.stringMatching(/\/0$/)]);
});
