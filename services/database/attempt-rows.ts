import type { WordScore } from '@/domain/scoring/scoring.types';
import type { LineAttempt } from '@/domain/session/session.types';

import type { SqlConnection } from './database.types';

interface AttemptRow extends Omit<LineAttempt, 'wordScores'> {
  wordScoresJson: string;
}

// One JSON string per attempt crosses the native bridge, instead of one row per word.
const ATTEMPT_COLUMNS = `
  id, session_id AS sessionId, line_id AS lineId, line_order AS lineOrder, line_text AS lineText,
  attempt_no AS attemptNo, mode, speed, delay_sec AS delaySec, recognized_text AS recognizedText,
  score, created_at AS createdAt,
  (SELECT json_group_array(
     json_object('index', word_index, 'expected', expected, 'heard', heard,
       'confidence', confidence, 'status', status)
     ORDER BY word_index)
   FROM word_scores WHERE attempt_id = line_attempts.id) AS wordScoresJson`;

function parseAttemptRow({ wordScoresJson, ...attempt }: AttemptRow): LineAttempt {
  return { ...attempt, wordScores: JSON.parse(wordScoresJson) as WordScore[] };
}

/** Returns the session's attempts, sorted by `lineOrder`, then by `attemptNo`. */
export async function selectSessionAttempts(
  connection: SqlConnection,
  sessionId: string,
): Promise<LineAttempt[]> {
  const rows = await connection.getAllAsync<AttemptRow>(
    `SELECT ${ATTEMPT_COLUMNS} FROM line_attempts
     WHERE session_id = ? ORDER BY line_order, attempt_no`,
    [sessionId],
  );
  return rows.map(parseAttemptRow);
}

/** Returns the last `attemptCount` attempts in which speech was recognized, newest first. */
export async function selectRecentSpokenAttempts(
  connection: SqlConnection,
  attemptCount: number,
): Promise<LineAttempt[]> {
  const rows = await connection.getAllAsync<AttemptRow>(
    `SELECT ${ATTEMPT_COLUMNS} FROM line_attempts
     WHERE recognized_text <> '' ORDER BY created_at DESC, rowid DESC LIMIT ?`,
    [attemptCount],
  );
  return rows.map(parseAttemptRow);
}
