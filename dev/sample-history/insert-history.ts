import type { Database, SqlConnection } from '@/services/database/database.types';

import { createGeneratorContext, generateSession, type GeneratorContext } from './generate-session';
import { HISTORY_PLANS, type HistoryPlan, type SampleHistoryKind } from './plans';

const SESSIONS_PER_BATCH = 500;

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts `rows` in one statement; one transaction per attempt is too slow for a long history. */
async function insertRows<Row extends object>(
  connection: SqlConnection,
  table: 'sessions' | 'line_attempts' | 'word_scores',
  rows: Row[],
): Promise<void> {
  if (!rows[0]) return;
  const fieldNames = Object.keys(rows[0]) as (keyof Row & string)[];
  const columnList = fieldNames.map(toColumnName).join(', ');
  const valueList = fieldNames.map((_, index) => `value ->> ${index}`).join(', ');
  await connection.runAsync(
    `INSERT INTO ${table} (${columnList}) SELECT ${valueList} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => fieldNames.map((fieldName) => row[fieldName])))],
  );
}

async function insertBatch(
  connection: SqlConnection,
  context: GeneratorContext,
  sessionIndexes: number[],
): Promise<void> {
  const batch = sessionIndexes.map((sessionIndex) => generateSession(context, sessionIndex));
  const attempts = batch.flatMap((entry) => entry.attempts);
  const sessionRows = batch.map((entry) => entry.session);
  const attemptRows = attempts.map(({ wordScores, ...attempt }) => attempt);
  const wordScoreRows = attempts.flatMap((attempt) =>
    attempt.wordScores.map(({ index, expected, heard, confidence, status }) => ({
      attemptId: attempt.id,
      wordIndex: index,
      id: context.createUuid(),
      expected,
      heard,
      confidence,
      status,
    })),
  );
  await insertRows(connection, 'sessions', sessionRows);
  await insertRows(connection, 'line_attempts', attemptRows);
  await insertRows(connection, 'word_scores', wordScoreRows);
}

/** Adds the sessions of `plan`. Apart from ids, equal arguments produce equal rows. */
export async function insertPlannedHistory(
  database: Database,
  plan: HistoryPlan,
  now: Date,
  createUuid: () => string,
): Promise<void> {
  const context = createGeneratorContext(plan, now, createUuid);
  const sessionIndexes = [...plan.sessionAges.keys()];
  await database.withTransaction(async (connection) => {
    for (let offset = 0; offset < sessionIndexes.length; offset += SESSIONS_PER_BATCH) {
      await insertBatch(
        connection,
        context,
        sessionIndexes.slice(offset, offset + SESSIONS_PER_BATCH),
      );
    }
  });
}

/** Ascending ids append to each index, which loads faster than random ids. */
function createAscendingUuidGenerator(baseUuid: string): () => string {
  const suffixLength = 12;
  const prefix = baseUuid.slice(0, -suffixLength);
  let counter = 0;
  return () => {
    counter += 1;
    return prefix + String(counter).padStart(suffixLength, '0');
  };
}

/** Adds a sample history that ends at `now`. Existing sessions remain. */
export function insertSampleHistory(
  database: Database,
  kind: SampleHistoryKind,
  now: Date,
): Promise<void> {
  const createUuid = createAscendingUuidGenerator(database.createUuid());
  return insertPlannedHistory(database, HISTORY_PLANS[kind], now, createUuid);
}
