import { RepliqueDevice } from '@/modules/replique-device';
import type { CaptureSession } from '@/services/audio/audio-session.service';

import type { Capture } from './capture';
import { toRecognitionResult } from './capture-result';
import type { ReadinessChecker } from './readiness';
import { RecognizerError, type RecognitionResult } from './recognizer.types';
import { prepareRecording } from './recordings';

/** During a call Android records silence without an error, which would score 0. */
function assertNoCall(): void {
  if (RepliqueDevice.isCallActive()) throw new RecognizerError('busy');
}

async function assertReady(readinessChecker: ReadinessChecker): Promise<void> {
  const readiness = await readinessChecker.checkReadiness();
  if (readiness === 'ready') return;
  const isDenied = readiness === 'permissionNeeded' || readiness === 'permissionBlocked';
  throw new RecognizerError(isDenied ? 'denied' : 'unavailable');
}

async function acquireSession(audioSession: CaptureSession): Promise<void> {
  try {
    await audioSession.beginCapture();
  } catch {
    throw new RecognizerError('busy');
  }
}

/** Runs `capture` if every check passes. Rejects only with a RecognizerError. */
export async function runCapture(
  capture: Capture,
  audioSession: CaptureSession,
  readinessChecker: ReadinessChecker,
): Promise<RecognitionResult> {
  // A capture that was aborted in the queue must not reactivate a released session.
  if (capture.isAborted) throw new RecognizerError('failed');
  try {
    assertNoCall();
    // These run concurrently because the learner is waiting to speak.
    const [, , recordingOptions] = await Promise.all([
      assertReady(readinessChecker),
      acquireSession(audioSession),
      prepareRecording(),
    ]);
    const report = await capture.run(recordingOptions);
    assertNoCall();
    return await toRecognitionResult(report);
  } catch (error) {
    if (!(error instanceof RecognizerError)) throw new RecognizerError('failed');
    if (error.code === 'unavailable') readinessChecker.clearLanguageCache();
    throw error;
  } finally {
    await audioSession.endCapture();
  }
}
