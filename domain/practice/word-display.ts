import type { DisplayWord } from '@/domain/catalog/catalog.types';
import type { TextVisibility } from '@/domain/settings/settings';

const TRAILING_PUNCTUATION = /[\s.,!?:;…]*$/;

export const NEXT_TEXT_VISIBILITY: Record<TextVisibility, TextVisibility> = {
  full: 'partial',
  partial: 'hidden',
  hidden: 'full',
};

/** Returns how many words the voice has started at `positionMs` in the clip. */
export function countSpokenWords(words: DisplayWord[], positionMs: number): number {
  return words.filter((word) => word.startMs <= positionMs).length;
}

/** Partial visibility keeps the first word as a cue and hides every second word. */
export function isWordHidden(visibility: TextVisibility, wordIndex: number): boolean {
  return visibility === 'hidden' || (visibility === 'partial' && wordIndex % 2 === 1);
}

export function splitPunctuation(wordText: string): { letters: string; punctuation: string } {
  const index = wordText.search(TRAILING_PUNCTUATION);
  return { letters: wordText.slice(0, index), punctuation: wordText.slice(index) };
}

/** Groups words that liaisons join, so that a line break does not separate them. */
export function groupByLiaison<Word extends { hasLiaison?: boolean }>(words: Word[]): Word[][] {
  const groups: Word[][] = [];
  let openGroup: Word[] = [];
  for (const word of words) {
    if (openGroup.length === 0) groups.push(openGroup);
    openGroup.push(word);
    if (!word.hasLiaison) openGroup = [];
  }
  return groups;
}
