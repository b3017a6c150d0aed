import { Mutex } from 'async-mutex';

import type { Database, DatabaseDriver } from './database.types';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export { DatabaseVersionError } from './migrate';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;`;

/** Connects and migrates. A failure closes the connection, so that the caller can retry. */
export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  const connection = await driver.connect();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    // A failure to close must not mask `error`.
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }

  const mutex = new Mutex();
  return {
    withConnection: (task) => mutex.runExclusive(() => task(connection)),
    withTransaction: (task) => mutex.runExclusive(() => runTransaction(connection, task)),
    createUuid: () => driver.createUuid(),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
