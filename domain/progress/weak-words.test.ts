import type { Line } from '@/domain/catalog/catalog.types';
import { createNewAttempt, createSpokenTurn } from '@/test/database/factories';

import type { WeakWord } from './progress.types';
import { findRecentWeakWords, findWeakestWords } from './weak-words';

/** A line's id is its text, from which `createLine` builds the catalogue entry. */
function createAttempt(lineText: string, recognizedText: string, unclearWords?: string[]) {
  return createNewAttempt({
    lineId: lineText,
    ...createSpokenTurn(lineText, recognizedText, unclearWords),
  });
}

function createLine(text: string): Line {
  const displayWords = text
    .split(' ')
    .map((word) => ({ text: word, startMs: 0, endMs: 0, hasLiaison: false }));
  return {
    id: text,
    scenarioId: 'cafe_order',
    order: 1,
    speaker: 'user',
    text,
    words: [],
    displayWords,
    durationMs: 0,
    audioFile: '',
    audioByteCount: 0,
    audioMd5: '',
  };
}

function getTexts(words: WeakWord[]) {
  return words.map((word) => word.text);
}

const GOOD_CAFE = createAttempt('Un café.', 'un café');
const WEAK_CAFE = createAttempt('Un café.', 'un café', ['café']);
const MISSED_CAFE = createAttempt('Votre café.', 'votre');
const MISSED_TARTINE = createAttempt('Une tartine.', 'une');

describe('findWeakestWords', () => {
  it.each([
    ['omits good words', [GOOD_CAFE], []],
    [
      'ranks a missed word before an often weak one',
      [WEAK_CAFE, WEAK_CAFE, MISSED_TARTINE],
      ['tartine', 'café'],
    ],
    [
      'ranks missed words by frequency',
      [MISSED_TARTINE, MISSED_CAFE, MISSED_CAFE],
      ['café', 'tartine'],
    ],
    [
      'merges forms that differ in case or punctuation',
      [MISSED_CAFE, createAttempt('Café\u00a0?', '')],
      ['café'],
    ],
    [
      'keeps an elided form with its host',
      [createAttempt('Voici l’hôtel\u00a0!', 'voici hôtel')],
      ['l’hôtel'],
    ],
  ])('%s', (_, attempts, expectedTexts) => {
    expect(getTexts(findWeakestWords(attempts))).toEqual(expectedTexts);
  });

  it('returns at most five words', () => {
    expect(
      findWeakestWords([createAttempt('Nous avons réservé une chambre pour deux nuits.', '')]),
    ).toHaveLength(5);
  });

  it('represents a word by its worst occurrence', () => {
    expect(findWeakestWords([WEAK_CAFE, MISSED_CAFE])).toMatchObject([
      { status: 'missed', lineId: MISSED_CAFE.lineId },
    ]);
  });

  it('reports what was heard instead', () => {
    expect(findWeakestWords([createAttempt('Pour deux nuits.', 'pour des nuits')])).toMatchObject([
      { text: 'deux', heard: 'des' },
    ]);
  });
});

describe('findRecentWeakWords', () => {
  it.each([
    ['drops a word once it is good', [GOOD_CAFE, MISSED_CAFE, MISSED_CAFE], []],
    ['keeps a word that improved only to weak', [WEAK_CAFE, MISSED_CAFE], ['café']],
    [
      'counts only the misses since a word was last good',
      [MISSED_CAFE, MISSED_TARTINE, MISSED_TARTINE, GOOD_CAFE, MISSED_CAFE, MISSED_CAFE],
      ['tartine', 'café'],
    ],
    [
      'keeps a word that was also good within the same attempt',
      [createAttempt('Un café pour un ami.', 'un café pour ami')],
      ['un'],
    ],
  ])('%s', (_, attemptsNewestFirst, expectedTexts) => {
    expect(getTexts(findRecentWeakWords(attemptsNewestFirst, createLine))).toEqual(expectedTexts);
  });

  it.each<[string, Line | undefined]>([
    ['was removed', undefined],
    ['no longer contains it', createLine('Un thé.')],
    ['now belongs to the narrator', { ...createLine('Un café.'), speaker: 'narrator' }],
  ])('drops a word whose line %s', (_, line) => {
    expect(findRecentWeakWords([WEAK_CAFE], () => line)).toEqual([]);
  });

  it('links to an older line when the latest was removed', () => {
    const findLine = (lineId: string) =>
      lineId === WEAK_CAFE.lineId ? createLine(lineId) : undefined;

    expect(findRecentWeakWords([MISSED_CAFE, WEAK_CAFE], findLine)).toMatchObject([
      { lineId: WEAK_CAFE.lineId, scenarioId: 'cafe_order' },
    ]);
  });
});
