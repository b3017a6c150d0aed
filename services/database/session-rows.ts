import type { Session } from '@/domain/session/session.types';

import type { SqlConnection } from './database.types';

export interface SessionRow extends Omit<Session, 'isFullyScored'> {
  isFullyScored: number;
}

export const SESSION_COLUMNS = `
  id, scenario_id AS scenarioId, scenario_title AS scenarioTitle,
  scenario_category AS scenarioCategory, session_type AS sessionType, started_at AS startedAt,
  local_date AS localDate, mode_at_start AS modeAtStart, speed_at_start AS speedAtStart,
  advance, status, ended_at AS endedAt, ROUND(avg_score) AS avgScore, active_ms AS activeMs,
  playable_line_count AS playableLineCount, is_fully_scored AS isFullyScored`;

export function parseSessionRow(row: SessionRow): Session {
  return { ...row, isFullyScored: row.isFullyScored === 1 };
}

export async function selectSession(
  connection: SqlConnection,
  sessionId: string,
): Promise<Session | null> {
  const [row] = await connection.getAllAsync<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`,
    [sessionId],
  );
  return row ? parseSessionRow(row) : null;
}
