import { CATEGORIES } from '@/domain/catalog/catalog.types';
import type { CategoryBest } from '@/domain/progress/progress.types';

import type { Database } from './database.types';
import { selectRow } from './select-row';
import { COUNTS_FOR_BEST_SCORE } from './session-conditions';

/** Returns the scenario's best score, ignoring `excludedSessionId`, or null if it has none. */
export async function loadBestScore(
  database: Database,
  scenarioId: string,
  excludedSessionId: string | null = null,
): Promise<number | null> {
  const { bestScore } = await database.withConnection((connection) =>
    selectRow<{ bestScore: number | null }>(
      connection,
      `SELECT ROUND(MAX(avg_score)) AS bestScore FROM sessions
       WHERE scenario_id = ? AND id IS NOT ? AND ${COUNTS_FOR_BEST_SCORE}`,
      [scenarioId, excludedSessionId],
    ),
  );
  return bestScore;
}

/** Returns one entry per category, in the order of `CATEGORIES`. */
export function loadCategoryBests(database: Database): Promise<CategoryBest[]> {
  return database.withConnection((connection) =>
    connection.getAllAsync<CategoryBest>(
      `SELECT category.value AS category,
         (SELECT ROUND(MAX(avg_score)) FROM sessions
          WHERE scenario_category = category.value AND ${COUNTS_FOR_BEST_SCORE}) AS bestScore
       FROM json_each(?) AS category ORDER BY category.key`,
      [JSON.stringify(CATEGORIES)],
    ),
  );
}
