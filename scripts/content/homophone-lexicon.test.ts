import { buildLexicon } from './homophone-lexicon';

function getKeys(word: string, ipaByWord: Record<string, string>): string[] | undefined {
  return buildLexicon(new Map(Object.entries(ipaByWord))).get(word);
}

describe('buildLexicon', () => {
  it('gives a heteronym both readings', () => {
    expect(getKeys('tous', { tous: 'tˈus' })).toEqual(['tu', 'tus']);
  });

  it('gives a plural that was read as English the sound of its singular', () => {
    expect(getKeys('bruns', { brun: 'bʁˈœ̃', bruns: '(en)bɹˈʌnz(fr)' })).toEqual(['bʁẽ']);
  });

  it('does not treat "les" as the silent plural of "le"', () => {
    expect(getKeys('les', { le: 'lˈə-', les: 'lˈe-' })).toEqual(['le']);
  });

  it('silences the ending of a plural verb', () => {
    const ipaByWord = { vole: 'vˈɔl', voler: 'volˈe', volaient: 'volˈɛ', volent: 'volˈɑ̃' };

    expect(getKeys('volent', ipaByWord)).toEqual(['vɔl']);
  });

  it('keeps the ending of a noun that is spelled like a plural verb', () => {
    const verbForms = { pare: 'pˈaʁ', parer: 'paʁˈe', paraient: 'paʁˈɛ' };

    expect(getKeys('parent', { ...verbForms, parent: 'paʁˈɑ̃', parents: 'paʁˈɑ̃' })).toEqual([
      'paʁã',
    ]);
  });
});
