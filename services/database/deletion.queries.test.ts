import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createSpokenTurn } from '@/test/database/factories';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/database/sql-js-driver';
import { countRows, insertTestSession, selectRows } from '@/test/database/test-database';

import { openDatabase } from './database';
import type { Database } from './database.types';
import { clearHistory, deleteSession } from './deletion.queries';
import { loadSettings, saveSettings } from './settings.queries';

const SESSION_ID = 'tested-session';

let driver: SqlJsDriver;
let database: Database;

beforeEach(async () => {
  driver = createSqlJsDriver();
  database = await openDatabase(driver);
});

describe.each([
  ['deleteSession', () => deleteSession(database, SESSION_ID)],
  ['clearHistory', () => clearHistory(database)],
])('%s', (_, runDeletion) => {
  const TRANSCRIPT = 'confidentiel';

  beforeEach(async () => {
    await insertTestSession(database, {
      id: SESSION_ID,
      attempts: [createSpokenTurn('Merci.', TRANSCRIPT)],
    });
  });

  it.each(['sessions', 'line_attempts', 'word_scores'] as const)(
    'deletes from %s',
    async (table) => {
      await runDeletion();

      expect(await countRows(database, table)).toBe(0);
    },
  );

  it('removes the transcript from the file', async () => {
    expect(driver.exportFile().includes(TRANSCRIPT)).toBe(true);
    database = await openDatabase(driver);

    await runDeletion();

    expect(driver.exportFile().includes(TRANSCRIPT)).toBe(false);
  });

  it('leaves no frame in the WAL', async () => {
    await runDeletion();

    expect(await selectRows(database, 'PRAGMA wal_checkpoint')).toMatchObject([{ log: 0 }]);
  });

  it('keeps the settings', async () => {
    await saveSettings(database, { ...DEFAULT_SETTINGS, speed: 1.3 });

    await runDeletion();

    expect(await loadSettings(database)).toMatchObject({ speed: 1.3 });
  });
});

describe('deleteSession', () => {
  it('keeps other sessions', async () => {
    await insertTestSession(database, { id: SESSION_ID });
    const otherSessionId = await insertTestSession(database);

    await deleteSession(database, SESSION_ID);

    expect(await selectRows(database, 'SELECT session_id FROM line_attempts')).toEqual([
      { session_id: otherSessionId },
    ]);
  });
});

describe('clearHistory', () => {
  it('succeeds when the file cannot shrink', async () => {
    driver.setStatementListener((sql) => {
      if (sql === 'VACUUM') throw new Error('database or disk is full');
    });

    await expect(clearHistory(database)).resolves.toBeUndefined();
  });

  it.each([false, true])('leaves foreign keys on when writes fail: %s', async (isFailing) => {
    driver.setWritesFailing(isFailing);

    await Promise.allSettled([clearHistory(database)]);

    expect(await selectRows(database, 'PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
