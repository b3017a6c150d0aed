import * as fc from 'fast-check';
import { toCardinal } from 'n2words/fr-FR';

import { createHeardWords } from '@/test/heard-words';

import {
  hasReachedLineEnd,
  markTranscript,
  scoreDisplayWords,
  scoreLine,
  splitDisplayWords,
  tokenize,
} from './index';

const PARAMETERS = { seed: 1789, numRuns: 500 };

const FRAGMENTS = [
  ..." \u00a0\u0301'’-,.:/€$%°²🥐012",
  ...['000', '30', '45', 'h', 'e', 'er', 'm', 'kg', 'xi', 'c’est', 'on', 'n’', 'constructor'],
];

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
);
const anyConfidence = fc.option(fc.double({ min: 0, max: 1, noNaN: true }));
const anyHeardWords = fc.array(fc.record({ w: anyText, confidence: anyConfidence }));

describe('for any text', () => {
  it('gives an integer score from 0 to 100', () => {
    const property = fc.property(anyText, anyHeardWords, (expectedText, heardWords) => {
      const { score } = scoreLine(expectedText, heardWords);
      return Number.isInteger(score) && score >= 0 && score <= 100;
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives one word score per expected token', () => {
    const property = fc.property(anyText, anyHeardWords, (expectedText, heardWords) => {
      const { wordScores } = scoreLine(expectedText, heardWords);
      expect(wordScores.map(({ expected }) => expected)).toEqual(tokenize(expectedText));
    });

    fc.assert(property, PARAMETERS);
  });

  it('scores the text itself as 100', () => {
    const property = fc.property(anyText, (text) => {
      fc.pre(tokenize(text).length > 0);
      expect(scoreLine(text, createHeardWords(text)).score).toBe(100);
    });

    fc.assert(property, PARAMETERS);
  });

  it('finds the same tokens in the display words as in the line', () => {
    const property = fc.property(anyText, (text) => {
      expect(splitDisplayWords(text).flatMap(tokenize)).toEqual(tokenize(text));
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives one scored word per display word', () => {
    const property = fc.property(anyText, anyHeardWords, (text, heardWords) => {
      const scoredWords = scoreDisplayWords(text, scoreLine(text, heardWords).wordScores);
      expect(scoredWords.map((word) => word.text)).toEqual(splitDisplayWords(text));
    });

    fc.assert(property, PARAMETERS);
  });

  it('keeps the transcript as written', () => {
    const property = fc.property(anyText, anyHeardWords, (expectedText, heardWords) => {
      const texts = markTranscript(expectedText, heardWords).map(({ text }) => text);
      expect(texts).toEqual(heardWords.flatMap(({ w }) => splitDisplayWords(w)));
    });

    fc.assert(property, PARAMETERS);
  });

  it('checks for the line end without throwing', () => {
    const property = fc.property(anyText, anyHeardWords, (expectedText, heardWords) => {
      expect(() => hasReachedLineEnd(expectedText, heardWords)).not.toThrow();
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('for any integer', () => {
  const anyInteger = fc.oneof(fc.nat(100), fc.nat(10_000), fc.nat());

  it('matches its words to its grouped digits', () => {
    const property = fc.property(anyInteger, (value) => {
      const heardWords = createHeardWords(value.toLocaleString('fr-FR'));
      expect(scoreLine(toCardinal(value), heardWords).score).toBe(100);
    });

    fc.assert(property, PARAMETERS);
  });

  it('does not match its words to the digits of another', () => {
    const property = fc.property(anyInteger, anyInteger, (value, otherValue) => {
      fc.pre(value !== otherValue);
      const heardWords = createHeardWords(String(otherValue));
      expect(scoreLine(toCardinal(value), heardWords).score).toBeLessThan(100);
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('for a number of 400 digits', () => {
  const digits = '9'.repeat(400);

  it.each([
    ['an integer', digits],
    ['a grouped integer', `9${' 999'.repeat(133)}`],
    ['an ordinal', `${digits}e`],
    ['a time', `${digits}h${digits}`],
    ['an amount', `${digits},${digits} €`],
  ])('ignores it as an extra word when it is %s', (_form, numberText) => {
    expect(scoreLine('Un café.', createHeardWords(`un ${numberText} café`)).score).toBe(100);
  });
});
