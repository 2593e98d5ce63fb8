import type { Page } from '@playwright/test';
import { test } from '../e2e/support/fixtures';
import { SceneDriver, type Scene } from './SceneDriver';
import { bibleScenes } from './scenes/bibleScenes';
import { mediaScenes } from './scenes/mediaScenes';
import { serviceScenes } from './scenes/serviceScenes';
import { settingsScenes } from './scenes/settingsScenes';
import { songScenes } from './scenes/songScenes';

export const SCENES = [
  ...settingsScenes,
  ...songScenes,
  ...bibleScenes,
  ...mediaScenes,
  ...serviceScenes,
];

/** Defines one test for each scene, which calls `inspectScene` once the state is on screen. */
export function defineSceneTests(
  { scenes, fontScale = 1 }: { scenes: Scene[]; fontScale?: number },
  getTitle: (scene: Scene) => string,
  inspectScene: (page: Page, scene: Scene) => Promise<void>,
) {
  for (const scene of scenes) {
    const {
      protocol = 'companion',
      desktopOptions = {},
      cameraPermission = 'undetermined',
    } = scene;
    test.describe(() => {
      test.use({ desktopOptions, cameraPermission });
      test(getTitle(scene), async ({ page, desktop, locale }) => {
        await page.goto(`/?fontScale=${fontScale}`);
        await scene.arrange(new SceneDriver(page, desktop, protocol, locale));
        await inspectScene(page, scene);
      });
    });
  }
}
