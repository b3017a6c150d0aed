import { alignTokens } from './alignment';
import { getWorseStatus } from './classification';
import { tokenize } from './normalization';
import type { HeardWord, TranscriptWord, WordStatus } from './scoring.types';
import { segmentTranscript, splitHeardWords } from './transcript';

/**
 * Returns the words as the recognizer wrote them, each with the worst status among the expected
 * tokens that it is aligned to.
 */
export function markTranscript(expectedText: string, heardWords: HeardWord[]): TranscriptWord[] {
  const words = splitHeardWords(heardWords);
  const statusByWord = new Map<HeardWord, WordStatus>();
  for (const { heard, status } of alignTokens(tokenize(expectedText), segmentTranscript(words))) {
    for (const word of heard.segments.flatMap((segment) => segment.words)) {
      statusByWord.set(word, getWorseStatus(status, statusByWord.get(word) ?? 'good'));
    }
  }
  return words.map((word) => ({ text: word.w, status: statusByWord.get(word) ?? null }));
}
