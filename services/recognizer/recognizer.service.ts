import { Mutex } from 'async-mutex';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { HeardWord } from '@/domain/scoring/scoring.types';
import type { CaptureSession } from '@/services/audio/audio-session.service';

import { Capture } from './capture';
import { createDeferred, type Deferred } from './deferred';
import { installLanguage, ReadinessChecker, requestPermission } from './readiness';
import {
  RecognizerError,
  type RecognitionResult,
  type Recognizer,
  type RecognizerReadiness,
} from './recognizer.types';
import { deleteRecordingFiles } from './recordings';
import { runCapture } from './run-capture';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createRecognizer(audioSession: CaptureSession): Recognizer {
  // Native events do not identify their capture, so only one runs at a time.
  const mutex = new Mutex();
  const readinessChecker = new ReadinessChecker();
  const partialListeners = new Set<(words: HeardWord[]) => void>();
  const interruptionListeners = new Set<() => void>();
  /** The request that `stop` and `abort` apply to; it may still be waiting for the mutex. */
  let latestRequest: { capture: Capture; result: Deferred<RecognitionResult> } | null = null;
  let dequeuedCapture: Capture | null = null;

  // iOS can open the microphone after the capture that asked for it has timed out.
  ExpoSpeechRecognitionModule.addListener('start', () => {
    if (!dequeuedCapture?.isRunning) ExpoSpeechRecognitionModule.abort();
  });

  function getReadiness(): Promise<RecognizerReadiness> {
    readinessChecker.clearLanguageCache();
    return readinessChecker.checkReadiness().catch(() => 'checkFailed');
  }

  function createCapture(windowMs: number): Capture {
    const capture: Capture = new Capture({
      windowMs,
      onPartial(words) {
        if (capture !== latestRequest?.capture) return;
        partialListeners.forEach((listener) => listener(words));
      },
      onInterruption() {
        if (capture !== latestRequest?.capture) return;
        interruptionListeners.forEach((listener) => listener());
      },
    });
    return capture;
  }

  async function start(windowMs: number): Promise<void> {
    latestRequest?.capture.stop();
    const capture = createCapture(windowMs);
    const result = createDeferred<RecognitionResult>();
    latestRequest = { capture, result };
    mutex
      .runExclusive(() => {
        dequeuedCapture = capture;
        return runCapture(capture, audioSession, readinessChecker);
      })
      .then(result.resolve, result.reject);
    await Promise.race([capture.opened, result.promise]);
  }

  function stop(): Promise<RecognitionResult> {
    if (!latestRequest) return Promise.reject(new RecognizerError('failed'));
    latestRequest.capture.stop();
    return latestRequest.result.promise;
  }

  function abort(): void {
    latestRequest?.capture.abort();
    latestRequest?.result.reject(new RecognizerError('failed'));
    latestRequest = null;
  }

  return {
    getReadiness,
    requestPermission,
    installLanguage,
    start,
    onPartial: (listener) => addListener(partialListeners, listener),
    onInterruption: (listener) => addListener(interruptionListeners, listener),
    stop,
    abort,
    deleteRecordings: () => mutex.runExclusive(deleteRecordingFiles),
  };
}
