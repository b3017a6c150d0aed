import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import type { HeardWord } from '@/domain/scoring/scoring.types';

import {
  RecognizerError,
  type RecognitionResult,
  type RecognizerErrorCode,
} from './recognizer.types';
import { joinWords } from './transcript';

/** Android emits `too-many-requests`, which the library's type omits. `timeout` is the app's own. */
export type CaptureError = ExpoSpeechRecognitionErrorCode | 'too-many-requests' | 'timeout';

export interface CaptureReport {
  words: HeardWord[];
  recordingUri: string | null;
  error: CaptureError | null;
}

async function getErrorCode({ error, words }: CaptureReport): Promise<RecognizerErrorCode | null> {
  switch (error) {
    case null:
    case 'no-speech':
    case 'speech-timeout':
      return words.length > 0 ? null : 'nospeech';
    case 'timeout':
      return words.length > 0 ? null : 'failed';
    case 'not-allowed':
    case 'service-not-allowed': {
      // iOS also uses these codes when Dictation is off or its model is missing.
      const { granted } = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
      return granted ? 'unavailable' : 'denied';
    }
    case 'language-not-supported':
      return 'unavailable';
    case 'audio-capture':
    case 'busy':
    case 'interrupted':
    case 'too-many-requests':
      return 'busy';
    default:
      return 'failed';
  }
}

/** Rejects with a RecognizerError when `report` holds nothing that can be scored. */
export async function toRecognitionResult(report: CaptureReport): Promise<RecognitionResult> {
  const errorCode = await getErrorCode(report);
  if (errorCode !== null) throw new RecognizerError(errorCode);
  return { text: joinWords(report.words), words: report.words, recordingUri: report.recordingUri };
}
