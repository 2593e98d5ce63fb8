import { TEST_API_KEY } from '../../../dev/fixtures/testApiKey';
import type { Scene } from '../SceneDriver';

export const settingsScenes: Scene[] = [
  { name: 'settings-first-run', arrange: (app) => app.waitForText(app.t('settings.heading')) },
  {
    name: 'settings-invalid-host',
    async arrange(app) {
      await app.enterHost('300.1.1.1');
      await app.tap(app.t('settings.save'));
    },
  },
  {
    name: 'settings-tested',
    protocol: 'revision',
    async arrange(app) {
      await app.enterHost();
      await app.tap(app.t('settings.test'));
      await app.waitForText('Sanctuary PC');
    },
  },
  {
    name: 'settings-wrong-key',
    desktopOptions: { apiKey: TEST_API_KEY },
    async arrange(app) {
      await app.enterHost();
      await app.tap(app.t('settings.test'));
      await app.waitForText(app.t('failure.invalidKey'));
    },
  },
  { name: 'settings-connected', arrange: (app) => app.connect(app.t('settings.title')) },
  {
    name: 'settings-forget',
    arrange: (app) => app.connect(app.t('settings.title'), app.t('settings.forget')),
  },
  { name: 'scan-permission', arrange: (app) => app.tap(app.t('scan.title')) },
  {
    name: 'scan-denied',
    cameraPermission: 'denied',
    arrange: (app) => app.tap(app.t('scan.title')),
  },
  {
    name: 'scan-unrelated-code',
    cameraPermission: 'granted',
    async arrange(app) {
      await app.tap(app.t('scan.title'));
      await app.page.getByLabel('Code text').fill('Harvest supper');
      await app.tap('Scan this text');
    },
  },
  {
    name: 'find-searching',
    async arrange(app) {
      await app.page.route(/:8765\/api\/status/, () => undefined);
      await app.tap(app.t('find.title'));
    },
  },
  {
    name: 'find-found',
    async arrange(app) {
      // The search asks fixed ports, so one of them is forwarded to this test's desktop.
      const url = `http://${app.desktop.getHost()}:${app.desktop.getPort('companion')}/api/status`;
      await app.page.route(/:(8765|8080)\/api\/status/, (route) =>
        route.request().url().includes('127.0.0.2:8765') ? route.continue({ url }) : route.abort(),
      );
      await app.tap(app.t('find.title'));
      await app.waitForText(app.t('find.searchAgain'));
    },
  },
  {
    name: 'find-nothing',
    async arrange(app) {
      await app.page.route(/:(8765|8080)\/api\/status/, (route) => route.abort());
      await app.tap(app.t('find.title'));
      await app.waitForText(app.t('find.notFound'));
    },
  },
  { name: 'help', arrange: (app) => app.tap(app.t('help.title')) },
  {
    name: 'help-local-network',
    arrange: (app) => app.tap(app.t('help.title'), app.t('localNetwork.title')),
  },
];
