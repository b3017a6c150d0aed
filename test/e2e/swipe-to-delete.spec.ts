import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { launchApp, openTab } from './support/flows';
import { swipeLeft } from './support/gestures';
import { getButton, getSessionRows } from './support/locators';

test.beforeEach(async ({ page }) => {
  await launchApp(page, { history: 'oneDay' });
  await openTab(page, 'History');
  await swipeLeft(getSessionRows(page));
  await getButton(page, /^Delete /).tap();
});

test('confirming after a swipe deletes the session', async ({ page }) => {
  await getButton(page, 'Delete session').tap();

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('cancelling after a swipe keeps the session', async ({ page }) => {
  await getButton(page, 'Cancel').tap();
  await expect(page.getByText('Delete this session?')).toBeHidden();

  await expect(getSessionRows(page)).toHaveCount(1);
});
