import { readFile } from 'node:fs/promises';

/** A recognizer may write a letter for the word that sounds like its name: "L" for "elle". */
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Words and names that an-array-of-french-words lacks, and that sound like common words. */
const ADDITIONAL_WORDS = `
  ais autan bât bâts bau bouh encor envi faix fonts hile hun huns khi lé lés lez ô ouh plain relai
  répons saie tau têt vau
  ain bonn caen eure foix hyères issy laon meaux monet noëlle otan sète troie vendée
`
  .trim()
  .split(/\s+/);

/** Returns `lineWords` and every other word that a recognizer is assumed to write. */
export async function buildVocabulary(lineWords: string[]): Promise<string[]> {
  const dictionaryWords = await readDictionaryWords();
  const words = new Set([
    ...dictionaryWords,
    ...dictionaryWords.map(toReformedSpelling),
    ...LETTERS,
    ...ADDITIONAL_WORDS,
    ...lineWords,
    // The dictionary lacks the plurals of infinitives that are also nouns: "savoirs", "dires".
    ...lineWords.filter((word) => /(?:voir|dire)$/.test(word)).map((word) => `${word}s`),
  ]);
  return [...words];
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
