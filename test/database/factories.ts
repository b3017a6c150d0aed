import { subDays } from 'date-fns/subDays';

import { scoreLine } from '@/domain/scoring';
import { toLocalDate } from '@/domain/session/local-date';
import { type SessionSummary, summarizeSession } from '@/domain/session/session-summary';
import type { NewAttempt, NewSession, Session } from '@/domain/session/session.types';

/** Noon on a Saturday, in the local time zone. */
export const NOW = new Date(2027, 0, 9, 12);

export function getTimestampDaysAgo(dayCount: number): string {
  return subDays(NOW, dayCount).toISOString();
}

export function getLocalDateDaysAgo(dayCount: number): string {
  return toLocalDate(subDays(NOW, dayCount));
}

export function createNewSession(overrides: Partial<NewSession> = {}): NewSession {
  const startedAt = overrides.startedAt ?? NOW.toISOString();
  return {
    id: 'session-1',
    scenarioId: 'cafe_order',
    scenarioTitle: 'Commander au café',
    scenarioCategory: 'everyday',
    sessionType: 'full',
    startedAt,
    localDate: toLocalDate(new Date(startedAt)),
    modeAtStart: 'delayed',
    advance: 'auto',
    speedAtStart: 1,
    ...overrides,
  };
}

/** The default attempt is unscored. */
export function createNewAttempt(overrides: Partial<NewAttempt> = {}): NewAttempt {
  const lineOrder = overrides.lineOrder ?? 1;
  return {
    sessionId: 'session-1',
    lineId: `line-${lineOrder}`,
    lineOrder,
    lineText: 'Je voudrais un café.',
    mode: 'delayed',
    speed: 1,
    delaySec: 3,
    recognizedText: null,
    score: null,
    wordScores: [],
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

/** Scores `recognizedText` against `lineText`; words in `unclearWords` get a low confidence. */
export function createSpokenTurn(
  lineText: string,
  recognizedText: string,
  unclearWords: string[] = [],
): Pick<NewAttempt, 'lineText' | 'recognizedText' | 'score' | 'wordScores'> {
  const heardWords = recognizedText
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => ({ w: word, confidence: unclearWords.includes(word) ? 0.3 : 0.9 }));
  return { lineText, recognizedText, ...scoreLine(lineText, heardWords) };
}

export interface SummaryOverrides {
  session?: Partial<Session>;
  attempts?: Partial<NewAttempt>[];
  previousBestScore?: number | null;
}

/** The default session is completed, full and fully scored. */
export function createSessionSummary({
  session,
  attempts = [{}],
  previousBestScore = null,
}: SummaryOverrides = {}): SessionSummary {
  return summarizeSession({
    session: {
      ...createNewSession(),
      status: 'completed',
      endedAt: NOW.toISOString(),
      avgScore: 90,
      activeMs: 60_000,
      playableLineCount: 1,
      isFullyScored: true,
      ...session,
    },
    attempts: attempts.map((attempt, index) => ({
      ...createNewAttempt(attempt),
      id: `attempt-${index + 1}`,
      attemptNo: index + 1,
    })),
    previousBestScore,
    streak: { dayCount: 1, includesToday: true },
  });
}
