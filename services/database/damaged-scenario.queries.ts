import type { Database } from './database.types';

/** Sets or clears the "needs reinstall" mark. Returns whether the mark changed. */
export async function setScenarioDamaged(
  database: Database,
  scenarioId: string,
  isDamaged: boolean,
): Promise<boolean> {
  const sql = isDamaged
    ? 'INSERT OR IGNORE INTO damaged_scenarios (scenario_id) VALUES (?)'
    : 'DELETE FROM damaged_scenarios WHERE scenario_id = ?';
  const { changes } = await database.withConnection((connection) =>
    connection.runAsync(sql, [scenarioId]),
  );
  return changes > 0;
}

export async function loadDamagedScenarioIds(database: Database): Promise<string[]> {
  const rows = await database.withConnection((connection) =>
    connection.getAllAsync<{ scenarioId: string }>(
      'SELECT scenario_id AS scenarioId FROM damaged_scenarios',
      [],
    ),
  );
  return rows.map((row) => row.scenarioId);
}
