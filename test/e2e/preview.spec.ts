import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { launchApp } from './support/flows';

test('the page title says that the microphone is simulated', async ({ page }) => {
  await launchApp(page);

  await expect(page).toHaveTitle('Réplique preview (simulated microphone)');
});

test('a phone-sized window has no panel', async ({ page }) => {
  await launchApp(page);

  await expect(page.getByText('Preview controls')).toBeHidden();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the app is centred at phone width', async ({ page }) => {
    await launchApp(page);

    const tabBarBox = await page.getByRole('tablist').boundingBox();

    expect(tabBarBox).toMatchObject({ x: (1280 - 390) / 2, width: 390 });
  });

  test("the panel selects the recognizer's behaviour", async ({ page }) => {
    await page.goto('/');

    await page.getByRole('radio', { name: 'denied' }).click();
    await page.getByRole('switch', { name: 'Pronunciation feedback' }).click();

    await expect(page.getByRole('alert')).toContainText("The microphone wasn't allowed");
  });
});
