import type { ExpoSpeechRecognitionResultSegment } from 'expo-speech-recognition';

import type { HeardWord } from '@/domain/scoring/scoring.types';

type Segment = Pick<ExpoSpeechRecognitionResultSegment, 'segment' | 'confidence'>;

interface ConfidenceSpan {
  startIndex: number;
  endIndex: number;
  confidence: number;
}

/** Locates segments by character, because one can hold several words or only part of a word. */
function findConfidenceSpans(text: string, segments: Segment[]): ConfidenceSpan[] {
  const lowercaseText = text.toLowerCase();
  const spans: ConfidenceSpan[] = [];
  let endIndex = 0;
  for (const { segment, confidence } of segments) {
    const startIndex = lowercaseText.indexOf(segment.toLowerCase(), endIndex);
    if (startIndex === -1) continue;
    endIndex = startIndex + segment.length;
    // An unknown confidence is 0 on iOS, and 0 or -1 on Android.
    if (confidence > 0) spans.push({ startIndex, endIndex, confidence });
  }
  return spans;
}

/** Splits `text` at whitespace. Each word gets the lowest confidence among its segments. */
export function parseHeardWords(text: string, segments: Segment[]): HeardWord[] {
  const spans = findConfidenceSpans(text, segments);
  return Array.from(text.matchAll(/\S+/g), (match) => {
    const [word] = match;
    const confidences = spans
      .filter((span) => span.startIndex < match.index + word.length && span.endIndex > match.index)
      .map((span) => span.confidence);
    return { w: word, confidence: confidences.length > 0 ? Math.min(...confidences) : null };
  });
}
