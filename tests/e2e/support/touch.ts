import { setTimeout as delay } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEP_DISTANCE = 12;
const FRAME_MS = 16;
// Longer than the velocity window, so that lifting the finger starts no fling.
const REST_MS = 150;
// Longer than `DoubleTapGuard` takes touches after the content has changed.
export const REACTION_MS = 400;

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`No bounding box for locator=${locator.toString()}`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves with the center once two consecutive readings agree. */
export async function waitForStableCenter(locator: Locator) {
  let center: Point | undefined;
  await expect(async () => {
    const previousCenter = center;
    center = await getCenter(locator);
    expect(center).toEqual(previousCenter);
  }).toPass({ intervals: [100] });
  return center as Point;
}

/** Puts a finger down through the DevTools protocol; Playwright itself can only tap. */
export async function startTouch(page: Page, target: Locator | Point) {
  let point = 'x' in target ? target : await waitForStableCenter(target);
  await delay(REACTION_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  async function finishTouch(type: 'touchEnd' | 'touchCancel') {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
    await session.detach();
  }

  return {
    async moveBy({ x = 0, y = 0 }: Partial<Point>) {
      const stepCount = Math.ceil(Math.hypot(x, y) / STEP_DISTANCE);
      for (let step = 0; step < stepCount; step++) {
        point = { x: point.x + x / stepCount, y: point.y + y / stepCount };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await delay(FRAME_MS);
      }
      await delay(REST_MS);
    },
    end: () => finishTouch('touchEnd'),
    /** As when the system takes the touch for an incoming call. */
    cancel: () => finishTouch('touchCancel'),
  };
}

export async function swipe(page: Page, target: Locator | Point, offset: Partial<Point>) {
  const touch = await startTouch(page, target);
  await touch.moveBy(offset);
  await touch.end();
}
