import type { SimulatedDesktop } from './simulation/SimulatedDesktop';

export const BLANK = 'nothing';

/** Names an item of the phone or a screen of the desktop alike, such as `Alpha#2`. */
export function describePosition(item) {
  return item ? `${item.title}#${item.sectionIndex ?? item.slideIndex ?? 0}` : BLANK;
}

/** The Companion API reports the selected slide, which the screen follows only after a load. */
export function getReportedPosition({ protocol, state: { projector, decks } }: SimulatedDesktop) {
  const isDeckLive = protocol === 'companion' && projector.mode === 'PRESENTATION';
  return describePosition(
    isDeckLive && decks.openDeck
      ? { title: decks.openDeck.title, slideIndex: decks.selectedIndex }
      : projector.getScreen(),
  );
}
