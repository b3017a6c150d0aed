import type { TimeRange } from '@/domain/catalog/catalog.types';

export interface LabeledInterval extends TimeRange {
  label: string;
}

/**
 * Returns one range per word. The aligner's intervals are not one per word ("parce que" is a single
 * interval), so each is divided evenly among its letters, and each word spans its own letters.
 */
export function calculateWordRanges(
  wordTexts: string[],
  intervals: LabeledInterval[],
): TimeRange[] {
  const letterRanges = intervals.flatMap(splitByLetter);
  let offset = 0;
  return wordTexts.map((text) => {
    const first = letterRanges[offset];
    offset += countLetters(text);
    const last = letterRanges[offset - 1];
    if (!first || !last) throw new Error(`alignment has no interval for "${text}"`);
    return { startMs: Math.round(first.startMs), endMs: Math.round(last.endMs) };
  });
}

function splitByLetter({ startMs, endMs, label }: LabeledInterval): TimeRange[] {
  const letterCount = countLetters(label);
  const letterDurationMs = (endMs - startMs) / letterCount;
  return Array.from({ length: letterCount }, (_, index) => ({
    startMs: startMs + index * letterDurationMs,
    endMs: startMs + (index + 1) * letterDurationMs,
  }));
}

function countLetters(text: string): number {
  return text.replace(/\P{L}/gu, '').length;
}
