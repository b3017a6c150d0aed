import { PASS_SCORE } from '@/domain/progress/pass-score';
import type { Streak, WeakWord } from '@/domain/progress/progress.types';
import { findWeakestWords } from '@/domain/progress/weak-words';

import type { LineAttempt, Session } from './session.types';

/** `new_best` and `not_best` count for the best score; the others say why a session does not. */
type BestScoreOutcome = 'new_best' | 'not_best' | 'unscored' | 'retry' | 'partly_scored';

export interface SessionSummary {
  /** `activeMs` is the duration and `avgScore` the average. */
  session: Session;
  attemptedLineCount: number;
  /** The number of user lines that the session offered. */
  totalLineCount: number;
  bestScoreOutcome: BestScoreOutcome;
  /** The scenario's best score among its other sessions. */
  previousBestScore: number | null;
  streak: Streak;
  weakestWords: WeakWord[];
  /** The lines whose last score is below `PASS_SCORE`, in dialogue order. */
  weakLineIds: string[];
  isDelayedThroughout: boolean;
}

interface SummaryInput extends Pick<SessionSummary, 'session' | 'previousBestScore' | 'streak'> {
  /** Sorted by `lineOrder`, then by `attemptNo`. */
  attempts: LineAttempt[];
}

type ScoredAttempt = LineAttempt & { score: number };

function getLastScoredAttempts(attempts: LineAttempt[]): ScoredAttempt[] {
  const attemptsByLineId = new Map<string, ScoredAttempt>();
  for (const attempt of attempts) {
    const { lineId, score } = attempt;
    if (score !== null) attemptsByLineId.set(lineId, { ...attempt, score });
  }
  return [...attemptsByLineId.values()];
}

function getBestScoreOutcome(session: Session, previousBestScore: number | null): BestScoreOutcome {
  if (session.avgScore === null) return 'unscored';
  if (session.sessionType === 'retry') return 'retry';
  if (!session.isFullyScored) return 'partly_scored';
  if (previousBestScore === null || session.avgScore > previousBestScore) return 'new_best';
  return 'not_best';
}

export function summarizeSession({
  session,
  attempts,
  previousBestScore,
  streak,
}: SummaryInput): SessionSummary {
  const lastScoredAttempts = getLastScoredAttempts(attempts);
  const attemptedLineCount = new Set(attempts.map((attempt) => attempt.lineId)).size;
  return {
    session,
    attemptedLineCount,
    // A line can become unplayable after it was attempted.
    totalLineCount: Math.max(attemptedLineCount, session.playableLineCount ?? 0),
    bestScoreOutcome: getBestScoreOutcome(session, previousBestScore),
    previousBestScore,
    streak,
    weakestWords: findWeakestWords(lastScoredAttempts),
    weakLineIds: lastScoredAttempts
      .filter((attempt) => attempt.score < PASS_SCORE)
      .map((attempt) => attempt.lineId),
    isDelayedThroughout: attempts.every((attempt) => attempt.mode === 'delayed'),
  };
}
