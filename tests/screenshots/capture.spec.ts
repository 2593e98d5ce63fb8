import { test } from '../e2e/support/fixtures';
import { defineSceneTests, SCENES } from './defineSceneTests';

// Time for images to load and for the drawer and toast animations to end.
const SETTLE_MS = 1_200;
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: '390x844', viewport: { width: 390, height: 844 } },
  { name: '320x568', viewport: SMALL_PHONE },
  { name: '1024x768', viewport: { width: 1024, height: 768 } },
  { name: '844x390', viewport: { width: 844, height: 390 } },
  { name: 'german', viewport: SMALL_PHONE, locale: 'de' },
  { name: 'russian', viewport: SMALL_PHONE, locale: 'ru' },
  { name: 'large-text', viewport: SMALL_PHONE, fontScale: 2 },
];

for (const { name, viewport, locale = 'en-US', fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport, locale, deviceScaleFactor: 2 });
    defineSceneTests(
      { scenes: SCENES, fontScale },
      (scene) => scene.name,
      async (page, scene) => {
        // The pointer would otherwise leave a hover highlight, which a phone does not have.
        await page.mouse.move(0, 0);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${name}/${scene.name}.png`, caret: 'hide' });
      },
    );
  });
}
