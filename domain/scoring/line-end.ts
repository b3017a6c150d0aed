import { classifyPhrase } from './classification';
import { createPhrase } from './phrase';
import { scoreLine } from './score-line';
import type { HeardWord, WordScore } from './scoring.types';

/**
 * Whether a partial transcript has reached the last token of `expectedText`. A false positive cuts
 * the learner off and a false negative only delays the result, so doubtful cases are false.
 */
export function hasReachedLineEnd(expectedText: string, heardWords: HeardWord[]): boolean {
  const { wordScores } = scoreLine(expectedText, heardWords);
  const [lastScore, ...earlierScores] = [...wordScores].reverse();
  if (!lastScore || lastScore.status === 'missed') return false;
  return !hasExcessOmissions(earlierScores) && !mayBeEarlierOccurrence(lastScore, earlierScores);
}

/** Whether any ending of the line has more omitted than heard tokens. `earlierScores` runs backwards. */
function hasExcessOmissions(earlierScores: WordScore[]): boolean {
  let heardCount = 1;
  let omittedCount = 0;
  for (const { heard } of earlierScores) {
    if (heard === null) omittedCount += 1;
    else heardCount += 1;
    if (omittedCount > heardCount) return true;
  }
  return false;
}

/**
 * A last token that also occurs earlier counts only when every earlier occurrence and the token
 * just before it are matched too. `earlierScores` runs backwards.
 */
function mayBeEarlierOccurrence(lastScore: WordScore, earlierScores: WordScore[]): boolean {
  const occurrences = earlierScores.filter(({ expected }) =>
    isConfusable(expected, lastScore.expected),
  );
  if (occurrences.length === 0) return false;
  return [earlierScores[0], ...occurrences].some((score) => score?.status === 'missed');
}

function isConfusable(heardToken: string, expectedToken: string): boolean {
  return classifyPhrase(createPhrase(expectedToken), createPhrase(heardToken), null) !== 'missed';
}
