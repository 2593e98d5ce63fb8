import { buildSong } from '../../dev/fixtures/builders';
import { expect, test } from './support/fixtures';
import {
  getDesktopTitles,
  getDrawer,
  getHandle,
  getRow,
  openDrawer,
  startDrag,
} from './support/scheduleDrawer';
import { getBox, getCenter, startTouch, swipe, waitForStableCenter } from './support/touch';
import {
  connectApp,
  expectScreen,
  getButton,
  PROTOCOLS,
  scrollToElement,
  tap,
} from './support/userActions';

const LONG_TITLE = 'Glory '.repeat(34).slice(0, 200);
const titles = Array.from({ length: 300 }, (_, index) =>
  index === 1 ? LONG_TITLE : `Song ${index + 1}`,
);

test.describe('300 rows', () => {
  test.use({
    desktopOptions: {
      songs: titles.map((title, index) => buildSong({ title, number: String(index + 1) })),
      schedule: titles.map((song) => ({ type: 'song', song })),
    },
  });

  for (const protocol of PROTOCOLS) {
    test(`scrolling the drawer projects nothing (${protocol})`, async ({ page, desktop }) => {
      await connectApp(page, desktop, protocol);
      await openDrawer(page);

      await swipe(page, getRow(page, 'Song 8'), { y: -300 });
      await expect(getRow(page, 'Song 1')).not.toBeInViewport();
      await swipe(page, getRow(page, 'Song 8'), { y: 360 });

      await expect(getRow(page, 'Song 1')).toBeInViewport();
      expect(desktop.getCommands()).toEqual([]);
    });
  }

  test.describe('with handles', () => {
    test.beforeEach(async ({ page, desktop }) => {
      await connectApp(page, desktop, 'revision');
      await openDrawer(page);
    });

    test('a 200-character title keeps its row and handle in the layout', async ({ page }) => {
      const longRow = await getBox(getRow(page, LONG_TITLE));
      const shortRow = await getBox(getRow(page, 'Song 1'));

      expect(longRow.width).toBe(shortRow.width);
      expect(longRow.height).toBeLessThan(shortRow.height * 1.5);
      expect((await getCenter(getHandle(page, LONG_TITLE))).x).toBe(
        (await getCenter(getHandle(page, 'Song 1'))).x,
      );
    });

    test('the row with the long title drags', async ({ page, desktop }) => {
      await (await startDrag(page, LONG_TITLE, 'Song 4')).end();

      await expect.poll(() => getDesktopTitles(desktop).indexOf(LONG_TITLE)).toBe(3);
    });

    test('the last rows are reached by scrolling, and drag there', async ({ page, desktop }) => {
      test.slow();
      await scrollToElement(getRow(page, 'Song 1'), getRow(page, 'Song 300'));

      await (await startDrag(page, 'Song 298', 'Song 296')).end();

      await expect
        .poll(() => getDesktopTitles(desktop))
        .toEqual([
          ...titles.slice(0, 295),
          'Song 298',
          'Song 296',
          'Song 297',
          'Song 299',
          'Song 300',
        ]);
      await expect(getRow(page, 'Song 298')).toBeInViewport();
    });

    test('a row that is held at the bottom edge scrolls the list', async ({ page, desktop }) => {
      const drawer = await getBox(getDrawer(page));
      const start = await waitForStableCenter(getHandle(page, 'Song 6'));
      const touch = await startTouch(page, start);

      await touch.moveBy({ y: drawer.height - start.y - 20 });
      await expect(getRow(page, 'Song 5')).not.toBeInViewport();
      await touch.end();

      await expect.poll(() => getDesktopTitles(desktop).indexOf('Song 6')).toBeGreaterThan(11);
    });
  });
});

test.describe('at 1024x768', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('the schedule stays open beside every screen', async ({ page, desktop }) => {
    await connectApp(page, desktop, 'revision');
    await expect(getButton(page, 'Open schedule')).toHaveCount(0);

    await getRow(page, 'Amazing Grace').tap();
    await expectScreen(desktop, { title: 'Amazing Grace' });
    await tap(page, /^Now showing/);

    const section = getButton(page, /^Verse 1,/);
    await expect(section).toBeInViewport();
    await expect(getRow(page, 'Amazing Grace')).toBeInViewport({ ratio: 1 });
    const drawer = await getBox(getDrawer(page));
    expect((await getBox(section)).x).toBeGreaterThanOrEqual(drawer.x + drawer.width);
  });
});
