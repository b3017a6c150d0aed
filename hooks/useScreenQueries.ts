import { useCallback } from 'react';

import type { Progress, ScenarioOverview } from '@/domain/progress/progress.types';
import type { SessionDetail } from '@/domain/session/session-detail';
import type { SessionSummary } from '@/domain/session/session-summary';
import { loadBestScore } from '@/services/database/best-score.queries';
import { loadSessionDetail } from '@/services/database/history.queries';
import { loadProgress } from '@/services/database/progress.queries';
import { loadScenarioOverview } from '@/services/database/scenario-overview.queries';
import { loadStreak } from '@/services/database/streak.queries';
import { loadSessionSummary } from '@/services/database/summary.queries';

import { type Query, useDatabaseQuery } from './useDatabaseQuery';

export function useScenarioOverview(): Query<ScenarioOverview> {
  return useDatabaseQuery(loadScenarioOverview);
}

export function useProgress(): Query<Progress> {
  return useDatabaseQuery(loadProgress);
}

export function useSessionSummary(sessionId: string): Query<SessionSummary | null> {
  return useDatabaseQuery(
    useCallback((database, now) => loadSessionSummary(database, sessionId, now), [sessionId]),
  );
}

export function useSessionDetail(sessionId: string): Query<SessionDetail | null> {
  return useDatabaseQuery(
    useCallback((database) => loadSessionDetail(database, sessionId), [sessionId]),
  );
}

/** Returns 0 until the streak has loaded. */
export function useStreakDayCount(): number {
  const query = useDatabaseQuery(loadStreak);
  return query.status === 'ready' ? query.data.dayCount : 0;
}

/** Returns null until the score has loaded, and for a scenario without one. */
export function useBestScore(scenarioId: string): number | null {
  const query = useDatabaseQuery(
    useCallback((database) => loadBestScore(database, scenarioId), [scenarioId]),
  );
  return query.status === 'ready' ? query.data : null;
}
