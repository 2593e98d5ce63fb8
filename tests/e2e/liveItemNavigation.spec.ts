import type { Page } from '@playwright/test';

import type { Operator } from '../../dev/desktop/Operator';
import { buildDeck, buildSong } from '../../dev/fixtures/builders';
import { expect, test } from './support/fixtures';
import { getDrawer, openDrawer } from './support/scheduleDrawer';
import { swipe, waitForStableCenter } from './support/touch';
import { connectApp, getButton, getNowShowing, tap } from './support/userActions';

const verses = Array.from({ length: 20 }, (_, index) => `[Verse ${index + 1}]\nOne\nTwo\nThree`);

test.use({
  desktopOptions: {
    songs: [buildSong({ title: 'Long Hymn', lyrics: verses.join('\n') })],
    decks: [buildDeck({ title: 'Sermon', slideCount: 40 })],
  },
});

const LIVE_ITEMS = [
  {
    kind: 'section',
    title: 'Long Hymn',
    label: /^Verse 15,[^]*Live$/,
    showItem: (operator: Operator) => operator.showSong('Long Hymn', 14),
  },
  {
    kind: 'verse',
    title: 'Psalms 119:105',
    label: /^Verse 105,.*Live$/,
    showItem: (operator: Operator) => operator.showVerse('Psalms 119:105'),
  },
  {
    kind: 'slide',
    title: 'Sermon',
    label: /^Slide 27, Live$/,
    showItem: (operator: Operator) => operator.showSlide('Sermon', 26),
  },
];

for (const { kind, title, label, showItem } of LIVE_ITEMS) {
  test.describe(`the strip’s title scrolls the live ${kind} into view`, () => {
    async function expectLiveItemInView(page: Page) {
      await expect(getButton(page, label)).toBeInViewport({ ratio: 0.99 });
      await waitForStableCenter(getButton(page, label));
      await expect(getButton(page, label)).toBeInViewport({ ratio: 0.99 });
    }

    test.beforeEach(({ desktop }) => showItem(desktop.operator));

    test('from another screen with the drawer open', async ({ page, desktop }) => {
      await connectApp(page, desktop, 'companion');
      await tap(page, 'Pictures');
      await openDrawer(page);

      await getNowShowing(page, title).tap();

      await expect(getDrawer(page)).not.toBeInViewport();
      await expectLiveItemInView(page);
      expect(desktop.getCommands()).toEqual([]);
    });

    test('from Home, and again when its screen is already open', async ({ page, desktop }) => {
      await connectApp(page, desktop, 'revision');
      await getNowShowing(page, title).tap();
      await expectLiveItemInView(page);
      for (const y of [400, 400]) await swipe(page, { x: 195, y: 260 }, { y });
      await expect(getButton(page, label)).not.toBeInViewport();

      await getNowShowing(page, title).tap();

      await expectLiveItemInView(page);
      expect(desktop.getCommands()).toEqual([]);
    });
  });
}
