import { normalizeFrenchTypography } from './typography';

describe('normalizeFrenchTypography', () => {
  it.each([
    ['a straight apostrophe', "l'hôtel", 'l’hôtel'],
    ['a decomposed accent', 'cafe\u0301', 'caf\u00E9'],
    ['repeated spaces', ' un  café ', 'un café'],
    ['a no-break space between words', 'un\u00A0café', 'un café'],
    ['a plain space before ?', 'Ça va ?', 'Ça va\u00A0?'],
    ['a narrow space before :', 'Voilà\u202F: non', 'Voilà\u00A0: non'],
    ['a missing space before !', 'Merci!', 'Merci\u00A0!'],
    ['combined marks', 'Quoi?!', 'Quoi\u00A0?!'],
  ])('normalizes %s', (_, text, expected) => {
    expect(normalizeFrenchTypography(text)).toBe(expected);
  });
});
