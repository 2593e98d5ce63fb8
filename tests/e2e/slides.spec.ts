import type { Page } from '@playwright/test';

import { buildDeck } from '../../dev/fixtures/builders';
import { expect, test } from './support/fixtures';
import { getBox, swipe, waitForStableCenter } from './support/touch';
import {
  connectApp,
  expectClearedScreen,
  expectScreen,
  getButton,
  getNowShowing,
  PROTOCOLS,
  tap,
} from './support/userActions';

const SLIDE_18 = /^Slide 18(,|$)/;

test.use({ desktopOptions: { decks: [buildDeck({ title: 'Sermon', slideCount: 30 })] } });

function getButtonBoxes(page: Page) {
  const names = [SLIDE_18, 'Clear screen', 'Previous', 'Next'];
  return Promise.all(names.map((name) => getBox(getButton(page, name))));
}

async function openDeck(page: Page) {
  await tap(page, 'Presentations');
  await tap(page, /^Sermon,/);
  await expect(getButton(page, 'Slide 1')).toBeVisible();
}

for (const protocol of PROTOCOLS) {
  test(`slide 18 and then Clear screen move nothing (${protocol})`, async ({ page, desktop }) => {
    await connectApp(page, desktop, protocol);
    await openDeck(page);
    await expect(async () => {
      await swipe(page, { x: 195, y: 600 }, { y: -300 });
      await expect(getButton(page, SLIDE_18)).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0] });
    const { x, y } = await waitForStableCenter(getButton(page, SLIDE_18));
    const boxes = await getButtonBoxes(page);

    await page.touchscreen.tap(x, y);
    await expectScreen(desktop, { slideIndex: 17 });
    await expect(getButton(page, 'Slide 18, Live')).toBeVisible();
    expect(await getButtonBoxes(page)).toEqual(boxes);

    await tap(page, 'Clear screen');
    await expectClearedScreen(page, desktop);
    expect(await getButtonBoxes(page)).toEqual(boxes);
  });

  test(`images that never arrive do not delay Clear screen (${protocol})`, async ({
    page,
    desktop,
  }) => {
    desktop.operator.showSlide('Sermon', 0);
    await connectApp(page, desktop, protocol);
    const fault = desktop.faults.add({
      type: 'stall',
      method: 'GET',
      path: /^\/thumbs\/|\/slides\/\d+$/,
    });
    await tap(page, 'Presentations');
    await tap(page, /^Sermon,/);
    await fault.matched;
    // Each swipe mounts more images, which would use up the connections to the desktop.
    for (const y of [-400, -400, -400]) await swipe(page, { x: 195, y: 600 }, { y });
    await expect(getNowShowing(page, 'Sermon')).toBeVisible();

    await tap(page, 'Clear screen');

    await expectClearedScreen(page, desktop);
  });
}
