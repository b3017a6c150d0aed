import { type SessionSummary, summarizeSession } from '@/domain/session/session-summary';

import { selectSessionAttempts } from './attempt-rows';
import { loadBestScore } from './best-score.queries';
import type { Database } from './database.types';
import { selectSession } from './session-rows';
import { loadStreak } from './streak.queries';

/** Returns null if the session does not exist. */
export async function loadSessionSummary(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<SessionSummary | null> {
  const { session, attempts } = await database.withConnection(async (connection) => ({
    session: await selectSession(connection, sessionId),
    attempts: await selectSessionAttempts(connection, sessionId),
  }));
  if (!session) return null;

  const previousBestScore = await loadBestScore(database, session.scenarioId, sessionId);
  const streak = await loadStreak(database, now);
  return summarizeSession({ session, attempts, previousBestScore, streak });
}
