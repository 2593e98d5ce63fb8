import { useEffect } from 'react';
import { getListKey } from '../store/library';
import { useAppEnvironment, useDesktopSession } from './appContexts';
import { useScheduleStore } from './stores';
import { useIsOnline } from './useConnection';
import { useLibraryList } from './useLibraryList';
import { getSongsById } from './useSongs';
import { useSongSearchIndexes } from './useSongSearch';

const MAX_PREPARING_DELAY_MS = 30_000;

function useScheduledLyricsPrefetch(): void {
  const { lyricsStore } = useDesktopSession();
  const isOnline = useIsOnline();
  const songs = useLibraryList('songs').data;
  const items = useScheduleStore((store) => store.schedule?.items);

  useEffect(() => {
    const { restoreLyrics, prefetchLyrics } = lyricsStore.getState();
    void restoreLyrics();
    if (!isOnline || !songs || !items) return;
    const scheduledSongs = items.flatMap(({ kind, refId }) =>
      kind === 'song' ? (getSongsById(songs).get(refId) ?? []) : [],
    );
    const controller = new AbortController();
    void prefetchLyrics(scheduledSongs, controller.signal);
    return () => controller.abort();
  }, [lyricsStore, isOnline, songs, items]);
}

/** No event announces that a presentation has finished rendering, so it is polled with backoff. */
function usePreparingPresentationPoll(): void {
  const initialDelayMs = useAppEnvironment().timing.pollIntervalMs;
  const { queryClient } = useDesktopSession().library;
  const isOnline = useIsOnline();
  const presentations = useLibraryList('presentations').data;
  const preparingCount = presentations?.filter(({ isPreparing }) => isPreparing).length ?? 0;

  useEffect(() => {
    if (!isOnline || preparingCount === 0) return;
    let timer: ReturnType<typeof setTimeout>;
    function schedulePoll(delayMs: number): void {
      timer = setTimeout(() => {
        const queryKey = getListKey('presentations');
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
        schedulePoll(Math.min(delayMs * 1.25, MAX_PREPARING_DELAY_MS));
      }, delayMs);
    }
    schedulePoll(initialDelayMs);
    return () => clearTimeout(timer);
  }, [queryClient, isOnline, preparingCount, initialDelayMs]);
}

/** Loads what a service is likely to need before the operator asks for it. */
export function useContentPrefetch(): void {
  useLibraryList('songbooks');
  useSongSearchIndexes();
  useScheduledLyricsPrefetch();
  usePreparingPresentationPoll();
}
