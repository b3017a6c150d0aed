import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import {
  launchApp,
  openScenario,
  openStartSheet,
  openTab,
  practiseFirstUserLine,
  waitForSummary,
} from './support/flows';
import { getButton, getSessionRows } from './support/locators';
import { LINES } from './support/scenario';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('input:not([readonly])')
  .join(', ');

/** Soft, so that a test reports every screen that it visits. */
async function expectMinimumTargetSizes(page: Page, screenName: string): Promise<void> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    // WCAG 2.5.5 exempts targets within a sentence.
    .filter({ visible: true, hasNot: page.getByTestId('word') })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        ariaLabel,
        offsetWidth,
        offsetHeight,
      })),
    );
  const undersizedControls = controls.filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE,
  );

  expect(controls, `controls in ${screenName}`).not.toEqual([]);
  expect.soft(undersizedControls, `undersized controls in ${screenName}`).toEqual([]);
}

test.describe(`every control is at least ${MIN_TARGET_SIZE} points`, () => {
  test('at first launch', async ({ page }) => {
    await page.goto('/?recognizer=unavailable');
    await page.getByRole('switch').tap();
    await getButton(page, 'Install French').waitFor();
    await expectMinimumTargetSizes(page, 'onboarding');
  });

  test('before a session', async ({ page }) => {
    await launchApp(page);
    await expectMinimumTargetSizes(page, 'Scenarios');

    await openScenario(page);
    await getButton(page, 'Listen').waitFor();
    await expectMinimumTargetSizes(page, 'Scenario detail');

    await openStartSheet(page);
    await expectMinimumTargetSizes(page, 'the start sheet');
  });

  test('in a session', async ({ page }) => {
    await launchApp(page, { feedbackEnabled: true });
    await practiseFirstUserLine(page);
    await expectMinimumTargetSizes(page, 'Practice');

    await getButton(page, 'Exit practice').tap();
    await getButton(page, 'End session').waitFor();
    await expectMinimumTargetSizes(page, 'the exit dialog');

    await getButton(page, 'Keep practising').tap();
    for (let lineIndex = 1; lineIndex < LINES.length; lineIndex += 1) {
      await getButton(page, /^(Next|Finish)$/).tap();
    }
    await waitForSummary(page);
    await expectMinimumTargetSizes(page, 'Session summary');
  });

  test('in Progress', async ({ page }) => {
    await launchApp(page, { history: 'gaps' });
    await openTab(page, 'Progress');
    await page.getByText('Words to work on').waitFor();
    await expectMinimumTargetSizes(page, 'Progress');
  });

  test('in History', async ({ page }) => {
    await launchApp(page, { history: 'oneDay' });
    await openTab(page, 'History');
    await getSessionRows(page).waitFor();
    await expectMinimumTargetSizes(page, 'History');

    await getSessionRows(page).tap();
    await getButton(page, 'Delete').tap();
    await getButton(page, 'Delete session').waitFor();
    await expectMinimumTargetSizes(page, "a session's detail with its delete dialog");
  });

  test('in Settings', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Settings').tap();
    await getButton(page, 'Clear all history').tap();
    await page.getByRole('textbox').waitFor();
    await expectMinimumTargetSizes(page, 'Settings with its clear dialog');
  });
});
