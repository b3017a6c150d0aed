import { createHeardWords } from '@/test/heard-words';

import { scoreLine } from './score-line';

function getScore(expectedText: string, heardText: string): number {
  return scoreLine(expectedText, createHeardWords(heardText)).score;
}

function getStatuses(expectedText: string, heardText: string): string[] {
  return scoreLine(expectedText, createHeardWords(heardText)).wordScores.map(
    ({ status }) => status,
  );
}

describe('statuses and score', () => {
  it('marks an omitted word as missed', () => {
    const lineScore = scoreLine('je voudrais un café', createHeardWords('je voudrais café', 0.9));

    expect(lineScore).toEqual({
      score: 75,
      wordScores: [
        { index: 0, expected: 'je', heard: 'je', confidence: 0.9, status: 'good' },
        { index: 1, expected: 'voudrais', heard: 'voudrais', confidence: 0.9, status: 'good' },
        { index: 2, expected: 'un', heard: null, confidence: null, status: 'missed' },
        { index: 3, expected: 'café', heard: 'café', confidence: 0.9, status: 'good' },
      ],
    });
  });

  it.each([
    [0.59, 50],
    [0.6, 100],
    [null, 100],
  ])('scores an exact transcript with confidence %p as %i', (confidence, expectedScore) => {
    const heardWords = createHeardWords('je voudrais un café', confidence);

    expect(scoreLine('Je voudrais un café.', heardWords).score).toBe(expectedScore);
  });

  it('scores an empty transcript as 0', () => {
    expect(scoreLine('Je voudrais un café.', []).score).toBe(0);
  });

  it('scores a line without tokens as 0', () => {
    expect(scoreLine('…', createHeardWords('euh'))).toEqual({ score: 0, wordScores: [] });
  });

  it.each([
    ['deletion', 'Du poisson.', 'du poison'],
    ['insertion', 'Du poison.', 'du poisson'],
    ['substitution', 'Du poisson.', 'du boisson'],
  ])('gives half credit for one %s in a long word', (_edit, expectedText, heardText) => {
    expect(getScore(expectedText, heardText)).toBe(75);
  });

  it('gives no credit for one edit in a word of under 5 letters', () => {
    expect(getScore('La rue.', 'la roue')).toBe(50);
  });

  it('gives no credit for two edits', () => {
    expect(getScore('Du poisson.', 'du buisson')).toBe(50);
  });
});

describe('alignment', () => {
  it('ignores extra words', () => {
    expect(getScore('Je voudrais un café.', 'euh je je voudrais un café')).toBe(100);
  });

  it('keeps a match that many extra words follow', () => {
    expect(getStatuses('Un grand café.', 'café euh bon voilà')).toEqual([
      'missed',
      'missed',
      'good',
    ]);
  });

  it('requires the expected order', () => {
    expect(getScore('Un café.', 'café un')).toBe(50);
  });

  it('uses a heard word once', () => {
    expect(getScore('Très très bien.', 'très bien')).toBe(67);
  });

  it('takes the better of two repetitions', () => {
    const heardWords = [...createHeardWords('merci', 0.3), ...createHeardWords('merci', 0.8)];

    expect(scoreLine('Merci.', heardWords).score).toBe(100);
  });

  it.each(['euh une café', 'une euh café'])(
    'reports the likelier substitute in "%s"',
    (heardText) => {
      const { wordScores } = scoreLine('Un café.', createHeardWords(heardText));

      expect(wordScores[0]).toMatchObject({ heard: 'une', status: 'missed' });
    },
  );

  it('reads several words from one entry', () => {
    expect(scoreLine('Un café.', [{ w: 'un café', confidence: null }]).score).toBe(100);
  });
});

describe('typography', () => {
  it.each([
    ['Je voudrais un café.', 'je voudrais un cafe'],
    ['Déjà ?', 'déja'],
    ['Je voudrais un café.', 'JE VOUDRAIS UN CAFE\u0301'],
    ['J’habite ici.', 'je habite ici'],
    ['Je pense.', "j'pense"],
    ['J’ai l’habitude.', "j'ai l'habitude"],
    ['J’ai l’habitude.', "j' ai l habitude"],
    ['Aujourd’hui.', "aujourd' hui"],
    ['Pouvez-vous répéter ?', 'pouvez vous répéter'],
    ['Aujourd’hui.', 'aujourdhui'],
    ['Y a-t-il un bus ?', "y a t'il un bus"],
    ['Bon week-end !', 'bon weekend'],
    ['Mon portefeuille.', 'mon porte-feuille'],
    ['Voici ma sœur.', 'voici ma soeur'],
  ])('scores "%s" heard as "%s" as 100', (expectedText, heardText) => {
    expect(getScore(expectedText, heardText)).toBe(100);
  });

  it.each([
    ['parle', 'parlé'],
    ['réservé', 'réserve'],
  ])('marks "%s" heard with the other accents of "%s" as weak', (expectedText, heardText) => {
    expect(getStatuses(expectedText, heardText)).toEqual(['weak']);
  });
});

// The table covers only the words of user lines, so these examples use words that many lines hold.
describe('homophones', () => {
  it.each([
    ['Ils travaillent ensemble.', 'il travaille ensemble'],
    ['Je voudrais réserver.', 'je voudrait réservé'],
    ['Deux mois.', 'deux moi'],
  ])('scores "%s" heard as "%s" as 100', (expectedText, heardText) => {
    expect(getScore(expectedText, heardText)).toBe(100);
  });

  describe.each([
    ['C’est parfait.', 'ces parfait'],
    ['c’est', 's’est'],
    ['c’est', 'sait'],
    ['l’a', 'là'],
    ['l’ai', 'les'],
    ['qu’elle', 'quel'],
    ['qu’en', 'quand'],
    ['d’en', 'dans'],
    ['m’as', 'ma'],
    ['m’ont', 'mon'],
    ['t’es', 'tes'],
    ['n’y', 'ni'],
    ['s’y', 'si'],
    ['plutôt', 'plus tôt'],
    ['on n’a pas', 'on a pas'],
  ])('"%s" and "%s"', (firstText, secondText) => {
    it('matches the second to the first', () => {
      expect(getScore(firstText, secondText)).toBe(100);
    });

    it('matches the first to the second', () => {
      expect(getScore(secondText, firstText)).toBe(100);
    });
  });

  it('gives tokens that match together the same result', () => {
    const { wordScores } = scoreLine('C’est', createHeardWords('ces', 0.4));

    expect(wordScores).toEqual([
      { index: 0, expected: "c'", heard: 'ces', confidence: 0.4, status: 'weak' },
      { index: 1, expected: 'est', heard: 'ces', confidence: 0.4, status: 'weak' },
    ]);
  });

  it.each([
    ['Une baguette.', 'un baguette', 50],
    ['Pour deux nuits.', 'pour des nuits', 67],
    ['le', 'les', 0],
    ['de', 'deux', 0],
    ['j’ai', 'je', 50],
    ['vous', 'vu', 0],
    ['sans', 'son', 0],
    ['dessus', 'dessous', 50],
    ['notre', 'nôtre', 50],
    ['de s’asseoir', 'des asseoir', 33],
    ['qu’elle', 'qu’ quel', 50],
  ])('scores "%s" heard as the different sound "%s" as %i', (expectedText, heardText, score) => {
    expect(getScore(expectedText, heardText)).toBe(score);
  });
});

describe('numbers and abbreviations', () => {
  it.each([
    ['À quatorze heures trente.', 'à 14h30'],
    ['À quatorze heures trente.', 'à 14:30'],
    ['Quarante-cinq mille euros par an.', '45 000 € par an'],
    ['Au troisième étage.', 'au 3e étage'],
    ['Bonjour madame.', 'bonjour Mme'],
  ])('scores "%s" heard as "%s" as 100', (expectedText, heardText) => {
    expect(getScore(expectedText, heardText)).toBe(100);
  });

  it('misses only the wrong part of a time', () => {
    expect(getScore('À quatorze heures trente.', 'à 15 h 30')).toBe(75);
  });

  it('reports the wrong part of a number in words', () => {
    const { wordScores } = scoreLine('vingt-quatre', createHeardWords('25'));

    expect(wordScores.map(({ heard }) => heard)).toEqual(['vingt', 'cinq']);
  });

  it('charges the surplus of a longer number to one token', () => {
    expect(getScore('deux mille vingt', '2024')).toBe(67);
  });

  it('ignores an extra number', () => {
    expect(getScore('vingt-deux', '20 euh 22')).toBe(100);
  });

  it('gives a number the lowest confidence of its parts', () => {
    const heardWords = [...createHeardWords('2', 0.9), ...createHeardWords('000', 0.3)];

    expect(scoreLine('deux mille', heardWords).score).toBe(50);
  });
});
