import type { SqlConnection } from './database.types';
import { selectRow } from './select-row';
import { runTransaction } from './transaction';

/** The file was written by a newer version of the app. */
export class DatabaseVersionError extends Error {
  constructor(fileVersion: number, supportedVersion: number) {
    super(
      `Database is newer than the app: fileVersion=${fileVersion}, supportedVersion=${supportedVersion}`,
    );
    this.name = 'DatabaseVersionError';
  }
}

/** Applies each pending migration in its own transaction. `migrations[n]` yields version n + 1. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const { user_version: fileVersion } = await selectRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
    [],
  );
  if (fileVersion > migrations.length) {
    throw new DatabaseVersionError(fileVersion, migrations.length);
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < fileVersion) continue;
    await runTransaction(connection, async () => {
      await connection.execAsync(migration);
      // A pragma accepts no bound parameter.
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
