import { addScoredWords, type SessionDetail } from '@/domain/session/session-detail';
import type { Session } from '@/domain/session/session.types';

import { selectSessionAttempts } from './attempt-rows';
import type { Database } from './database.types';
import { HAS_ATTEMPTS } from './session-conditions';
import { parseSessionRow, selectSession, SESSION_COLUMNS, type SessionRow } from './session-rows';

export const DEFAULT_PAGE_SIZE = 30;

export type HistoryCursor = Pick<Session, 'startedAt' | 'id'>;

export interface HistoryPage {
  /** Newest first. */
  sessions: Session[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

/** Returns the sessions older than `cursor`, or the newest ones if `cursor` is null. */
export async function loadHistoryPage(
  database: Database,
  cursor: HistoryCursor | null,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<HistoryPage> {
  const cursorCondition = cursor ? 'AND (started_at, id) < (?, ?)' : '';
  const cursorParameters = cursor ? [cursor.startedAt, cursor.id] : [];
  const rows = await database.withConnection((connection) =>
    connection.getAllAsync<SessionRow>(
      `SELECT ${SESSION_COLUMNS} FROM sessions
       WHERE ${HAS_ATTEMPTS} ${cursorCondition}
       ORDER BY started_at DESC, id DESC LIMIT ?`,
      // The additional row shows whether another page exists.
      [...cursorParameters, pageSize + 1],
    ),
  );
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    sessions: rows.slice(0, pageSize).map(parseSessionRow),
    nextCursor: lastRow ? { startedAt: lastRow.startedAt, id: lastRow.id } : null,
  };
}

/** Returns null if the session does not exist. */
export function loadSessionDetail(
  database: Database,
  sessionId: string,
): Promise<SessionDetail | null> {
  return database.withConnection(async (connection) => {
    const session = await selectSession(connection, sessionId);
    if (!session) return null;
    const attempts = await selectSessionAttempts(connection, sessionId);
    return { session, attempts: attempts.map(addScoredWords) };
  });
}
