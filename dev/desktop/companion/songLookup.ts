import type { MockSong } from '../../fixtures/types';
import { parseSongNumber } from '../state/songSlides';

export const equalsIgnoringCase = (left: string, right: string): boolean =>
  left.toLowerCase() === right.toLowerCase();

/** By songbook and number, preferring an equal title; then by title in any songbook. */
export function findSongForItem(
  songs: MockSong[],
  item: { songNumber?: number; title?: string; songbook?: string },
): MockSong | undefined {
  const hasTitle = (song: MockSong): boolean => equalsIgnoringCase(song.title, item.title ?? '');
  const numberedSongs = songs.filter(
    (song) => song.songbook === item.songbook && parseSongNumber(song) === item.songNumber,
  );
  return numberedSongs.find(hasTitle) ?? numberedSongs[0] ?? songs.find(hasTitle);
}
