import homophoneTable from '../../assets/homophones.json';
import { ELIDED_FORMS } from './elided-forms';
import type { HomophoneTable } from './scoring.types';

// Built on first use, so that the app's launch does not pay for it.
let pronunciationsByToken: Map<string, string[]> | undefined;

/** Returns each way that `tokens` sound in sequence, or none if a token is not in the table. */
export function getPronunciations(tokens: string[]): string[] {
  return tokens
    .filter((token, index) => !isInaudibleNegation(token, tokens[index - 1]))
    .map(getTokenPronunciations)
    .reduce((prefixes, endings) =>
      prefixes.flatMap((prefix) => endings.map((ending) => prefix + ending)),
    );
}

/** The liaison of "on" already sounds an n, so "on n'a" and "on a" are homophones. */
function isInaudibleNegation(token: string, previousToken: string | undefined): boolean {
  return token === "n'" && previousToken === 'on';
}

function getTokenPronunciations(token: string): string[] {
  pronunciationsByToken ??= indexByToken([homophoneTable, ELIDED_FORMS]);
  return pronunciationsByToken.get(token) ?? [];
}

function indexByToken(tables: HomophoneTable[]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const [pronunciation, spellings] of tables.flatMap((table) => Object.entries(table))) {
    for (const token of spellings.split(' ')) {
      index.set(token, [...(index.get(token) ?? []), pronunciation]);
    }
  }
  return index;
}
