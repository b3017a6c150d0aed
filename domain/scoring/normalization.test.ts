import { tokenize } from './normalization';

describe('tokenize', () => {
  it.each([
    ['lowercases', 'ÇA Va', ['ça', 'va']],
    ['removes punctuation', '«\u00a0Oui… non\u202f?\u00a0»', ['oui', 'non']],
    ['splits an elided form', 'l’hôtel', ["l'", 'hôtel']],
    ['splits an elided conjunction', "jusqu'à", ["jusqu'", 'à']],
    ['keeps aujourd’hui whole', 'd’aujourd’hui', ["d'", "aujourd'hui"]],
    ['keeps quelqu’un whole', 'Quelqu’un', ["quelqu'un"]],
    ['removes single quotation marks', '‘merci’', ['merci']],
    ['splits at hyphens', 'a-t\u2011il', ['a', 't', 'il']],
    ['splits at a liaison mark', 'vous‿avez', ['vous', 'avez']],
    ['expands ligatures', 'Œuf', ['oeuf']],
    ['composes accents', 'e\u0301te\u0301', ['été']],
    ['removes a soft hyphen', 'bon\u00adjour', ['bonjour']],
    ['returns no token for emoji', '🥐', []],
  ])('%s', (_rule, text, expectedTokens) => {
    expect(tokenize(text)).toEqual(expectedTokens);
  });
});
