import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { launchApp, selectScenarioCategory, startPractice, waitForSummary } from './support/flows';
import { getScenarioRow } from './support/locators';

test('a completed scenario keeps its best score after a reload', async ({ page }) => {
  await launchApp(page, { feedbackEnabled: true, recognizer: 'accurate' });
  await startPractice(page, { delaySec: 0.5, speed: 1.5 });
  await waitForSummary(page);

  await page.reload();
  await selectScenarioCategory(page);

  await expect(getScenarioRow(page)).toHaveAccessibleName(/best score 100$/);
});
