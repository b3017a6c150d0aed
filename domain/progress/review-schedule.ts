import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { toLocalDate } from '@/domain/session/local-date';

import { PASS_SCORE } from './pass-score';
import type { CompletionDay } from './progress.types';

const MAX_INTERVAL_DAYS = 30;
export const REVIEW_INTERVALS_DAYS = [1, 3, 7, 14, MAX_INTERVAL_DAYS];

/**
 * Returns the day on which a scenario is due, or null if it was never completed.
 * `completionDays` are that scenario's, newest first.
 */
export function calculateDueDate(completionDays: CompletionDay[]): string | null {
  const [latestDay] = completionDays;
  if (!latestDay) return null;

  const resetIndex = completionDays.findIndex(
    ({ lowestScore }) => lowestScore !== null && lowestScore < PASS_SCORE,
  );
  // Each completion day after the latest reset, or else after the first day, advances one interval.
  const intervalIndex = resetIndex === -1 ? completionDays.length - 1 : resetIndex;
  const intervalDays = REVIEW_INTERVALS_DAYS[intervalIndex] ?? MAX_INTERVAL_DAYS;
  return toLocalDate(addDays(parseISO(latestDay.localDate), intervalDays));
}
