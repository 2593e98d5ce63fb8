import type { CommandTurn } from '../../desktop/CommandQueue';
import type { ScreenCommands } from '../ScreenCommands';

/** Shows a slide of the open deck. The desktop ignores `deckId`. */
export async function selectSlide(
  screen: ScreenCommands,
  turn: CommandTurn,
  deckId: string,
  slideIndex: number,
): Promise<void> {
  const path = `/api/presentations/${encodeURIComponent(deckId)}/select?index=${slideIndex}`;
  await screen.select(turn, path);
  await screen.waitUntil(
    turn,
    (current) =>
      current?.kind === 'presentation' &&
      current.refId === deckId &&
      current.slideIndex === slideIndex,
  );
}
