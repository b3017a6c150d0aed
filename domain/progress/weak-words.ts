import type { Line } from '@/domain/catalog/catalog.types';
import { scoreDisplayWords, toWordKey, trimPunctuation } from '@/domain/scoring';
import type { ScoredWord } from '@/domain/scoring/scoring.types';
import type { NewAttempt } from '@/domain/session/session.types';

import type { RecentWeakWord, WeakWord } from './progress.types';

/** The number of attempts that count as recent: about 25 sessions. */
export const RECENT_ATTEMPT_COUNT = 200;

const MAX_WORD_COUNT = 5;

interface WordOccurrence extends ScoredWord {
  wordKey: string;
  lineId: string;
}

function listOccurrences({ lineId, lineText, wordScores }: NewAttempt): WordOccurrence[] {
  return scoreDisplayWords(lineText, wordScores).map(({ text, status, heard }) => ({
    wordKey: toWordKey(text),
    text: trimPunctuation(text),
    status,
    heard,
    lineId,
  }));
}

function isMistake(occurrence: WordOccurrence): occurrence is WeakWord {
  return occurrence.status !== 'good';
}

/**
 * Returns one entry per word, sorted by missed count, then by weak count. A word is represented by
 * its first missed entry in `mistakes`, or else by its first entry.
 */
function rankMistakes<Word extends WeakWord>(mistakes: Word[]): Word[] {
  const countsByWordKey = new Map<string, { word: Word; missed: number; weak: number }>();
  for (const word of mistakes) {
    const counts = countsByWordKey.get(word.wordKey) ?? { word, missed: 0, weak: 0 };
    if (word.status === 'missed' && counts.missed === 0) counts.word = word;
    counts[word.status] += 1;
    countsByWordKey.set(word.wordKey, counts);
  }
  return [...countsByWordKey.values()]
    .sort((left, right) => right.missed - left.missed || right.weak - left.weak)
    .slice(0, MAX_WORD_COUNT)
    .map((counts) => counts.word);
}

/** Returns the weakest words of one session. `attempts` has one entry per line. */
export function findWeakestWords(attempts: NewAttempt[]): WeakWord[] {
  return rankMistakes(attempts.flatMap(listOccurrences).filter(isMistake));
}

/** Returns each word's mistakes since the latest attempt in which it was good. */
function listUncorrectedMistakes(attemptsNewestFirst: NewAttempt[]): WeakWord[] {
  const correctedWordKeys = new Set<string>();
  const mistakes: WeakWord[] = [];
  for (const attempt of attemptsNewestFirst) {
    const occurrences = listOccurrences(attempt);
    mistakes.push(
      ...occurrences.filter(isMistake).filter(({ wordKey }) => !correctedWordKeys.has(wordKey)),
    );
    for (const { wordKey, status } of occurrences) {
      if (status === 'good') correctedWordKeys.add(wordKey);
    }
  }
  return mistakes;
}

function canPractiseWord(line: Line, wordKey: string): boolean {
  return (
    line.speaker === 'user' && line.displayWords.some(({ text }) => toWordKey(text) === wordKey)
  );
}

/** Returns the words most often missed since they were last good, among lines that still exist. */
export function findRecentWeakWords(
  attemptsNewestFirst: NewAttempt[],
  findLine: (lineId: string) => Line | undefined,
): RecentWeakWord[] {
  const mistakes = listUncorrectedMistakes(attemptsNewestFirst).flatMap((word) => {
    const line = findLine(word.lineId);
    if (!line || !canPractiseWord(line, word.wordKey)) return [];
    return [{ ...word, scenarioId: line.scenarioId }];
  });
  return rankMistakes(mistakes);
}
