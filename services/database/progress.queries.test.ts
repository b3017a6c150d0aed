import { getScenarioLines } from '@/domain/catalog/catalog';
import { RECENT_ATTEMPT_COUNT } from '@/domain/progress/weak-words';
import { createSpokenTurn, getTimestampDaysAgo, NOW } from '@/test/database/factories';
import { insertTestSession, openTestDatabase } from '@/test/database/test-database';

import type { Database } from './database.types';
import { loadProgress } from './progress.queries';

const LINE = getScenarioLines('cafe_order').find(({ text }) => text === 'Je voudrais un café.')!;

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function createAttempt(recognizedText: string) {
  return { lineId: LINE.id, ...createSpokenTurn(LINE.text, recognizedText) };
}

async function loadTodayScore() {
  return (await loadProgress(database, NOW)).dailyScores.at(-1);
}

describe('loadProgress', () => {
  it.each([
    ['completed', true],
    ['abandoned', false],
  ] as const)(
    'with one old %s session sets hasCompletedSession to %s',
    async (status, hasCompletedSession) => {
      await insertTestSession(database, { status, startedAt: getTimestampDaysAgo(400) });

      expect(await loadProgress(database, NOW)).toMatchObject({ hasCompletedSession });
    },
  );

  it('averages all scored sessions of a day with equal weight', async () => {
    await insertTestSession(database, { attempts: [{ score: 90 }, { score: 90 }] });
    await insertTestSession(database, { sessionType: 'retry', attempts: [{ score: 80 }] });
    await insertTestSession(database, { status: 'abandoned', attempts: [{ score: 40 }] });
    await insertTestSession(database);

    expect(await loadTodayScore()).toMatchObject({ averageScore: 70 });
  });

  it('marks an unscored day as practised', async () => {
    await insertTestSession(database);

    expect(await loadTodayScore()).toMatchObject({ averageScore: null, hasPractice: true });
  });

  it('does not count a session without attempts as practice', async () => {
    await insertTestSession(database, { status: 'in_progress', attempts: [] });

    expect(await loadTodayScore()).toMatchObject({ hasPractice: false });
  });

  it('sums the minutes of every session since the first Monday of the chart', async () => {
    await insertTestSession(database, { localDate: '2026-11-29' });
    await insertTestSession(database, { localDate: '2026-11-30' });
    await insertTestSession(database, { sessionType: 'retry' });
    await insertTestSession(database, { status: 'abandoned' });

    const { weeklyMinutes } = await loadProgress(database, NOW);

    expect(weeklyMinutes.map((week) => week.minutes)).toEqual([1, 0, 0, 0, 0, 2]);
  });

  it('links a weak word to a catalogue line', async () => {
    await insertTestSession(database, { attempts: [createAttempt('je voudrais café')] });

    expect(await loadProgress(database, NOW)).toMatchObject({
      weakWords: [{ wordKey: 'un', scenarioId: 'cafe_order', lineId: LINE.id }],
    });
  });

  it.each([
    [
      'was later said well',
      [createAttempt('je voudrais café'), createAttempt('je voudrais un café')],
    ],
    ['was missed in a turn without speech', [createAttempt('')]],
    ['belongs to a removed line', [{ ...createAttempt('je voudrais café'), lineId: 'removed' }]],
  ])('omits a word that %s', async (_, attempts) => {
    await insertTestSession(database, { attempts });

    expect(await loadProgress(database, NOW)).toMatchObject({ weakWords: [] });
  });

  it('omits a word that was missed before the recent attempts', async () => {
    const recentAttempts = Array.from({ length: RECENT_ATTEMPT_COUNT }, () =>
      createSpokenTurn('Merci.', 'merci'),
    );
    await insertTestSession(database, {
      attempts: [createAttempt('je voudrais café'), ...recentAttempts],
    });

    expect(await loadProgress(database, NOW)).toMatchObject({ weakWords: [] });
  });
});
