import type { Line } from '@/domain/catalog/catalog.types';
import { toWordKey } from '@/domain/scoring';

import type { WordTrackSource } from './content.types';
import { parseDisplayWords } from './liaison-marks';
import { respellIsolatedWord } from './respellings';

type AuthoredLine = Pick<Line, 'speaker' | 'text'>;

/** Returns the distinct word keys of the user lines, in order of first use. */
export function listWordKeys(lines: AuthoredLine[]): string[] {
  const wordKeys = lines
    .filter((line) => line.speaker === 'user')
    .flatMap((line) => parseDisplayWords(line.text))
    .map((word) => toWordKey(word.text));
  return [...new Set(wordKeys)];
}

export function createWordTrackSource(
  lines: AuthoredLine[],
  spokenWords: Record<string, string>,
): WordTrackSource {
  return Object.fromEntries(
    listWordKeys(lines).map((key) => [key, spokenWords[key] ?? respellIsolatedWord(key)]),
  );
}
