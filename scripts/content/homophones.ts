import { tokenize } from '@/domain/scoring/normalization';
import type { HomophoneTable } from '@/domain/scoring/scoring.types';

import { transcribeWords } from './homophone-espeak';
import { buildLexicon } from './homophone-lexicon';
import { selectHomophones } from './homophone-selection';
import { buildVocabulary } from './homophone-vocabulary';

/** Builds the content of assets/homophones.json. Requires `espeak-ng` on the PATH. */
export async function buildHomophoneTable(userLineTexts: string[]): Promise<HomophoneTable> {
  const tokenizedLines = userLineTexts.map(tokenize);
  const lineWords = tokenizedLines.flat().filter((token) => !token.endsWith("'"));
  const ipaByWord = await transcribeWords(await buildVocabulary(lineWords));
  return selectHomophones(tokenizedLines, buildLexicon(ipaByWord));
}
