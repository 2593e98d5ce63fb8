import type { BibleChapterRef, BibleTranslation, Verse } from '../../types/bible';
import type { ImageRequest, Picture, Presentation } from '../../types/media';
import type { ProjectedItemRef, StepDirection } from '../../types/projection';
import type { NewScheduleItem, Schedule, ScheduleItem } from '../../types/schedule';
import type { Song, Songbook, SongSection } from '../../types/song';
import type { DesktopClient, DownloadOptions } from '../desktop/DesktopClient';
import { DesktopError } from '../desktop/DesktopError';
import { CompanionSession } from './CompanionSession';

export class CompanionClient extends CompanionSession implements DesktopClient {
  fetchSongbooks(): Promise<Songbook[]> {
    return this.content.songLibrary.fetchSongbooks();
  }

  fetchSongs(): Promise<Song[]> {
    return this.content.songLibrary.fetchSongs();
  }

  async fetchSongSections(songId: string, signal?: AbortSignal): Promise<SongSection[]> {
    return (await this.content.songLibrary.fetchSong(songId, signal)).slides;
  }

  fetchTranslations(): Promise<BibleTranslation[]> {
    return this.content.bibleLibrary.fetchTranslations();
  }

  async downloadTranslation(translationId: string, options: DownloadOptions): Promise<void> {
    await this.content.bibleLibrary.loadBible(translationId, options);
  }

  fetchVerses(chapterRef: BibleChapterRef): Promise<Verse[]> {
    return this.content.bibleLibrary.fetchVerses(chapterRef);
  }

  fetchPictures(): Promise<Picture[]> {
    return this.content.pictureLibrary.fetchPictures();
  }

  fetchPresentations(): Promise<Presentation[]> {
    return this.content.presentationLibrary.fetchPresentations();
  }

  getImageRequest(thumbUrl: string): ImageRequest | null {
    return this.http.getImageRequest(thumbUrl);
  }

  projectItem(item: ProjectedItemRef, signal: AbortSignal): Promise<void> {
    return this.content.projectItem(item, signal);
  }

  projectScheduleItem(item: ScheduleItem, signal: AbortSignal): Promise<void> {
    return this.content.projectRow(item.id, signal);
  }

  stepSlide(direction: StepDirection, signal: AbortSignal): Promise<void> {
    return this.stepper.stepSlide(direction, signal);
  }

  clearScreen(): Promise<void> {
    return this.screen.clearScreen();
  }

  fetchSchedule(): Promise<Schedule> {
    return this.schedule.fetchSchedule();
  }

  addScheduleItem(item: NewScheduleItem): Promise<Schedule> {
    return this.schedule.addItem(item);
  }

  removeScheduleItem(itemId: string): Promise<Schedule> {
    return this.schedule.removeItem(itemId);
  }

  /** Removing and adding a row again would lose its notes and timing. */
  reorderSchedule(): Promise<Schedule> {
    return Promise.reject(new DesktopError('notPermitted', 'The Companion API cannot reorder'));
  }
}
