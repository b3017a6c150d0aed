import type { Level } from '@/domain/catalog/catalog.types';

export const SAMPLE_HISTORY_KINDS = [
  'oneDay',
  'gaps',
  'month',
  'unscored',
  'resumable',
  'years',
] as const;
export type SampleHistoryKind = (typeof SAMPLE_HISTORY_KINDS)[number];

export interface HistoryPlan {
  /** Each session's age in days, oldest first. A day's first session is always completed. */
  sessionAges: number[];
  /** The probability, 0–1, that a session has feedback on. */
  scoredRate: number;
  /** Older sessions are unscored, which keeps a long history small enough for a browser. */
  maxScoredAge?: number;
  levels: Level[];
  /** Whether the last session is still in progress. */
  isResumable?: boolean;
}

/** Returns the ages of `sessionCount` sessions spread evenly over `dayCount` days. */
export function spreadSessions(sessionCount: number, dayCount: number): number[] {
  return Array.from({ length: sessionCount }, (_, index) =>
    Math.floor((index * dayCount) / sessionCount),
  ).reverse();
}

export const HISTORY_PLANS: Record<SampleHistoryKind, HistoryPlan> = {
  oneDay: { sessionAges: [0], scoredRate: 1, levels: ['A2'] },
  gaps: {
    sessionAges: [27, 26, 26, 19, 18, 18, 12, 5, 5, 4, 1, 1],
    scoredRate: 0.8,
    levels: ['A2', 'B1'],
  },
  month: { sessionAges: spreadSessions(90, 38), scoredRate: 0.95, levels: ['A2', 'B1'] },
  unscored: { sessionAges: spreadSessions(14, 6), scoredRate: 0, levels: ['A2'] },
  resumable: {
    sessionAges: spreadSessions(12, 4),
    scoredRate: 1,
    levels: ['A2'],
    isResumable: true,
  },
  years: {
    sessionAges: spreadSessions(10_000, 3_000),
    scoredRate: 0.9,
    maxScoredAge: 90,
    levels: ['A2', 'B1', 'B2', 'C1'],
  },
};
