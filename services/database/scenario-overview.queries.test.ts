import { subHours } from 'date-fns/subHours';

import { SCENARIOS } from '@/domain/catalog/catalog';
import { getLocalDateDaysAgo, getTimestampDaysAgo, NOW } from '@/test/database/factories';
import {
  insertTestSession,
  openTestDatabase,
  type TestSession,
} from '@/test/database/test-database';

import { setScenarioDamaged } from './damaged-scenario.queries';
import type { Database } from './database.types';
import { loadScenarioOverview } from './scenario-overview.queries';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function insertSessionDaysAgo(dayCount: number, session: TestSession = {}) {
  return insertTestSession(database, { startedAt: getTimestampDaysAgo(dayCount), ...session });
}

async function loadUpNext() {
  return (await loadScenarioOverview(database, NOW)).upNext;
}

describe('loadScenarioOverview', () => {
  it('counts an abandoned session for the last practised date only', async () => {
    await insertSessionDaysAgo(3, { attempts: [{ score: 80 }] });
    await insertSessionDaysAgo(1, { status: 'abandoned', attempts: [{ score: 100 }] });

    const { statsByScenarioId } = await loadScenarioOverview(database, NOW);

    expect(statsByScenarioId).toEqual({
      cafe_order: { bestScore: 80, lastPractisedDate: getLocalDateDaysAgo(1) },
    });
  });

  it.each<[string, TestSession]>([
    ['a session without attempts', { status: 'in_progress', attempts: [] }],
    ['a removed scenario', { scenarioId: 'removed' }],
  ])('has no stats for %s', async (_, session) => {
    await insertTestSession(database, session);

    const { statsByScenarioId } = await loadScenarioOverview(database, NOW);

    expect(statsByScenarioId).toEqual({});
  });

  it('lists damaged scenarios', async () => {
    await setScenarioDamaged(database, 'car_hire', true);

    expect(await loadScenarioOverview(database, NOW)).toMatchObject({
      damagedScenarioIds: ['car_hire'],
    });
  });
});

describe('Up next', () => {
  it('resumes after the latest attempt, with its options', async () => {
    const options = { mode: 'simultaneous', speed: 1.2, delaySec: 2 } as const;
    const sessionId = await insertTestSession(database, {
      status: 'in_progress',
      advance: 'manual',
      activeMs: 42_000,
      attempts: [{ lineOrder: 7 }, { lineOrder: 4, ...options }],
    });

    expect(await loadUpNext()).toMatchObject({
      kind: 'resume',
      scenario: { id: 'cafe_order' },
      sessionId,
      activeMs: 42_000,
      nextLineOrder: 5,
      options: { ...options, advance: 'manual' },
    });
  });

  it.each<[string, TestSession]>([
    ['a retry', { sessionType: 'retry' }],
    ['an abandoned session', { status: 'abandoned' }],
    ['a session without attempts', { attempts: [] }],
    ['a removed scenario', { scenarioId: 'removed' }],
  ])('does not resume %s', async (_, session) => {
    await insertTestSession(database, { status: 'in_progress', ...session });

    expect(await loadUpNext()).toMatchObject({ kind: 'new' });
  });

  it.each<[string, TestSession]>([
    ['a retry', { sessionType: 'retry' }],
    ['an abandoned session', { status: 'abandoned' }],
    ['a removed scenario', { scenarioId: 'removed' }],
  ])('schedules no review for %s', async (_, session) => {
    await insertSessionDaysAgo(5, session);

    expect(await loadUpNext()).toMatchObject({ kind: 'new' });
  });

  it.each([
    ['counts two completions on one day once', [1, 1], 0],
    ['reaches the longest interval', [100, 90, 80, 70, 60, 50, 40], 10],
  ])('%s', async (_, sessionAges, overdueDayCount) => {
    for (const age of sessionAges) await insertSessionDaysAgo(age);

    expect(await loadUpNext()).toMatchObject({ kind: 'review', overdueDayCount });
  });

  it('resets the interval by the lowest score of a day', async () => {
    await insertSessionDaysAgo(5, { attempts: [{ score: 90 }] });
    await insertSessionDaysAgo(1, { attempts: [{ score: 50 }] });
    await insertSessionDaysAgo(1, { attempts: [{ score: 95 }] });

    expect(await loadUpNext()).toMatchObject({ kind: 'review', overdueDayCount: 0 });
  });

  it('offers a new scenario at the level of the last completed one', async () => {
    const scenario = SCENARIOS.find(({ level }) => level === 'B2')!;
    await insertTestSession(database, { scenarioId: scenario.id });
    await insertTestSession(database, { startedAt: subHours(NOW, 1).toISOString() });

    expect(await loadUpNext()).toMatchObject({ kind: 'new', scenario: { level: 'B2' } });
  });
});
