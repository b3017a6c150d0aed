import { getResumeCutoff } from '@/domain/session/resume-cutoff';
import type { NewSession } from '@/domain/session/session.types';

import type { Database } from './database.types';
import { HAS_ATTEMPTS } from './session-conditions';

interface SessionEnd {
  sessionId: string;
  status: 'completed' | 'abandoned';
  /** ISO 8601, UTC. */
  endedAt: string;
  activeMs: number;
  /** The session's user lines with intact audio, including those before a resume. */
  playableUserLineIds: readonly string[];
}

const DELETE_EMPTY_SESSIONS = `
  DELETE FROM sessions WHERE status = 'in_progress' AND NOT ${HAS_ATTEMPTS}`;

const ABANDON_SESSIONS = `
  UPDATE sessions
  SET status = 'abandoned',
    ended_at = (SELECT MAX(created_at) FROM line_attempts WHERE session_id = sessions.id)
  WHERE status = 'in_progress'`;

/** Starts `session`. Any other session in progress is abandoned, or deleted if it has no attempt. */
export async function insertSession(database: Database, session: NewSession): Promise<void> {
  await database.withTransaction(async (connection) => {
    await connection.runAsync(DELETE_EMPTY_SESSIONS, []);
    await connection.runAsync(ABANDON_SESSIONS, []);
    await connection.runAsync(
      `INSERT INTO sessions (id, scenario_id, scenario_title, scenario_category, session_type,
         started_at, local_date, mode_at_start, speed_at_start, advance)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        session.id,
        session.scenarioId,
        session.scenarioTitle,
        session.scenarioCategory,
        session.sessionType,
        session.startedAt,
        session.localDate,
        session.modeAtStart,
        session.speedAtStart,
        session.advance,
      ],
    );
  });
}

/** Saves the session's final state. Returns 'deleted' if it has no attempt or does not exist. */
export function endSession(
  database: Database,
  { sessionId, status, endedAt, activeMs, playableUserLineIds }: SessionEnd,
): Promise<'saved' | 'deleted'> {
  return database.withTransaction(async (connection) => {
    const attemptedLines = await connection.getAllAsync<{ lineId: string; scoreCount: number }>(
      `SELECT line_id AS lineId, COUNT(score) AS scoreCount FROM line_attempts
       WHERE session_id = ? GROUP BY line_id`,
      [sessionId],
    );
    if (attemptedLines.length === 0) {
      await connection.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
      return 'deleted';
    }

    const scoredLineIds = attemptedLines
      .filter((line) => line.scoreCount > 0)
      .map((line) => line.lineId);
    const isFullyScored =
      status === 'completed' &&
      playableUserLineIds.length > 0 &&
      playableUserLineIds.every((lineId) => scoredLineIds.includes(lineId));
    await connection.runAsync(
      `UPDATE sessions
       SET status = ?, ended_at = ?, active_ms = ?, playable_line_count = ?, is_fully_scored = ?
       WHERE id = ? AND status <> 'completed'`,
      [
        status,
        endedAt,
        Math.round(activeMs),
        playableUserLineIds.length,
        Number(isFullyScored),
        sessionId,
      ],
    );
    return 'saved';
  });
}

/**
 * Closes the sessions that a killed app left in progress, except `openSessionId`: deletes those
 * without an attempt and abandons those too old to resume.
 */
export async function recoverStaleSessions(
  database: Database,
  now: Date,
  openSessionId: string | null,
): Promise<void> {
  await database.withTransaction(async (connection) => {
    await connection.runAsync(`${DELETE_EMPTY_SESSIONS} AND id IS NOT ?`, [openSessionId]);
    await connection.runAsync(`${ABANDON_SESSIONS} AND id IS NOT ? AND started_at < ?`, [
      openSessionId,
      getResumeCutoff(now),
    ]);
  });
}
