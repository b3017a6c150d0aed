import { scoreDisplayWords } from '@/domain/scoring';
import type { ScoredWord } from '@/domain/scoring/scoring.types';

import type { LineAttempt, Session } from './session.types';

export interface AttemptDetail extends LineAttempt {
  /** The line's display words with their statuses; null when unscored. */
  scoredWords: ScoredWord[] | null;
}

export interface SessionDetail {
  session: Session;
  /** Sorted by `lineOrder`, then by `attemptNo`. */
  attempts: AttemptDetail[];
}

export function addScoredWords(attempt: LineAttempt): AttemptDetail {
  const { lineText, score, wordScores } = attempt;
  return {
    ...attempt,
    scoredWords: score === null ? null : scoreDisplayWords(lineText, wordScores),
  };
}
