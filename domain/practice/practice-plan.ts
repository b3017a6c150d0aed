import type { Line } from '@/domain/catalog/catalog.types';
import type { UpNext } from '@/domain/progress/progress.types';
import {
  pickPracticeOptions,
  type PracticeOptions,
  type Settings,
} from '@/domain/settings/settings';

/** What to practise. It is serializable, because it is the Practice route's parameters. */
export interface PracticePlan {
  scenarioId: string;
  options: PracticeOptions;
  /** Limits the session to these lines, which makes it a retry. */
  lineIds?: string[];
  /** Continues a stored session instead of creating one. */
  resume?: { sessionId: string; activeMs: number; nextLineOrder: number };
}

export function selectLines({ lineIds }: PracticePlan, scenarioLines: Line[]): Line[] {
  return lineIds ? scenarioLines.filter((line) => lineIds.includes(line.id)) : scenarioLines;
}

export function planUpNext(upNext: UpNext, settings: Settings): PracticePlan {
  const plan = { scenarioId: upNext.scenario.id, options: pickPracticeOptions(settings) };
  if (upNext.kind !== 'resume') return plan;

  const { sessionId, activeMs, nextLineOrder } = upNext;
  const options = { ...plan.options, ...upNext.options };
  return { ...plan, options, resume: { sessionId, activeMs, nextLineOrder } };
}

export function planRetry(scenarioId: string, lineIds: string[], settings: Settings): PracticePlan {
  return { scenarioId, lineIds, options: { ...pickPracticeOptions(settings), advance: 'manual' } };
}
