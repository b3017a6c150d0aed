import { toLocalDate } from '@/domain/session/local-date';
import type { NewAttempt, NewSession } from '@/domain/session/session.types';

/** Noon on a Saturday, in the local time zone. */
export const NOW = new Date(2027, 0, 9, 12);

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
