import type { Line } from '@/domain/catalog/catalog.types';
import type {
  AttemptResult,
  CaptureProblem,
  UnscoredResult,
} from '@/domain/practice/practice.types';
import { scoreLine } from '@/domain/scoring';
import {
  type RecognitionResult,
  type Recognizer,
  RecognizerError,
} from '@/services/recognizer/recognizer.types';

import { throwIfCancelled, type Turn } from './turn';

/** Added to the recognizer's own time limit, so that the turn's timers end the capture first. */
const WINDOW_MARGIN_MS = 3000;

const NO_SPEECH: RecognitionResult = { text: '', words: [], recordingUri: null };

interface TurnCapture {
  isOpen: boolean;
  /** Closes the microphone, if it is open, and returns the turn's result. */
  finish(): Promise<AttemptResult>;
}

/**
 * Does the one-time work that would otherwise delay the first capture and result: Android's query
 * for installed languages, and the construction of the scorer's indexes.
 */
export function prepareCapture(recognizer: Recognizer, { text }: Line): void {
  void recognizer.getReadiness();
  scoreLine(text, [{ w: text, confidence: null }]);
}

/** Opens the microphone if feedback is on. A microphone that does not open is not an error. */
export async function startCapture(turn: Turn, windowMs: number): Promise<TurnCapture> {
  if (!turn.isFeedbackEnabled) return createClosedCapture(null);

  const startProblem = await turn.services.recognizer
    .start(windowMs + WINDOW_MARGIN_MS)
    .then(() => null, getCaptureProblem);
  throwIfCancelled(turn);

  const problem = startProblem ?? getRouteProblem(turn);
  turn.dispatch({ type: 'captureChecked', problem });

  if (startProblem) return createClosedCapture(startProblem);
  // The route is read again because selecting another output is not an unplug event.
  return { isOpen: true, finish: () => stopCapture(turn, problem ?? getRouteProblem(turn)) };
}

/** On the loudspeaker the microphone hears the model voice, so a silent learner would score 100. */
function getRouteProblem({ options, services }: Turn): CaptureProblem | null {
  if (options.mode === 'delayed' || services.audioEnvironment.hasHeadphones()) return null;
  return 'loudspeaker';
}

function createClosedCapture(problem: CaptureProblem | null): TurnCapture {
  return { isOpen: false, finish: async () => createUnscoredResult(problem, null) };
}

async function stopCapture(turn: Turn, problem: CaptureProblem | null): Promise<AttemptResult> {
  let recognition = NO_SPEECH;
  try {
    recognition = await turn.services.recognizer.stop();
  } catch (error) {
    const isNoSpeech = error instanceof RecognizerError && error.code === 'nospeech';
    if (!isNoSpeech) return createUnscoredResult(getCaptureProblem(error), null);
  }

  const { text, words, recordingUri } = recognition;
  if (problem) return createUnscoredResult(problem, recordingUri);
  const lineScore = scoreLine(turn.line.text, words);
  return { kind: 'scored', ...lineScore, recognizedText: text, heardWords: words, recordingUri };
}

function createUnscoredResult(
  problem: CaptureProblem | null,
  recordingUri: string | null,
): UnscoredResult {
  return { kind: 'unscored', problem, recordingUri };
}

function getCaptureProblem(error: unknown): CaptureProblem {
  return error instanceof RecognizerError && error.code !== 'nospeech' ? error.code : 'failed';
}
