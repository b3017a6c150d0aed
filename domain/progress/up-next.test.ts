import { addMinutes } from 'date-fns/addMinutes';

import type { Category, Level, Scenario } from '@/domain/catalog/catalog.types';
import { getLocalDateDaysAgo, NOW } from '@/test/database/factories';

import type { InterruptedSession } from './progress.types';
import { chooseUpNext, type LearnerState } from './up-next';

function createScenario(id: string, category: Category, level: Level): Scenario {
  const wordTrack = { audioFile: '', audioByteCount: 0, audioMd5: '', ranges: {} };
  return {
    id,
    category,
    level,
    title: id,
    lineCount: 10,
    version: 1,
    icon: '',
    narratorRole: '',
    situation: '',
    wordTrack,
  };
}

const SCENARIOS = [
  createScenario('workA2', 'workplace', 'A2'),
  createScenario('workB1', 'workplace', 'B1'),
  createScenario('workB2', 'workplace', 'B2'),
  createScenario('travelB1', 'travel', 'B1'),
  createScenario('travelB2', 'travel', 'B2'),
];

const STATS = { bestScore: null, lastPractisedDate: getLocalDateDaysAgo(0) };

const INTERRUPTED_SESSION: InterruptedSession = {
  sessionId: 'session-1',
  scenarioId: 'workB2',
  startedAt: NOW.toISOString(),
  activeMs: 30_000,
  lastLineOrder: 4,
  mode: 'delayed',
  speed: 1,
  delaySec: 3,
  advance: 'auto',
};

/** `completionAges` maps scenario ids to days since their only completion, newest first. */
function createState(
  completionAges: Record<string, number>,
  overrides: Partial<LearnerState> = {},
): LearnerState {
  const entries = Object.entries(completionAges);
  return {
    statsByScenarioId: Object.fromEntries(entries.map(([scenarioId]) => [scenarioId, STATS])),
    completionDays: entries.map(([scenarioId, age]) => ({
      scenarioId,
      localDate: getLocalDateDaysAgo(age),
      lowestScore: null,
    })),
    interruptedSession: null,
    damagedScenarioIds: [],
    ...overrides,
  };
}

function formatUpNext(state: LearnerState, now = NOW) {
  const upNext = chooseUpNext(SCENARIOS, state, now);
  return upNext && `${upNext.kind} ${upNext.scenario.id}`;
}

describe('chooseUpNext', () => {
  it('prefers a resume to an overdue review', () => {
    const state = createState({ workA2: 9 }, { interruptedSession: INTERRUPTED_SESSION });

    expect(formatUpNext(state, addMinutes(NOW, 30))).toBe('resume workB2');
  });

  it('does not resume a session that started over 30 minutes ago', () => {
    const state = createState({}, { interruptedSession: INTERRUPTED_SESSION });

    expect(formatUpNext(state, addMinutes(NOW, 31))).toBe('new workA2');
  });

  it('resumes at the last line when that line was already attempted', () => {
    const state = createState(
      {},
      { interruptedSession: { ...INTERRUPTED_SESSION, lastLineOrder: 10 } },
    );

    expect(chooseUpNext(SCENARIOS, state, NOW)).toMatchObject({ nextLineOrder: 10 });
  });

  it.each([
    ['starts a new learner at the easiest level', {}, 'new workA2'],
    ['prefers a review due today to a new scenario', { workA2: 1 }, 'review workA2'],
    ['chooses the most overdue review', { workA2: 2, travelB1: 6 }, 'review travelB1'],
    ['stays at the level of the last completion', { workB1: 0 }, 'new travelB1'],
    ['moves up when that level is exhausted', { workB1: 0, travelB1: 0 }, 'new workB2'],
    ['prefers the category of the last completion', { travelB1: 0, workB1: 0 }, 'new travelB2'],
    [
      'offers a review early when nothing is new',
      { workA2: 0, workB1: 0, workB2: 0, travelB1: 0, travelB2: 0 },
      'review workA2',
    ],
  ])('%s', (_, completionAges, expected) => {
    expect(formatUpNext(createState(completionAges))).toBe(expected);
  });

  it('prefers an unpractised scenario to an unfinished one', () => {
    expect(formatUpNext(createState({}, { statsByScenarioId: { workA2: STATS } }))).toBe(
      'new workB1',
    );
  });

  it('offers an unfinished scenario when every scenario was practised', () => {
    const statsByScenarioId = Object.fromEntries(SCENARIOS.map(({ id }) => [id, STATS]));

    expect(formatUpNext(createState({ workA2: 0 }, { statsByScenarioId }))).toBe('new workB1');
  });

  it('skips damaged scenarios', () => {
    const state = createState({ workA2: 5 }, { damagedScenarioIds: ['workA2', 'workB1'] });

    expect(formatUpNext(state)).toBe('new travelB1');
  });

  it('returns null when every scenario is damaged', () => {
    const state = createState({}, { damagedScenarioIds: SCENARIOS.map(({ id }) => id) });

    expect(formatUpNext(state)).toBeNull();
  });
});
