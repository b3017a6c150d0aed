import { test as baseTest, expect } from '@playwright/test';

import { installAudioProbe } from './audio-probe';

/** `page` records its audio playback, and a console error or an uncaught error fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack || error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    await installAudioProbe(page);

    await runTest(page);

    expect(errors, 'console errors and page errors').toEqual([]);
  },
});
