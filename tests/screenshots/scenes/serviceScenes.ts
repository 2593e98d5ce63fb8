import type { Scene, SceneDriver } from '../SceneDriver';

async function connectDuringSong(app: SceneDriver) {
  app.desktop.operator.showSong('Amazing Grace', 1);
  await app.connect();
  await app.waitForLiveItem('Amazing Grace');
}

async function typeInQuickFind(app: SceneDriver, text: string) {
  await connectDuringSong(app);
  await app.tap(app.t('search.title'));
  await app.search(text);
}

export const serviceScenes: Scene[] = [
  { name: 'home', protocol: 'revision', arrange: connectDuringSong },
  {
    name: 'home-cleared',
    async arrange(app) {
      await connectDuringSong(app);
      await app.tap(app.t('projection.clearScreen'));
      await app.waitForText(app.t('projection.restore'));
    },
  },
  {
    name: 'home-offline',
    async arrange(app) {
      await connectDuringSong(app);
      await app.goOffline();
    },
  },
  {
    name: 'home-old-version-video',
    desktopOptions: { companionVersion: '26.12.171' },
    async arrange(app) {
      app.desktop.operator.showVideo('Mission update');
      await app.connect();
    },
  },
  {
    name: 'home-blocked',
    async arrange(app) {
      app.desktop.access.setBlocked(true);
      await app.enterHost();
      await app.tap(app.t('settings.save'));
      await app.waitForText(app.t('failure.blocked'));
    },
  },
  { name: 'quick-find-empty', arrange: (app) => app.connect(app.t('search.title')) },
  { name: 'quick-find-verse', arrange: (app) => typeInQuickFind(app, 'ps 23 1') },
  {
    name: 'quick-find-words',
    protocol: 'revision',
    arrange: (app) => typeInQuickFind(app, 'lord'),
  },
  {
    name: 'quick-find-history',
    async arrange(app) {
      await typeInQuickFind(app, '');
      app.desktop.operator.showSlide('Welcome and Notices', 5);
      await app.waitForLiveItem('Welcome and Notices');
      app.desktop.operator.showVerse('John 10:14');
      await app.waitForLiveItem('John 10:14');
    },
  },
  {
    name: 'schedule',
    protocol: 'revision',
    async arrange(app) {
      await connectDuringSong(app);
      await app.openSchedule();
    },
  },
  {
    name: 'schedule-restricted-long-text',
    desktopOptions: {
      schedule: [
        { type: 'label', title: 'Before the service' },
        {
          type: 'media',
          title: 'Mission update from our partners overseas, with subtitles. '.repeat(4),
        },
        { type: 'scene', title: 'Stage lights' },
        { type: 'song', song: 'Amazing Grace' },
      ],
    },
    async arrange(app) {
      app.desktop.access.setPermission('canRemoveFromSchedule', false);
      await connectDuringSong(app);
      await app.openSchedule();
    },
  },
  {
    name: 'schedule-offline',
    protocol: 'revision',
    async arrange(app) {
      await connectDuringSong(app);
      await app.goOffline();
      await app.openSchedule();
    },
  },
  {
    name: 'schedule-empty',
    desktopOptions: { schedule: [] },
    async arrange(app) {
      await app.connect();
      await app.openSchedule();
    },
  },
];
