import type { DesktopState } from '../state/DesktopState';
import { hashPath, joinPath } from '../state/identifiers';
import type { RowContent, RowFields } from '../state/scheduleRows';
import { showRow } from '../state/showRow';
import { findSongForItem } from './songLookup';

/** Opens the song in the Songs tab, which replaces the staged song unless one is live. */
export function openSong(state: DesktopState, item: Partial<RowFields>): void {
  state.tasks.schedule(state.delays.songLoadMs, () => {
    const song = findSongForItem(state.library.songs, item);
    if (song && state.projector.mode !== 'LYRICS') state.projector.stageSong(song);
  });
}

function projectSong(state: DesktopState, fields: RowFields): void {
  state.tasks.schedule(state.delays.songLoadMs, () => {
    const song = findSongForItem(state.library.songs, fields);
    if (!song) return;
    state.projector.stageSong(song);
    state.projector.goLive('LYRICS');
  });
}

/** The previous picture stays up when the selected index does not change. */
function projectPicture(state: DesktopState, { folderPath = '', imagePath }: RowFields): void {
  const { pictures, projector } = state;
  projector.goLive('PICTURES');
  state.tasks.schedule(state.delays.rowScanMs, () => {
    const folder = state.library.findFolder(folderPath);
    if (!folder) return;
    const paths = folder.pictures.map(({ fileName }) => joinPath(folderPath, fileName));
    const index = Math.max(0, paths.indexOf(imagePath ?? ''));
    pictures.open(folder);
    if (index !== pictures.selectedIndex || !projector.staged.PICTURES)
      pictures.moveSelection(index);
  });
}

/** The output switches at once, so it shows the last live slide until the deck has loaded. */
function projectDeck(state: DesktopState, { filePath = '' }: RowFields): void {
  state.projector.goLive('PRESENTATION');
  const deck = state.library.findDeck(hashPath(filePath));
  if (!deck) return;
  state.decks.openSlowly(deck, (finishLoad) =>
    state.tasks.schedule(state.delays.deckLoadMs, finishLoad),
  );
}

/** The output switches at once. The clip loads afterwards, and stays paused. */
function projectMedia(state: DesktopState, { title, fields }: RowContent): void {
  const clip = { title, url: fields.mediaUrl ?? '' };
  state.projector.show('MEDIA', clip);
  state.tasks.schedule(state.delays.mediaLoadMs, () => state.media.load(clip));
}

/** An item that the desktop cannot find is not an error. */
export function projectRow(state: DesktopState, row: RowContent): void {
  if (row.type === 'song') projectSong(state, row.fields);
  else if (row.type === 'picture') projectPicture(state, row.fields);
  else if (row.type === 'presentation') projectDeck(state, row.fields);
  else if (row.type === 'media') projectMedia(state, row);
  else showRow(state, row);
}

export function addRow(state: DesktopState, row: RowContent, index?: number): void {
  state.schedule.add(row, index);
  if (row.type === 'song') openSong(state, row.fields);
}

export function clearScreen(state: DesktopState): void {
  state.projector.fadeOut((finishFade) =>
    state.tasks.schedule(state.delays.clearFadeMs, finishFade),
  );
}
