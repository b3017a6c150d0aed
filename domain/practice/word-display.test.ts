import { countSpokenWords, groupByLiaison, isWordHidden, splitPunctuation } from './word-display';

const WORDS = [
  { text: 'Oui,', startMs: 50, endMs: 200, hasLiaison: false },
  { text: 'vous', startMs: 400, endMs: 500, hasLiaison: true },
  { text: 'en', startMs: 500, endMs: 600, hasLiaison: true },
  { text: 'avez.', startMs: 600, endMs: 900, hasLiaison: false },
];

it.each([
  [49, 0],
  [50, 1],
  [300, 1],
  [2000, 4],
])('counts the words started by %p ms as %p', (positionMs, expectedCount) => {
  expect(countSpokenWords(WORDS, positionMs)).toBe(expectedCount);
});

it.each([
  ['full', []],
  ['partial', [1, 3]],
  ['hidden', [0, 1, 2, 3]],
] as const)('with %s visibility hides the indexes %j', (visibility, expectedIndexes) => {
  expect([0, 1, 2, 3].filter((index) => isWordHidden(visibility, index))).toEqual(expectedIndexes);
});

it.each([
  ['café.', 'café', '.'],
  ['combien\u00a0?', 'combien', '\u00a0?'],
  ['Qu’est-ce', 'Qu’est-ce', ''],
])('splits the trailing punctuation from %p', (wordText, letters, punctuation) => {
  expect(splitPunctuation(wordText)).toEqual({ letters, punctuation });
});

it('groups a chain of liaisons with the word that ends it', () => {
  expect(groupByLiaison(WORDS)).toEqual([WORDS.slice(0, 1), WORDS.slice(1)]);
});
