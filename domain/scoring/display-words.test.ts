import { createHeardWords } from '@/test/heard-words';

import { scoreDisplayWords, splitDisplayWords, toWordKey } from './display-words';
import { scoreLine } from './score-line';

function getScoredWords(lineText: string, heardText: string) {
  return scoreDisplayWords(lineText, scoreLine(lineText, createHeardWords(heardText)).wordScores);
}

describe('splitDisplayWords', () => {
  it('splits at ordinary spaces only', () => {
    const words = splitDisplayWords('Pouvez-vous appeler l’hôtel\u00a0?');

    expect(words).toEqual(['Pouvez-vous', 'appeler', 'l’hôtel\u00a0?']);
  });

  it('returns no empty word', () => {
    expect(splitDisplayWords(' Oui,  merci ')).toEqual(['Oui,', 'merci']);
  });
});

describe('toWordKey', () => {
  it.each([
    ['L’hôtel\u00a0?', 'l’hôtel'],
    ["L'ho\u0302tel", 'l’hôtel'],
    ['«\u00a0Pouvez-vous,', 'pouvez-vous'],
    ['Sœur…', 'sœur'],
    ['À', 'à'],
    ['—', ''],
  ])('turns "%s" into "%s"', (displayWordText, expectedKey) => {
    expect(toWordKey(displayWordText)).toBe(expectedKey);
  });
});

describe('scoreDisplayWords', () => {
  it('returns one entry per display word', () => {
    expect(getScoredWords('Avez-vous deux nuits\u00a0?', 'avez vous des')).toEqual([
      { text: 'Avez-vous', status: 'good', heard: 'avez vous' },
      { text: 'deux', status: 'missed', heard: 'des' },
      { text: 'nuits\u00a0?', status: 'missed', heard: null },
    ]);
  });

  it('gives a word the worst status of its tokens', () => {
    expect(getScoredWords('Pouvez-vous', 'pouvez')[0]?.status).toBe('missed');
  });

  it('shows an elided form with its host', () => {
    expect(getScoredWords('L’hôtel', "l'autel")[0]?.heard).toBe('l’autel');
  });

  it('shows a word once when it matched several tokens', () => {
    expect(getScoredWords('week-end', 'weekend')[0]?.heard).toBe('weekend');
  });

  it('accepts stored word scores in any order', () => {
    const { wordScores } = scoreLine('Un café.', createHeardWords('café'));

    const scoredWords = scoreDisplayWords('Un café.', [...wordScores].reverse());

    expect(scoredWords.map(({ status }) => status)).toEqual(['missed', 'good']);
  });

  it('marks a word without a word score as missed', () => {
    expect(scoreDisplayWords('Oui.', [])).toEqual([
      { text: 'Oui.', status: 'missed', heard: null },
    ]);
  });

  it('does not mark free-standing punctuation as missed', () => {
    expect(getScoredWords('Oui — non', 'oui')[1]).toEqual({
      text: '—',
      status: 'good',
      heard: null,
    });
  });
});
