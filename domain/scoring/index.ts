import type { HeardWord, LineScore, ScoredWord, TranscriptWord, WordScore } from './scoring.types';

export function tokenize(text: string): string[] {
  const normalizedText = text.normalize('NFC').toLowerCase().replace(/’/g, "'");
  return normalizedText.match(/aujourd'hui|quelqu'une?|[\p{L}\p{N}]+'?/gu) ?? [];
}

export function splitDisplayWords(text: string): string[] {
  return text.split(' ').filter((word) => word !== '');
}

export function toWordKey(displayWordText: string): string {
  return displayWordText.toLowerCase().replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '');
}

export function scoreLine(expectedText: string, heardWords: HeardWord[]): LineScore {
  const wordScores = tokenize(expectedText).map((expected, index): WordScore => {
    const match = heardWords.find(({ w }) => tokenize(w).includes(expected));
    if (!match) return { index, expected, heard: null, confidence: null, status: 'missed' };
    const status = (match.confidence ?? 1) >= 0.6 ? 'good' : 'weak';
    return { index, expected, heard: expected, confidence: match.confidence, status };
  });
  const weights = { good: 1, weak: 0.5, missed: 0 };
  const total = wordScores.reduce((sum, { status }) => sum + weights[status], 0);
  return { score: Math.round((100 * total) / Math.max(1, wordScores.length)), wordScores };
}

export function scoreDisplayWords(lineText: string, wordScores: WordScore[]): ScoredWord[] {
  let tokenIndex = 0;
  return splitDisplayWords(lineText).map((text) => {
    const wordScore = wordScores[tokenIndex];
    tokenIndex += tokenize(text).length;
    return { text, status: wordScore?.status ?? 'missed', heard: wordScore?.heard ?? null };
  });
}

export function markTranscript(expectedText: string, heardWords: HeardWord[]): TranscriptWord[] {
  const { wordScores } = scoreLine(expectedText, heardWords);
  return heardWords.map(({ w }) => ({
    text: w,
    status: wordScores.find(({ heard }) => heard === tokenize(w)[0])?.status ?? null,
  }));
}

export function hasReachedLineEnd(expectedText: string, heardWords: HeardWord[]): boolean {
  return scoreLine(expectedText, heardWords).wordScores.every(({ heard }) => heard !== null);
}
