import type { Database, SqlConnection } from './database.types';
import { runTransaction } from './transaction';

/** `secure_delete` zeroes deleted rows, but the WAL holds older copies until it is truncated. */
function truncateWal(connection: SqlConnection): Promise<void> {
  return connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.withConnection(async (connection) => {
    await connection.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
    await truncateWal(connection);
  });
}

/** With foreign keys off, SQLite empties a table page by page instead of row by row. */
async function truncateHistoryTables(connection: SqlConnection): Promise<void> {
  await connection.execAsync('PRAGMA foreign_keys = OFF');
  try {
    await runTransaction(connection, () =>
      connection.execAsync(
        'DELETE FROM word_scores; DELETE FROM line_attempts; DELETE FROM sessions;',
      ),
    );
  } finally {
    await connection.execAsync('PRAGMA foreign_keys = ON');
  }
}

/** Deletes every session and shrinks the file. Settings and damaged-scenario marks remain. */
export async function clearHistory(database: Database): Promise<void> {
  await database.withConnection(async (connection) => {
    await truncateHistoryTables(connection);
    // The rows are already gone, so a file that cannot shrink on a full disk is not a failure.
    await connection.execAsync('VACUUM').catch(() => undefined);
    await truncateWal(connection);
  });
}
