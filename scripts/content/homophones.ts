import { readFile } from 'node:fs/promises';

import { tokenize } from '@/domain/scoring/normalization';
import type { HomophoneTable } from '@/domain/scoring/scoring.types';

import { transcribeWords } from './homophone-espeak';
import { buildLexicon } from './homophone-lexicon';
import { selectHomophones } from './homophone-selection';

/** A recognizer sometimes writes a letter for the word that sounds like its name: "L" for "elle". */
const LETTERS = [...'abcdefghijklmnopqrstuvwxyzô'];

/** Builds the content of assets/homophones.json. Requires `espeak-ng` on the PATH. */
export async function buildHomophoneTable(userLineTexts: string[]): Promise<HomophoneTable> {
  const tokenizedLines = userLineTexts.map(tokenize);
  const lineWords = tokenizedLines.flat().filter((token) => !token.endsWith("'"));
  const dictionaryWords = await readDictionaryWords();
  const words = new Set([
    ...dictionaryWords,
    ...dictionaryWords.map(toReformedSpelling),
    ...LETTERS,
    ...lineWords,
    // The dictionary lacks the plurals of infinitives that are also nouns: "savoirs", "dires".
    ...lineWords.filter((word) => /(?:voir|dire)$/.test(word)).map((word) => `${word}s`),
  ]);
  const lexicon = buildLexicon(await transcribeWords([...words]));
  return selectHomophones(tokenizedLines, lexicon);
}

/** The 1990 spelling drops the circumflex on i and u: "maitre", "cout". */
function toReformedSpelling(word: string): string {
  return word.replace(/î/g, 'i').replace(/û/g, 'u');
}

async function readDictionaryWords(): Promise<string[]> {
  // An import would make the type checker parse all 336,000 entries.
  const json = await readFile(require.resolve('an-array-of-french-words'), 'utf8');
  // A hyphenated word is several tokens.
  return (JSON.parse(json) as string[]).filter((word) => !word.includes('-'));
}
