import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getListKey } from '../store/library';
import { getSongSections } from '../store/lyricsStore';
import type { Song, SongSection } from '../types/song';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { useLyricsStore } from './stores';
import { useIsOnline } from './useConnection';
import { useLibraryList } from './useLibraryList';
import { useLoadError, type LoadState } from './useLoadState';

export const getSongsById = memoizeByIdentity(
  (songs: Song[]) => new Map(songs.map((song) => [song.id, song])),
);

export function useSong(songId: string | null): Song | undefined {
  const songs = useLibraryList('songs').data;
  return songs && songId !== null ? getSongsById(songs).get(songId) : undefined;
}

/** Returns a function that gives a songbook's display name. */
export function useSongbookNames(): (songbookId: string) => string {
  const { t } = useTranslation();
  const songbooks = useLibraryList('songbooks').data;
  return (songbookId) => {
    const songbook = songbooks?.find(({ id }) => id === songbookId);
    return songbook ? songbook.name || t('songs.unnamedSongbook') : '';
  };
}

/** Where a song is printed, such as "Hymnal 12". */
export function useSongSource(song: Song | undefined): string {
  const getSongbookName = useSongbookNames();
  return song ? [getSongbookName(song.songbookId), song.number].join(' ').trim() : '';
}

/** Fetches the lyrics when the list does not include them; `isOpened` fetches known ones again. */
export function useSongSections(
  song: Song | undefined,
  { isOpened }: { isOpened: boolean },
): LoadState<SongSection[]> {
  const isOnline = useIsOnline();
  const fetchLyrics = useLyricsStore((store) => store.fetchLyrics);
  const sections = useLyricsStore((store) => song && getSongSections(song, store.sectionsBySongId));
  const songId = song?.id ?? '';
  const query = useQuery({
    queryKey: [...getListKey('songs'), songId],
    // The lyrics store holds the result; the query tracks only the request.
    queryFn: () => fetchLyrics(songId).then(() => true),
    enabled: isOnline && song?.sections === null,
    refetchOnMount: isOpened ? 'always' : true,
  });
  return {
    data: sections,
    loadError: useLoadError(query),
    reload: async () => void (await query.refetch()),
  };
}
