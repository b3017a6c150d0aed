import type {
  NewAttempt,
  NewSession,
  Session,
  SessionStatus,
} from '@/domain/session/session.types';
import { insertAttempt } from '@/services/database/attempt.queries';
import { openDatabase } from '@/services/database/database';
import type { Database, SqlValue } from '@/services/database/database.types';
import { selectRow } from '@/services/database/select-row';
import { selectSession } from '@/services/database/session-rows';
import { endSession, insertSession } from '@/services/database/session.queries';

import { createNewAttempt, createNewSession } from './factories';
import { createSqlJsDriver } from './sql-js-driver';

type HistoryTable = 'sessions' | 'line_attempts' | 'word_scores';

export interface TestSession extends Partial<NewSession> {
  status?: SessionStatus;
  activeMs?: number;
  /** Each entry is on its own line unless it sets `lineOrder`. */
  attempts?: Partial<NewAttempt>[];
}

export function openTestDatabase(): Promise<Database> {
  return openDatabase(createSqlJsDriver());
}

/** Stores a session as the app does; the default is completed, with one unscored attempt. */
export async function insertTestSession(
  database: Database,
  { status = 'completed', activeMs = 60_000, attempts = [{}], ...overrides }: TestSession = {},
): Promise<string> {
  const session = createNewSession({ id: database.createUuid(), ...overrides });
  const { id: sessionId, startedAt } = session;
  const newAttempts = attempts.map((attempt, index) =>
    createNewAttempt({ sessionId, lineOrder: index + 1, createdAt: startedAt, ...attempt }),
  );

  await insertSession(database, session);
  for (const attempt of newAttempts) await insertAttempt(database, attempt, activeMs);
  if (status !== 'in_progress') {
    const playableUserLineIds = [...new Set(newAttempts.map((attempt) => attempt.lineId))];
    await endSession(database, {
      sessionId,
      status,
      endedAt: startedAt,
      activeMs,
      playableUserLineIds,
    });
  }
  return sessionId;
}

export function getSession(database: Database, sessionId: string): Promise<Session | null> {
  return database.withConnection((connection) => selectSession(connection, sessionId));
}

export function selectRows<Row = Record<string, SqlValue>>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return database.withConnection((connection) => connection.getAllAsync<Row>(sql, parameters));
}

export async function countRows(database: Database, table: HistoryTable): Promise<number> {
  const { rowCount } = await database.withConnection((connection) =>
    selectRow<{ rowCount: number }>(connection, `SELECT COUNT(*) AS rowCount FROM ${table}`, []),
  );
  return rowCount;
}
