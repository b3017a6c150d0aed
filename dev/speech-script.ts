import type { Line } from '@/domain/catalog/catalog.types';
import { toWordKey } from '@/domain/scoring';
import type { HeardWord } from '@/domain/scoring/scoring.types';

/** The time from the start of a word in the model audio to its partial result. */
const RECOGNITION_LAG_MS = 250;

/** Words that learners commonly pronounce like another word. */
export const CONFUSIONS: Record<string, string> = {
  de: 'des',
  deux: 'des',
  dessus: 'dessous',
  du: 'doux',
  le: 'les',
  peux: 'pou',
  rue: 'roue',
  sur: 'sous',
  temps: 'ton',
  tu: 'tout',
  un: 'une',
  une: 'un',
  vu: 'vous',
};

export interface ScriptedWord extends HeardWord {
  /** Relative to the start of the speech. */
  offsetMs: number;
}

export function scriptAccurateSpeech(line: Line, speed: number): ScriptedWord[] {
  return line.displayWords.map(({ text, startMs }) => ({
    w: toWordKey(text).replaceAll('’', "'"),
    confidence: 0.92,
    offsetMs: startMs / speed + RECOGNITION_LAG_MS,
  }));
}

/** Confuses vowels, drops some words and lowers the confidence of others, deterministically. */
export function scriptFaultySpeech(line: Line, speed: number): ScriptedWord[] {
  return scriptAccurateSpeech(line, speed).flatMap((word, index) => {
    const confusion = CONFUSIONS[word.w];
    if (confusion) return { ...word, w: confusion };
    if (index > 0 && (line.order + index) % 9 === 0) return [];
    return word.w.length >= 7 && word.w.includes('r') ? { ...word, confidence: 0.45 } : word;
  });
}
