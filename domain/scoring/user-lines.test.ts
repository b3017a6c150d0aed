import { toCardinal, toOrdinal } from 'n2words/fr-FR';

import { createHeardWords } from '@/test/heard-words';

import { hasReachedLineEnd, scoreLine, splitDisplayWords, tokenize } from './index';
import { getPronunciations } from './pronunciation';
import catalog from '../../assets/catalog.json';

const USER_LINE_TEXTS = catalog.lines
  .filter(({ speaker }) => speaker === 'user')
  .map(({ text }) => text);

const VALUES = Array.from({ length: 999 }, (_, index) => index + 1);

/** Maps spoken tokens, joined by spaces, to what a recognizer writes for them. */
const WRITTEN_FORMS = new Map([
  ...VALUES.flatMap((value): [string, string][] => [
    [tokenize(toCardinal(value)).join(' '), `${value}`],
    [tokenize(toCardinal(value * 1000)).join(' '), `${value} 000`],
    [tokenize(toOrdinal(value)).join(' '), value === 1 ? '1er' : `${value}e`],
  ]),
  ...Object.entries({
    première: '1re',
    heures: 'h',
    midi: '12h',
    minuit: '0h',
    euros: '€',
    'pour cent': '%',
    kilos: 'kg',
  }),
]);

const LONGEST_FORMS_FIRST = [...WRITTEN_FORMS.keys()].sort(
  (first, second) => second.length - first.length,
);
const SPOKEN_FORM_PATTERN = new RegExp(`(?<=^| )(?:${LONGEST_FORMS_FIRST.join('|')})(?= |$)`, 'g');

function writeNumbersAsDigits(text: string): string {
  return tokenize(text)
    .join(' ')
    .replace(SPOKEN_FORM_PATTERN, (form) => WRITTEN_FORMS.get(form)!);
}

/** Returns the lines that score below 100 when heard as `toHeardText(text)`. */
function findImperfectLines(toHeardText: (text: string) => string): string[] {
  return USER_LINE_TEXTS.filter(
    (text) => scoreLine(text, createHeardWords(toHeardText(text))).score < 100,
  );
}

function listPartialTexts(text: string): string[] {
  const words = splitDisplayWords(text);
  return words.map((_, wordCount) => words.slice(0, wordCount).join(' '));
}

describe('every user line', () => {
  it('scores 100 when heard exactly', () => {
    expect(findImperfectLines((text) => text)).toEqual([]);
  });

  it('scores 100 with its numbers in digits', () => {
    expect(findImperfectLines(writeNumbersAsDigits)).toEqual([]);
  });

  it('scores 100 in decomposed upper case', () => {
    expect(findImperfectLines((text) => text.toUpperCase().normalize('NFD'))).toEqual([]);
  });

  it('scores 100 without accents', () => {
    expect(findImperfectLines((text) => text.normalize('NFD').replace(/\p{M}/gu, ''))).toEqual([]);
  });

  it('has all its tokens in the homophone table', () => {
    const tokens = USER_LINE_TEXTS.flatMap(tokenize);

    expect(tokens.filter((token) => getPronunciations(token).length === 0)).toEqual([]);
  });

  it('reaches its end with its last word', () => {
    const unfinishedLines = USER_LINE_TEXTS.filter(
      (text) => !hasReachedLineEnd(text, createHeardWords(text)),
    );

    expect(unfinishedLines).toEqual([]);
  });

  it('does not reach its end before its last word', () => {
    const interruptedTexts = USER_LINE_TEXTS.flatMap((text) =>
      listPartialTexts(text).filter((partialText) =>
        hasReachedLineEnd(text, createHeardWords(partialText)),
      ),
    );

    expect(interruptedTexts).toEqual([]);
  });
});
