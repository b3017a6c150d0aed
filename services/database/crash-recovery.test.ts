import { addMinutes } from 'date-fns/addMinutes';

import { createSpokenTurn, NOW } from '@/test/database/factories';
import { createSqlJsDriver } from '@/test/database/sql-js-driver';
import { countRows, getSession, insertTestSession } from '@/test/database/test-database';

import { openDatabase } from './database';
import type { DatabaseDriver } from './database.types';
import { recoverStaleSessions } from './session.queries';

const SESSION = {
  id: 'killed-session',
  attempts: [
    createSpokenTurn('Merci beaucoup.', 'merci beaucoup'),
    createSpokenTurn('Bonne soirée.', 'bonne'),
  ],
};

/** Indexed by the number of commits before the kill: start, two attempts, end. */
const EXPECTED_STATES = [
  { session: null, attemptCount: 0, wordScoreCount: 0 },
  { session: null, attemptCount: 0, wordScoreCount: 0 },
  { session: { status: 'abandoned', avgScore: 100 }, attemptCount: 1, wordScoreCount: 2 },
  { session: { status: 'abandoned', avgScore: 75 }, attemptCount: 2, wordScoreCount: 4 },
  { session: { status: 'completed', avgScore: 75 }, attemptCount: 2, wordScoreCount: 4 },
];

/** Stores `SESSION`. No statement runs after the first `statementLimit`, not even a rollback. */
async function runSessionUntilKilled(statementLimit: number) {
  const driver = createSqlJsDriver();
  const database = await openDatabase(driver);
  const statements: string[] = [];
  driver.setStatementListener((sql) => {
    if (statements.length === statementLimit) throw new Error('Process killed');
    statements.push(sql);
  });
  await Promise.allSettled([insertTestSession(database, SESSION)]);
  driver.setStatementListener(null);
  return { driver, statements };
}

async function loadStateAfterRelaunch(driver: DatabaseDriver) {
  const database = await openDatabase(driver);
  await recoverStaleSessions(database, addMinutes(NOW, 31), null);
  return {
    session: await getSession(database, SESSION.id),
    attemptCount: await countRows(database, 'line_attempts'),
    wordScoreCount: await countRows(database, 'word_scores'),
  };
}

function countCommits(statements: string[]): number {
  return statements.filter((sql) => sql === 'COMMIT').length;
}

it('keeps exactly the committed turns after a kill at any statement of a session', async () => {
  const { statements: allStatements } = await runSessionUntilKilled(Infinity);
  expect(countCommits(allStatements)).toBe(EXPECTED_STATES.length - 1);

  for (let statementLimit = 0; statementLimit <= allStatements.length; statementLimit += 1) {
    const { driver, statements } = await runSessionUntilKilled(statementLimit);

    const state = await loadStateAfterRelaunch(driver);

    expect(state).toMatchObject(EXPECTED_STATES[countCommits(statements)]!);
  }
});
