import { createSqlJsDriver } from '@/test/database/sql-js-driver';

import type { SqlConnection } from './database.types';
import { applyMigrations } from './migrate';

const CREATE_TABLE = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";
const INSERT_ROW = "INSERT INTO notes VALUES ('second');";
const FAILING_MIGRATION = 'DELETE FROM notes; ALTER TABLE notes ADD title; DROP TABLE unknown;';

describe('applyMigrations', () => {
  let connection: SqlConnection;

  beforeEach(async () => {
    connection = await createSqlJsDriver().connect();
    await applyMigrations(connection, [CREATE_TABLE]);
  });

  it('applies only the pending migrations', async () => {
    await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

    expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([
      { text: 'first' },
      { text: 'second' },
    ]);
  });

  it('leaves the data unchanged when a migration fails', async () => {
    await expect(applyMigrations(connection, [CREATE_TABLE, FAILING_MIGRATION])).rejects.toThrow(
      'no such table',
    );

    expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'first' }]);
  });

  it('stays at the last successful version when a migration fails', async () => {
    await expect(
      applyMigrations(connection, [CREATE_TABLE, INSERT_ROW, FAILING_MIGRATION]),
    ).rejects.toThrow('no such table');

    expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 2 }]);
  });
});
