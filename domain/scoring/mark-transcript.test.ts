import { createHeardWords } from '@/test/heard-words';

import { markTranscript } from './mark-transcript';

describe('markTranscript', () => {
  it('gives each word the status of the expected word in its position', () => {
    expect(markTranscript('Un poisson frais.', createHeardWords('Une poison frais'))).toEqual([
      { text: 'Une', status: 'missed' },
      { text: 'poison', status: 'weak' },
      { text: 'frais', status: 'good' },
    ]);
  });

  it('gives an extra word no status', () => {
    const [firstWord] = markTranscript('Merci.', createHeardWords('euh merci'));

    expect(firstWord).toEqual({ text: 'euh', status: null });
  });

  it('marks every part of a number', () => {
    expect(markTranscript('Quarante-cinq mille euros.', createHeardWords('45 000 €'))).toEqual([
      { text: '45', status: 'good' },
      { text: '000', status: 'good' },
      { text: '€', status: 'good' },
    ]);
  });

  it('gives a word the worst status of the tokens that it covers', () => {
    const words = markTranscript('Quatorze heures trente.', createHeardWords('15h30'));

    expect(words).toEqual([{ text: '15h30', status: 'missed' }]);
  });

  it('splits an entry that holds several words', () => {
    expect(markTranscript('À l’hôtel.', [{ w: " à l'hôtel", confidence: null }])).toEqual([
      { text: 'à', status: 'good' },
      { text: "l'hôtel", status: 'good' },
    ]);
  });
});
