import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSqlJsDriver } from '@/test/database/sql-js-driver';
import { countRows, openTestDatabase, selectRows } from '@/test/database/test-database';

import { loadBestScore } from './best-score.queries';
import { loadDamagedScenarioIds } from './damaged-scenario.queries';
import { openDatabase } from './database';
import type { Database } from './database.types';
import { loadHistoryPage, loadSessionDetail } from './history.queries';
import { loadSettings } from './settings.queries';

const DUMP_PATH = join(__dirname, '../../test/database/released-v1.sql');

function selectSchema(database: Database) {
  return selectRows(database, 'SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('a file in released format 1', () => {
  let database: Database;

  beforeAll(async () => {
    const driver = createSqlJsDriver();
    const connection = await driver.connect();
    await connection.execAsync(readFileSync(DUMP_PATH, 'utf8'));
    await connection.closeAsync();
    database = await openDatabase(driver);
  });

  it('migrates to the schema of a new installation', async () => {
    expect(await selectSchema(database)).toEqual(await selectSchema(await openTestDatabase()));
  });

  it.each([
    ['sessions', 4],
    ['line_attempts', 6],
    ['word_scores', 20],
  ] as const)('keeps every row of %s', async (table, rowCount) => {
    expect(await countRows(database, table)).toBe(rowCount);
  });

  it('keeps the settings', async () => {
    expect(await loadSettings(database)).toMatchObject({
      mode: 'simultaneous',
      delaySec: 2.5,
      speed: 1.1,
      advance: 'manual',
      feedbackEnabled: true,
      onboarded: true,
      textVisibility: 'partial',
    });
  });

  it('keeps the history', async () => {
    const { sessions } = await loadHistoryPage(database, null);

    expect(sessions).toMatchObject([
      { localDate: '2027-01-09', sessionType: 'full', status: 'in_progress', avgScore: 0 },
      { localDate: '2027-01-08', sessionType: 'full', status: 'abandoned', avgScore: null },
      { localDate: '2027-01-07', sessionType: 'retry', status: 'completed', avgScore: 100 },
      { localDate: '2027-01-06', sessionType: 'full', status: 'completed', avgScore: 82 },
    ]);
  });

  it('keeps word statuses aligned with the displayed words', async () => {
    const detail = await loadSessionDetail(database, '00000000-0000-4000-8000-000000000001');

    expect(detail?.attempts[2]?.scoredWords).toMatchObject([
      { text: 'L’hôtel', status: 'good' },
      { text: 'est', status: 'weak' },
      { text: 'complet.', status: 'missed' },
    ]);
  });

  it('keeps the best score', async () => {
    expect(await loadBestScore(database, 'cafe_order')).toBe(82);
  });

  it('keeps the damaged scenarios', async () => {
    expect(await loadDamagedScenarioIds(database)).toEqual(['car_hire']);
  });
});
