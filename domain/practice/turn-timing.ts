import type { Line } from '@/domain/catalog/catalog.types';
import type { PracticeOptions } from '@/domain/settings/settings';

import type { TurnResult } from './practice.types';

/** In simultaneous mode, capture ends this long after the audio. */
export const CAPTURE_TAIL_MS = 500;

/** The extension ends when no new word arrives for this long. */
export const SILENCE_TIMEOUT_MS = 1500;

const MIN_EXTENSION_LIMIT_MS = 3000;

/** The time from the end of a turn to the start of the next, in auto-advance or a loop. */
export const GAP_MS: Record<TurnResult['kind'], number> = {
  narrated: 500,
  scored: 1000,
  unscored: 1000,
  skipped: 2500,
};

export function getPlaybackMs(line: Line, { speed }: PracticeOptions): number {
  return line.durationMs / speed;
}

export function getCountdownMs({ delaySec }: PracticeOptions): number {
  return delaySec * 1000;
}

/** Returns the longest time for which a capture continues after the countdown. */
export function getExtensionLimitMs(line: Line, options: PracticeOptions): number {
  return Math.max(2 * getPlaybackMs(line, options), MIN_EXTENSION_LIMIT_MS);
}

function estimateTurnMs(line: Line, options: PracticeOptions): number {
  const playbackMs = getPlaybackMs(line, options);
  if (line.speaker === 'narrator') return playbackMs + GAP_MS.narrated;
  const responseMs =
    options.mode === 'delayed' ? Math.max(getCountdownMs(options), playbackMs) : CAPTURE_TAIL_MS;
  return playbackMs + responseMs + GAP_MS.unscored;
}

/** Returns the length of an auto-advancing session in whole minutes, at least 1. */
export function estimateSessionMinutes(lines: Line[], options: PracticeOptions): number {
  const totalMs = lines.reduce((sum, line) => sum + estimateTurnMs(line, options), 0);
  return Math.max(1, Math.round(totalMs / 60_000));
}
