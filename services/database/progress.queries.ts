import { findLine } from '@/domain/catalog/catalog';
import {
  buildDailyScores,
  buildWeekDays,
  buildWeeklyMinutes,
  getFirstChartDate,
} from '@/domain/progress/chart-series';
import type { DayTotals, Progress } from '@/domain/progress/progress.types';
import { findRecentWeakWords, RECENT_ATTEMPT_COUNT } from '@/domain/progress/weak-words';
import { toLocalDate } from '@/domain/session/local-date';

import { selectRecentSpokenAttempts } from './attempt-rows';
import { loadCategoryBests } from './best-score.queries';
import type { Database, SqlConnection } from './database.types';
import { HAS_ATTEMPTS } from './session-conditions';
import { loadStreak } from './streak.queries';

function selectDayTotals(connection: SqlConnection, now: Date): Promise<DayTotals[]> {
  return connection.getAllAsync<DayTotals>(
    `SELECT local_date AS localDate, ROUND(AVG(avg_score)) AS averageScore,
       SUM(active_ms) AS activeMs, SUM(status = 'completed') AS completedCount
     FROM sessions
     WHERE local_date BETWEEN ? AND ? AND ${HAS_ATTEMPTS}
     GROUP BY local_date`,
    [getFirstChartDate(now), toLocalDate(now)],
  );
}

async function selectHasCompletedSession(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.getAllAsync(
    "SELECT 1 FROM sessions WHERE status = 'completed' LIMIT 1",
    [],
  );
  return rows.length > 0;
}

export async function loadProgress(database: Database, now: Date): Promise<Progress> {
  const streak = await loadStreak(database, now);
  const categoryBests = await loadCategoryBests(database);
  const { hasCompletedSession, dayTotals, recentAttempts } = await database.withConnection(
    async (connection) => ({
      hasCompletedSession: await selectHasCompletedSession(connection),
      dayTotals: await selectDayTotals(connection, now),
      recentAttempts: await selectRecentSpokenAttempts(connection, RECENT_ATTEMPT_COUNT),
    }),
  );
  return {
    hasCompletedSession,
    streak,
    weekDays: buildWeekDays(dayTotals, now),
    dailyScores: buildDailyScores(dayTotals, now),
    weeklyMinutes: buildWeeklyMinutes(dayTotals, now),
    categoryBests,
    weakWords: findRecentWeakWords(recentAttempts, findLine),
  };
}
