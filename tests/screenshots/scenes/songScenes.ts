import { buildSong } from '../../../dev/fixtures/builders';
import type { Scene, SceneDriver } from '../SceneDriver';

const LONG_TITLE = 'O Thou Who Through the Wilderness Hast Led Thy People Safely Home '
  .repeat(3)
  .trim();
const unusualSongs = [
  buildSong({
    number: '10450',
    title: LONG_TITLE,
    songbook: 'The Revised Supplementary Hymnal for Use in Parish Churches',
  }),
  buildSong({
    number: '2',
    title: 'هللويا',
    lyrics: '[Verse 1]\nسبحوا الله في قدسه\nسبحوه في فلك قوته',
  }),
];

async function openSong(app: SceneDriver, number: string, title: string) {
  await app.connect(app.t('songs.title'));
  await app.search(title.slice(0, 20));
  await app.tap(`${number}, ${title}`);
}

export const songScenes: Scene[] = [
  {
    name: 'songs',
    async arrange(app) {
      app.desktop.operator.showSong('Amazing Grace', 1);
      await app.connect(app.t('songs.title'));
      await app.search('12');
    },
  },
  {
    name: 'songs-loading',
    protocol: 'revision',
    async arrange(app) {
      app.desktop.faults.add({ type: 'stall', path: '/api/songs' });
      await app.connect(app.t('songs.title'));
    },
  },
  {
    name: 'songs-error',
    async arrange(app) {
      app.desktop.faults.add({ type: 'respond', status: 500, path: '/api/songs' });
      await app.connect(app.t('songs.title'));
      await app.waitForText(app.t('common.loadFailed'));
    },
  },
  {
    name: 'songs-empty',
    desktopOptions: { songs: [] },
    arrange: (app) => app.connect(app.t('songs.title')),
  },
  {
    name: 'songs-offline-no-match',
    async arrange(app) {
      await app.connect(app.t('songs.title'));
      await app.search('harvest moon');
      await app.waitForText(app.t('songs.noMatch'));
      await app.goOffline();
    },
  },
  {
    name: 'songs-lyrics-download',
    async arrange(app) {
      await app.connect(app.t('songs.title'));
      await app.search('grace');
      app.desktop.faults.add({ type: 'delay', delayMs: 500, path: /^\/api\/songs\// });
      await app.tap(app.t('songs.downloadLyrics'));
    },
  },
  {
    name: 'songs-long-text',
    desktopOptions: { songs: unusualSongs },
    arrange: (app) => app.connect(app.t('songs.title')),
  },
  {
    name: 'song-live',
    async arrange(app) {
      await openSong(app, '120', 'Blessed Assurance');
      await app.tap(app.t('songs.jumpTo', { label: 'Chorus' }));
      await app.waitForLiveItem('Blessed Assurance');
    },
  },
  {
    name: 'song-pending',
    protocol: 'revision',
    async arrange(app) {
      await openSong(app, '12', 'Amazing Grace');
      app.desktop.faults.add({ type: 'stall', path: '/api/project' });
      await app.tap(app.t('common.project'));
    },
  },
  {
    name: 'song-waiting',
    async arrange(app) {
      app.desktop.operator.showSong('Amazing Grace', 1);
      app.desktop.access.setApprovalRequired(true);
      await openSong(app, '120', 'Blessed Assurance');
      await app.tap(app.t('common.project'));
      await app.waitForText(app.t('approval.title'));
    },
  },
  {
    name: 'song-failed',
    protocol: 'revision',
    async arrange(app) {
      await openSong(app, '12', 'Amazing Grace');
      app.desktop.faults.add({ type: 'dropResponse', path: '/api/project' });
      await app.tap(app.t('common.project'));
      await app.waitForText(app.t('failure.outcomeUnknown'));
    },
  },
  {
    name: 'song-long-text',
    desktopOptions: { songs: unusualSongs },
    async arrange(app) {
      app.desktop.operator.showSong(LONG_TITLE);
      await openSong(app, '10450', LONG_TITLE);
    },
  },
  {
    name: 'song-right-to-left',
    desktopOptions: { songs: unusualSongs },
    arrange: (app) => openSong(app, '2', 'هللويا'),
  },
  {
    name: 'song-removed',
    async arrange(app) {
      await openSong(app, '124', 'Rock of Ages');
      app.desktop.operator.removeSong('Rock of Ages');
      await app.waitForText(app.t('common.missingItem'));
    },
  },
];
