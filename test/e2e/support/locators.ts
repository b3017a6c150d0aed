import type { Locator, Page } from '@playwright/test';

import { SCENARIO } from './scenario';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getScenarioRow(page: Page): Locator {
  return page.getByRole('button', { name: `${SCENARIO.title}, ${SCENARIO.level}` });
}

export function getSessionRows(page: Page): Locator {
  return getButton(page, /, (Completed|Abandoned)/);
}
