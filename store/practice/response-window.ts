import {
  getCountdownMs,
  getExtensionLimitMs,
  getPlaybackMs,
  SILENCE_TIMEOUT_MS,
} from '@/domain/practice/turn-timing';
import { hasReachedLineEnd } from '@/domain/scoring';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import { waitForTimeout } from '@/utils/waitForTimeout';

import type { Turn } from './turn';

const POLL_INTERVAL_MS = 100;

/** Runs the countdown, then extends it so that the learner is not cut off mid-sentence. */
export async function waitForResponse(turn: Turn, isCapturing: boolean): Promise<void> {
  turn.dispatch({ type: 'windowOpened' });
  await waitForTimeout(getCountdownMs(turn.options), turn.windowSignal);
  if (turn.windowSignal.aborted) return;
  await (isCapturing ? waitForLineEnd(turn) : waitForPlaybackTime(turn));
}

/** Waits for the line's last word, for silence or for the extension limit. */
async function waitForLineEnd(turn: Turn): Promise<void> {
  const { line, options, windowSignal, getPartialWords, dispatch } = turn;
  const isLineFinished = (): boolean => hasReachedLineEnd(line.text, getPartialWords());
  if (isLineFinished()) return;
  dispatch({ type: 'windowExtended' });

  let remainingMs = getExtensionLimitMs(line, options);
  let silentMs = 0;
  while (remainingMs > 0 && silentMs < SILENCE_TIMEOUT_MS) {
    const previousWords = getPartialWords();
    await waitForTimeout(Math.min(POLL_INTERVAL_MS, remainingMs), windowSignal);
    if (windowSignal.aborted || isLineFinished()) return;
    remainingMs -= POLL_INTERVAL_MS;
    silentMs = hasNewWord(previousWords, getPartialWords()) ? 0 : silentMs + POLL_INTERVAL_MS;
  }
}

function hasNewWord(previousWords: HeardWord[], words: HeardWord[]): boolean {
  return words.length > previousWords.length || words.at(-1)?.w !== previousWords.at(-1)?.w;
}

/** Without capture, the learner gets at least as long as the model voice took. */
async function waitForPlaybackTime({ line, options, windowSignal, dispatch }: Turn): Promise<void> {
  const remainingMs = getPlaybackMs(line, options) - getCountdownMs(options);
  if (remainingMs <= 0) return;
  dispatch({ type: 'windowExtended' });
  await waitForTimeout(remainingMs, windowSignal);
}
