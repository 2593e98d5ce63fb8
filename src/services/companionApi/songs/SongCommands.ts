import type { CommandTurn } from '../../desktop/CommandQueue';
import { rejectOnAbort } from '../../desktop/cancellation';
import { DesktopError, getFailureKind } from '../../desktop/DesktopError';
import type { DesktopState } from '../DesktopState';
import type { ScheduleRow } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import { waitForSilentEffect } from '../waitForSilentEffect';
import type { LiveSongTracker } from './LiveSongTracker';
import type { CatalogEntry, SongCatalog, SongReference } from './SongCatalog';
import { getSongPath, type SongLibrary, type SongWithSlides } from './SongLibrary';

function createSongItem({ songNumber, title, songbook }: SongReference): object {
  return { type: 'song', songNumber, title, songbook };
}

function assertUnambiguous(catalog: SongCatalog, entry: CatalogEntry): void {
  if (catalog.findAsDesktop(entry) === entry) return;
  throw new DesktopError('ambiguousSong', `The desktop would not choose songId=${entry.song.id}`);
}

function assertSectionExists(
  { slides }: Pick<SongWithSlides, 'slides'>,
  sectionIndex: number,
): void {
  if (sectionIndex === 0 || slides[sectionIndex]) return;
  throw new DesktopError('notFound', `The song has no sectionIndex=${sectionIndex}`);
}

export class SongCommands {
  private pendingAddCount = 0;

  constructor(
    private readonly state: DesktopState,
    private readonly library: SongLibrary,
    private readonly tracker: LiveSongTracker,
    private readonly screen: ScreenCommands,
  ) {}

  /** No request takes a song and a section together, so another song starts at its first slide. */
  async projectSection(songId: string, sectionIndex: number, signal: AbortSignal): Promise<void> {
    const isShown = await this.screen.run(signal, async (turn) => {
      if (await this.selectSection(turn, songId, sectionIndex)) return true;
      const song = await this.library.fetchSong(songId, signal);
      assertSectionExists(song, sectionIndex);
      assertUnambiguous(song.catalog, song.entry);
      await this.loadSong(turn, song.entry, createSongItem(song.entry));
      return sectionIndex === 0;
    });
    if (isShown) return;
    if (await this.screen.run(signal, (turn) => this.selectSection(turn, songId, sectionIndex)))
      return;
    throw new DesktopError('outcomeUnknown', `Another song replaced songId=${songId}`);
  }

  projectRow(row: ScheduleRow, signal: AbortSignal): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      const rowEntry = (await rejectOnAbort(this.library.getCatalog(), signal)).findByRow(row);
      if (!rowEntry) throw new DesktopError('notFound', `No song matches rowId=${row.id}`);
      const { entry } = await this.library.fetchSong(rowEntry.song.id, signal);
      await this.loadSong(turn, entry, { id: row.id, ...createSongItem(row) });
    });
  }

  async createScheduleItem(songId: string): Promise<object> {
    const { catalog, entry } = await this.library.fetchSong(songId);
    assertUnambiguous(catalog, entry);
    return createSongItem(entry);
  }

  /** Unless a song is live, the desktop makes an added song the one that a select addresses. */
  async runAdd<T>(addSong: () => Promise<T>): Promise<T> {
    this.pendingAddCount += 1;
    try {
      await this.screen.waitForCommands();
      return await addSong();
    } finally {
      this.pendingAddCount -= 1;
      this.tracker.forgetStagedSong();
    }
  }

  /** Resolves with false, and sends nothing, when the select would address another song. */
  private async selectSection(
    turn: CommandTurn,
    songId: string,
    sectionIndex: number,
  ): Promise<boolean> {
    const frame = this.state.liveFrame;
    const song = await rejectOnAbort(this.tracker.findSelectableSong(frame), turn.signal);
    if (frame !== this.state.liveFrame) return this.selectSection(turn, songId, sectionIndex);
    if (song?.entry.song.id !== songId) return false;
    if (this.pendingAddCount > 0 && frame?.liveSlide !== 'LYRICS') return false;
    assertSectionExists(song, sectionIndex);
    const desktopIndex = sectionIndex + song.indexOffset;
    await this.screen.select(turn, `${getSongPath(song.entry)}/select?section=${desktopIndex}`);
    await this.waitForSection(turn, songId, sectionIndex, desktopIndex);
    return true;
  }

  private async loadSong(turn: CommandTurn, { song }: CatalogEntry, item: object): Promise<void> {
    const previousFrame = this.state.liveFrame;
    await this.screen.project(turn, { refId: song.id, title: song.title, item });
    const isReload =
      previousFrame?.liveSlide === 'LYRICS' &&
      previousFrame.songTitle === song.title &&
      !previousFrame.songSectionIndex;
    // Loading the song that is already on its first slide causes no event.
    if (isReload && this.state.liveFrame === previousFrame) await waitForSilentEffect();
    this.tracker.requestedSongId = song.id;
    try {
      await this.waitForSection(turn, song.id, 0, 0);
    } catch (error) {
      // The desktop also accepts a song that it no longer has.
      const isUnconfirmed = getFailureKind(error) === 'outcomeUnknown';
      const catalog = isUnconfirmed ? await this.library.reloadCatalog().catch(() => null) : null;
      if (!catalog || catalog.findById(song.id)) throw error;
      throw new DesktopError('notFound', `No song has id=${song.id}`);
    } finally {
      if (this.tracker.requestedSongId === song.id) this.tracker.requestedSongId = null;
    }
  }

  private waitForSection(
    turn: CommandTurn,
    songId: string,
    sectionIndex: number,
    desktopIndex: number,
  ): Promise<void> {
    return this.screen.waitUntil(
      turn,
      (current) =>
        current?.kind === 'song' &&
        current.refId === songId &&
        (current.sectionIndex === sectionIndex ||
          this.state.liveFrame?.songSectionIndex === desktopIndex),
    );
  }
}
