import { useDeferredValue, useMemo } from 'react';
import { getLyricsIndex, getTitleIndex } from '../store/songIndexes';
import type { Song } from '../types/song';
import { searchLyrics, type LyricsMatch, type LyricsSearchIndex } from '../utils/lyricsSearch';
import { searchSongs, type SongSearchIndex } from '../utils/songSearch';
import { useLyricsStore } from './stores';
import { useLibraryList } from './useLibraryList';
import { useResolvedValue } from './useResolvedValue';

interface SongSearchIndexes {
  titleIndex: SongSearchIndex | undefined;
  lyricsIndex: LyricsSearchIndex | undefined;
}

/** Titles are indexed first: the song list waits for them. */
export function useSongSearchIndexes(): SongSearchIndexes {
  const songs = useLibraryList('songs').data;
  const sectionsBySongId = useLyricsStore((store) => store.sectionsBySongId);
  const titleIndex = useResolvedValue(songs && getTitleIndex(songs));
  const lyricsIndex = useResolvedValue(
    songs && titleIndex && getLyricsIndex(songs)(sectionsBySongId),
  );
  return { titleIndex, lyricsIndex };
}

export interface SongSearchResults {
  /** Undefined until the list is loaded and indexed. */
  titleMatches: Song[] | undefined;
  /** Songs that match by their lyrics only. */
  lyricsMatches: LyricsMatch[];
}

export function useSongSearch(query: string, songbookId: string | null): SongSearchResults {
  const { titleIndex, lyricsIndex } = useSongSearchIndexes();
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
