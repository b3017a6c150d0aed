import { createSpokenTurn, NOW } from '@/test/database/factories';
import { createSqlJsDriver } from '@/test/database/sql-js-driver';
import { insertTestSession, selectRows } from '@/test/database/test-database';

import { loadBestScore } from './best-score.queries';
import { openDatabase } from './database';
import type { Database, SqlValue } from './database.types';
import { deleteSession } from './deletion.queries';
import { loadHistoryPage, loadSessionDetail } from './history.queries';
import { loadProgress } from './progress.queries';
import { loadScenarioOverview } from './scenario-overview.queries';
import { recoverStaleSessions } from './session.queries';
import { loadSessionSummary } from './summary.queries';

type Operation = (database: Database) => Promise<unknown>;

const SESSION_ID = 'stored-session';
const ATTEMPTS = [createSpokenTurn('Merci.', 'merci')];

/** Reads the newest entries of a partial index and stops at the query's LIMIT. */
const RECENT_ATTEMPTS_STEP = 'SCAN line_attempts USING INDEX line_attempts_with_speech';

async function listPlanSteps(runOperation: Operation): Promise<string[]> {
  const driver = createSqlJsDriver();
  const database = await openDatabase(driver);
  await insertTestSession(database, { id: SESSION_ID, attempts: ATTEMPTS });
  const statements: [string, SqlValue[]][] = [];
  driver.setStatementListener((sql, parameters) => statements.push([sql, parameters]));
  await runOperation(database);
  driver.setStatementListener(null);

  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      selectRows<{ detail: string }>(database, `EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans.flat().map((step) => step.detail);
}

function filterFullScans(steps: string[]): string[] {
  return steps.filter(
    (step) =>
      /^SCAN (line_attempts|word_scores)|AUTOMATIC/.test(step) && step !== RECENT_ATTEMPTS_STEP,
  );
}

describe('query plans', () => {
  it.each<[string, Operation]>([
    ['Scenarios', (database) => loadScenarioOverview(database, NOW)],
    ['Scenario detail', (database) => loadBestScore(database, 'cafe_order')],
    ['Session summary', (database) => loadSessionSummary(database, SESSION_ID, NOW)],
    ['Progress', (database) => loadProgress(database, NOW)],
    ['History', (database) => loadHistoryPage(database, null)],
    ['History detail', (database) => loadSessionDetail(database, SESSION_ID)],
    ['storing a session', (database) => insertTestSession(database, { attempts: ATTEMPTS })],
    ['recovery', (database) => recoverStaleSessions(database, NOW, null)],
    ['deleting a session', (database) => deleteSession(database, SESSION_ID)],
  ])('have no full scan of attempts or word scores for %s', async (_, runOperation) => {
    expect(filterFullScans(await listPlanSteps(runOperation))).toEqual([]);
  });

  it('show a full scan for an unindexed query', async () => {
    const steps = await listPlanSteps((database) =>
      selectRows(database, "SELECT 1 FROM word_scores WHERE status = 'missed'"),
    );

    expect(filterFullScans(steps)).toHaveLength(1);
  });

  it('seek to a History cursor without sorting', async () => {
    const steps = await listPlanSteps((database) =>
      loadHistoryPage(database, { startedAt: NOW.toISOString(), id: SESSION_ID }),
    );

    expect(steps[0]).toMatch(/^SEARCH sessions USING INDEX sessions_by_start/);
    expect(steps.join()).not.toContain('TEMP B-TREE');
  });
});
