import type { HeardWord } from '@/domain/scoring/scoring.types';

export type RecognizerReadiness =
  | 'ready'
  | 'permissionNeeded'
  | 'permissionBlocked'
  /** French is absent and `installLanguage` can request it (Android 13+). */
  | 'languageInstallable'
  /** French is absent and the learner must enable French Dictation (iOS). */
  | 'dictationNeeded'
  | 'unsupported'
  /** The system did not answer; a later check may succeed. */
  | 'checkFailed';

export type RecognizerErrorCode =
  | 'denied'
  | 'busy'
  | 'nospeech'
  /** On-device French is missing. */
  | 'unavailable'
  /** Any other fault of the system recognizer, timeouts included. */
  | 'failed';

export class RecognizerError extends Error {
  constructor(readonly code: RecognizerErrorCode) {
    super(`Speech recognition failed: code=${code}`);
  }
}

export interface RecognitionResult {
  text: string;
  words: HeardWord[];
  /** The learner's voice in the cache; valid until the next `start` or `deleteRecordings`. */
  recordingUri: string | null;
}

export interface Recognizer {
  /** Never rejects and never prompts. */
  getReadiness(): Promise<RecognizerReadiness>;
  requestPermission(): Promise<void>;
  /** Asks the system to download French. */
  installLanguage(): Promise<void>;
  /**
   * Resolves when the microphone is open, after any previous capture has ended; rejects with a
   * RecognizerError. The microphone closes after `windowMs` at the latest, and `stop` still
   * returns the result.
   */
  start(windowMs: number): Promise<void>;
  /** Reports all words of the active capture so far. Returns the unsubscribe function. */
  onPartial(listener: (words: HeardWord[]) => void): () => void;
  /** Reports that the system took the microphone. Returns the unsubscribe function. */
  onInterruption(listener: () => void): () => void;
  /** Resolves when the microphone is closed; rejects with the capture's RecognizerError. */
  stop(): Promise<RecognitionResult>;
  /** Discards the capture in any state, idle included. A pending `start` or `stop` rejects. */
  abort(): void;
  /** Deletes every recording, once any capture has ended. Never rejects. */
  deleteRecordings(): Promise<void>;
}
