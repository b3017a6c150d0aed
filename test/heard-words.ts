import type { HeardWord } from '@/domain/scoring/scoring.types';

/** Returns one entry per space-separated part of `text`, as a recognizer does. */
export function createHeardWords(text: string, confidence: number | null = 0.9): HeardWord[] {
  return text.split(' ').map((w) => ({ w, confidence }));
}
