import { getScenario, getScenarioLines } from '@/domain/catalog/catalog';
import { DEFAULT_SETTINGS, type PracticeOptions } from '@/domain/settings/settings';

import { planRetry, planUpNext, selectLines } from './practice-plan';

const SCENARIO = getScenario('cafe_order');
const LINES = getScenarioLines(SCENARIO.id);
const OPTIONS: PracticeOptions = { mode: 'delayed', delaySec: 2, speed: 0.8, advance: 'auto' };
const SETTINGS = { ...DEFAULT_SETTINGS, ...OPTIONS };
const FULL_PLAN = { scenarioId: SCENARIO.id, options: OPTIONS };

it('selects every line of a plan without lineIds', () => {
  expect(selectLines(FULL_PLAN, LINES)).toEqual(LINES);
});

it('selects lineIds in dialogue order', () => {
  const plan = { ...FULL_PLAN, lineIds: ['cafe_order_04', 'cafe_order_02'] };

  expect(selectLines(plan, LINES).map(({ order }) => order)).toEqual([2, 4]);
});

it('plans a new scenario with the default options', () => {
  expect(planUpNext({ kind: 'new', scenario: SCENARIO }, SETTINGS)).toEqual(FULL_PLAN);
});

it("plans a resume with the interrupted session's options", () => {
  const resume = { sessionId: 'session-1', activeMs: 9000, nextLineOrder: 5 };
  const options = { mode: 'simultaneous', delaySec: 1, speed: 1.2, advance: 'manual' } as const;

  const plan = planUpNext({ kind: 'resume', scenario: SCENARIO, options, ...resume }, SETTINGS);

  expect(plan).toEqual({ ...FULL_PLAN, resume, options });
});

it('plans a retry in manual mode', () => {
  const plan = planRetry(SCENARIO.id, ['cafe_order_02'], SETTINGS);

  expect(plan.options).toEqual({ ...OPTIONS, advance: 'manual' });
});
