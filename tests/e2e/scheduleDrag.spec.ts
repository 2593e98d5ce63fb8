import type { Page } from '@playwright/test';

import type { MockDesktopServer } from '../../dev/desktop/MockDesktopServer';
import { expect, test } from './support/fixtures';
import {
  expectRowTitles,
  getDesktopTitles,
  getHandle,
  getRow,
  openDrawer,
  startDrag,
} from './support/scheduleDrawer';
import { startTouch, swipe, waitForStableCenter } from './support/touch';
import { connectApp, expectScreen } from './support/userActions';

const TITLES = ['Amazing Grace', 'Abide with Me', 'Be Thou My Vision', 'Rock of Ages'] as const;
const [FIRST, SECOND, THIRD, FOURTH] = TITLES;

test.use({ desktopOptions: { schedule: TITLES.map((song) => ({ type: 'song', song })) } });

test.beforeEach(async ({ page, desktop }) => {
  await connectApp(page, desktop, 'revision');
  await openDrawer(page);
});

/** A list that is stuck in a drag shows no desktop change and takes no tap. */
async function expectUnchangedLiveList(page: Page, desktop: MockDesktopServer) {
  desktop.operator.addScheduleRow({ type: 'song', song: 'Doxology' });
  await expectRowTitles(page, [...TITLES, 'Doxology']);
  expect(desktop.getCommands()).toEqual([]);
  await getRow(page, FOURTH).tap();
  await expectScreen(desktop, { title: FOURTH });
}

test('a drag on the handle reorders the schedule and projects nothing', async ({
  page,
  desktop,
}) => {
  const touch = await startDrag(page, FIRST, THIRD);
  await touch.end();

  await expect.poll(() => getDesktopTitles(desktop)).toEqual([SECOND, THIRD, FIRST, FOURTH]);
  await expectRowTitles(page, [SECOND, THIRD, FIRST, FOURTH]);
  expect(desktop.getCommands()).toHaveLength(1);
});

test('a second drag builds on the first', async ({ page, desktop }) => {
  await (await startDrag(page, FIRST, SECOND)).end();
  await expectRowTitles(page, [SECOND, FIRST, THIRD, FOURTH]);

  await (await startDrag(page, FOURTH, SECOND)).end();

  await expect.poll(() => getDesktopTitles(desktop)).toEqual([FOURTH, SECOND, FIRST, THIRD]);
});

test('a desktop change in mid-drag ends as a conflict', async ({ page, desktop }) => {
  const touch = await startDrag(page, FIRST, THIRD);
  const refetch = page.waitForResponse('**/api/schedule');
  desktop.operator.moveScheduleRow(3, 0);
  await (await refetch).finished();
  await touch.moveBy({ y: 4 });
  await expectRowTitles(page, [...TITLES]);

  await touch.end();

  await expect(page.getByText('Schedule changed on the computer — refreshed.')).toBeVisible();
  await expectRowTitles(page, [FOURTH, FIRST, SECOND, THIRD]);
  expect(getDesktopTitles(desktop)).toEqual([FOURTH, FIRST, SECOND, THIRD]);
});

test('a tap on a handle changes nothing and leaves the list live', async ({ page, desktop }) => {
  await getHandle(page, SECOND).tap();

  await expectUnchangedLiveList(page, desktop);
});

test('a drag back to its start changes nothing and leaves the list live', async ({
  page,
  desktop,
}) => {
  const touch = await startDrag(page, FIRST, SECOND);
  await touch.moveBy({ y: -64 });
  await touch.end();

  await expectUnchangedLiveList(page, desktop);
});

test('a cancelled touch on a handle leaves the list live', async ({ page, desktop }) => {
  const touch = await startTouch(page, getHandle(page, SECOND));
  await touch.moveBy({ y: 2 });
  await touch.cancel();

  await expectUnchangedLiveList(page, desktop);
});

test('a drag that the system cancels leaves the list live', async ({ page, desktop }) => {
  const touch = await startTouch(page, getHandle(page, SECOND));
  await touch.moveBy({ y: 24 });
  await touch.cancel();

  await expectUnchangedLiveList(page, desktop);
});

test('a swipe that starts on a handle leaves the list live', async ({ page, desktop }) => {
  await swipe(page, getHandle(page, SECOND), { x: -120 });

  await expectUnchangedLiveList(page, desktop);
});

test('a pan below the rows does not drag the row whose handle was tapped', async ({
  page,
  desktop,
}) => {
  await getHandle(page, FOURTH).tap();
  const { x, y } = await waitForStableCenter(getHandle(page, FOURTH));

  await swipe(page, { x, y: y + 200 }, { y: -140 });

  await expectUnchangedLiveList(page, desktop);
});
