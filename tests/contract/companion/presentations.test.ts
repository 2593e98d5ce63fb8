import { buildDeck } from '../../../dev/fixtures/builders';
import { SHORT_TIMEOUT_MS, connect, createSignal, getOutcome, waitUntil } from '../support';

const decks = [buildDeck({ title: 'A' }), buildDeck({ title: 'B' })];
const schedule = [{ type: 'presentation' as const, deck: 'B' }];

async function connectAtSlide(slideIndex, hiddenIndexes, options = {}) {
  const phone = await connect('companion', { decks, ...options });
  phone.desktop.operator.hideSlides('A', hiddenIndexes);
  phone.desktop.operator.showSlide('A', slideIndex);
  await phone.waitForLiveItem({ slideIndex });
  return phone;
}

test('skips a hidden slide', async () => {
  const { client, getLiveItem } = await connectAtSlide(2, [3]);
  await client.stepSlide(1, createSignal());
  expect(getLiveItem().slideIndex).toBe(4);
});

test('stays before a hidden last slide without an error', async () => {
  const { desktop, client } = await connectAtSlide(4, [5], {
    timing: { confirmationTimeoutMs: 50 },
  });
  await client.stepSlide(1, createSignal());
  expect(desktop.getScreen().slideIndex).toBe(4);
});

test('undoes a wrap past a hidden last slide, and does not wrap again', async () => {
  const { desktop, client } = await connectAtSlide(4, [5]);
  desktop.operator.setLooping(true);
  desktop.clearScreenHistory();
  await Promise.all([1, 2, 3].map(() => client.stepSlide(1, createSignal())));
  expect(desktop.getScreenHistory().map(({ slideIndex }) => slideIndex)).toEqual([0, 4]);
});

test('lists a deck as preparing until it is rendered', async () => {
  const { desktop, client } = await connect('companion', { decks });
  desktop.operator.holdDeckRendering('B');
  expect((await client.fetchPresentations())[1]).toMatchObject({
    title: 'B',
    slideCount: 6,
    slides: [],
    isPreparing: true,
  });
  desktop.operator.finishDeckRendering('B');
  expect((await client.fetchPresentations())[1].slides).toHaveLength(6);
});

test('projects the row of a preparing deck once it is rendered', async () => {
  const { desktop, projectRow } = await connect('companion', { decks, schedule });
  desktop.operator.holdDeckRendering('B');
  const outcome = getOutcome(projectRow(0));
  await waitUntil(() =>
    expect(desktop.getRequests({ path: /^\/api\/presentations\// })).not.toEqual([]),
  );
  desktop.operator.finishDeckRendering('B');
  expect(await outcome).toBe('succeeded');
  expect(desktop.getScreen()).toMatchObject({ title: 'B', slideIndex: 0 });
});

test('never projects a deck that does not render, which would show the open one', async () => {
  const timing = { presentationConfirmationTimeoutMs: 50 };
  const { desktop, projectRow, getCommands } = await connect('companion', {
    decks,
    schedule,
    timing,
  });
  desktop.operator.holdDeckRendering('B');
  expect(await getOutcome(projectRow(0))).toBe('notFound');
  expect(getCommands()).toEqual([]);
});

test('opens a deck once for two taps while it loads', async () => {
  const { desktop, findSlide, project } = await connect('companion', {
    decks,
    delays: { deckLoadMs: 1_500 },
  });
  const slide = await findSlide('B', 2);
  const controller = new AbortController();
  void getOutcome(project(slide, controller.signal));
  await waitUntil(() => expect(desktop.isIdle()).toBe(false));
  controller.abort();
  await project({ ...slide, slideIndex: 4 });
  expect(desktop.getRequests({ path: '/api/project' })).toHaveLength(1);
  expect(desktop.getScreenHistory()).toMatchObject([{ title: 'B', slideIndex: 4 }]);
});

test('does not select in the open deck while another one replaces it', async () => {
  const { desktop, findSlide, project } = await connect('companion', {
    decks,
    delays: { deckLoadMs: 1_200 },
  });
  const [slideOfA, slideOfB] = [await findSlide('A', 3), await findSlide('B', 2)];
  const controller = new AbortController();
  void getOutcome(project(slideOfB, controller.signal));
  await waitUntil(() => expect(desktop.isIdle()).toBe(false));
  controller.abort();
  await project(slideOfA);
  expect(desktop.isIdle()).toBe(true);
  expect(desktop.getScreen()).toMatchObject({ title: 'A', slideIndex: 3 });
});

test('sends no select after a suspension during a load', async () => {
  const { desktop, client, findSlide, project, getCommands } = await connect('companion', {
    decks,
    delays: { deckLoadMs: 300 },
  });
  const outcome = getOutcome(project(await findSlide('B', 2)));
  await waitUntil(() => expect(desktop.isIdle()).toBe(false));
  client.suspend();
  expect(await outcome).toBe('outcomeUnknown');
  await waitUntil(() => expect(desktop.isIdle()).toBe(true));
  await client.refreshStatus();
  expect(getCommands()).toHaveLength(1);
});

test('opens a deck again after it ignored a select', async () => {
  const timing = { confirmationTimeoutMs: SHORT_TIMEOUT_MS };
  const { desktop, findSlide, project } = await connect('companion', { decks, timing });
  const slide = await findSlide('A', 2);
  desktop.faults.add({
    type: 'respond',
    status: 200,
    body: '{"ok":true}',
    path: /select$/,
    once: true,
  });
  expect(await getOutcome(project(slide))).toBe('outcomeUnknown');
  await project(slide);
  expect(desktop.getRequests({ path: '/api/project' })).toHaveLength(1);
});

test('changes the thumbnail URLs when the operator reloads a deck', async () => {
  const { desktop, client } = await connect('companion', { decks });
  const [before] = await client.fetchPresentations();
  desktop.operator.openDeck('A');
  await client.refreshStatus();
  const [after] = await client.fetchPresentations();
  expect(after.slides[0].thumbUrl).not.toBe(before.slides[0].thumbUrl);
});
