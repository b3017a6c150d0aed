import { SCENARIOS } from '@/domain/catalog/catalog';
import type {
  CompletionDay,
  InterruptedSession,
  ScenarioOverview,
  ScenarioStats,
} from '@/domain/progress/progress.types';
import { REVIEW_INTERVALS_DAYS } from '@/domain/progress/review-schedule';
import { chooseUpNext } from '@/domain/progress/up-next';

import { loadDamagedScenarioIds } from './damaged-scenario.queries';
import type { Database, SqlConnection } from './database.types';
import { COUNTS_FOR_BEST_SCORE, HAS_ATTEMPTS, IS_FULL_COMPLETION } from './session-conditions';

// Queries iterate over these ids and seek an index, so their cost is independent of history size.
const SCENARIO_IDS_JSON = JSON.stringify(SCENARIOS.map((scenario) => scenario.id));

async function selectScenarioStats(
  connection: SqlConnection,
): Promise<Record<string, ScenarioStats>> {
  const rows = await connection.getAllAsync<ScenarioStats & { scenarioId: string }>(
    `SELECT scenario.value AS scenarioId,
       (SELECT ROUND(MAX(avg_score)) FROM sessions
        WHERE scenario_id = scenario.value AND ${COUNTS_FOR_BEST_SCORE}) AS bestScore,
       (SELECT local_date FROM sessions
        WHERE scenario_id = scenario.value AND ${HAS_ATTEMPTS}
        ORDER BY local_date DESC LIMIT 1) AS lastPractisedDate
     FROM json_each(?) AS scenario
     WHERE lastPractisedDate IS NOT NULL`,
    [SCENARIO_IDS_JSON],
  );
  return Object.fromEntries(rows.map(({ scenarioId, ...stats }) => [scenarioId, stats]));
}

/** Returns each scenario's latest completion days: as many as can affect its review date. */
function selectCompletionDays(connection: SqlConnection): Promise<CompletionDay[]> {
  return connection.getAllAsync<CompletionDay>(
    `SELECT scenario_id AS scenarioId, local_date AS localDate, ROUND(MIN(avg_score)) AS lowestScore
     FROM json_each(?) AS scenario CROSS JOIN sessions
     WHERE scenario_id = scenario.value AND ${IS_FULL_COMPLETION} AND local_date IN (
       SELECT DISTINCT local_date FROM sessions
       WHERE scenario_id = scenario.value AND ${IS_FULL_COMPLETION}
       ORDER BY local_date DESC LIMIT ?)
     GROUP BY scenario_id, local_date
     ORDER BY local_date DESC, MAX(started_at) DESC`,
    [SCENARIO_IDS_JSON, REVIEW_INTERVALS_DAYS.length],
  );
}

async function selectInterruptedSession(
  connection: SqlConnection,
): Promise<InterruptedSession | null> {
  const [row] = await connection.getAllAsync<InterruptedSession>(
    `SELECT session_id AS sessionId, scenario_id AS scenarioId, started_at AS startedAt,
       active_ms AS activeMs, line_order AS lastLineOrder,
       mode, speed, delay_sec AS delaySec, advance
     FROM sessions CROSS JOIN line_attempts
     WHERE session_id = sessions.id AND status = 'in_progress' AND session_type = 'full'
     ORDER BY created_at DESC, line_attempts.rowid DESC LIMIT 1`,
    [],
  );
  return row ?? null;
}

/** Loads what the Scenarios screen shows beside the catalogue. */
export async function loadScenarioOverview(
  database: Database,
  now: Date,
): Promise<ScenarioOverview> {
  const damagedScenarioIds = await loadDamagedScenarioIds(database);
  const history = await database.withConnection(async (connection) => ({
    statsByScenarioId: await selectScenarioStats(connection),
    completionDays: await selectCompletionDays(connection),
    interruptedSession: await selectInterruptedSession(connection),
  }));
  return {
    statsByScenarioId: history.statsByScenarioId,
    damagedScenarioIds,
    upNext: chooseUpNext(SCENARIOS, { ...history, damagedScenarioIds }, now),
  };
}
