import type { Page } from '@playwright/test';

import { buildSong } from '../../dev/fixtures/builders';
import { expect, test } from './support/fixtures';
import { waitForStableCenter } from './support/touch';
import { connectApp, getButton, scrollToElement, tap } from './support/userActions';

function buildSongs(songCount: number) {
  return Array.from({ length: songCount }, (_, index) =>
    buildSong({ number: String(index + 1), title: `Song ${index + 1}` }),
  );
}

async function countMountedRows(page: Page, songCount: string) {
  await tap(page, 'Songs');
  await expect(page.getByText(`${songCount} songs`).last()).toBeVisible({ timeout: 30_000 });
  await waitForStableCenter(getButton(page, /^1, Song 1,/));
  return getButton(page, /^\d+, Song \d+,/).count();
}

test.beforeEach(async ({ page, desktop }) => {
  test.slow();
  desktop.operator.setSongs(buildSongs(2_000));
  await connectApp(page, desktop, 'revision');
});

test('scrolling 2,000 songs reaches the last one', async ({ page, desktop }) => {
  await tap(page, 'Songs');

  await scrollToElement(getButton(page, /^1, Song 1,/), getButton(page, /^2000, Song 2000,/));

  expect(desktop.getCommands()).toEqual([]);
});

test('20,000 songs mount no more rows than 2,000', async ({ page, desktop }) => {
  const baselineRowCount = await countMountedRows(page, '2,000');
  await tap(page, 'Back');
  desktop.operator.setSongs(buildSongs(20_000));

  const rowCount = await countMountedRows(page, '20,000');

  expect(baselineRowCount).toBeLessThan(50);
  expect(rowCount).toBeLessThanOrEqual(baselineRowCount);
});
