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
  const scenarioId = upNext.scenario.id;
  if (upNext.kind !== 'resume') return { scenarioId, options: pickPracticeOptions(settings) };

  const { options, sessionId, activeMs, nextLineOrder } = upNext;
  return { scenarioId, options, resume: { sessionId, activeMs, nextLineOrder } };
}

export function planRetry(
  scenarioId: string,
  lineIds: string[],
  { mode, delaySec, speed }: PracticeOptions,
): PracticePlan {
  return { scenarioId, lineIds, options: { mode, delaySec, speed, advance: 'manual' } };
}
