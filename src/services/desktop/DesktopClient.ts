import type { BibleChapterRef, BibleTranslation, Verse } from '../../types/bible';
import type { DesktopAddress, TimingSettings } from '../../types/connection';
import type { ImageRequest, Picture, Presentation } from '../../types/media';
import type { ProjectedItemRef, StepDirection } from '../../types/projection';
import type { NewScheduleItem, Schedule, ScheduleItem } from '../../types/schedule';
import type { Song, Songbook, SongSection } from '../../types/song';
import type { PendingApproval, ServerStatus } from '../../types/status';

export type LibraryListName = 'songbooks' | 'songs' | 'translations' | 'pictures' | 'presentations';

export type DesktopEvent =
  /** The only source of live state. Never older than the previous event; may equal it. */
  | { type: 'statusReceived'; status: ServerStatus }
  | { type: 'listChanged'; listName: LibraryListName }
  | { type: 'approvalsChanged'; approvals: PendingApproval[] }
  /** The push channel closed. The next `refreshStatus` or command reopens it. */
  | { type: 'channelClosed' };

export interface DesktopClientOptions {
  address: DesktopAddress;
  deviceId: string;
  timing: TimingSettings;
  onEvent: (event: DesktopEvent) => void;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/**
 * One desktop, in either protocol. Every promise rejects with a `DesktopError`.
 *
 * A screen command resolves after the `statusReceived` event that shows its effect. Its `signal`
 * aborts the steps that are not yet sent, and rejects it with `cancelled` at once. No command is
 * ever retried. Commands that wait behind one that fails as `unreachable` or `outcomeUnknown` are
 * not sent, and reject with `unreachable` or `timeout`.
 */
export interface DesktopClient {
  /** The poll. Emits `statusReceived`, and opens the push channel if the protocol has one. */
  refreshStatus(): Promise<void>;
  /**
   * Closes the push channel until the next `refreshStatus`. Pending approvals continue, except a
   * removal's, whose decision needs that channel: it rejects with `outcomeUnknown`. Edits that are
   * not yet sent never will be, and reject with `timeout`.
   */
  suspend(): void;
  /** Aborts every request and emits no further event. Safe to call twice. */
  close(): void;

  fetchSongbooks(): Promise<Songbook[]>;
  /** Resolves with the same array while the desktop's list is unchanged. */
  fetchSongs(): Promise<Song[]>;
  fetchSongSections(songId: string, signal?: AbortSignal): Promise<SongSection[]>;
  /** The desktop's primary translation is first. Empty when no Bible is loaded. */
  fetchTranslations(): Promise<BibleTranslation[]>;
  /** Keeps a translation in memory; `fetchTranslations` then includes its books. */
  downloadTranslation(translationId: string, options: DownloadOptions): Promise<void>;
  /** Ascending, with each verse number once. Downloads the translation if that is needed. */
  fetchVerses(chapterRef: BibleChapterRef): Promise<Verse[]>;
  /** Grouped by folder, in the desktop's order. */
  fetchPictures(): Promise<Picture[]>;
  fetchPresentations(): Promise<Presentation[]>;
  /** Null when `thumbUrl` is not a path on the desktop. */
  getImageRequest(thumbUrl: string): ImageRequest | null;

  projectItem(item: ProjectedItemRef, signal: AbortSignal): Promise<void>;
  projectScheduleItem(item: ScheduleItem, signal: AbortSignal): Promise<void>;
  /** Steps the live presentation. Calls accumulate in order; a step past an end does nothing. */
  stepSlide(direction: StepDirection, signal: AbortSignal): Promise<void>;
  /** Sent at once. Rejects with `outcomeUnknown` when a command that it overtook undoes it. */
  clearScreen(): Promise<void>;

  fetchSchedule(): Promise<Schedule>;
  /**
   * Edits take the revision that the user saw, and resolve with the resulting schedule. Revisions
   * produced by this client's own edits never cause a `conflict`.
   */
  addScheduleItem(item: NewScheduleItem, revision: number): Promise<Schedule>;
  removeScheduleItem(itemId: string, revision: number): Promise<Schedule>;
  reorderSchedule(itemIds: string[], revision: number): Promise<Schedule>;
}
