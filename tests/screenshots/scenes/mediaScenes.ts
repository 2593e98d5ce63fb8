import type { Scene, SceneDriver } from '../SceneDriver';

const SERMON = 'The Good Shepherd';

function openPictures(app: SceneDriver, ...labels: string[]) {
  app.desktop.operator.showPicture('Harvest', 'Harvest morning.jpg');
  return app.connect(app.t('pictures.title'), ...labels);
}

export const mediaScenes: Scene[] = [
  { name: 'pictures', arrange: (app) => openPictures(app) },
  {
    name: 'pictures-loading',
    protocol: 'revision',
    async arrange(app) {
      app.desktop.faults.add({ type: 'stall', path: '/api/pictures' });
      await app.connect(app.t('pictures.title'));
    },
  },
  {
    name: 'pictures-failed-images',
    async arrange(app) {
      app.desktop.faults.add({ type: 'respond', status: 500, path: /\/images\/[14]$/ });
      await app.connect(app.t('pictures.title'));
    },
  },
  {
    name: 'pictures-empty',
    desktopOptions: { folders: [] },
    arrange: (app) => app.connect(app.t('pictures.title')),
  },
  { name: 'picture-preview', arrange: (app) => openPictures(app, 'Dawn.jpg') },
  {
    name: 'picture-added',
    async arrange(app) {
      await openPictures(app, 'Dawn.jpg', app.t('common.project'), app.t('common.addToSchedule'));
      await app.waitForText(app.t('schedule.added', { title: '' }));
    },
  },
  {
    name: 'presentations',
    async arrange(app) {
      app.desktop.operator.holdDeckRendering('The Lord’s Prayer');
      app.desktop.operator.showSlide(SERMON, 2);
      await app.connect(app.t('presentations.title'));
    },
  },
  {
    name: 'presentations-empty',
    desktopOptions: { decks: [] },
    arrange: (app) => app.connect(app.t('presentations.title')),
  },
  {
    name: 'slides-live',
    async arrange(app) {
      app.desktop.operator.showSlide(SERMON, 2);
      await app.connect(app.t('presentations.title'), SERMON);
    },
  },
  {
    name: 'slides-idle',
    arrange: (app) => app.connect(app.t('presentations.title'), 'Welcome and Notices'),
  },
  {
    name: 'slides-preparing',
    async arrange(app) {
      app.desktop.operator.holdDeckRendering(SERMON);
      await app.connect(app.t('presentations.title'), SERMON);
    },
  },
];
