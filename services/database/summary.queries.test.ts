import { createSpokenTurn, NOW } from '@/test/database/factories';
import { insertTestSession, openTestDatabase } from '@/test/database/test-database';

import type { Database } from './database.types';
import { loadSessionSummary } from './summary.queries';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('loadSessionSummary', () => {
  it('returns null for an unknown session', async () => {
    expect(await loadSessionSummary(database, 'unknown', NOW)).toBeNull();
  });

  it('summarizes a stored session', async () => {
    const sessionId = await insertTestSession(database, {
      activeMs: 134_000,
      attempts: [createSpokenTurn('Merci beaucoup.', 'merci')],
    });

    expect(await loadSessionSummary(database, sessionId, NOW)).toMatchObject({
      session: { activeMs: 134_000, avgScore: 50 },
      attemptedLineCount: 1,
      streak: { dayCount: 1 },
      weakestWords: [{ text: 'beaucoup', status: 'missed', heard: null, lineId: 'line-1' }],
      weakLineIds: ['line-1'],
    });
  });

  it('takes the previous best from the other sessions', async () => {
    await insertTestSession(database, { attempts: [{ score: 80 }] });
    const sessionId = await insertTestSession(database, { attempts: [{ score: 90 }] });

    expect(await loadSessionSummary(database, sessionId, NOW)).toMatchObject({
      previousBestScore: 80,
      bestScoreOutcome: 'new_best',
    });
  });

  it('compares scores as they are displayed', async () => {
    await insertTestSession(database, { attempts: [{ score: 84 }, { score: 85 }] });
    const sessionId = await insertTestSession(database, { attempts: [{ score: 85 }] });

    expect(await loadSessionSummary(database, sessionId, NOW)).toMatchObject({
      bestScoreOutcome: 'not_best',
    });
  });
});
