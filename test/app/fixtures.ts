import { getScenario, getScenarioLines } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import type { NewAttempt } from '@/domain/session/session.types';
import { createSpokenTurn, getTimestampDaysAgo } from '@/test/database/factories';
import type { TestSession } from '@/test/database/test-database';

export const SCENARIO = getScenario('cafe_order');
export const LINES = getScenarioLines(SCENARIO.id);
export const USER_LINES = LINES.filter((line) => line.speaker === 'user');
/** "Je voudrais un café." */
export const FIRST_USER_LINE = LINES[1]!;

/** Without `recognizedText` the attempt is unscored. */
export function createAttempt(line: Line, recognizedText?: string): Partial<NewAttempt> {
  const attempt = { lineId: line.id, lineOrder: line.order, lineText: line.text };
  if (recognizedText === undefined) return attempt;
  return { ...attempt, ...createSpokenTurn(line.text, recognizedText) };
}

/** The default session was completed today, with one unscored attempt. */
export function createSession({
  daysAgo = 0,
  ...overrides
}: TestSession & { daysAgo?: number } = {}): TestSession {
  return {
    scenarioTitle: SCENARIO.title,
    startedAt: getTimestampDaysAgo(daysAgo),
    attempts: [createAttempt(FIRST_USER_LINE)],
    ...overrides,
  };
}

/** Returns a completed session whose one attempt, at `FIRST_USER_LINE`, heard `recognizedText`. */
export function createScoredSession(recognizedText: string, daysAgo = 0): TestSession {
  return createSession({ daysAgo, attempts: [createAttempt(FIRST_USER_LINE, recognizedText)] });
}
