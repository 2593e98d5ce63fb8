import { buildSong } from '../../../dev/fixtures/builders';
import { EMPTY_LIBRARY, launchConnectedApp } from '../../support/launchApp';
import { tap } from '../../support/userActions';

export const SONGS = [
  buildSong({ number: '1', title: 'Alpha' }),
  buildSong({ number: '2', title: 'Beta' }),
  buildSong({ number: '3', title: 'Gamma', songbook: 'Gospel' }),
];
export const SONG_LABELS = ['1, Alpha, Hymnal', '2, Beta, Hymnal', '3, Gamma, Gospel'];

/** Matches the label of a numbered song's row. */
export const SONG_ROW = /^\d/;

/** Connects to a desktop that has only songs, and opens their list. */
export async function launchSongList(
  ...[protocol, options]: Parameters<typeof launchConnectedApp>
) {
  const app = await launchConnectedApp(protocol, { ...EMPTY_LIBRARY, songs: SONGS, ...options });
  await tap('Songs');
  return app;
}
