import type { HeardWord } from '@/domain/scoring/scoring.types';
import { createDeferred } from '@/services/recognizer/deferred';
import { RecognizerError, type RecognizerErrorCode } from '@/services/recognizer/recognizer.types';

export interface CaptureScript {
  /** What the learner says: empty for silence, null to repeat the line that last played. */
  transcript: string | null;
  /** One value for all words, or one per word. */
  confidence: number | null | (number | null)[];
  /** The time before each partial result, which adds one word. */
  wordIntervalMs: number;
  startLatencyMs: number;
  stopLatencyMs: number;
  startError: RecognizerErrorCode | null;
  stopError: RecognizerErrorCode | null;
}

interface CaptureCallbacks {
  getLatestLineText: () => string;
  onPartial: (words: HeardWord[]) => void;
}

/** One scripted run of the microphone. */
export class FakeCapture {
  phase: 'starting' | 'listening' | 'stopping' | 'ended' = 'starting';
  private readonly opening = createDeferred<void>();
  private readonly ending = createDeferred<HeardWord[]>();
  private words: HeardWord[] = [];
  private isStopRequested = false;
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private wordTimer: ReturnType<typeof setInterval> | undefined;

  /** Resolves to the words spoken before the capture stopped. */
  readonly finalWords = this.ending.promise;
  readonly opened = Promise.race([this.opening.promise, this.finalWords]);

  constructor(
    private readonly script: CaptureScript,
    private readonly callbacks: CaptureCallbacks,
  ) {}

  start(windowMs: number): void {
    this.runAfter(this.script.startLatencyMs, () => this.openMicrophone(windowMs));
  }

  stop(): void {
    this.isStopRequested = true;
    if (this.phase !== 'listening') return;
    this.enterPhase('stopping');
    const errorCode = this.script.stopError ?? (this.words.length === 0 ? 'nospeech' : null);
    this.runAfter(this.script.stopLatencyMs, () => this.end(errorCode));
  }

  end(errorCode: RecognizerErrorCode | null): void {
    this.enterPhase('ended');
    if (errorCode) this.ending.reject(new RecognizerError(errorCode));
    else this.ending.resolve(this.words);
  }

  private openMicrophone(windowMs: number): void {
    if (this.script.startError) return this.end(this.script.startError);
    this.enterPhase('listening');
    this.wordTimer = setInterval(() => this.emitNextWord(), this.script.wordIntervalMs);
    this.opening.resolve();
    this.runAfter(this.isStopRequested ? 0 : windowMs, () => this.stop());
  }

  private emitNextWord(): void {
    const { transcript, confidence } = this.script;
    const wordIndex = this.words.length;
    // The line is read here because in simultaneous mode it starts after the capture.
    const text = transcript ?? this.callbacks.getLatestLineText();
    const word = text.match(/[\p{L}\p{N}][\p{L}\p{N}'’-]*/gu)?.[wordIndex];
    if (word === undefined) return;

    const wordConfidence = Array.isArray(confidence) ? confidence[wordIndex] : confidence;
    this.words = [...this.words, { w: word, confidence: wordConfidence ?? null }];
    this.callbacks.onPartial(this.words);
  }

  private enterPhase(phase: FakeCapture['phase']): void {
    this.phase = phase;
    clearTimeout(this.phaseTimer);
    clearInterval(this.wordTimer);
  }

  /** Calls `callback` synchronously when `delayMs` is 0, so that it adds no timer tick. */
  private runAfter(delayMs: number, callback: () => void): void {
    if (delayMs === 0) callback();
    else this.phaseTimer = setTimeout(callback, delayMs);
  }
}
