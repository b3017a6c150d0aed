import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { LEVELS, type Scenario } from '@/domain/catalog/catalog.types';
import { getResumeCutoff } from '@/domain/session/resume-cutoff';

import type {
  CompletionDay,
  InterruptedSession,
  NewScenarioOffer,
  ResumeOffer,
  ReviewOffer,
  ScenarioStats,
  UpNext,
} from './progress.types';
import { calculateDueDate } from './review-schedule';

export interface LearnerState {
  statsByScenarioId: Record<string, ScenarioStats>;
  /** Newest first. */
  completionDays: CompletionDay[];
  interruptedSession: InterruptedSession | null;
  damagedScenarioIds: string[];
}

function findResumeOffer(
  scenarios: readonly Scenario[],
  session: InterruptedSession | null,
  now: Date,
): ResumeOffer | null {
  if (!session || session.startedAt < getResumeCutoff(now)) return null;
  const scenario = scenarios.find(({ id }) => id === session.scenarioId);
  if (!scenario) return null;

  const { sessionId, activeMs, lastLineOrder, mode, speed, delaySec, advance } = session;
  return {
    kind: 'resume',
    scenario,
    sessionId,
    activeMs,
    // A session interrupted after its last line repeats that line, so that it can be completed.
    nextLineOrder: Math.min(lastLineOrder + 1, scenario.lineCount),
    options: { mode, speed, delaySec, advance },
  };
}

function findEarliestReview(
  scenarios: Scenario[],
  completionDays: CompletionDay[],
  now: Date,
): ReviewOffer | null {
  const reviews = scenarios.flatMap((scenario): ReviewOffer[] => {
    const dueDate = calculateDueDate(
      completionDays.filter((day) => day.scenarioId === scenario.id),
    );
    if (dueDate === null) return [];
    const overdueDayCount = differenceInCalendarDays(now, parseISO(dueDate));
    return [{ kind: 'review', scenario, overdueDayCount }];
  });
  return reviews.sort((left, right) => right.overdueDayCount - left.overdueDayCount)[0] ?? null;
}

/** Returns the scenarios that were never practised or, if none remains, never completed. */
function filterNewScenarios(scenarios: Scenario[], state: LearnerState): Scenario[] {
  const unpractisedScenarios = scenarios.filter(({ id }) => !state.statsByScenarioId[id]);
  if (unpractisedScenarios.length > 0) return unpractisedScenarios;
  return scenarios.filter(({ id }) => !state.completionDays.some((day) => day.scenarioId === id));
}

function getLevelIndex(scenario: Scenario): number {
  return LEVELS.indexOf(scenario.level);
}

/** Prefers the level nearest to `lastCompleted`, then the harder level, then the same category. */
function findNearestScenario(
  scenarios: Scenario[],
  lastCompleted: Scenario | undefined,
): NewScenarioOffer | null {
  const learnerLevelIndex = lastCompleted ? getLevelIndex(lastCompleted) : 0;
  const getLevelDistance = (scenario: Scenario): number =>
    Math.abs(getLevelIndex(scenario) - learnerLevelIndex);
  const getCategoryDistance = (scenario: Scenario): number =>
    scenario.category === lastCompleted?.category ? 0 : 1;

  const [scenario] = [...scenarios].sort(
    (left, right) =>
      getLevelDistance(left) - getLevelDistance(right) ||
      getLevelIndex(right) - getLevelIndex(left) ||
      getCategoryDistance(left) - getCategoryDistance(right),
  );
  return scenario ? { kind: 'new', scenario } : null;
}

/** Offers, in order: a resume, the most overdue review, a new scenario, the next review due. */
export function chooseUpNext(
  scenarios: readonly Scenario[],
  state: LearnerState,
  now: Date,
): UpNext | null {
  const resume = findResumeOffer(scenarios, state.interruptedSession, now);
  if (resume) return resume;

  const intactScenarios = scenarios.filter(({ id }) => !state.damagedScenarioIds.includes(id));
  const review = findEarliestReview(intactScenarios, state.completionDays, now);
  if (review && review.overdueDayCount >= 0) return review;

  const lastCompleted = scenarios.find(({ id }) => id === state.completionDays[0]?.scenarioId);
  return findNearestScenario(filterNewScenarios(intactScenarios, state), lastCompleted) ?? review;
}
