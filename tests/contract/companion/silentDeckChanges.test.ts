import { buildDeck } from '../../../dev/fixtures/builders';
import { SHORT_TIMEOUT_MS, connect, getOutcome } from '../support';

const decks = [buildDeck({ title: 'A' }), buildDeck({ title: 'B' })];

async function fetchReportedDeckId(desktop) {
  const origin = `http://${desktop.getHost()}:${desktop.getPort('companion')}`;
  return (await (await fetch(`${origin}/api/presentation-remote/status`)).json()).id;
}

test('names a deck that replaced one of equal length, also after reconnecting', async () => {
  const { desktop, client, findSlide, waitForLiveItem } = await connect('companion', { decks });
  desktop.operator.showSlide('B', 0);
  await waitForLiveItem({ title: 'B', slideIndex: 0 });
  expect(await fetchReportedDeckId(desktop)).toBe((await findSlide('A')).refId);
  client.suspend();
  await waitForLiveItem({ title: 'B', slideIndex: 0 });
});

test('opens a deck that the operator closed with the tap after the ignored one', async () => {
  const timing = { confirmationTimeoutMs: SHORT_TIMEOUT_MS };
  const { desktop, findSlide, project } = await connect('companion', { decks, timing });
  desktop.operator.closeDeck();
  const slide = await findSlide('A', 2);
  expect(await getOutcome(project(slide))).toBe('outcomeUnknown');
  await project(slide);
  expect(desktop.getScreen()).toMatchObject({ title: 'A', slideIndex: 2 });
});
