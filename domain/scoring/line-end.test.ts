import { createHeardWords } from '@/test/heard-words';

import { hasReachedLineEnd } from './line-end';

describe('hasReachedLineEnd', () => {
  it.each([
    ['the whole line', 'Je voudrais un café.', 'je voudrais un café'],
    ['an omitted word', 'Je voudrais un café.', 'je voudrais café'],
    ['wrong words before the last', 'Je voudrais un café.', 'tu veux du café'],
    ['an extra word after the last', 'Je voudrais un café.', 'je voudrais un café euh'],
    ['a last word in digits', 'À huit heures et demie.', 'à 8h30'],
    ['both occurrences of the last word', 'Oui, je crois que oui.', 'oui je crois que oui'],
    ['a line of one word', 'Merci.', 'merci'],
  ])('is true after %s', (_case, expectedText, heardText) => {
    expect(hasReachedLineEnd(expectedText, createHeardWords(heardText))).toBe(true);
  });

  it.each([
    ['silence', 'Je voudrais un café.', ''],
    ['the start of the line', 'Je voudrais un café.', 'je voudrais un'],
    ['a filler in the last position', 'Je voudrais un café.', 'je voudrais un euh'],
    ['the last word alone', 'Je voudrais un café.', 'café'],
    ['the start of a last number', 'À huit heures et demie.', 'à 8h'],
    ['the first occurrence of the last word', 'Oui, oui.', 'oui'],
    ['a repeated first occurrence', 'Vous, et vous ?', 'vous vous'],
    ['the first of two equal phrases', 'Très bien, très bien.', 'euh euh très bien'],
    ['an earlier word that resembles the last', 'Dessus ou dessous ?', 'dessus dessus'],
  ])('is false after %s', (_case, expectedText, heardText) => {
    expect(hasReachedLineEnd(expectedText, createHeardWords(heardText))).toBe(false);
  });

  it('ignores confidence', () => {
    expect(hasReachedLineEnd('Un café.', createHeardWords('un café', 0.1))).toBe(true);
  });
});
