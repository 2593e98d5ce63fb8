import { expect, type Page } from '@playwright/test';

import type { MockDesktopServer } from '../../../dev/desktop/MockDesktopServer';
import { startTouch, waitForStableCenter } from './touch';
import { getButton, tap } from './userActions';

export function getDrawer(page: Page) {
  return page.getByTestId('schedule-drawer');
}

export function getRow(page: Page, title: string) {
  return getButton(getDrawer(page), new RegExp(`^${title},`));
}

export function getHandle(page: Page, title: string) {
  const rows = page.getByTestId('schedule-row');
  return rows.filter({ has: page.getByText(title, { exact: true }) }).getByTestId('drag-handle');
}

export async function openDrawer(page: Page) {
  await tap(page, 'Open schedule');
  const refreshButton = getButton(page, 'Refresh schedule');
  await expect(refreshButton).toBeInViewport({ ratio: 1 });
  await waitForStableCenter(refreshButton);
}

export async function closeDrawer(page: Page) {
  await getButton(page, 'Close schedule').tap({ position: { x: 380, y: 300 } });
  await expect(getDrawer(page)).toHaveAttribute('aria-hidden', 'true');
}

export function getDesktopTitles(desktop: MockDesktopServer) {
  return desktop.getSchedule().map(({ title }) => title);
}

export async function expectRowTitles(page: Page, titles: string[]) {
  const rows = page.getByTestId('schedule-row');
  await expect(rows).toContainText(titles);
  await expect(rows).toHaveCount(titles.length);
}

/** Drags the row `title` over the row `targetTitle`, and leaves the finger down. */
export async function startDrag(page: Page, title: string, targetTitle: string) {
  const from = await waitForStableCenter(getHandle(page, title));
  const to = await waitForStableCenter(getHandle(page, targetTitle));
  const touch = await startTouch(page, from);
  await touch.moveBy({ y: to.y - from.y });
  await expect
    .poll(async () => (await waitForStableCenter(getHandle(page, targetTitle))).y)
    .not.toBe(to.y);
  return touch;
}
