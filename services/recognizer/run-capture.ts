import { RepliqueDevice } from '@/modules/replique-device';
import type { CaptureSession } from '@/services/audio/audio-session.service';

import type { Capture } from './capture';
import { toRecognitionResult } from './capture-result';
import { checkReadiness } from './readiness';
import { RecognizerError, type RecognitionResult } from './recognizer.types';
import { prepareRecording } from './recordings';

/** During a call Android records silence without an error, which would score 0. */
function assertNoCall(): void {
  if (RepliqueDevice.isCallActive()) throw new RecognizerError('busy');
}

async function assertReady(): Promise<void> {
  const readiness = await checkReadiness();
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
): Promise<RecognitionResult> {
  // A capture that was aborted in the queue must not reactivate a released session.
  if (capture.isAborted) throw new RecognizerError('failed');
  try {
    assertNoCall();
    // These run concurrently because the learner is waiting to speak.
    const [, , recordingOptions] = await Promise.all([
      assertReady(),
      acquireSession(audioSession),
      prepareRecording(),
    ]);
    const report = await capture.run(recordingOptions);
    assertNoCall();
    return await toRecognitionResult(report);
  } catch (error) {
    throw error instanceof RecognizerError ? error : new RecognizerError('failed');
  } finally {
    await audioSession.endCapture();
  }
}
