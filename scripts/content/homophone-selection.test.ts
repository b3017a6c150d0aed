import { selectHomophones } from './homophone-selection';

const LEXICON = new Map(
  Object.entries({
    ses: ['se'],
    ces: ['se'],
    est: ['e'],
    dans: ['dã'],
    en: ['ã'],
    plutôt: ['plyto'],
    plus: ['ply'],
    tôt: ['to'],
    vert: ['veʁ'],
    verre: ['veʁ'],
  }),
);

describe('selectHomophones', () => {
  it('keeps only the groups that the lines need', () => {
    expect(selectHomophones([['vert']], LEXICON)).toEqual({ veʁ: 'verre vert' });
  });

  it('adds the words that sound like several tokens together', () => {
    expect(selectHomophones([["c'", 'est']], LEXICON)).toEqual({ e: 'est', se: 'ces ses' });
  });

  it('adds the words that complete a token after an elided form', () => {
    expect(selectHomophones([['dans']], LEXICON)).toEqual({ dã: 'dans', ã: 'en' });
  });

  it('adds the two words into which a token can be cut', () => {
    expect(selectHomophones([['plutôt']], LEXICON)).toEqual({
      ply: 'plus',
      plyto: 'plutôt',
      to: 'tôt',
    });
  });

  it('serializes the same whatever the order of the lines', () => {
    const table = selectHomophones([['vert'], ['dans']], LEXICON);
    const reorderedTable = selectHomophones([['dans'], ['vert']], LEXICON);

    expect(JSON.stringify(reorderedTable)).toBe(JSON.stringify(table));
  });
});
