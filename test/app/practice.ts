import { fireEventAsync, screen } from '@testing-library/react-native';

import type { NewAttempt } from '@/domain/session/session.types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { FakeServices } from '@/test/fakes';

import { openScenario, pressButton } from './actions';
import { advanceTime, advanceUntil } from './clock';
import type { TestElement } from './elements';
import { createAttempt, createSession, USER_LINES } from './fixtures';
import { launchApp, type LaunchOptions } from './launch';

const MAX_SESSION_MS = 180_000;

/** Returns the "Line n of N" text. */
export function getLinePosition(): TestElement {
  return screen.getByText(/^Line \d+ of \d+$/);
}

/** Starts `SCENARIO` from its detail screen and start sheet. */
export async function startPractice(): Promise<void> {
  await openScenario();
  await pressButton('Start');
  await pressButton('Start practice');
}

/**
 * Launches the app with feedback on and starts `FIRST_USER_LINE`. It takes the shortest route: a
 * session from yesterday makes Up next offer `SCENARIO` for review.
 */
export async function launchAtUserLine({
  services,
  settings,
}: Omit<LaunchOptions, 'sessions'> = {}): Promise<FakeServices> {
  const launchedServices = await launchApp({
    services,
    settings: { feedbackEnabled: true, ...settings },
    sessions: [createSession({ daysAgo: 1 })],
  });
  await pressButton('Review');
  await pressButton('Next');
  return launchedServices;
}

interface SummaryOptions extends Omit<LaunchOptions, 'services'> {
  /** The attempts at the first user lines. Every later line is said perfectly. */
  attempts?: Partial<NewAttempt>[];
}

/** Launches the app with feedback on, resumes `SCENARIO` at its last user line and completes it. */
export async function launchAtSummary({
  settings,
  sessions = [],
  attempts = [],
}: SummaryOptions = {}): Promise<FakeServices> {
  const feedbackEnabled = settings?.feedbackEnabled ?? true;
  const interruptedSession = createSession({
    status: 'in_progress',
    attempts: USER_LINES.slice(0, -1).map((line, index) => ({
      ...(attempts[index] ?? createAttempt(line, feedbackEnabled ? line.text : undefined)),
      delaySec: settings?.delaySec ?? DEFAULT_SETTINGS.delaySec,
    })),
  });
  const services = await launchApp({
    settings: { ...settings, feedbackEnabled },
    sessions: [...sessions, interruptedSession],
  });
  await pressButton('Resume');
  await completeSession();
  return services;
}

/** Returns the elapsed milliseconds, as do the other `advanceTo` functions. */
export function advanceToCapture({ recognizer }: FakeServices): Promise<number> {
  return advanceUntil(() => recognizer.isCapturing);
}

export function advanceToClipEnd({ audioPlayer }: FakeServices): Promise<number> {
  return advanceUntil(() => !audioPlayer.isPlaying);
}

/** Advances to the end of the open capture, or else of the next one. */
export function advanceToResult({ recognizer }: FakeServices): Promise<number> {
  const expectedStartCount = recognizer.startCount + (recognizer.isCapturing ? 0 : 1);
  return advanceUntil(
    () => recognizer.startCount === expectedStartCount && !recognizer.isCapturing,
  );
}

/** Lets an auto-advancing session run through its remaining lines. */
export async function completeSession(): Promise<void> {
  await advanceTime(MAX_SESSION_MS);
}

export async function toggleLoop(): Promise<void> {
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Loop this line' }));
}
