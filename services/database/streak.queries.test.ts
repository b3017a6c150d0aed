import { getTimestampDaysAgo, NOW } from '@/test/database/factories';
import { insertTestSession, openTestDatabase } from '@/test/database/test-database';
import { setUpTimeZone } from '@/test/database/time-zone';

import type { Database } from './database.types';
import { loadStreak } from './streak.queries';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

/** A start time without an offset is in the local time zone. */
async function insertSessionsAt(startTimes: string[]) {
  for (const startTime of startTimes) {
    await insertTestSession(database, { startedAt: new Date(startTime).toISOString() });
  }
}

async function loadDayCountAt(localTime: string) {
  return (await loadStreak(database, new Date(localTime))).dayCount;
}

describe('loadStreak', () => {
  it.each([
    ['is 0 without sessions', [], 0, false],
    ['counts consecutive days up to today', [2, 1, 0], 3, true],
    ['may end yesterday', [2, 1], 2, false],
    ['is 0 after a missed day', [3, 2], 0, false],
    ['stops at a gap', [4, 3, 1, 0], 2, true],
    ['counts a day once', [1, 1, 0, 0], 2, true],
    ['ignores days after today', [0, -1], 1, true],
  ])('%s', async (_, sessionAges, dayCount, includesToday) => {
    await insertSessionsAt(sessionAges.map(getTimestampDaysAgo));

    expect(await loadStreak(database, NOW)).toEqual({ dayCount, includesToday });
  });

  it.each(['abandoned', 'in_progress'] as const)(
    'does not start at an %s session',
    async (status) => {
      await insertTestSession(database, { status });

      expect(await loadStreak(database, NOW)).toMatchObject({ dayCount: 0 });
    },
  );

  it('does not continue through an abandoned session', async () => {
    await insertSessionsAt([2, 0].map(getTimestampDaysAgo));
    await insertTestSession(database, { status: 'abandoned', startedAt: getTimestampDaysAgo(1) });

    expect(await loadStreak(database, NOW)).toMatchObject({ dayCount: 1 });
  });

  it('counts a completed retry', async () => {
    await insertTestSession(database, { sessionType: 'retry' });

    expect(await loadStreak(database, NOW)).toMatchObject({ dayCount: 1 });
  });
});

describe.each([
  ['Pacific/Pago_Pago', 660],
  ['America/Los_Angeles', 480],
  ['UTC', 0],
  ['Asia/Kolkata', -330],
  ['Pacific/Kiritimati', -840],
])('loadStreak in %s', (timeZone, offsetMinutes) => {
  setUpTimeZone(timeZone);

  it('runs with the offset of that zone', () => {
    expect(new Date('2027-01-09T12:00').getTimezoneOffset()).toBe(offsetMinutes);
  });

  it('counts sessions on both sides of midnight as two days', async () => {
    await insertSessionsAt(['2026-12-31T23:59', '2027-01-01T00:01']);

    expect(await loadDayCountAt('2027-01-01T00:05')).toBe(2);
  });

  it('counts sessions at both ends of a day as one day', async () => {
    await insertSessionsAt(['2027-01-09T00:01', '2027-01-09T23:58']);

    expect(await loadDayCountAt('2027-01-09T23:59')).toBe(1);
  });

  it('expires at the midnight that ends a missed day', async () => {
    await insertSessionsAt(['2027-01-08T00:01']);

    expect(await loadDayCountAt('2027-01-09T23:59')).toBe(1);
    expect(await loadDayCountAt('2027-01-10T00:00')).toBe(0);
  });
});

describe.each([
  ['Europe/Paris', 23, '2027-03-27', '2027-03-28', '2027-03-29'],
  ['Europe/Paris', 25, '2027-10-30', '2027-10-31', '2027-11-01'],
  ['America/New_York', 23, '2027-03-13', '2027-03-14', '2027-03-15'],
  ['America/New_York', 25, '2027-11-06', '2027-11-07', '2027-11-08'],
])('loadStreak in %s around a %i-hour day', (timeZone, hourCount, previousDate, date, nextDate) => {
  setUpTimeZone(timeZone);

  it('runs with that daylight-saving change', () => {
    expect(Date.parse(`${nextDate}T00:00`) - Date.parse(`${date}T00:00`)).toBe(
      hourCount * 3_600_000,
    );
  });

  it('counts each calendar day once', async () => {
    await insertSessionsAt([
      `${previousDate}T23:50`,
      `${date}T00:10`,
      `${date}T23:50`,
      `${nextDate}T00:10`,
    ]);

    expect(await loadDayCountAt(`${nextDate}T00:20`)).toBe(3);
  });

  it('treats that day as yesterday just after midnight', async () => {
    await insertSessionsAt([`${date}T12:00`]);

    expect(await loadDayCountAt(`${nextDate}T00:20`)).toBe(1);
  });
});

describe('loadStreak after travel from Tokyo to Los Angeles', () => {
  setUpTimeZone('America/Los_Angeles');

  it('keeps the days on which the sessions started', async () => {
    // Both instants are on 8 January in Los Angeles.
    await insertTestSession(database, {
      startedAt: '2027-01-08T14:00:00.000Z',
      localDate: '2027-01-08',
    });
    await insertTestSession(database, {
      startedAt: '2027-01-08T23:00:00.000Z',
      localDate: '2027-01-09',
    });

    expect(await loadDayCountAt('2027-01-09T12:00')).toBe(2);
  });
});
