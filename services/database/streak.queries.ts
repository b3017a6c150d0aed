import type { Streak } from '@/domain/progress/progress.types';
import { toLocalDate } from '@/domain/session/local-date';

import type { Database } from './database.types';
import { selectRow } from './select-row';

// Starts at today (?1) or yesterday and steps back, with one index lookup per day, until a day
// without a completed session yields NULL.
const SELECT_STREAK = `
  WITH RECURSIVE streak (day) AS (
    SELECT MAX(local_date) FROM sessions
    WHERE status = 'completed' AND local_date IN (?1, date(?1, '-1 day'))
    UNION ALL
    SELECT (SELECT local_date FROM sessions
            WHERE status = 'completed' AND local_date = date(day, '-1 day'))
    FROM streak WHERE day IS NOT NULL
  )
  SELECT COUNT(day) AS dayCount, MAX(day) AS lastDate FROM streak`;

export async function loadStreak(database: Database, now: Date): Promise<Streak> {
  const today = toLocalDate(now);
  const { dayCount, lastDate } = await database.withConnection((connection) =>
    selectRow<{ dayCount: number; lastDate: string | null }>(connection, SELECT_STREAK, [today]),
  );
  return { dayCount, includesToday: lastDate === today };
}
