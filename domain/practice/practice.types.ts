import type { Line } from '@/domain/catalog/catalog.types';
import type { HeardWord, LineScore } from '@/domain/scoring/scoring.types';
import type { PracticeOptions } from '@/domain/settings/settings';

/** Why a turn has no score although feedback is on. */
export type CaptureProblem = 'denied' | 'busy' | 'unavailable' | 'failed' | 'loudspeaker';

export interface ScoredResult extends LineScore {
  kind: 'scored';
  recognizedText: string;
  /** Empty when no speech was detected. */
  heardWords: HeardWord[];
  recordingUri: string | null;
}

export interface UnscoredResult {
  kind: 'unscored';
  /** Null when feedback is off. */
  problem: CaptureProblem | null;
  recordingUri: string | null;
}

/** The result of a finished turn on a user line. */
export type AttemptResult = ScoredResult | UnscoredResult;

export type SkipCause = 'damagedAsset' | 'playbackFailure';

export type TurnResult =
  AttemptResult | { kind: 'narrated' } | { kind: 'skipped'; cause: SkipCause };

export type PracticePhase =
  /** The narrator's line or, in delayed mode, the model audio plays. */
  | 'playback'
  | 'speakAlong'
  | 'countdown'
  /** The countdown has ended and the learner may still be speaking. */
  | 'extension'
  /** The capture is ending and its final result is pending. */
  | 'finalizing'
  /** The turn has ended and the next one starts after a gap. */
  | 'gap'
  /** The turn has ended and the learner chooses the next one. */
  | 'waiting'
  | 'paused'
  | 'completed'
  | 'abandoned';

export interface PracticeState {
  lines: Line[];
  lineIndex: number;
  phase: PracticePhase;
  /** Increases whenever a line starts or restarts. */
  turnId: number;
  /** What the controls show. */
  options: PracticeOptions;
  /** `options` as they were when the current turn started. */
  turnOptions: PracticeOptions;
  isLooping: boolean;
  /** Next was pressed in the response window; the session advances when the turn has its result. */
  isAdvanceRequested: boolean;
  /** How many display words the voice has started. */
  spokenWordCount: number;
  partialWords: HeardWord[];
  result: TurnResult | null;
  attemptCount: number;
  consecutiveSilentCount: number;
  captureProblem: CaptureProblem | null;
  hasSaveFailed: boolean;
}

export type PracticeEvent =
  // From the learner or the system.
  | { type: 'playRequested' }
  | { type: 'pauseRequested' }
  | { type: 'nextRequested' }
  | { type: 'previousRequested' }
  | { type: 'exitRequested' }
  | { type: 'loopToggled' }
  | { type: 'optionsChanged'; changes: Partial<Omit<PracticeOptions, 'advance'>> }
  // From the running turn.
  | { type: 'positionChanged'; positionMs: number }
  | { type: 'captureChecked'; problem: CaptureProblem | null }
  | { type: 'partialReceived'; words: HeardWord[] }
  | { type: 'windowOpened' }
  | { type: 'windowExtended' }
  | { type: 'windowClosed' }
  | { type: 'turnFinished'; result: TurnResult }
  | { type: 'gapElapsed' }
  // From storage.
  | { type: 'saveSettled'; hasFailed: boolean };
