import { respellIsolatedWord, respellText } from './respellings';

describe('respellText', () => {
  it('respells a capitalized word before punctuation', () => {
    expect(respellText('Vas-y, entre.')).toBe('vazi, entre.');
  });

  it('matches whole words only', () => {
    expect(respellText('Sachez-le.')).toBe('Sachez-le.');
  });

  it('respells a phrase', () => {
    expect(respellText('À tout à l’heure.')).toBe('À tout t’à l’heure.');
  });

  it.each(['Surtout à midi.', 'Tout autour.'])('ignores a phrase inside a word: %s', (text) => {
    expect(respellText(text)).toBe(text);
  });

  it('keeps a homograph in a sentence', () => {
    expect(respellText('Il est à l’est.')).toBe('Il est à l’est.');
  });
});

describe('respellIsolatedWord', () => {
  it.each([
    ['s’est', 'sait'],
    ['sac', 'saque'],
    ['café', 'café'],
  ])('maps %s to %s', (word, expected) => {
    expect(respellIsolatedWord(word)).toBe(expected);
  });
});
