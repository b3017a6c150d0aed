import { expect, type Page } from '@playwright/test';

import { ADVANCE_LABELS, CATEGORY_STYLES, MODE_LABELS } from '@/constants/labels';
import type { PreviewOptions } from '@/dev/preview-store';
import {
  DEFAULT_SETTINGS,
  DELAY_RANGE,
  type PracticeOptions,
  SPEED_RANGE,
} from '@/domain/settings/settings';
import { formatSpeed } from '@/utils/format';

import { waitUntilStable } from './gestures';
import { getButton, getScenarioRow } from './locators';
import { SCENARIO } from './scenario';

const SESSION_TIMEOUT_MS = 120_000;

interface LaunchOptions extends Partial<PreviewOptions> {
  feedbackEnabled?: boolean;
}

/** Opens a fresh install and completes onboarding. */
export async function launchApp(
  page: Page,
  { feedbackEnabled = false, ...previewOptions }: LaunchOptions = {},
): Promise<void> {
  await page.goto(`/?${new URLSearchParams(previewOptions)}`);
  if (feedbackEnabled) {
    const feedbackSwitch = page.getByRole('switch', { name: 'Pronunciation feedback' });
    await feedbackSwitch.tap();
    await expect(feedbackSwitch).toBeChecked();
  }
  await getButton(page, 'Get started').tap();
  await expect(page.getByRole('radiogroup', { name: 'Category' })).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export async function selectScenarioCategory(page: Page): Promise<void> {
  await page.getByRole('radio', { name: CATEGORY_STYLES[SCENARIO.category].label }).tap();
}

export async function openScenario(page: Page): Promise<void> {
  await selectScenarioCategory(page);
  await getScenarioRow(page).tap();
}

export async function openStartSheet(page: Page): Promise<void> {
  await getButton(page, 'Start').tap();
  await expect(getButton(page, 'Start practice')).toBeInViewport({ ratio: 1 });
  await waitUntilStable(getButton(page, 'Start practice'));
}

async function setSpeed(page: Page, speed: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Speed' });
  const { width, height } = (await slider.boundingBox())!;
  const fraction = (speed - SPEED_RANGE.min) / (SPEED_RANGE.max - SPEED_RANGE.min);
  await slider.tap({ position: { x: 1 + fraction * (width - 2), y: height / 2 } });
  await expect(page.getByText(formatSpeed(speed), { exact: true })).toBeVisible();
}

async function shortenDelay(page: Page, delaySec: number): Promise<void> {
  const tapCount = (DEFAULT_SETTINGS.delaySec - delaySec) / DELAY_RANGE.step;
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await getButton(page, 'Shorter delay').tap();
  }
}

/** Sets the given options in the open start sheet; the others keep their defaults. */
export async function setPracticeOptions(
  page: Page,
  { mode, delaySec, speed, advance }: Partial<PracticeOptions>,
): Promise<void> {
  if (mode) await page.getByRole('radio', { name: MODE_LABELS[mode] }).tap();
  if (delaySec) await shortenDelay(page, delaySec);
  if (speed) await setSpeed(page, speed);
  if (advance) await page.getByRole('radio', { name: ADVANCE_LABELS[advance] }).tap();
}

/** Navigates from Scenarios to the first line of `SCENARIO`. */
export async function startPractice(page: Page, options: Partial<PracticeOptions>): Promise<void> {
  await openScenario(page);
  await openStartSheet(page);
  await setPracticeOptions(page, options);
  await getButton(page, 'Start practice').tap();
  await expect(getButton(page, 'Exit practice')).toBeVisible();
}

/** Starts a manual session and waits for the result of its first user line. */
export async function practiseFirstUserLine(page: Page): Promise<void> {
  await startPractice(page, { advance: 'manual' });
  await getButton(page, 'Next').tap();
  await expect(getButton(page, 'Model')).toBeVisible();
}

export async function waitForSummary(page: Page): Promise<void> {
  await expect(page.getByLabel(/^Duration:/)).toBeVisible({ timeout: SESSION_TIMEOUT_MS });
}
