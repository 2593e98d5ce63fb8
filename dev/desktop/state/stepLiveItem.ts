import type { DesktopState } from './DesktopState';
import { readPassage } from './passages';
import { getSongSlides } from './songSlides';

function stepSong({ projector }: DesktopState, direction: 1 | -1): void {
  const song = projector.staged.LYRICS?.song;
  const index = (projector.getScreen()?.sectionIndex ?? -1) + direction;
  // Staging the song again drops its title slide, as the real desktop's step does.
  if (song && getSongSlides(song)[index]) projector.stageSong(song, index);
}

function stepVerse({ library, projector }: DesktopState, direction: 1 | -1): void {
  const refId = projector.staged.BIBLE?.refId;
  if (!refId) return;
  const passage = library.getPassageById(refId);
  const edgeVerse = direction === 1 ? passage.toVerse : passage.fromVerse;
  const rows = direction === 1 ? passage.book.verses : [...passage.book.verses].reverse();
  const row = rows.find(
    ({ chapter, verse }) => (chapter - passage.chapter || verse - edgeVerse) * direction > 0,
  );
  if (!row) return;
  const { chapter, verse } = row;
  projector.stage('BIBLE', readPassage({ ...passage, chapter, fromVerse: verse, toVerse: verse }));
}

export function stepLiveItem(state: DesktopState, direction: 1 | -1): void {
  const { mode } = state.projector;
  if (mode === 'LYRICS') stepSong(state, direction);
  if (mode === 'BIBLE') stepVerse(state, direction);
  if (mode === 'PICTURES') state.pictures.moveSelection(state.pictures.selectedIndex + direction);
  if (mode === 'PRESENTATION') state.decks.step(direction);
}
