import { Emitter } from '@/dev/emitter';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import {
  type RecognitionResult,
  type Recognizer,
  RecognizerError,
  type RecognizerErrorCode,
  type RecognizerReadiness,
} from '@/services/recognizer/recognizer.types';
import { joinWords } from '@/services/recognizer/transcript';

import { type CaptureScript, FakeCapture } from './capture.fake';

const RECORDING_URI = 'file:///cache/recordings/recording.wav';

const START_ERRORS: Record<RecognizerReadiness, RecognizerErrorCode | null> = {
  ready: null,
  permissionNeeded: 'denied',
  permissionBlocked: 'denied',
  languageInstallable: 'unavailable',
  dictationNeeded: 'unavailable',
  unsupported: 'unavailable',
};

export class FakeRecognizer implements Recognizer {
  readiness: RecognizerReadiness = 'ready';
  /** The learner's answer to the prompt, which appears when readiness is `permissionNeeded`. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  startCount = 0;
  /** How many captures were requested while another one was active. */
  overlapCount = 0;
  hasRecording = false;

  private script: CaptureScript = {
    transcript: null,
    confidence: 0.9,
    wordIntervalMs: 150,
    startLatencyMs: 0,
    stopLatencyMs: 0,
    startError: null,
    stopError: null,
  };
  private readonly queuedScripts: Partial<CaptureScript>[] = [];
  private readonly partials = new Emitter<HeardWord[]>();
  private readonly interruptions = new Emitter();
  private capture: FakeCapture | null = null;

  readonly onPartial = this.partials.subscribe;
  readonly onInterruption = this.interruptions.subscribe;

  constructor(private readonly getLatestLineText: () => string) {}

  /** True from `start` until the capture has ended, both latencies included. */
  get isCapturing(): boolean {
    return this.capture !== null && this.capture.phase !== 'ended';
  }

  get listenerCount(): number {
    return this.partials.listenerCount + this.interruptions.listenerCount;
  }

  /** Applies `changes` to every later capture. */
  setScript(changes: Partial<CaptureScript>): void {
    this.script = { ...this.script, ...changes };
  }

  /** Applies each entry of `scripts` to one later capture, in order, on top of `setScript`. */
  queueScripts(...scripts: Partial<CaptureScript>[]): void {
    this.queuedScripts.push(...scripts);
  }

  /** Emits `words` whether or not a capture is active, as a late native event would. */
  emitPartial(words: HeardWord[]): void {
    this.partials.emit(words);
  }

  emitInterruption(): void {
    this.capture?.end('busy');
    this.interruptions.emit();
  }

  async getReadiness(): Promise<RecognizerReadiness> {
    return this.readiness;
  }

  async requestPermission(): Promise<void> {
    if (this.readiness !== 'permissionNeeded') return;
    this.readiness = this.permissionAnswer === 'granted' ? 'ready' : 'permissionBlocked';
  }

  async installLanguage(): Promise<void> {
    if (this.readiness === 'languageInstallable') this.readiness = 'ready';
  }

  async start(windowMs: number): Promise<void> {
    this.startCount += 1;
    if (this.isCapturing) this.overlapCount += 1;
    this.abort();

    const script = { ...this.script, ...this.queuedScripts.shift() };
    script.startError ??= START_ERRORS[this.readiness];
    this.hasRecording = script.startError === null;
    this.capture = new FakeCapture(script, {
      getLatestLineText: this.getLatestLineText,
      onPartial: (words) => this.emitPartial(words),
    });
    this.capture.start(windowMs);
    await this.capture.opened;
  }

  async stop(): Promise<RecognitionResult> {
    if (!this.capture) throw new RecognizerError('failed');
    this.capture.stop();
    const words = await this.capture.finalWords;
    return { text: joinWords(words), words, recordingUri: RECORDING_URI };
  }

  abort(): void {
    this.capture?.end('failed');
    this.capture = null;
  }

  async deleteRecordings(): Promise<void> {
    await this.capture?.finalWords.catch(() => undefined);
    this.hasRecording = false;
  }
}
