import { getWorseStatus } from './classification';
import { joinTokens, tokenize } from './normalization';
import type { ScoredWord, WordScore } from './scoring.types';

const FIRST_TO_LAST_ALPHANUMERIC = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/u;

/** Splits at ordinary spaces only, so punctuation after a no-break space stays with its word. */
export function splitDisplayWords(text: string): string[] {
  return text.split(/[ \t\r\n]/).filter((word) => word.trim() !== '');
}

/** Returns the word without outer punctuation: "L’hôtel ?" gives "L’hôtel". */
export function trimPunctuation(displayWordText: string): string {
  return FIRST_TO_LAST_ALPHANUMERIC.exec(displayWordText)?.[0] ?? '';
}

/** Returns the word in lower case without outer punctuation: "L’hôtel ?" gives "l’hôtel". */
export function toWordKey(displayWordText: string): string {
  return trimPunctuation(formatApostrophes(displayWordText.normalize('NFC').toLowerCase()));
}

/**
 * Returns one entry per display word of `lineText`. A token that is absent from `wordScores` is
 * missed; a display word without a token, such as a dash, is good.
 */
export function scoreDisplayWords(lineText: string, wordScores: WordScore[]): ScoredWord[] {
  const scoresByIndex = new Map(wordScores.map((wordScore) => [wordScore.index, wordScore]));
  let startTokenIndex = 0;
  return splitDisplayWords(lineText).map((text) => {
    const scores = tokenize(text).map((_, offset) => scoresByIndex.get(startTokenIndex + offset));
    startTokenIndex += scores.length;
    return {
      text,
      status: scores.map((score) => score?.status ?? 'missed').reduce(getWorseStatus, 'good'),
      heard: formatHeardText(scores.flatMap((score) => score?.heard ?? [])),
    };
  });
}

function formatHeardText(heardTexts: string[]): string | null {
  if (heardTexts.length === 0) return null;
  // Tokens that matched together repeat their heard text.
  const distinctTexts = heardTexts.filter((text, index) => text !== heardTexts[index - 1]);
  return formatApostrophes(joinTokens(distinctTexts));
}

function formatApostrophes(text: string): string {
  return text.replace(/'/g, '’');
}
