import { z } from 'zod/v3';

import type { BibleChapterRef, BibleTranslation, Verse } from '../../types/bible';
import type { Picture, Presentation } from '../../types/media';
import type { Song, Songbook, SongSection } from '../../types/song';
import { mergeVerseRows } from '../../utils/bibleFile';
import { appendToGroup } from '../desktop/appendToGroup';
import { rejectOnAbort } from '../desktop/cancellation';
import { DesktopError } from '../desktop/DesktopError';
import type { HttpClient } from '../desktop/HttpClient';
import { parseItems, parseJson, type Schema } from '../desktop/parseResponse';
import { assertSongCountWithinLimit, SongListParser } from '../desktop/SongListParser';
import {
  pictureSchema,
  presentationSchema,
  songbookSchema,
  songSchema,
  translationSchema,
  verseSchema,
} from './schemas';

const listSchema = z.array(z.unknown());

function parseSongs(text: string): Promise<Song[]> {
  const values = parseJson(text, listSchema);
  assertSongCountWithinLimit(values.length);
  return parseItems(values, songSchema);
}

/** The content lists of the Revision API. */
export class RevisionLibrary {
  private readonly songListParser = new SongListParser(parseSongs);
  private presentations: Presentation[] = [];

  constructor(private readonly http: HttpClient) {}

  fetchSongbooks(): Promise<Songbook[]> {
    return this.fetchList('/api/songbooks', songbookSchema);
  }

  async fetchSongs(): Promise<Song[]> {
    return this.songListParser.parse(await this.http.getText('/api/songs'));
  }

  /** No route serves one song, so this refetches the list. */
  async fetchSongSections(songId: string, signal?: AbortSignal): Promise<SongSection[]> {
    const songs = await rejectOnAbort(this.fetchSongs(), signal);
    const sections = songs.find((song) => song.id === songId)?.sections;
    if (!sections) throw new DesktopError('notFound', `No song has id=${songId}`);
    return sections;
  }

  fetchTranslations(): Promise<BibleTranslation[]> {
    return this.fetchList('/api/translations', translationSchema);
  }

  async fetchVerses({ translationId, book, chapter }: BibleChapterRef): Promise<Verse[]> {
    const translationPath = `/api/translations/${encodeURIComponent(translationId)}`;
    const path = `${translationPath}/books/${encodeURIComponent(book)}/chapters/${chapter}`;
    return mergeVerseRows(await this.fetchList(path, verseSchema));
  }

  async fetchPictures(): Promise<Picture[]> {
    const picturesByFolder = new Map<string, Picture[]>();
    for (const picture of await this.fetchList('/api/pictures', pictureSchema)) {
      appendToGroup(picturesByFolder, picture.folderId, picture);
    }
    return [...picturesByFolder.values()].flat();
  }

  async fetchPresentations(): Promise<Presentation[]> {
    this.presentations = await this.fetchList('/api/presentations', presentationSchema);
    return this.presentations;
  }

  /** Sends a request only for a presentation that the last list lacks. */
  async getSlideCount(presentationId: string): Promise<number> {
    const hasId = ({ id }: Presentation): boolean => id === presentationId;
    const presentation =
      this.presentations.find(hasId) ?? (await this.fetchPresentations()).find(hasId);
    if (presentation) return presentation.slideCount;
    throw new DesktopError('notFound', `No presentation has id=${presentationId}`);
  }

  private async fetchList<T>(path: string, itemSchema: Schema<T>): Promise<T[]> {
    return parseItems(await this.http.getJson(path, listSchema), itemSchema);
  }
}
