import {
  getCountdownMs,
  getExtensionLimitMs,
  getPlaybackMs,
  SILENCE_TIMEOUT_MS,
} from '@/domain/practice/turn-timing';
import { hasReachedLineEnd } from '@/domain/scoring';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import { waitForTimeout } from '@/utils/wait-for-timeout';

import type { Turn } from './turn';

/** Runs the countdown, then extends it so that the learner is not cut off mid-sentence. */
export async function waitForResponse(turn: Turn, isCapturing: boolean): Promise<void> {
  turn.dispatch({ type: 'windowOpened' });
  await waitForTimeout(getCountdownMs(turn.options), turn.windowSignal);
  if (turn.windowSignal.aborted) return;
  await (isCapturing ? waitForLineEnd(turn) : waitForPlaybackTime(turn));
}

/** Waits for the line's last word, for silence or for the extension limit. */
async function waitForLineEnd(turn: Turn): Promise<void> {
  const { services, line, options, windowSignal } = turn;
  let previousWords = turn.getPartialWords();
  if (hasReachedLineEnd(line.text, previousWords)) return;

  const extensionController = new AbortController();
  const endExtension = (): void => extensionController.abort();
  windowSignal.addEventListener('abort', endExtension);
  let silenceTimer = setTimeout(endExtension, SILENCE_TIMEOUT_MS);
  const unsubscribe = services.recognizer.onPartial((words) => {
    if (hasNewWord(previousWords, words)) {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(endExtension, SILENCE_TIMEOUT_MS);
    }
    previousWords = words;
    if (hasReachedLineEnd(line.text, words)) endExtension();
  });

  turn.dispatch({ type: 'windowExtended' });
  await waitForTimeout(getExtensionLimitMs(line, options), extensionController.signal);
  unsubscribe();
  clearTimeout(silenceTimer);
  windowSignal.removeEventListener('abort', endExtension);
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
