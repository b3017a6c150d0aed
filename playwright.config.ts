import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './test/e2e/support/chromium-path';

const PREVIEW_PORT = 8473;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Audio plays in real time, so a test mostly waits.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 20_000, toPass: { timeout: 60_000 } },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
  webServer: {
    // `expo serve` answers Range requests, which seeking to a word in its track requires.
    command: `npx expo export --platform web && npx expo serve --port ${PREVIEW_PORT}`,
    cwd: `${__dirname}/dev`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    // An export takes several minutes when Metro's cache is empty.
    timeout: 900_000,
  },
});
