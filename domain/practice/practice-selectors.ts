import type { Line } from '@/domain/catalog/catalog.types';

import type { AttemptResult, PracticeState, TurnResult } from './practice.types';

export function getCurrentLine({ lines, lineIndex }: PracticeState): Line {
  const line = lines[lineIndex];
  if (!line) throw new Error(`Line not found: lineIndex=${lineIndex}, lineCount=${lines.length}`);
  return line;
}

export function isLastLine({ lines, lineIndex }: PracticeState): boolean {
  return lineIndex === lines.length - 1;
}

export function hasEnded({ phase }: PracticeState): boolean {
  return phase === 'completed' || phase === 'abandoned';
}

/** Whether the session moves on without the learner's input. */
export function isRunning(state: PracticeState): boolean {
  return state.phase !== 'waiting' && state.phase !== 'paused' && !hasEnded(state);
}

export function isVoicePlaying({ phase }: PracticeState): boolean {
  return phase === 'playback' || phase === 'speakAlong';
}

export function isInResponseWindow({ phase }: PracticeState): boolean {
  return phase === 'countdown' || phase === 'extension' || phase === 'finalizing';
}

export function isAttempt(result: TurnResult | null): result is AttemptResult {
  return result?.kind === 'scored' || result?.kind === 'unscored';
}

export function isSilent(result: TurnResult): boolean {
  return result.kind === 'scored' && result.heardWords.length === 0;
}

/** Whether the microphone was open for a score and no word arrived. */
function hasCapturedNoWords(state: PracticeState, result: AttemptResult): boolean {
  if (result.kind === 'scored') return isSilent(result);
  const hasFailedAfterOpening = state.captureProblem === null && result.problem !== null;
  return hasFailedAfterOpening && state.partialWords.length === 0;
}

/** A turn that Next ended before any word was heard is discarded rather than scored 0. */
export function shouldStore(state: PracticeState, result: TurnResult): result is AttemptResult {
  return isAttempt(result) && !(state.isAdvanceRequested && hasCapturedNoWords(state, result));
}
