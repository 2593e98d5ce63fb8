import type { TimingSettings } from '../../types/connection';
import type { ProjectedItemRef } from '../../types/projection';
import type { NewScheduleItem } from '../../types/schedule';
import type { LibraryListName } from '../desktop/DesktopClient';
import { DesktopError } from '../desktop/DesktopError';
import type { HttpClient } from '../desktop/HttpClient';
import type { OperationScope } from '../desktop/OperationScope';
import { BibleCommands } from './bible/BibleCommands';
import { BibleLibrary } from './bible/BibleLibrary';
import type { DesktopState } from './DesktopState';
import { MediaCommands } from './MediaCommands';
import { PictureCommands } from './pictures/PictureCommands';
import { PictureLibrary } from './pictures/PictureLibrary';
import { PresentationCommands } from './presentations/PresentationCommands';
import { PresentationLibrary } from './presentations/PresentationLibrary';
import type { ScheduleRow } from './schemas';
import type { ScreenCommands } from './ScreenCommands';
import { LiveSongTracker } from './songs/LiveSongTracker';
import { SongCommands } from './songs/SongCommands';
import { SongLibrary } from './songs/SongLibrary';
import { describeLiveFrame, describeUnsupportedRow, listLiveModes } from './unsupportedContent';

interface CompanionContentOptions {
  http: HttpClient;
  state: DesktopState;
  screen: ScreenCommands;
  scope: OperationScope;
  timing: TimingSettings;
  onListChanged: (listName: LibraryListName) => void;
}

/** Holds the library and the commands of each content kind, and dispatches by kind. */
export class CompanionContent {
  readonly songLibrary: SongLibrary;
  readonly bibleLibrary: BibleLibrary;
  readonly pictureLibrary: PictureLibrary;
  readonly presentationLibrary: PresentationLibrary;
  readonly songCommands: SongCommands;
  readonly bibleCommands: BibleCommands;
  readonly presentationCommands: PresentationCommands;
  readonly mediaCommands: MediaCommands;
  private readonly songTracker: LiveSongTracker;
  private readonly pictureCommands: PictureCommands;

  constructor(private readonly options: CompanionContentOptions) {
    const { http, state, screen, timing, onListChanged } = options;
    this.songLibrary = new SongLibrary(http);
    this.songTracker = new LiveSongTracker(this.songLibrary);
    this.songCommands = new SongCommands(state, this.songLibrary, this.songTracker, screen);
    this.bibleLibrary = new BibleLibrary(http, timing.bibleFileTimeoutMs);
    this.bibleCommands = new BibleCommands(state, this.bibleLibrary, screen);
    this.pictureLibrary = new PictureLibrary(http, state, () => onListChanged('pictures'));
    this.pictureCommands = new PictureCommands(
      http,
      this.pictureLibrary,
      screen,
      timing.pictureConversionTimeoutMs,
    );
    const library = new PresentationLibrary(http, state);
    this.presentationLibrary = library;
    this.presentationCommands = new PresentationCommands({ ...options, library });
    this.mediaCommands = new MediaCommands(screen);
  }

  /** A frame keeps the keys of earlier content, so only those of the live mode are read. */
  async findLiveItem(): Promise<ProjectedItemRef | null> {
    const frame = this.options.state.liveFrame;
    switch (frame?.liveSlide) {
      case 'LYRICS':
        return this.songTracker.findLiveItem(frame);
      case 'BIBLE':
        return this.bibleCommands.findLiveItem(frame);
      case 'PICTURES':
        return this.pictureCommands.findLiveItem(frame);
      case 'PRESENTATION':
        return this.presentationCommands.findLiveItem();
      default:
        return null;
    }
  }

  projectItem(item: ProjectedItemRef, signal: AbortSignal): Promise<void> {
    switch (item.kind) {
      case 'song':
        return this.songCommands.projectSection(item.refId, item.sectionIndex ?? 0, signal);
      case 'bible':
        return this.bibleCommands.projectRange(item.refId, signal);
      case 'picture':
        return this.pictureCommands.projectPicture(item.refId, signal);
      case 'presentation':
        return this.presentationCommands.projectSlide(item.refId, item.slideIndex ?? 0, signal);
    }
  }

  async projectRow(rowId: string, signal: AbortSignal): Promise<void> {
    const row = this.options.state.scheduleRows.find(({ id }) => id === rowId);
    if (!row) throw new DesktopError('notFound', `The schedule has no rowId=${rowId}`);
    switch (row.type) {
      case 'song':
        return this.songCommands.projectRow(row, signal);
      case 'bible':
        return this.bibleCommands.projectRow(row, signal);
      case 'picture':
        return this.pictureCommands.projectRow(row, signal);
      case 'presentation':
        return this.presentationCommands.projectRow(row, signal);
      default:
        return this.projectUnsupportedRow(row, signal);
    }
  }

  /** Resolves with the item in the desktop's terms. */
  async createScheduleItem({ kind, refId, title }: NewScheduleItem): Promise<object> {
    switch (kind) {
      case 'song':
        return this.songCommands.createScheduleItem(refId);
      case 'bible':
        return this.bibleCommands.createScheduleItem(refId);
      case 'picture':
        return this.pictureCommands.createScheduleItem(refId);
      case 'presentation':
        return this.presentationCommands.createScheduleItem(refId, title);
    }
  }

  private async projectUnsupportedRow(row: ScheduleRow, signal: AbortSignal): Promise<void> {
    const { screen, state } = this.options;
    const { refId, projection } = describeUnsupportedRow(row);
    if (!projection) throw new DesktopError('notPermitted', `type=${row.type} cannot be projected`);
    await screen.run(signal, async (turn) => {
      const previousFrame = state.liveFrame;
      const item = { id: row.id, type: row.type, ...projection.item };
      await screen.project(turn, { refId: row.id, title: row.displayText, item });
      // A timer's text and a redirected address differ from the row's, so any change counts.
      await screen.waitUntil(
        turn,
        () =>
          listLiveModes(state.liveFrame).includes(projection.liveMode) &&
          (state.liveFrame !== previousFrame ||
            describeLiveFrame(state, projection.liveMode)?.refId === refId),
      );
      if (row.type === 'media') await this.mediaCommands.waitForClip(turn, row.mediaUrl);
    });
    if (row.type === 'media') await this.mediaCommands.playClip(row.mediaUrl, signal);
  }
}
