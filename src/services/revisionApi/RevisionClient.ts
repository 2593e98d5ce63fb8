import type { BibleChapterRef, BibleTranslation, Verse } from '../../types/bible';
import type { ImageRequest, Picture, Presentation } from '../../types/media';
import type { ProjectedItemRef, StepDirection } from '../../types/projection';
import type { NewScheduleItem, Schedule, ScheduleItem } from '../../types/schedule';
import type { Song, Songbook, SongSection } from '../../types/song';
import type { DesktopClient, DesktopClientOptions } from '../desktop/DesktopClient';
import { HttpClient } from '../desktop/HttpClient';
import { OperationScope } from '../desktop/OperationScope';
import { RevisionLibrary } from './RevisionLibrary';
import { RevisionSchedule } from './RevisionSchedule';
import { RevisionScreen } from './RevisionScreen';

export class RevisionClient implements DesktopClient {
  private readonly scope = new OperationScope();
  private readonly http: HttpClient;
  private readonly library: RevisionLibrary;
  private readonly screen: RevisionScreen;
  private readonly schedule: RevisionSchedule;

  constructor(options: DesktopClientOptions) {
    this.http = new HttpClient(options, this.scope);
    this.library = new RevisionLibrary(this.http);
    this.schedule = new RevisionSchedule(this.http);
    this.screen = new RevisionScreen(this.http, this.library, (status) => {
      if (!this.scope.isClosed) options.onEvent({ type: 'statusReceived', status });
    });
  }

  refreshStatus(): Promise<void> {
    return this.screen.refreshStatus();
  }

  suspend(): void {
    this.screen.suspend();
    this.schedule.suspend();
  }

  close(): void {
    this.scope.close();
  }

  fetchSongbooks(): Promise<Songbook[]> {
    return this.library.fetchSongbooks();
  }

  fetchSongs(): Promise<Song[]> {
    return this.library.fetchSongs();
  }

  fetchSongSections(songId: string, signal?: AbortSignal): Promise<SongSection[]> {
    return this.library.fetchSongSections(songId, signal);
  }

  fetchTranslations(): Promise<BibleTranslation[]> {
    return this.library.fetchTranslations();
  }

  /** Every translation is served by chapter, so there is nothing to download. */
  downloadTranslation(): Promise<void> {
    return Promise.resolve();
  }

  fetchVerses(chapterRef: BibleChapterRef): Promise<Verse[]> {
    return this.library.fetchVerses(chapterRef);
  }

  fetchPictures(): Promise<Picture[]> {
    return this.library.fetchPictures();
  }

  fetchPresentations(): Promise<Presentation[]> {
    return this.library.fetchPresentations();
  }

  getImageRequest(thumbUrl: string): ImageRequest | null {
    return this.http.getImageRequest(thumbUrl);
  }

  projectItem(item: ProjectedItemRef, signal: AbortSignal): Promise<void> {
    return this.screen.projectItem(item, signal);
  }

  projectScheduleItem(item: ScheduleItem, signal: AbortSignal): Promise<void> {
    return this.screen.projectScheduleItem(item, signal);
  }

  stepSlide(direction: StepDirection, signal: AbortSignal): Promise<void> {
    return this.screen.stepSlide(direction, signal);
  }

  clearScreen(): Promise<void> {
    return this.screen.clearScreen();
  }

  fetchSchedule(): Promise<Schedule> {
    return this.schedule.fetchSchedule();
  }

  addScheduleItem(item: NewScheduleItem, revision: number): Promise<Schedule> {
    return this.schedule.addItem(item, revision);
  }

  removeScheduleItem(itemId: string, revision: number): Promise<Schedule> {
    return this.schedule.removeItem(itemId, revision);
  }

  reorderSchedule(itemIds: string[], revision: number): Promise<Schedule> {
    return this.schedule.reorderItems(itemIds, revision);
  }
}
