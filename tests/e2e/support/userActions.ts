import { expect, type Locator, type Page } from '@playwright/test';

import type { MockDesktopServer } from '../../../dev/desktop/MockDesktopServer';
import type { Protocol } from '../../../dev/desktop/options';

export const PROTOCOLS: Protocol[] = ['revision', 'companion'];

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function tap(scope: Page | Locator, name: string | RegExp) {
  await getButton(scope, name).tap();
}

/** Types the desktop's address on first run, and resolves once Home is connected. */
export async function connectApp(page: Page, desktop: MockDesktopServer, protocol: Protocol) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Host' }).fill(desktop.getHost());
  await page.getByRole('textbox', { name: 'Port' }).fill(String(desktop.getPort(protocol)));
  await tap(page, 'Save');
  await expect(page.getByText(/^Connected to/)).toBeVisible();
}

/** From Home, opens a New Testament chapter. */
export async function openChapter(page: Page, book: string, chapter: number) {
  await tap(page, 'Bible');
  await page.getByRole('tab', { name: 'New Testament' }).tap();
  await tap(page, book);
  await tap(page, `Chapter ${chapter}`);
}

/** The strip's title, once it names the live item. */
export function getNowShowing(page: Page, description: string) {
  return getButton(page, new RegExp(`^Now showing: ${description}`));
}

export async function expectScreen(desktop: MockDesktopServer, expected: Record<string, unknown>) {
  await expect.poll(() => desktop.getScreen() ?? {}).toMatchObject(expected);
}

export async function expectClearedScreen(page: Page, desktop: MockDesktopServer) {
  await expect(page.getByText('Nothing on screen.')).toBeVisible();
  expect(desktop.getScreen()).toBeNull();
}

/** Scrolls the list that contains `anchor` towards its end until `target` is in view. */
export async function scrollToElement(anchor: Locator, target: Locator) {
  const scrollView = await anchor.evaluateHandle((element) => {
    let ancestor = element.parentElement;
    while (ancestor && getComputedStyle(ancestor).overflowY !== 'auto') {
      ancestor = ancestor.parentElement;
    }
    return ancestor as HTMLElement;
  });
  await expect(async () => {
    if ((await target.count()) > 0) await target.scrollIntoViewIfNeeded({ timeout: 1_000 });
    else await scrollView.evaluate((element) => element.scrollBy(0, element.scrollHeight));
    await expect(target).toBeInViewport({ ratio: 0.9, timeout: 200 });
  }).toPass({ intervals: [50] });
}
