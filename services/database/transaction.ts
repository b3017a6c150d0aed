import type { DatabaseTask, SqlConnection } from './database.types';

/**
 * Runs `task` in a transaction on `connection`. expo-sqlite's `withExclusiveTransactionAsync` is
 * unsuitable: it opens a second connection with foreign keys off, where deletes do not cascade.
 */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back (SQLITE_FULL); that must not mask `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
