import {
  insertTestSession,
  openTestDatabase,
  type TestSession,
} from '@/test/database/test-database';

import { loadBestScore, loadCategoryBests } from './best-score.queries';
import type { Database } from './database.types';
import { deleteSession } from './deletion.queries';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('loadBestScore', () => {
  it('returns the highest average, rounded', async () => {
    await insertTestSession(database, { attempts: [{ score: 84 }, { score: 85 }] });
    await insertTestSession(database, { attempts: [{ score: 60 }] });

    expect(await loadBestScore(database, 'cafe_order')).toBe(85);
  });

  it.each<[string, TestSession]>([
    ['a retry', { sessionType: 'retry' }],
    ['an abandoned session', { status: 'abandoned' }],
    ['a session in progress', { status: 'in_progress' }],
    ['a partly scored session', { attempts: [{ score: 100 }, { score: null }] }],
    ['another scenario', { scenarioId: 'car_hire' }],
  ])('ignores %s', async (_, session) => {
    await insertTestSession(database, { attempts: [{ score: 100 }], ...session });

    expect(await loadBestScore(database, 'cafe_order')).toBeNull();
  });

  it('returns the next best after the best session is deleted', async () => {
    const bestSessionId = await insertTestSession(database, { attempts: [{ score: 90 }] });
    await insertTestSession(database, { attempts: [{ score: 60 }] });

    await deleteSession(database, bestSessionId);

    expect(await loadBestScore(database, 'cafe_order')).toBe(60);
  });
});

describe('loadCategoryBests', () => {
  it('returns the best qualifying score of each category', async () => {
    await insertTestSession(database, { scenarioCategory: 'travel', attempts: [{ score: 70 }] });
    await insertTestSession(database, { scenarioCategory: 'travel', attempts: [{ score: 90 }] });
    await insertTestSession(database, { attempts: [{ score: 50 }] });
    await insertTestSession(database, { sessionType: 'retry', attempts: [{ score: 100 }] });

    expect(await loadCategoryBests(database)).toEqual([
      { category: 'job_interview', bestScore: null },
      { category: 'workplace', bestScore: null },
      { category: 'travel', bestScore: 90 },
      { category: 'everyday', bestScore: 50 },
    ]);
  });
});
