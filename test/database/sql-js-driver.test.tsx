import { openDatabase } from '@/services/database/database';

import { createSqlJsDriver } from './sql-js-driver';
import { countRows, insertTestSession } from './test-database';

// The .tsx extension runs this file on the iOS and Android presets.
describe('createSqlJsDriver under fake timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('keeps its data for the next connection', async () => {
    const driver = createSqlJsDriver();
    const database = await openDatabase(driver);
    await insertTestSession(database);
    await database.close();

    const reopenedDatabase = await openDatabase(driver);

    expect(await countRows(reopenedDatabase, 'sessions')).toBe(1);
  });

  it('closes the previous connection when another opens', async () => {
    const driver = createSqlJsDriver();
    const database = await openDatabase(driver);

    await openDatabase(driver);

    await expect(countRows(database, 'sessions')).rejects.toThrow('Connection is closed');
  });
});
