import { splitDisplayWords } from '@/domain/scoring';

import type { LineDraft } from './content.types';

export const LIAISON_MARK = '‿';

export function removeLiaisonMarks(markedText: string): string {
  return markedText.replaceAll(LIAISON_MARK, ' ');
}

/** Splits `markedText` into display words and flags each word that a liaison mark follows. */
export function parseDisplayWords(markedText: string): LineDraft['displayWords'] {
  let endIndex = -1;
  return splitDisplayWords(removeLiaisonMarks(markedText)).map((text) => {
    endIndex += 1 + text.length;
    return { text, hasLiaison: markedText[endIndex] === LIAISON_MARK };
  });
}
