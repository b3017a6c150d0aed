import { removeAccents, removeSilentAccents } from './normalization';
import { getPronunciations } from './pronunciation';

/** The most tokens that are compared as one phrase, on either side. */
export const MAX_PHRASE_TOKEN_COUNT = 3;

/** One or more consecutive tokens, with the keys by which they are compared. */
export interface Phrase {
  tokens: string[];
  /** The tokens written as one word: "weekend" for "week-end", "quelle" for "qu'elle". */
  spelling: string;
  unaccentedSpelling: string;
  /** Empty when a token is not in the homophone table. */
  pronunciations: string[];
}

export function createPhrase(token: string): Phrase {
  const spelling = removeSilentAccents(token.replace("'", ''));
  return {
    tokens: [token],
    spelling,
    unaccentedSpelling: removeAccents(spelling),
    pronunciations: getPronunciations(token),
  };
}

/** Returns `phrase` followed by `next`, which holds one token. */
export function extendPhrase(phrase: Phrase, next: Phrase): Phrase {
  // An elided form belongs to the word after it, so "de s'" is not spelled like "des".
  const separator = next.tokens[0]?.endsWith("'") ? ' ' : '';
  const nextPronunciations = isInaudibleNegation(phrase, next) ? [''] : next.pronunciations;
  const pronunciations: string[] = [];
  for (const prefix of phrase.pronunciations) {
    for (const suffix of nextPronunciations) pronunciations.push(prefix + suffix);
  }
  return {
    tokens: phrase.tokens.concat(next.tokens),
    spelling: phrase.spelling + separator + next.spelling,
    unaccentedSpelling: phrase.unaccentedSpelling + separator + next.unaccentedSpelling,
    pronunciations,
  };
}

/** The liaison of "on" already sounds an n, so "on n'a" and "on a" are homophones. */
function isInaudibleNegation(phrase: Phrase, next: Phrase): boolean {
  return phrase.tokens[phrase.tokens.length - 1] === 'on' && next.tokens[0] === "n'";
}
