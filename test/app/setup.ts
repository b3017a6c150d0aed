import { format } from 'node:util';

import { NOW } from '@/test/database/factories';

import { resetPhone } from './phone';

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 8;

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  resetPhone();
});

// Throwing from the console call itself could be caught by the app's error boundary.
afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
