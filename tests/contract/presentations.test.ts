import { buildDeck } from '../../dev/fixtures/builders';
import { PROTOCOLS, connect, createSignal, getOutcome } from './support';

const decks = [buildDeck({ title: 'A', slideCount: 7 }), buildDeck({ title: 'B', slideCount: 7 })];

describe.each(PROTOCOLS)('presentations over the %s API', (protocol) => {
  test('lists each deck once, with thumbnails of its own', async () => {
    const { client } = await connect(protocol, { decks });
    const presentations = await client.fetchPresentations();
    expect(presentations).toMatchObject([
      { title: 'A', slideCount: 7, isPreparing: false },
      { title: 'B', slideCount: 7, isPreparing: false },
    ]);
    const thumbUrls = presentations.flatMap(({ slides }) => slides.map(({ thumbUrl }) => thumbUrl));
    expect(new Set(thumbUrls).size).toBe(14);
  });

  test.each([0, 4])(
    'shows slide %i of a deck that is not open, and none of the open one',
    async (slideIndex) => {
      const { desktop, findSlide, project, getStatuses } = await connect(protocol, { decks });
      const slide = await findSlide('B', slideIndex);
      await project(slide);
      expect(desktop.getScreenHistory()).not.toContainEqual(
        expect.objectContaining({ title: 'A' }),
      );
      expect(desktop.getScreen()).toMatchObject({ title: 'B', slideIndex });
      const liveItems = getStatuses().map(({ current }) => current);
      expect(liveItems.at(-1)).toMatchObject({ refId: slide.refId, slideIndex });
      expect(liveItems).not.toContainEqual(expect.objectContaining({ title: 'A' }));
    },
  );

  test("follows the operator's steps", async () => {
    const { desktop, findSlide, waitForLiveItem, getLiveItem } = await connect(protocol, { decks });
    desktop.operator.showSlide('B', 2);
    desktop.operator.step();
    await waitForLiveItem({ title: 'B', slideIndex: 3 });
    expect(getLiveItem().refId).toBe((await findSlide('B')).refId);
  });

  test('steps with exactly one request', async () => {
    const { desktop, client, findSlide, project, getLiveItem } = await connect(protocol, { decks });
    await project(await findSlide('A', 2));
    desktop.clearRequests();
    await client.stepSlide(-1, createSignal());
    expect(desktop.getRequests()).toHaveLength(1);
    expect(getLiveItem().slideIndex).toBe(1);
  });

  test.each([
    [0, 1, [1, 2, 3, 4, 5]],
    [4, 1, [5, 6]],
    [1, -1, [0]],
  ] as const)(
    'takes five fast steps from slide %i by %i without wrapping',
    async (slideIndex, direction, expectedIndexes) => {
      const { desktop, client, findSlide, project } = await connect(protocol, {
        decks,
        delays: { commandMs: 10 },
      });
      desktop.operator.setLooping(true);
      await project(await findSlide('A', slideIndex));
      desktop.clearScreenHistory();
      await Promise.all(
        Array.from({ length: 5 }, () => client.stepSlide(direction, createSignal())),
      );
      expect(desktop.getScreenHistory().map((screen) => screen.slideIndex)).toEqual(
        expectedIndexes,
      );
    },
  );

  test('does not step while no deck is live', async () => {
    const { client, getCommands } = await connect(protocol, { decks });
    await client.stepSlide(1, createSignal());
    expect(getCommands()).toEqual([]);
  });

  test('restores a slide after Clear without showing another', async () => {
    const { desktop, client, findSlide, project } = await connect(protocol, { decks });
    const slide = await findSlide('B', 5);
    await project(slide);
    await client.clearScreen();
    desktop.clearScreenHistory();
    await project(slide);
    expect(desktop.getScreenHistory()).toMatchObject([{ title: 'B', slideIndex: 5 }]);
  });

  test('reports a slide past the end as notFound', async () => {
    const { desktop, findSlide, project } = await connect(protocol, { decks });
    expect(await getOutcome(project(await findSlide('B', 7)))).toBe('notFound');
    expect(desktop.getScreenHistory()).toEqual([]);
  });

  test('reports a deck that the desktop does not know as notFound', async () => {
    const { desktop, findSlide, project } = await connect(protocol, { decks });
    expect(await getOutcome(project({ ...(await findSlide('B')), refId: 'f00d' }))).toBe(
      'notFound',
    );
    expect(desktop.getScreenHistory()).toEqual([]);
  });
});
