import { useDeferredValue, useMemo } from 'react';
import { getSongSections, type SectionsBySongId } from '../store/lyricsStore';
import type { Song } from '../types/song';
import { buildLyricsSearchIndex, searchLyrics, type LyricsMatch } from '../utils/lyricsSearch';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { buildSongSearchIndex, searchSongs, type SongSearchIndex } from '../utils/songSearch';
import { useLyricsStore } from './stores';
import { useLibraryList } from './useLibraryList';
import { useResolvedValue } from './useResolvedValue';

const getTitleIndex = memoizeByIdentity((songs: Song[]) => buildSongSearchIndex(songs));

const getLyricsIndex = memoizeByIdentity((songs: Song[]) =>
  memoizeByIdentity((sectionsBySongId: SectionsBySongId) =>
    buildLyricsSearchIndex(
      songs.flatMap((song) => {
        const sections = getSongSections(song, sectionsBySongId);
        return sections ? [{ song, sections }] : [];
      }),
    ),
  ),
);

export function useSongSearchIndex(): SongSearchIndex | undefined {
  const songs = useLibraryList('songs').data;
  return useResolvedValue(songs && getTitleIndex(songs));
}

export interface SongSearchResults {
  /** Undefined until the list is loaded and indexed. */
  titleMatches: Song[] | undefined;
  /** Songs that match by their lyrics only. */
  lyricsMatches: LyricsMatch[];
}

export function useSongSearch(query: string, songbookId: string | null): SongSearchResults {
  const songs = useLibraryList('songs').data;
  const sectionsBySongId = useLyricsStore((store) => store.sectionsBySongId);
  const titleIndex = useSongSearchIndex();
  const lyricsIndex = useResolvedValue(
    songs && titleIndex && getLyricsIndex(songs)(sectionsBySongId),
  );
  // Lyrics are searched in a deferred render, which React drops when another key is typed.
  const lyricsQuery = useDeferredValue(query);

  const titleMatches = useMemo(
    () => titleIndex && searchSongs(titleIndex, query, songbookId),
    [titleIndex, query, songbookId],
  );
  const allLyricsMatches = useMemo(
    () => (lyricsIndex ? searchLyrics(lyricsIndex, lyricsQuery, songbookId) : []),
    [lyricsIndex, lyricsQuery, songbookId],
  );
  const lyricsMatches = useMemo(
    () => allLyricsMatches.filter((match) => !titleMatches?.includes(match.song)),
    [allLyricsMatches, titleMatches],
  );
  return { titleMatches, lyricsMatches };
}
