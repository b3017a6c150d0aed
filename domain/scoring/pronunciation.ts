import { ELIDED_FORMS } from './elided-forms';
import type { HomophoneTable } from './scoring.types';
import homophoneTable from '../../assets/homophones.json';

// Built on first use, so that the app's launch does not pay for it.
let pronunciationsByToken: Map<string, string[]> | undefined;

/** Returns the pronunciation keys of `token`, or none when the table does not hold it. */
export function getPronunciations(token: string): string[] {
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
