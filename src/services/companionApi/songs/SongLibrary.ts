import type { Song, Songbook, SongSection } from '../../../types/song';
import { buildSongSlides } from '../../../utils/songSlides';
import { rejectOnAbort } from '../../desktop/cancellation';
import { DesktopError, getFailureKind } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { parseResponse } from '../../desktop/parseResponse';
import { SongListParser } from '../../desktop/SongListParser';
import { PromiseCache } from '../PromiseCache';
import { songDetailSchema } from '../schemas';
import { SongCatalog, type CatalogEntry } from './SongCatalog';

const MAX_CACHED_SONG_COUNT = 50;

interface CatalogLoad {
  result: Promise<SongCatalog>;
  /** The lists that may still share the request. Empty once it has settled. */
  waitingLists: Set<'songs' | 'songbooks'>;
}

export interface SongWithSlides {
  catalog: SongCatalog;
  entry: CatalogEntry;
  slides: SongSection[];
}

/** The desktop ignores the number in a song route, except to name the song in a notification. */
export function getSongPath({ songNumber }: CatalogEntry): string {
  return `/api/songs/${songNumber || '_'}`;
}

export class SongLibrary {
  /** May be outdated, but costs no request. */
  lastCatalog: SongCatalog | null = null;
  private catalogLoad: CatalogLoad | null = null;
  private readonly catalogParser = new SongListParser((text) => SongCatalog.parse(text));
  private readonly slidesCache = new PromiseCache<SongSection[] | null>(MAX_CACHED_SONG_COUNT);

  constructor(private readonly http: HttpClient) {}

  async fetchSongs(): Promise<Song[]> {
    return (await this.fetchCatalogFor('songs')).songs;
  }

  async fetchSongbooks(): Promise<Songbook[]> {
    return (await this.fetchCatalogFor('songbooks')).songbooks;
  }

  /** Refetches the lyrics, and the catalog too if the desktop's list has shifted. */
  async fetchSong(songId: string, signal?: AbortSignal): Promise<SongWithSlides> {
    const song =
      (await this.fetchSongIn(this.getCatalog(), songId, signal)) ??
      (await this.fetchSongIn(this.reloadCatalog(), songId, signal));
    if (song) return song;
    throw new DesktopError('notFound', `No song has id=${songId}`);
  }

  /** Sends a request only when the desktop has reported a change. */
  getCatalog(): Promise<SongCatalog> {
    return this.catalogLoad?.result ?? this.reloadCatalog();
  }

  reloadCatalog(): Promise<SongCatalog> {
    return this.startCatalogLoad().result;
  }

  /** Null when `entry` is outdated. */
  getSlides(entry: CatalogEntry): Promise<SongSection[] | null> {
    const key = `${entry.desktopIndex}:${entry.song.id}`;
    return this.slidesCache.get(key, () => this.fetchSlides(entry));
  }

  invalidate(): void {
    this.catalogLoad = null;
    this.slidesCache.clear();
  }

  private fetchCatalogFor(listName: 'songs' | 'songbooks'): Promise<SongCatalog> {
    // A list that asks again gets a new request, because the first one may have stalled.
    const load = this.catalogLoad?.waitingLists.has(listName)
      ? this.catalogLoad
      : this.startCatalogLoad();
    load.waitingLists.delete(listName);
    return load.result;
  }

  private startCatalogLoad(): CatalogLoad {
    const result = this.http
      .getText('/api/songs')
      .then((response) => this.catalogParser.parse(response));
    const load: CatalogLoad = { result, waitingLists: new Set(['songs', 'songbooks'] as const) };
    this.catalogLoad = load;
    void result
      .then((catalog) => {
        if (this.catalogLoad === load) this.lastCatalog = catalog;
      })
      .catch((error: unknown) => {
        // An oversized catalog stays refused, or each poll would download it again.
        const isOversized = ['tooManySongs', 'responseTooLarge'].includes(getFailureKind(error));
        if (this.catalogLoad === load && !isOversized) this.catalogLoad = null;
      })
      .finally(() => load.waitingLists.clear());
    return load;
  }

  private async fetchSongIn(
    pendingCatalog: Promise<SongCatalog>,
    songId: string,
    signal?: AbortSignal,
  ): Promise<SongWithSlides | null> {
    const catalog = await rejectOnAbort(pendingCatalog, signal);
    const entry = catalog.findById(songId);
    const slides = entry && (await this.fetchSlides(entry, signal));
    if (!slides) return null;
    void this.slidesCache.set(`${entry.desktopIndex}:${songId}`, Promise.resolve(slides));
    return { catalog, entry, slides };
  }

  private async fetchSlides(
    entry: CatalogEntry,
    signal?: AbortSignal,
  ): Promise<SongSection[] | null> {
    const response = await this.http.getText(
      `${getSongPath(entry)}?id=${entry.desktopIndex}`,
      signal,
    );
    if (response.status === 404) return null;
    const { number, title, songbook, author, sections, playOrder } = parseResponse(
      response,
      songDetailSchema,
    );
    const isSameSong =
      number === (entry.song.number ?? '') &&
      title === entry.title &&
      songbook === entry.songbook &&
      author === (entry.song.author ?? '');
    if (!isSameSong) return null;
    // Releases without a play order have no section keys either.
    const keyedSections = sections.map((section, index) => ({
      ...section,
      key: section.key || `#${index + 1}`,
    }));
    return buildSongSlides(keyedSections, playOrder);
  }
}
