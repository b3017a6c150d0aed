import { getSession, insertTestSession, openTestDatabase } from '@/test/database/test-database';

import { createHistoryStore } from './history-store';

it.each([
  { ageMinutes: 29, isOpen: false, status: 'in_progress' },
  { ageMinutes: 31, isOpen: false, status: 'abandoned' },
  { ageMinutes: 31, isOpen: true, status: 'in_progress' },
])(
  'leaves status=$status after $ageMinutes minutes with isOpen=$isOpen',
  async ({ ageMinutes, isOpen, status }) => {
    const database = await openTestDatabase();
    const startedAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    const sessionId = await insertTestSession(database, { status: 'in_progress', startedAt });
    const store = createHistoryStore(database);
    store.setState({ openSessionId: isOpen ? sessionId : null });

    await store.getState().recoverSessions();

    expect(await getSession(database, sessionId)).toMatchObject({ status });
  },
);

it('reloads the queries even when recovery fails', async () => {
  const database = await openTestDatabase();
  const store = createHistoryStore(database);
  await database.close();

  await store.getState().recoverSessions();

  expect(store.getState().revision).toBe(1);
});
