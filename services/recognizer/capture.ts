import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionResultEvent,
  type RecordingOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { HeardWord } from '@/domain/scoring/scoring.types';

import type { CaptureError, CaptureReport } from './capture-result';
import { createDeferred } from './deferred';
import { RECOGNITION_OPTIONS } from './recognition-options';
import { accumulateResult, EMPTY_TRANSCRIPT, getWords } from './transcript';

const START_TIMEOUT_MS = 5000;
const FINAL_RESULT_TIMEOUT_MS = 2000;
const END_TIMEOUT_MS = 1000;

/** `stopping` waits for the final result; `closing` waits only for the `end` event. */
type Phase = 'idle' | 'starting' | 'listening' | 'stopping' | 'closing' | 'ended';

interface CaptureOptions {
  windowMs: number;
  onPartial: (words: HeardWord[]) => void;
  onInterruption: () => void;
}

function isBeforeIos18(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 18;
}

/** One run of the native recognizer. Every phase that waits for a native event has a timeout. */
export class Capture {
  private readonly opening = createDeferred<void>();
  private readonly ending = createDeferred<void>();
  private phase: Phase = 'idle';
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: { remove(): void }[] = [];
  private isStopRequested = false;
  private transcript = EMPTY_TRANSCRIPT;
  private recordingUri: string | null = null;
  private error: CaptureError | null = null;

  /** Resolves when the microphone opens, and stays pending if it never does. */
  readonly opened = this.opening.promise;

  constructor(private readonly options: CaptureOptions) {}

  get isAborted(): boolean {
    return this.error === 'aborted';
  }

  get isRunning(): boolean {
    return this.phase !== 'idle' && this.phase !== 'ended';
  }

  /** Opens the microphone, and resolves when the native recognizer is free again. */
  async run(recordingOptions: RecordingOptions): Promise<CaptureReport> {
    if (!this.isAborted) {
      ExpoSpeechRecognitionModule.start({ ...RECOGNITION_OPTIONS, recordingOptions });
      this.subscriptions = this.addListeners();
      this.enterPhase('starting', START_TIMEOUT_MS, () => this.handleTimeout());
      await this.ending.promise;
    }
    return { words: getWords(this.transcript), recordingUri: this.recordingUri, error: this.error };
  }

  /** Requests the final result, as soon as the microphone is open. */
  stop(): void {
    this.isStopRequested = true;
    if (this.phase !== 'listening') return;
    this.enterPhase('stopping', FINAL_RESULT_TIMEOUT_MS, () => this.handleTimeout());
    ExpoSpeechRecognitionModule.stop();
  }

  abort(): void {
    this.error = 'aborted';
    // A native abort during set-up leaves the iOS microphone on, so `handleStart` sends that one.
    if (this.phase === 'listening' || this.phase === 'stopping') this.closeMicrophone();
  }

  private addListeners(): { remove(): void }[] {
    const emitter = ExpoSpeechRecognitionModule;
    return [
      emitter.addListener('start', () => this.handleStart()),
      emitter.addListener('result', (event) => this.handleResult(event)),
      emitter.addListener('nomatch', () => this.handleResult({ isFinal: true, results: [] })),
      emitter.addListener('error', ({ error }) => this.handleError(error)),
      emitter.addListener('audioend', ({ uri }) => this.handleAudioEnd(uri)),
      emitter.addListener('end', () => this.handleEnd()),
    ];
  }

  private handleStart(): void {
    if (this.phase === 'listening' || this.phase === 'stopping') return;
    if (this.error !== null) {
      this.closeMicrophone();
      return;
    }
    this.enterPhase('listening', this.options.windowMs, () => this.stop());
    this.opening.resolve();
    if (this.isStopRequested) this.stop();
  }

  private handleResult(event: ExpoSpeechRecognitionResultEvent): void {
    if (this.phase !== 'listening' && this.phase !== 'stopping') return;
    this.transcript = accumulateResult(this.transcript, event, {
      restartsWithoutFinal: isBeforeIos18(),
    });
    this.options.onPartial(getWords(this.transcript));
  }

  private handleError(error: ExpoSpeechRecognitionErrorCode): void {
    if (error === 'aborted' || this.phase === 'closing') return;
    // Android often answers `stop` with a client error instead of a final result.
    const isStopResponse = error === 'client' && this.phase === 'stopping';
    if (!isStopResponse) this.error ??= error;
    this.waitForEnd();
    if (error === 'interrupted') this.options.onInterruption();
  }

  private handleAudioEnd(uri: string | null): void {
    if (this.phase !== 'starting') this.recordingUri ??= uri;
  }

  private handleEnd(): void {
    // Android can repeat the `end` of the previous capture. A failed start reports an error first.
    if (this.phase === 'starting') return;
    this.phase = 'ended';
    clearTimeout(this.phaseTimer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.ending.resolve();
  }

  private handleTimeout(): void {
    this.error ??= 'timeout';
    this.closeMicrophone();
  }

  private closeMicrophone(): void {
    this.waitForEnd();
    ExpoSpeechRecognitionModule.abort();
  }

  /** iOS omits `end` when it cannot construct the recognizer. */
  private waitForEnd(): void {
    this.enterPhase('closing', END_TIMEOUT_MS, () => this.handleEnd());
  }

  private enterPhase(phase: Phase, timeoutMs: number, onTimeout: () => void): void {
    this.phase = phase;
    clearTimeout(this.phaseTimer);
    this.phaseTimer = setTimeout(onTimeout, timeoutMs);
  }
}
