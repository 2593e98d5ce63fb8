import { expect, test } from './support/fixtures';
import {
  closeDrawer,
  expectRowTitles,
  getDesktopTitles,
  getRow,
  openDrawer,
} from './support/scheduleDrawer';
import { swipe, waitForStableCenter } from './support/touch';
import { connectApp, getButton, PROTOCOLS, tap } from './support/userActions';

const TITLES = ['Amazing Grace', 'Abide with Me', 'Be Thou My Vision'] as const;
const [FIRST, SECOND, THIRD] = TITLES;

test.use({ desktopOptions: { schedule: TITLES.map((song) => ({ type: 'song', song })) } });

for (const protocol of PROTOCOLS) {
  test(`a full swipe only reveals Remove, and a tap on it removes (${protocol})`, async ({
    page,
    desktop,
  }) => {
    await connectApp(page, desktop, protocol);
    await openDrawer(page);
    const { y } = await waitForStableCenter(getRow(page, SECOND));

    await swipe(page, { x: 260, y }, { x: -255 });
    await expect(getButton(page, `Remove ${SECOND}`)).toBeEnabled();
    await waitForStableCenter(getRow(page, SECOND));
    expect(desktop.getCommands()).toEqual([]);

    await tap(page, `Remove ${SECOND}`);
    await expectRowTitles(page, [FIRST, THIRD]);
    expect(getDesktopTitles(desktop)).toEqual([FIRST, THIRD]);
    expect(desktop.getCommands()).toHaveLength(1);
  });
}

test('a swipe with a mouse does not project', async ({ page, desktop }) => {
  await connectApp(page, desktop, 'revision');
  await openDrawer(page);
  const { x, y } = await waitForStableCenter(getRow(page, SECOND));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y, { steps: 10 });
  await expect(getButton(page, `Remove ${SECOND}`)).toBeEnabled();
  await page.mouse.up();

  await waitForStableCenter(getRow(page, SECOND));
  expect(desktop.getCommands()).toEqual([]);
});

test('a swipe to the right leaves the row ready for a tap', async ({ page, desktop }) => {
  await connectApp(page, desktop, 'revision');
  await openDrawer(page);

  await swipe(page, getRow(page, SECOND), { x: 100 });

  await expect(getRow(page, SECOND)).toBeEnabled();
  await expect(getButton(page, /^Remove/)).toHaveCount(0);
  expect(desktop.getCommands()).toEqual([]);
});

test.describe('a row that shows Remove', () => {
  test.beforeEach(async ({ page, desktop }) => {
    await connectApp(page, desktop, 'companion');
    await openDrawer(page);
    await swipe(page, getRow(page, SECOND), { x: -120 });
    await expect(getButton(page, `Remove ${SECOND}`)).toBeEnabled();
  });

  test('closes on a tap without projecting', async ({ page, desktop }) => {
    const { x, y } = await waitForStableCenter(getRow(page, SECOND));

    await page.touchscreen.tap(x, y);

    await expect(getButton(page, /^Remove/)).toHaveCount(0);
    await waitForStableCenter(getRow(page, SECOND));
    expect(desktop.getCommands()).toEqual([]);
  });

  test('closes when another row is swiped', async ({ page }) => {
    await swipe(page, getRow(page, THIRD), { x: -120 });

    await expect(getButton(page, `Remove ${THIRD}`)).toBeEnabled();
    await expect(getButton(page, `Remove ${SECOND}`)).toHaveCount(0);
  });

  test('closes with the drawer', async ({ page }) => {
    await closeDrawer(page);
    await openDrawer(page);

    await expect(getButton(page, /^Remove/)).toHaveCount(0);
  });

  test('removes its own item after the desktop has moved it', async ({ page, desktop }) => {
    desktop.operator.moveScheduleRow(1, 0);
    await expectRowTitles(page, [SECOND, FIRST, THIRD]);

    await tap(page, /^Remove/);

    await expect.poll(() => getDesktopTitles(desktop)).toEqual([FIRST, THIRD]);
  });
});
