import type {
  MockDeck,
  MockPictureFolder,
  MockSong,
  MockTranslation,
  ScheduleRowInput,
  SongQuery,
} from '../fixtures/types';
import type { DesktopState } from './state/DesktopState';
import { requireItem } from './state/Library';
import { readPassage } from './state/passages';
import { createRow, type ScheduleRow } from './state/scheduleRows';
import { showRow } from './state/showRow';
import { stepLiveItem } from './state/stepLiveItem';

/**
 * What a person does at the desktop. Every action takes effect at once, and throws if it names an
 * item that does not exist. Folders go by name or path, decks by title or path; indexes start at 0.
 */
export class Operator {
  constructor(private readonly state: DesktopState) {}

  /** `sectionIndex` counts slides in play order; -1 shows the whole song on one slide. */
  showSong(query: SongQuery, sectionIndex = 0): void {
    this.state.projector.stageSong(this.state.library.getSong(query), sectionIndex);
    this.state.projector.goLive('LYRICS');
  }

  /** Shifts the staged song's Companion indexes by one, until the operator's next `step`. */
  showTitleSlide(): void {
    const { projector } = this.state;
    const { song, slides } = requireItem(projector.staged.LYRICS, 'staged song', null);
    projector.stageSong(song, 0, [
      { label: null, type: 'title_slide', lines: [song.title] },
      ...slides.filter((slide) => slide.type !== 'title_slide'),
    ]);
    projector.goLive('LYRICS');
  }

  /** `reference` is `John 3:16` or `John 3:16-18`, with the translation's own book name. */
  showVerse(reference: string, translationId?: string): void {
    const passage = this.state.library.getPassage(reference, translationId);
    this.state.projector.show('BIBLE', readPassage(passage));
    this.state.projector.setBibleHold(false);
  }

  /** Opens another passage while a verse is live, which turns Bible hold on. */
  browseVerse(reference: string): void {
    const { projector, library } = this.state;
    if (projector.mode === 'BIBLE') projector.setBibleHold(true);
    projector.stage('BIBLE', readPassage(library.getPassage(reference)));
  }

  showPicture(folder: string, fileName: string): void {
    this.state.pictures.show(this.state.library.getPicture(folder, fileName));
  }

  showSlide(deck: string, slideIndex = 0): void {
    this.state.decks.show(this.state.library.getDeck(deck), slideIndex);
  }

  /** From then on, `media_state_changed` is broadcast every 500 ms. */
  showVideo(title: string): void {
    showRow(this.state, createRow(this.state.library, { type: 'media', title }));
  }

  /** An announcement is an overlay: what is under it stays live. */
  showAnnouncement(text: string): void {
    this.state.projector.show('ANNOUNCEMENTS', { title: text });
  }

  showScheduleRow(indexOrId: number | string): void {
    showRow(this.state, this.getRow(indexOrId));
  }

  /** Moves to the next or previous section, verse, picture or slide of the live item. */
  step(direction: 1 | -1 = 1): void {
    stepLiveItem(this.state, direction);
  }

  clearScreen(): void {
    this.state.projector.clear();
  }

  togglePlayback(): void {
    this.state.media.togglePlayback();
  }

  emitMediaState(): void {
    this.state.emit('media_state_changed');
  }

  /** Appends unless `index` is given. */
  addScheduleRow(input: ScheduleRowInput, index?: number): ScheduleRow {
    return this.state.schedule.add(createRow(this.state.library, input), index);
  }

  /** `index` is into `getSchedule()`, which includes rows that the Revision API does not list. */
  removeScheduleRow(indexOrId: number | string): void {
    this.state.schedule.remove(this.getRow(indexOrId).id);
  }

  moveScheduleRow(indexOrId: number | string, toIndex: number): void {
    const row = this.getRow(indexOrId);
    const rows = this.state.schedule.rows.filter((other) => other !== row);
    rows.splice(toIndex, 0, row);
    this.state.schedule.replaceRows(rows);
  }

  clearSchedule(): void {
    this.state.schedule.replaceRows([]);
  }

  /** Changes the revision and no row. */
  bumpRevision(): void {
    this.state.schedule.revision += 1;
  }

  /** Reloads the song list. Companion ids are list indexes, so another order shifts them. */
  setSongs(songs: MockSong[]): void {
    this.state.library.songs = songs;
    this.state.emit('songs_updated');
  }

  addSong(song: MockSong, index = this.state.library.songs.length): void {
    const { songs } = this.state.library;
    this.setSongs([...songs.slice(0, index), song, ...songs.slice(index)]);
  }

  removeSong(query: SongQuery): void {
    const song = this.state.library.getSong(query);
    this.setSongs(this.state.library.songs.filter((other) => other !== song));
  }

  reverseSongs(): void {
    this.setSongs([...this.state.library.songs].reverse());
  }

  /** The first is the primary translation; an empty list unloads the Bible. */
  setTranslations(translations: MockTranslation[]): void {
    this.state.library.translations = translations;
    this.state.emit('bible_updated');
    this.state.emit('secondary_bible_updated');
  }

  /** Puts a folder on disk. The Companion API reaches it once it is open or scheduled. */
  addFolder(folder: MockPictureFolder): void {
    this.state.library.folders.push({ ...folder });
  }

  openFolder(folder: string): void {
    this.state.pictures.open(this.state.library.getFolder(folder));
  }

  /** No event announces this. */
  closeFolder(): void {
    this.state.pictures.openListing = null;
  }

  deletePicture(folder: string, fileName: string): void {
    const file = this.state.library.getPicture(folder, fileName);
    file.folder.pictures = file.folder.pictures.filter((picture) => picture !== file.picture);
    this.state.pictures.refreshIfOpen(file.folder);
  }

  /** Moves `fileNames` to the front, in that order. A schedule row's listing stays sorted by name. */
  reorderPictures(folderName: string, fileNames: string[]): void {
    const { library, pictures } = this.state;
    const folder = library.getFolder(folderName);
    const moved = fileNames.map((fileName) => library.getPicture(folderName, fileName).picture);
    folder.pictures = [...new Set([...moved, ...folder.pictures])];
    pictures.refreshIfOpen(folder);
  }

  /** Puts a deck on disk. The Companion API reaches it once it is open or scheduled. */
  addDeck(deck: MockDeck): void {
    this.state.library.decks = [...this.state.library.decks, deck];
  }

  /** Deletes the file. Schedule rows that refer to it stay. */
  deleteDeck(title: string): void {
    const { library, decks } = this.state;
    const deck = library.getDeck(title);
    library.decks = library.decks.filter((other) => other !== deck);
    if (decks.openDeck === deck) decks.unload();
  }

  openDeck(deck: string): void {
    this.state.decks.open(this.state.library.getDeck(deck));
  }

  /** No event announces this, and the Companion API still lists the deck. */
  closeDeck(): void {
    this.state.decks.close();
  }

  hideSlides(deck: string, slideIndexes: number[]): void {
    this.state.decks.hiddenSlideIndexes.set(this.state.library.getDeck(deck), slideIndexes);
  }

  setLooping(isLooping: boolean): void {
    this.state.decks.isLooping = isLooping;
    this.state.emit('presentation_looping_changed');
  }

  /** Until `finishDeckRendering`, the Companion API answers 404 for the deck and cannot load it. */
  holdDeckRendering(deck: string): void {
    this.state.decks.holdRendering(this.state.library.getDeck(deck));
  }

  finishDeckRendering(deck: string): void {
    this.state.decks.finishRendering(this.state.library.getDeck(deck));
  }

  /** The deck's Companion slide images are 404 until the schedule changes or the deck loads. */
  evictSlideImages(deck: string): void {
    this.state.decks.evictedDecks.add(this.state.library.getDeck(deck));
  }

  private getRow(indexOrId: number | string): ScheduleRow {
    const row = this.state.schedule.rows.find(
      ({ id }, index) => index === indexOrId || id === indexOrId,
    );
    return requireItem(row, 'schedule row', indexOrId);
  }
}
