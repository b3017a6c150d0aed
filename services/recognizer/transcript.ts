import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

import type { HeardWord } from '@/domain/scoring/scoring.types';

import { parseHeardWords } from './heard-words';

/** A result that starts with this many words of the previous one revises it. */
const REVISION_PREFIX_LENGTH = 2;

export interface Transcript {
  /** Words of finished utterances. */
  committedWords: HeardWord[];
  /** The latest partial result, which the next result replaces. */
  pendingWords: HeardWord[];
}

export const EMPTY_TRANSCRIPT: Transcript = { committedWords: [], pendingWords: [] };

export function getWords({ committedWords, pendingWords }: Transcript): HeardWord[] {
  return [...committedWords, ...pendingWords];
}

export function joinWords(words: HeardWord[]): string {
  return words.map((word) => word.w).join(' ');
}

function haveSameText(words: HeardWord[], otherWords: HeardWord[]): boolean {
  return joinWords(words).toLowerCase() === joinWords(otherWords).toLowerCase();
}

function isNewUtterance(pendingWords: HeardWord[], words: HeardWord[]): boolean {
  if (words.length > pendingWords.length / 2) return false;
  const prefixLength = Math.min(REVISION_PREFIX_LENGTH, pendingWords.length - 1);
  return !haveSameText(pendingWords.slice(0, prefixLength), words.slice(0, prefixLength));
}

function isDuplicateFinal(
  { committedWords, pendingWords }: Transcript,
  words: HeardWord[],
): boolean {
  return pendingWords.length === 0 && haveSameText(committedWords.slice(-words.length), words);
}

/**
 * Adds a native result to `transcript`. A final result covers only the speech since the previous
 * one. Set `restartsWithoutFinal` for a recognizer that can drop its partial result after a pause.
 */
export function accumulateResult(
  transcript: Transcript,
  { isFinal, results: [result] }: ExpoSpeechRecognitionResultEvent,
  { restartsWithoutFinal }: { restartsWithoutFinal: boolean },
): Transcript {
  const words = result ? parseHeardWords(result.transcript, isFinal ? result.segments : []) : [];
  if (words.length === 0) {
    return isFinal ? { committedWords: getWords(transcript), pendingWords: [] } : transcript;
  }
  if (isFinal && isDuplicateFinal(transcript, words)) return transcript;

  const hasRestarted = restartsWithoutFinal && isNewUtterance(transcript.pendingWords, words);
  const earlierWords = hasRestarted ? getWords(transcript) : transcript.committedWords;
  return isFinal
    ? { committedWords: [...earlierWords, ...words], pendingWords: [] }
    : { committedWords: earlierWords, pendingWords: words };
}
