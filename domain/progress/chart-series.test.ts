import { NOW } from '@/test/database/factories';
import { setUpTimeZone } from '@/test/database/time-zone';

import { buildDailyScores, buildWeekDays, buildWeeklyMinutes } from './chart-series';
import type { DayTotals } from './progress.types';

function createTotals(localDate: string, overrides: Partial<DayTotals> = {}): DayTotals {
  return { localDate, averageScore: 80, activeMs: 60_000, completedCount: 1, ...overrides };
}

describe('buildWeekDays', () => {
  it.each([
    ['Monday', '2027-01-04T00:00', 0],
    ['Sunday', '2027-01-10T23:59', 6],
  ])('starts the week on Monday when today is %s', (_, localTime, todayIndex) => {
    const weekDays = buildWeekDays([], new Date(localTime));

    expect(weekDays[0]?.localDate).toBe('2027-01-04');
    expect(weekDays.findIndex((day) => day.isToday)).toBe(todayIndex);
  });

  it('marks only days with a completed session', () => {
    const weekDays = buildWeekDays(
      [createTotals('2027-01-05'), createTotals('2027-01-06', { completedCount: 0 })],
      NOW,
    );

    expect(weekDays.filter((day) => day.hasCompletedSession)).toMatchObject([
      { localDate: '2027-01-05' },
    ]);
  });
});

describe('buildDailyScores', () => {
  it('covers the 30 days that end today', () => {
    const localDates = buildDailyScores([], NOW).map((day) => day.localDate);

    expect([localDates.length, localDates[0], localDates[29]]).toEqual([
      30,
      '2026-12-11',
      '2027-01-09',
    ]);
  });

  it.each([
    ['a day without practice', [], null, false],
    ['an unscored day', [createTotals('2027-01-09', { averageScore: null })], null, true],
    ['a score of 0', [createTotals('2027-01-09', { averageScore: 0 })], 0, true],
  ])('distinguishes %s', (_, dayTotals, averageScore, hasPractice) => {
    expect(buildDailyScores(dayTotals, NOW)[29]).toMatchObject({ averageScore, hasPractice });
  });
});

describe('buildDailyScores where daylight saving skips midnight', () => {
  setUpTimeZone('America/Santiago');

  it('lists each calendar day once', () => {
    const days = buildDailyScores([], new Date('2024-09-09T00:30')).slice(-3);

    expect(days.map((day) => day.localDate)).toEqual(['2024-09-07', '2024-09-08', '2024-09-09']);
  });
});

describe('buildWeeklyMinutes', () => {
  it('sums six weeks from Monday to Sunday', () => {
    const dayTotals = ['2027-01-03', '2027-01-04', '2027-01-09'].map((date) => createTotals(date));

    expect(buildWeeklyMinutes(dayTotals, NOW)).toEqual([
      { weekStartDate: '2026-11-30', minutes: 0 },
      { weekStartDate: '2026-12-07', minutes: 0 },
      { weekStartDate: '2026-12-14', minutes: 0 },
      { weekStartDate: '2026-12-21', minutes: 0 },
      { weekStartDate: '2026-12-28', minutes: 1 },
      { weekStartDate: '2027-01-04', minutes: 2 },
    ]);
  });

  it.each([
    [10_000, 1],
    [80_000, 1],
    [100_000, 2],
  ])('rounds %i ms to %i min', (activeMs, minutes) => {
    expect(buildWeeklyMinutes([createTotals('2027-01-09', { activeMs })], NOW)[5]).toMatchObject({
      minutes,
    });
  });
});
