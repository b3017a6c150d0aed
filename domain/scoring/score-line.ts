import { alignTokens } from './alignment';
import { calculateLineScore } from './classification';
import { joinTokens, tokenize } from './normalization';
import type { HeardWord, LineScore, WordScore } from './scoring.types';
import { segmentTranscript, splitHeardWords } from './transcript';

/**
 * Scores `heardWords` against `expectedText`, with one word score per expected token. Tokens that
 * match together ("c'" and "est", heard as "ces") share their `heard`, confidence and status.
 */
export function scoreLine(expectedText: string, heardWords: HeardWord[]): LineScore {
  const expectedTokens = tokenize(expectedText);
  const pairs = alignTokens(expectedTokens, segmentTranscript(splitHeardWords(heardWords)));

  const wordScores = expectedTokens.map((expected, index): WordScore => {
    const pair = pairs.find(
      ({ startTokenIndex, endTokenIndex }) => startTokenIndex <= index && index < endTokenIndex,
    );
    if (!pair) return { index, expected, heard: null, confidence: null, status: 'missed' };
    const { phrase, confidence } = pair.heard;
    return { index, expected, heard: joinTokens(phrase.tokens), confidence, status: pair.status };
  });
  return { score: calculateLineScore(wordScores), wordScores };
}
