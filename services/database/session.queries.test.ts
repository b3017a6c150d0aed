import { addMinutes } from 'date-fns/addMinutes';

import { createNewSession, NOW } from '@/test/database/factories';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/database/sql-js-driver';
import { countRows, getSession, insertTestSession } from '@/test/database/test-database';

import { openDatabase } from './database';
import type { Database } from './database.types';
import { endSession, insertSession, recoverStaleSessions } from './session.queries';

const SESSION_ID = 'tested-session';
const IN_PROGRESS = { id: SESSION_ID, status: 'in_progress' } as const;
const COMPLETION = {
  sessionId: SESSION_ID,
  status: 'completed',
  endedAt: addMinutes(NOW, 2).toISOString(),
  activeMs: 90_000,
  playableUserLineIds: ['line-1', 'line-2'],
} as const;

let driver: SqlJsDriver;
let database: Database;

beforeEach(async () => {
  driver = createSqlJsDriver();
  database = await openDatabase(driver);
});

describe('insertSession', () => {
  it('stores the session as in progress', async () => {
    const session = createNewSession();

    await insertSession(database, session);

    expect(await getSession(database, session.id)).toEqual({
      ...session,
      status: 'in_progress',
      endedAt: null,
      avgScore: null,
      activeMs: 0,
      playableLineCount: null,
      isFullyScored: false,
    });
  });

  it('abandons another session in progress', async () => {
    await insertTestSession(database, IN_PROGRESS);

    await insertSession(database, createNewSession());

    expect(await getSession(database, SESSION_ID)).toMatchObject({ status: 'abandoned' });
  });

  it('deletes another session that has no attempt', async () => {
    await insertTestSession(database, { ...IN_PROGRESS, attempts: [] });

    await insertSession(database, createNewSession());

    expect(await getSession(database, SESSION_ID)).toBeNull();
  });

  it.each([{ speedAtStart: 1.6 }, { localDate: '09/01/2027' }])('rejects %j', async (overrides) => {
    await expect(insertSession(database, createNewSession(overrides))).rejects.toThrow('CHECK');
  });
});

describe('endSession', () => {
  it.each(['completed', 'abandoned'] as const)('stores the session as %s', async (status) => {
    await insertTestSession(database, IN_PROGRESS);

    const result = await endSession(database, { ...COMPLETION, status });

    expect(result).toBe('saved');
    expect(await getSession(database, SESSION_ID)).toMatchObject({
      status,
      endedAt: COMPLETION.endedAt,
      activeMs: 90_000,
      playableLineCount: 2,
    });
  });

  it('deletes a session without attempts', async () => {
    await insertTestSession(database, { ...IN_PROGRESS, attempts: [] });

    const result = await endSession(database, COMPLETION);

    expect(result).toBe('deleted');
    expect(await countRows(database, 'sessions')).toBe(0);
  });

  it('reports an absent session as deleted', async () => {
    expect(await endSession(database, COMPLETION)).toBe('deleted');
  });

  it('does not abandon a completed session', async () => {
    await insertTestSession(database, { id: SESSION_ID });

    await endSession(database, { ...COMPLETION, status: 'abandoned' });

    expect(await getSession(database, SESSION_ID)).toMatchObject({ status: 'completed' });
  });

  it.each([
    [true, 'every playable line is scored', [80, 0], {}],
    [false, 'a line is unscored', [80, null], {}],
    [false, 'a line was skipped', [80], {}],
    [false, 'the session is abandoned', [80, 80], { status: 'abandoned' as const }],
    [false, 'no line is playable', [80], { playableUserLineIds: [] }],
  ])('sets isFullyScored to %s when %s', async (isFullyScored, _, scores, overrides) => {
    await insertTestSession(database, {
      ...IN_PROGRESS,
      attempts: scores.map((score) => ({ score })),
    });

    await endSession(database, { ...COMPLETION, ...overrides });

    expect(await getSession(database, SESSION_ID)).toMatchObject({ isFullyScored });
  });
});

describe('recoverStaleSessions', () => {
  it.each([
    [30, 'in_progress'],
    [31, 'abandoned'],
  ])('leaves a session that started %i minutes ago as %s', async (minuteCount, status) => {
    await insertTestSession(database, IN_PROGRESS);

    await recoverStaleSessions(database, addMinutes(NOW, minuteCount), null);

    expect(await getSession(database, SESSION_ID)).toMatchObject({ status });
  });

  it('sets endedAt to the time of the last attempt', async () => {
    const createdAt = addMinutes(NOW, 3).toISOString();
    await insertTestSession(database, { ...IN_PROGRESS, attempts: [{}, { createdAt }] });

    await recoverStaleSessions(database, addMinutes(NOW, 31), null);

    expect(await getSession(database, SESSION_ID)).toMatchObject({ endedAt: createdAt });
  });

  it('deletes a session without attempts at any age', async () => {
    await insertTestSession(database, { ...IN_PROGRESS, attempts: [] });

    await recoverStaleSessions(database, NOW, null);

    expect(await countRows(database, 'sessions')).toBe(0);
  });

  it.each([
    ['with attempts', [{}]],
    ['without attempts', []],
  ])('ignores the open session %s', async (_, attempts) => {
    await insertTestSession(database, { ...IN_PROGRESS, attempts });

    await recoverStaleSessions(database, addMinutes(NOW, 31), SESSION_ID);

    expect(await getSession(database, SESSION_ID)).toMatchObject({ status: 'in_progress' });
  });

  it('ignores a completed session', async () => {
    await insertTestSession(database, { id: SESSION_ID });

    await recoverStaleSessions(database, addMinutes(NOW, 31), null);

    expect(await getSession(database, SESSION_ID)).toMatchObject({ status: 'completed' });
  });
});
