import { REACTION_MS } from '../../e2e/support/touch';
import type { Scene, SceneDriver } from '../SceneDriver';

async function typeReference(app: SceneDriver, reference: string) {
  await app.connect(app.t('bible.title'));
  await app.search(reference);
}

async function openChapter(app: SceneDriver, reference: string) {
  await typeReference(app, reference);
  await app.tap(reference);
}

async function selectRange(app: SceneDriver, fromVerse: number, toVerse: number) {
  const firstVerse = app.getButton(app.t('bible.verse', { verse: fromVerse }));
  await firstVerse.waitFor();
  await app.page.waitForTimeout(REACTION_MS);
  await firstVerse.click({ delay: 1_500 });
  await app.getButton(app.t('bible.cancelRange')).waitFor();
  await app.tap(app.t('bible.verse', { verse: toVerse }));
}

function openTranslations(app: SceneDriver) {
  return app.connect(app.t('bible.title'), app.t('bible.chooseTranslation'));
}

export const bibleScenes: Scene[] = [
  {
    name: 'bible-books',
    async arrange(app) {
      await app.connect(app.t('bible.title'));
      await app.page.getByRole('tab', { name: app.t('bible.testament.NT') }).click();
    },
  },
  {
    name: 'bible-empty',
    desktopOptions: { translations: [] },
    arrange: (app) => app.connect(app.t('bible.title')),
  },
  { name: 'bible-reference', arrange: (app) => typeReference(app, '1co13:4-7') },
  { name: 'bible-missing-verse', arrange: (app) => typeReference(app, 'John 3:37') },
  { name: 'bible-missing-chapter', arrange: (app) => typeReference(app, 'John 22') },
  { name: 'bible-no-match', arrange: (app) => typeReference(app, 'xyz') },
  { name: 'bible-translations', arrange: openTranslations },
  {
    name: 'bible-translation-download',
    async arrange(app) {
      await openTranslations(app);
      const secondTranslation = app.page.getByRole('radio').nth(1);
      await secondTranslation.waitFor();
      app.desktop.faults.add({ type: 'stallBody', path: '/api/bible/file/translation/1' });
      await secondTranslation.click();
    },
  },
  {
    name: 'bible-chapters',
    async arrange(app) {
      app.desktop.operator.showVerse('Genesis 8:22');
      await app.connect(app.t('bible.title'), 'Genesis');
    },
  },
  {
    name: 'bible-verses',
    async arrange(app) {
      app.desktop.operator.showVerse('1 Thessalonians 5:16');
      await app.connect(app.t('projection.nowShowing', { title: '1 Thessalonians 5:16' }));
    },
  },
  {
    name: 'bible-range',
    async arrange(app) {
      await openChapter(app, 'Psalms 23');
      await selectRange(app, 1, 2);
    },
  },
  {
    name: 'bible-verses-offline',
    async arrange(app) {
      await app.connect(app.t('bible.title'), 'Genesis');
      await app.goOffline();
      await app.tap(app.t('bible.chapter', { chapter: 2 }));
    },
  },
];
