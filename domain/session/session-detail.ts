import { scoreDisplayWords } from '@/domain/scoring';
import type { ScoredWord } from '@/domain/scoring/scoring.types';

import type { LineAttempt, Session } from './session.types';

export interface AttemptDetail extends LineAttempt {
  /** The line's display words with their statuses; null when unscored. */
  scoredWords: ScoredWord[] | null;
}

export interface LineDetail {
  lineId: string;
  lineOrder: number;
  lineText: string;
  attempts: AttemptDetail[];
}

export interface SessionDetail {
  session: Session;
  lines: LineDetail[];
}

/** Preserves the order of `attempts`, both between lines and within a line. */
export function groupAttemptsByLine(attempts: LineAttempt[]): LineDetail[] {
  const linesById = new Map<string, LineDetail>();
  for (const attempt of attempts) {
    const { lineId, lineOrder, lineText, score, wordScores } = attempt;
    const line = linesById.get(lineId) ?? { lineId, lineOrder, lineText, attempts: [] };
    const scoredWords = score === null ? null : scoreDisplayWords(lineText, wordScores);
    line.attempts.push({ ...attempt, scoredWords });
    linesById.set(lineId, line);
  }
  return [...linesById.values()];
}
