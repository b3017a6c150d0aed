import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

/** Builds a `result` event with one segment per word, or none when `confidence` is undefined. */
function createResultEvent(
  isFinal: boolean,
  transcript: string,
  confidence?: number,
): ExpoSpeechRecognitionResultEvent {
  if (transcript === '') return { isFinal, results: [] };
  const segments =
    confidence === undefined
      ? []
      : transcript
          .trim()
          .split(' ')
          .map((segment) => ({ segment, confidence, startTimeMillis: 0, endTimeMillis: 0 }));
  return { isFinal, results: [{ transcript, confidence: confidence ?? 0, segments }] };
}

export function createPartial(transcript: string, confidence?: number) {
  return createResultEvent(false, transcript, confidence);
}

export function createFinal(transcript: string, confidence?: number) {
  return createResultEvent(true, transcript, confidence);
}
