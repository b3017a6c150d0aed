import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { launchApp, startPractice, waitForSummary } from './support/flows';

test("no request leaves the preview's origin during a full session", async ({
  baseURL,
  context,
  page,
}) => {
  const requestOrigins = new Set<string>();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestOrigins.add(new URL(socket.url()).origin));

  await launchApp(page, { feedbackEnabled: true, headphones: 'on' });
  await startPractice(page, { mode: 'simultaneous', speed: 1.5 });
  await waitForSummary(page);

  expect([...requestOrigins]).toEqual([baseURL]);
});
