import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getFailureKind } from '../services/desktop/DesktopError';
import {
  readCachedList,
  writeCachedList,
  type CachedListItems,
} from '../services/storage/cachedLists';
import type { Song, SongSection } from '../types/song';
import type { SessionContext } from './SessionContext';

// Each publication rebuilds the search index and writes the cache, so a download is batched.
const PUBLISH_INTERVAL_MS = 2_000;

export type SectionsBySongId = ReadonlyMap<string, SongSection[]>;

/** Lyrics of songs that the desktop serves one at a time. */
export interface LyricsStore {
  sectionsBySongId: SectionsBySongId;
  download: { completedCount: number; totalCount: number } | null;
  restoreLyrics: () => Promise<void>;
  fetchLyrics: (songId: string) => Promise<void>;
  /** Like `downloadLyrics`, without progress or notices: the user did not ask for it. */
  prefetchLyrics: (songs: Song[], signal: AbortSignal) => Promise<void>;
  /** Fetches the missing lyrics one request at a time, so a second call resumes a cancelled one. */
  downloadLyrics: (songs: Song[]) => Promise<void>;
  cancelDownload: () => void;
}

export function getSongSections(
  song: Song,
  sectionsBySongId: SectionsBySongId,
): SongSection[] | undefined {
  return song.sections ?? sectionsBySongId.get(song.id);
}

export function createLyricsStore(
  context: SessionContext,
  sessionSignal: AbortSignal,
): StoreApi<LyricsStore> {
  let restoration: Promise<void> | undefined;
  let downloadController: AbortController | undefined;
  // The cache serializes only the pages that hold a new entry object, so the others are kept.
  const cachedEntries = new Map<string, CachedListItems['lyrics']>();

  return createStore<LyricsStore>((set, get) => {
    async function readCachedLyrics(): Promise<void> {
      const entries = (await readCachedList(context.desktopId, 'lyrics'))?.items ?? [];
      for (const entry of entries) cachedEntries.set(entry.songId, entry);
      set({ sectionsBySongId: new Map(entries.map((entry) => [entry.songId, entry.sections])) });
    }

    function publishLyrics(fetched: SectionsBySongId): void {
      if (fetched.size === 0 || sessionSignal.aborted) return;
      const sectionsBySongId = new Map(get().sectionsBySongId);
      for (const [songId, sections] of fetched) {
        sectionsBySongId.set(songId, sections);
        cachedEntries.set(songId, { songId, sections });
      }
      set({ sectionsBySongId });
      void writeCachedList(context.desktopId, 'lyrics', [...cachedEntries.values()]);
    }

    async function fetchExistingSections(
      song: Song,
      signal: AbortSignal,
    ): Promise<SongSection[] | null> {
      try {
        return await context.getOnlineClient().fetchSongSections(song.id, signal);
      } catch (error) {
        // One deleted or malformed song must not stop every later download at the same index.
        if (['notFound', 'invalidResponse'].includes(getFailureKind(error))) return null;
        throw error;
      }
    }

    async function fetchMissingLyrics(
      songs: Song[],
      signal: AbortSignal,
      onProgress?: (download: LyricsStore['download']) => void,
    ): Promise<void> {
      await get().restoreLyrics();
      const { sectionsBySongId } = get();
      const missingSongs = songs.filter((song) => !getSongSections(song, sectionsBySongId));
      let batch = new Map<string, SongSection[]>();
      let publishedAt = Date.now();
      try {
        for (const [index, song] of missingSongs.entries()) {
          if (signal.aborted) return;
          onProgress?.({ completedCount: index, totalCount: missingSongs.length });
          const sections = await fetchExistingSections(song, signal);
          if (sections) batch.set(song.id, sections);
          if (Date.now() - publishedAt < PUBLISH_INTERVAL_MS) continue;
          publishLyrics(batch);
          batch = new Map();
          publishedAt = Date.now();
        }
      } finally {
        publishLyrics(batch);
      }
    }

    return {
      sectionsBySongId: new Map(),
      download: null,

      restoreLyrics() {
        restoration ??= readCachedLyrics();
        return restoration;
      },
      async fetchLyrics(songId) {
        const sections = await context.getOnlineClient().fetchSongSections(songId);
        await get().restoreLyrics();
        const knownSections = get().sectionsBySongId.get(songId);
        if (replaceEqualDeep(knownSections, sections) === knownSections) return;
        publishLyrics(new Map([[songId, sections]]));
      },
      prefetchLyrics(songs, signal) {
        // Opening the song fetches it again, and reports the failure then.
        return fetchMissingLyrics([...new Set(songs)], signal).catch(() => undefined);
      },
      async downloadLyrics(songs) {
        if (downloadController) return;
        downloadController = new AbortController();
        try {
          await fetchMissingLyrics(songs, downloadController.signal, (download) =>
            set({ download }),
          );
        } catch (error) {
          context.showNotice({ type: 'failed', failure: getFailureKind(error) });
        }
        downloadController = undefined;
        set({ download: null });
      },
      cancelDownload() {
        downloadController?.abort();
      },
    };
  });
}
