import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { launchApp, startPractice } from './support/flows';
import { startTouch } from './support/gestures';
import { getButton } from './support/locators';

/** Longer than the 500 ms after which a touch becomes a long press. */
const HOLD_DURATION_MS = 1000;

function getFirstWord(page: Page): Locator {
  return page.getByTestId('word').first();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await startPractice(page, { advance: 'manual' });
  await getButton(page, 'Text shown').tap();
  await getButton(page, 'Text partly hidden').tap();
  // The end of a turn reveals the text, so a new turn is paused.
  await getButton(page, 'Next').tap();
  await getButton(page, 'Pause').tap();
  await expect(getFirstWord(page)).toHaveCSS('opacity', '0');
});

test('touching and holding hidden text reveals it', async ({ page }) => {
  await startTouch(getButton(page, 'Hidden text'));
  await page.waitForTimeout(HOLD_DURATION_MS);

  await expect(getFirstWord(page)).toHaveCSS('opacity', '1');
});

test('releasing the touch hides the text again', async ({ page }) => {
  const touch = await startTouch(getButton(page, 'Hidden text'));
  await expect(getFirstWord(page)).toHaveCSS('opacity', '1');

  await touch.release();

  await expect(getFirstWord(page)).toHaveCSS('opacity', '0');
});
