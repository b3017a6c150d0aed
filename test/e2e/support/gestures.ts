import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 150;
const SWIPE_STEP = 15;
/** A touch released in motion starts a fling, and Chromium discards the tap that ends a fling. */
const RELEASE_DELAY_MS = 200;

interface ActiveTouch {
  /** `offsetX` is relative to the point where the touch started. */
  moveTo(offsetX: number): Promise<unknown>;
  release(): Promise<unknown>;
}

/** Waits until `target` has the same position in two consecutive frames. */
export async function waitUntilStable(target: Locator): Promise<void> {
  await target.hover({ trial: true });
}

async function getCentre(target: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the centre of `target` through CDP, because Playwright's touchscreen can only tap. */
export async function startTouch(target: Locator): Promise<ActiveTouch> {
  await waitUntilStable(target);
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getCentre(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  return {
    moveTo: (offsetX) =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: x + offsetX, y }],
      }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function swipeLeft(target: Locator): Promise<void> {
  const touch = await startTouch(target);
  for (let distance = SWIPE_STEP; distance <= SWIPE_DISTANCE; distance += SWIPE_STEP) {
    await touch.moveTo(-distance);
  }
  await target.page().waitForTimeout(RELEASE_DELAY_MS);
  await touch.release();
}

/** Taps the initial position of each of `targets`, without waiting for the screen to settle. */
export async function tapRapidly(
  page: Page,
  targets: Locator[],
  intervalMs: number,
): Promise<void> {
  for (const { x, y } of await Promise.all(targets.map(getCentre))) {
    await page.touchscreen.tap(x, y);
    await page.waitForTimeout(intervalMs);
  }
}
