import type { Line } from '@/domain/catalog/catalog.types';
import { clampOptions, type PracticeOptions } from '@/domain/settings/settings';

import {
  getCurrentLine,
  hasEnded,
  isAttempt,
  isInResponseWindow,
  isLastLine,
  isRunning,
  isSilent,
  shouldStore,
} from './practice-selectors';
import type { PracticeEvent, PracticeState, TurnResult } from './practice.types';
import { countSpokenWords } from './word-display';

const SILENT_TURN_LIMIT = 3;

/** Returns a paused state; `playRequested` starts the first turn. */
export function createPracticeState(
  lines: Line[],
  options: PracticeOptions,
  lineIndex: number,
): PracticeState {
  return {
    lines,
    lineIndex,
    phase: 'paused',
    turnId: 0,
    options: clampOptions(options),
    turnOptions: clampOptions(options),
    isLooping: false,
    isAdvanceRequested: false,
    spokenWordCount: 0,
    partialWords: [],
    result: null,
    attemptCount: 0,
    consecutiveSilentCount: 0,
    captureProblem: null,
    hasSaveFailed: false,
  };
}

export function reducePractice(state: PracticeState, event: PracticeEvent): PracticeState {
  if (hasEnded(state)) return state;

  switch (event.type) {
    case 'playRequested':
      return isRunning(state) ? state : createTurnState(state, state.lineIndex);
    case 'pauseRequested':
      return { ...state, phase: 'paused', isAdvanceRequested: false, partialWords: [] };
    case 'nextRequested':
      return hasResponseStarted(state)
        ? { ...state, isAdvanceRequested: true }
        : advanceLine(state);
    case 'previousRequested':
      return createTurnState(state, Math.max(0, state.lineIndex - 1));
    case 'exitRequested':
      return { ...state, phase: 'abandoned' };
    case 'loopToggled':
      return toggleLoop(state);
    case 'optionsChanged':
      return { ...state, options: clampOptions({ ...state.options, ...event.changes }) };
    case 'positionChanged':
      return updateSpokenWords(state, event.positionMs);
    case 'captureChecked':
      return { ...state, captureProblem: event.problem };
    case 'partialReceived':
      return acceptsPartials(state) ? { ...state, partialWords: event.words } : state;
    case 'windowOpened':
      return { ...state, phase: 'countdown' };
    case 'windowExtended':
      return { ...state, phase: 'extension' };
    case 'windowClosed':
      return { ...state, phase: 'finalizing' };
    case 'turnFinished':
      return finishTurn(state, event.result);
    case 'gapElapsed':
      return finishGap(state);
    case 'saveSettled':
      return { ...state, hasSaveFailed: event.hasFailed };
  }
}

function createTurnState(state: PracticeState, lineIndex: number): PracticeState {
  const isUserLine = state.lines[lineIndex]?.speaker === 'user';
  return {
    ...state,
    lineIndex,
    phase: isUserLine && state.options.mode === 'simultaneous' ? 'speakAlong' : 'playback',
    turnId: state.turnId + 1,
    turnOptions: state.options,
    isAdvanceRequested: false,
    spokenWordCount: 0,
    partialWords: [],
    result: null,
    consecutiveSilentCount: state.phase === 'paused' ? 0 : state.consecutiveSilentCount,
  };
}

function hasResponseStarted(state: PracticeState): boolean {
  const isSpeakingAlong = state.phase === 'speakAlong' && state.partialWords.length > 0;
  return isSpeakingAlong || isInResponseWindow(state);
}

function advanceLine(state: PracticeState): PracticeState {
  if (isLastLine(state)) return { ...state, phase: 'completed' };
  return createTurnState(state, state.lineIndex + 1);
}

function toggleLoop(state: PracticeState): PracticeState {
  if (state.options.advance === 'auto') return state;
  const toggledState = { ...state, isLooping: !state.isLooping, consecutiveSilentCount: 0 };
  const startsRepeating = state.phase === 'waiting' && shouldRepeat(toggledState);
  return startsRepeating ? createTurnState(toggledState, state.lineIndex) : toggledState;
}

function shouldRepeat({ isLooping, result }: PracticeState): boolean {
  return isLooping && result?.kind !== 'skipped';
}

function updateSpokenWords(state: PracticeState, positionMs: number): PracticeState {
  const spokenWordCount = countSpokenWords(getCurrentLine(state).displayWords, positionMs);
  return spokenWordCount === state.spokenWordCount ? state : { ...state, spokenWordCount };
}

/** On the loudspeaker, the recognized words are the model's and not the learner's. */
function acceptsPartials(state: PracticeState): boolean {
  const isCapturePhase = state.phase === 'speakAlong' || isInResponseWindow(state);
  return isCapturePhase && state.captureProblem === null;
}

function finishTurn(previousState: PracticeState, result: TurnResult): PracticeState {
  const state = recordResult(previousState, result);
  if (state.isAdvanceRequested) return advanceLine(state);
  if (state.options.advance === 'manual' && !shouldRepeat(state)) {
    return { ...state, phase: 'waiting' };
  }
  if (isAttempt(result) && state.consecutiveSilentCount >= SILENT_TURN_LIMIT) {
    return { ...state, phase: 'paused' };
  }
  return { ...state, phase: 'gap' };
}

function recordResult(state: PracticeState, result: TurnResult): PracticeState {
  if (!isAttempt(result)) return { ...state, result };
  if (!shouldStore(state, result)) return state;
  return {
    ...state,
    result,
    attemptCount: state.attemptCount + 1,
    consecutiveSilentCount: isSilent(result) ? state.consecutiveSilentCount + 1 : 0,
    captureProblem: result.kind === 'unscored' ? result.problem : null,
  };
}

function finishGap(state: PracticeState): PracticeState {
  if (shouldRepeat(state)) return createTurnState(state, state.lineIndex);
  return state.options.advance === 'auto' ? advanceLine(state) : { ...state, phase: 'waiting' };
}
