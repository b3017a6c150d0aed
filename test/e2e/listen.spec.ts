import { expect } from '@playwright/test';

import { waitForPlayedClips } from './support/audio-probe';
import { test } from './support/fixtures';
import { launchApp, openScenario } from './support/flows';
import { getButton } from './support/locators';
import { LINES } from './support/scenario';

test('Listen keeps the current bubble in view', async ({ page }) => {
  await launchApp(page);
  await openScenario(page);
  const bubbles = LINES.map(({ text }) => page.getByRole('button', { name: text }));
  await expect(bubbles.at(-1)!).not.toBeInViewport();

  await getButton(page, 'Listen').tap();

  for (const [lineIndex, bubble] of bubbles.entries()) {
    await waitForPlayedClips(page, lineIndex);
    await expect(bubble).toBeInViewport({ ratio: 0.99 });
  }
});
