import { toPronunciationKey } from './homophone-key';

describe('toPronunciationKey', () => {
  it.each([
    ['serai', 'səʁˈe', 'serais', 'səʁˈɛ'],
    ['les', 'lˈe-', 'lait', 'lˈɛ'],
    ['un', 'ˈœ̃', 'hein', 'ˈɛ̃'],
    ['code', 'kˈɔd', 'codes', 'kˈod'],
    ['pose', 'pˈɔz', 'pause', 'pˈoz'],
    ['signe', 'sˈiɲ', 'signent', 'sˈinj'],
    ['joue', 'ʒˈu', 'jouent', 'ʒw'],
    ['batterie', 'batʁˈi', 'batteries', 'batəʁˈi'],
  ])('gives %s /%s/ the key of %s /%s/', (word, ipa, otherWord, otherIpa) => {
    expect(toPronunciationKey(word, ipa)).toBe(toPronunciationKey(otherWord, otherIpa));
  });

  it.each([
    ['paume', 'pˈom', 'pomme', 'pˈɔm'],
    ['notre', 'nˈotʁ', 'nôtre', 'nˈoːtʁ'],
    ['veule', 'vˈøl', 'veulent', 'vˈœl'],
    ['de', 'dˈə-', 'deux', 'dˈø'],
    ['sans', 'sˈɑ̃', 'son', 'sˈɔ̃'],
    ['beau', 'bˈo', 'bon', 'bˈɔ̃'],
    ['ferait', 'fəʁˈɛ', 'frais', 'fʁˈɛ'],
  ])('keeps %s /%s/ apart from %s /%s/', (word, ipa, otherWord, otherIpa) => {
    expect(toPronunciationKey(word, ipa)).not.toBe(toPronunciationKey(otherWord, otherIpa));
  });
});
