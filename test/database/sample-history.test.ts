import { insertSampleHistory } from '@/dev/sample-history/insert-history';
import type { SampleHistoryKind } from '@/dev/sample-history/plans';
import { loadHistoryPage } from '@/services/database/history.queries';
import { loadProgress } from '@/services/database/progress.queries';
import { loadScenarioOverview } from '@/services/database/scenario-overview.queries';

import { NOW } from './factories';
import { openTestDatabase } from './test-database';

async function openSampleDatabase(kind: SampleHistoryKind, now = NOW) {
  const database = await openTestDatabase();
  await insertSampleHistory(database, kind, now);
  return database;
}

async function loadSampleProgress(kind: SampleHistoryKind) {
  return loadProgress(await openSampleDatabase(kind), NOW);
}

describe('insertSampleHistory', () => {
  it.each([
    ['oneDay', 1],
    ['gaps', 8],
    ['month', 30],
    ['unscored', 6],
  ] as const)('gives %s practice on %i of the charted days', async (kind, dayCount) => {
    const { dailyScores } = await loadSampleProgress(kind);

    expect(dailyScores.filter((day) => day.hasPractice)).toHaveLength(dayCount);
  });

  it('gives unscored no score', async () => {
    const { dailyScores } = await loadSampleProgress('unscored');

    expect(dailyScores.filter((day) => day.averageScore !== null)).toEqual([]);
  });

  it('gives resumable a session of each status', async () => {
    const { sessions } = await loadHistoryPage(await openSampleDatabase('resumable'), null);

    expect(new Set(sessions.map(({ status }) => status))).toEqual(
      new Set(['in_progress', 'completed', 'abandoned']),
    );
  });

  it.each(['00:01', '12:00', '23:59'])(
    'gives resumable a session to resume at %s',
    async (time) => {
      const now = new Date(`2027-01-09T${time}`);

      const { upNext } = await loadScenarioOverview(
        await openSampleDatabase('resumable', now),
        now,
      );

      expect(upNext?.kind).toBe('resume');
    },
  );

  it('is deterministic', async () => {
    expect(await loadSampleProgress('gaps')).toEqual(await loadSampleProgress('gaps'));
  });
});
