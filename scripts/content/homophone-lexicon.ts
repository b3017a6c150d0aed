import { toPronunciationKey } from './homophone-key';

/** Maps a word to its pronunciation keys. */
export type Lexicon = Map<string, string[]>;

/** Words with two readings, of which eSpeak NG gives one. */
const HETERONYMS: Record<string, string[]> = {
  août: ['u', 'ut'],
  as: ['a', 'as'],
  bus: ['by', 'bys'],
  dix: ['di', 'dis'],
  fils: ['fil', 'fis'],
  legs: ['le', 'leɡ'],
  os: ['o', 'ɔs'],
  sens: ['sã', 'sãs'],
  six: ['si', 'sis'],
  tous: ['tu', 'tus'],
  vis: ['vi', 'vis'],
};

/** Words that eSpeak NG misreads in isolation. */
const CORRECTIONS: Record<string, string[]> = {
  do: ['do'],
  laid: ['le'],
  porc: ['pɔʁ'],
  seing: ['sẽ'],
  sied: ['sje'],
  soûl: ['su'],
  surf: ['sœʁf'],
  vainc: ['vẽ'],
  vécut: ['veky'],
  y: ['i'],
};

const OVERRIDES = new Map(Object.entries({ ...HETERONYMS, ...CORRECTIONS }));

export function buildLexicon(ipaByWord: Map<string, string>): Lexicon {
  return new Map([...ipaByWord.keys()].map((word) => [word, getPronunciations(word, ipaByWord)]));
}

function getPronunciations(word: string, ipaByWord: Map<string, string>): string[] {
  const override = OVERRIDES.get(word);
  if (override) return override;
  if (hasSilentS(word, ipaByWord)) return getPronunciations(word.slice(0, -1), ipaByWord);
  if (hasSilentNt(word, ipaByWord)) return getPronunciations(word.slice(0, -2), ipaByWord);
  return [toPronunciationKey(word, ipaByWord.get(word) ?? '')];
}

/** Whether `word` is another word plus an inflectional s, in the cases that eSpeak NG gets wrong. */
function hasSilentS(word: string, ipaByWord: Map<string, string>): boolean {
  const stem = word.slice(0, -1);
  if (!word.endsWith('s') || !ipaByWord.has(stem)) return false;
  // "villes", but not "les".
  const followsSilentE = stem.endsWith('e') && stem.length > 2;
  // "vécus", since "vécue" and "vécues" exist.
  const isParticiple = stem.endsWith('u') && ipaByWord.has(`${stem}es`);
  const isReadAsEnglish = ipaByWord.get(word)?.includes('(en)') ?? false;
  return followsSilentE || isParticiple || isReadAsEnglish || OVERRIDES.has(stem);
}

/** Whether `word` is the plural of an -er verb ("reculent"), and not also a noun ("parent"). */
function hasSilentNt(word: string, ipaByWord: Map<string, string>): boolean {
  const stem = word.slice(0, -'ent'.length);
  return (
    word.endsWith('ent') &&
    ['e', 'er', 'aient'].every((ending) => ipaByWord.has(stem + ending)) &&
    !ipaByWord.has(`${word}s`) &&
    // "convient" is far more often a form of "convenir", like "conviens", than of "convier".
    !ipaByWord.has(`${stem}ens`)
  );
}
