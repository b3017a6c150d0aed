import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subDays } from 'date-fns/subDays';
import { subWeeks } from 'date-fns/subWeeks';

import { toLocalDate } from '@/domain/session/local-date';

import type { DailyScore, DayTotals, WeekDay, WeeklyMinutes } from './progress.types';

const DAYS_PER_WEEK = 7;
const SCORE_DAY_COUNT = 30;
const MINUTES_WEEK_COUNT = 6;

function listLocalDates(firstDay: Date, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => toLocalDate(addDays(firstDay, index)));
}

function findTotals(dayTotals: DayTotals[], localDate: string): DayTotals | undefined {
  return dayTotals.find((totals) => totals.localDate === localDate);
}

function getFirstWeekStart(now: Date): Date {
  return subWeeks(startOfISOWeek(now), MINUTES_WEEK_COUNT - 1);
}

/** Returns the earliest day that any series covers. */
export function getFirstChartDate(now: Date): string {
  return toLocalDate(getFirstWeekStart(now));
}

export function buildWeekDays(dayTotals: DayTotals[], now: Date): WeekDay[] {
  return listLocalDates(startOfISOWeek(now), DAYS_PER_WEEK).map((localDate) => ({
    localDate,
    hasCompletedSession: (findTotals(dayTotals, localDate)?.completedCount ?? 0) > 0,
    isToday: localDate === toLocalDate(now),
  }));
}

export function buildDailyScores(dayTotals: DayTotals[], now: Date): DailyScore[] {
  return listLocalDates(subDays(now, SCORE_DAY_COUNT - 1), SCORE_DAY_COUNT).map((localDate) => {
    const totals = findTotals(dayTotals, localDate);
    return { localDate, averageScore: totals?.averageScore ?? null, hasPractice: Boolean(totals) };
  });
}

/** Any practice counts as at least one minute, so that its week has a bar. */
function roundToMinutes(activeMs: number): number {
  return activeMs === 0 ? 0 : Math.max(1, Math.round(activeMs / millisecondsInMinute));
}

export function buildWeeklyMinutes(dayTotals: DayTotals[], now: Date): WeeklyMinutes[] {
  return Array.from({ length: MINUTES_WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addWeeks(getFirstWeekStart(now), weekIndex);
    const activeMs = listLocalDates(weekStart, DAYS_PER_WEEK).reduce(
      (sum, localDate) => sum + (findTotals(dayTotals, localDate)?.activeMs ?? 0),
      0,
    );
    return { weekStartDate: toLocalDate(weekStart), minutes: roundToMinutes(activeMs) };
  });
}
