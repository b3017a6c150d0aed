import { createSpokenTurn, getTimestampDaysAgo } from '@/test/database/factories';
import { insertTestSession, openTestDatabase } from '@/test/database/test-database';

import type { Database } from './database.types';
import { deleteSession } from './deletion.queries';
import { type HistoryPage, loadHistoryPage, loadSessionDetail } from './history.queries';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function insertSessions(agesById: Record<string, number>) {
  for (const [id, age] of Object.entries(agesById)) {
    await insertTestSession(database, { id, startedAt: getTimestampDaysAgo(age) });
  }
}

function getSessionIds(page: HistoryPage) {
  return page.sessions.map((session) => session.id);
}

describe('loadHistoryPage', () => {
  it('returns an empty page without sessions', async () => {
    expect(await loadHistoryPage(database, null)).toEqual({ sessions: [], nextCursor: null });
  });

  it('lists the newest session first', async () => {
    await insertSessions({ a: 1, b: 0, c: 2 });

    expect(getSessionIds(await loadHistoryPage(database, null))).toEqual(['b', 'a', 'c']);
  });

  it.each(['completed', 'abandoned', 'in_progress'] as const)(
    'lists a session that is %s',
    async (status) => {
      await insertTestSession(database, { status });

      expect(await loadHistoryPage(database, null)).toMatchObject({ sessions: [{ status }] });
    },
  );

  it('omits a session without attempts', async () => {
    await insertTestSession(database, { status: 'in_progress', attempts: [] });

    expect(getSessionIds(await loadHistoryPage(database, null))).toEqual([]);
  });

  it('pages through sessions with equal start times', async () => {
    await insertSessions({ a: 0, b: 0, c: 0 });

    const firstPage = await loadHistoryPage(database, null, 2);
    const secondPage = await loadHistoryPage(database, firstPage.nextCursor, 2);

    expect([firstPage, secondPage].map(getSessionIds)).toEqual([['c', 'b'], ['a']]);
  });

  it('returns no cursor when the last page is full', async () => {
    await insertSessions({ a: 0, b: 1 });

    expect(await loadHistoryPage(database, null, 2)).toMatchObject({ nextCursor: null });
  });

  it('continues from a cursor whose session was deleted', async () => {
    await insertSessions({ a: 0, b: 1, c: 2 });
    const { nextCursor } = await loadHistoryPage(database, null, 2);

    await deleteSession(database, 'b');

    expect(getSessionIds(await loadHistoryPage(database, nextCursor, 2))).toEqual(['c']);
  });
});

describe('loadSessionDetail', () => {
  it('returns null for an unknown session', async () => {
    expect(await loadSessionDetail(database, 'unknown')).toBeNull();
  });

  it('sorts attempts by line, in dialogue order', async () => {
    const sessionId = await insertTestSession(database, {
      attempts: [{ lineOrder: 10 }, { lineOrder: 2 }, { lineOrder: 10 }],
    });

    const detail = await loadSessionDetail(database, sessionId);

    expect(detail?.attempts).toMatchObject([
      { lineOrder: 2, attemptNo: 1 },
      { lineOrder: 10, attemptNo: 1 },
      { lineOrder: 10, attemptNo: 2 },
    ]);
  });

  it('gives each display word of a scored attempt its status', async () => {
    const sessionId = await insertTestSession(database, {
      attempts: [createSpokenTurn('Voici l’hôtel.', 'voici')],
    });

    const detail = await loadSessionDetail(database, sessionId);

    expect(detail?.attempts[0]?.scoredWords).toMatchObject([
      { text: 'Voici', status: 'good' },
      { text: 'l’hôtel.', status: 'missed' },
    ]);
  });

  it('gives an unscored attempt no word statuses', async () => {
    const detail = await loadSessionDetail(database, await insertTestSession(database));

    expect(detail?.attempts[0]?.scoredWords).toBeNull();
  });

  it('opens a session of a removed scenario from its stored text', async () => {
    const sessionId = await insertTestSession(database, {
      scenarioId: 'removed',
      scenarioTitle: 'Au cinéma',
      attempts: [{ lineText: 'Deux places.' }],
    });

    expect(await loadSessionDetail(database, sessionId)).toMatchObject({
      session: { scenarioTitle: 'Au cinéma' },
      attempts: [{ lineText: 'Deux places.' }],
    });
  });
});
