import { toWordKey } from '@/domain/scoring';

import { findScenario } from './catalog';
import type { AudioAsset, Line, TimeRange } from './catalog.types';

/** Audio that plays on request. */
export interface Clip {
  id: string;
  /** A bundled asset or a file URI. */
  source: AudioAsset | string;
  range?: TimeRange;
  speed?: number;
}

export function createLineClip(line: Line, speed: number): Clip {
  return { id: line.id, source: line, speed };
}

/** Returns the word spoken alone, or null if no user line of the scenario contains it. */
export function findWordClip(scenarioId: string, wordText: string): Clip | null {
  const wordKey = toWordKey(wordText);
  const wordTrack = findScenario(scenarioId)?.wordTrack;
  const range = wordTrack?.ranges[wordKey];
  return wordTrack && range ? { id: `${scenarioId}/${wordKey}`, source: wordTrack, range } : null;
}
