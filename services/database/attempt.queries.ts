import type { NewAttempt } from '@/domain/session/session.types';

import type { Database } from './database.types';

const INSERT_ATTEMPT = `
  INSERT INTO line_attempts (id, session_id, line_id, line_order, line_text, mode, speed,
    delay_sec, recognized_text, score, created_at, attempt_no)
  VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11,
    (SELECT COUNT(*) + 1 FROM line_attempts WHERE session_id = ?2 AND line_id = ?3))`;

const INSERT_WORD_SCORES = `
  INSERT INTO word_scores (attempt_id, id, word_index, expected, heard, confidence, status)
  SELECT ?, value ->> 'id', value ->> 'index', value ->> 'expected', value ->> 'heard',
    value ->> 'confidence', value ->> 'status'
  FROM json_each(?)`;

// Beside MAX(attempt_no), SQLite reads `score` from the row that holds the maximum.
const UPDATE_SESSION_TOTALS = `
  UPDATE sessions
  SET active_ms = ?2,
    avg_score = (SELECT AVG(score) FROM (
      SELECT score, MAX(attempt_no) FROM line_attempts
      WHERE session_id = ?1 AND score IS NOT NULL GROUP BY line_id))
  WHERE id = ?1`;

/** Stores `attempt`, its word scores and its session's `activeMs` and `avgScore` atomically. */
export async function insertAttempt(
  database: Database,
  attempt: NewAttempt,
  activeMs: number,
): Promise<void> {
  await database.withTransaction(async (connection) => {
    const attemptId = database.createUuid();
    await connection.runAsync(INSERT_ATTEMPT, [
      attemptId,
      attempt.sessionId,
      attempt.lineId,
      attempt.lineOrder,
      attempt.lineText,
      attempt.mode,
      attempt.speed,
      attempt.delaySec,
      attempt.recognizedText,
      attempt.score,
      attempt.createdAt,
    ]);
    if (attempt.wordScores.length > 0) {
      const rows = attempt.wordScores.map((word) => ({ ...word, id: database.createUuid() }));
      await connection.runAsync(INSERT_WORD_SCORES, [attemptId, JSON.stringify(rows)]);
    }
    await connection.runAsync(UPDATE_SESSION_TOTALS, [attempt.sessionId, Math.round(activeMs)]);
  });
}
