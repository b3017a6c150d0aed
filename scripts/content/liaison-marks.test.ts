import { parseDisplayWords } from './liaison-marks';

describe('parseDisplayWords', () => {
  it('flags only the words that a liaison mark follows', () => {
    expect(parseDisplayWords('Ah\u00A0! C’est‿un‿ami proche.')).toEqual([
      { text: 'Ah\u00A0!', hasLiaison: false },
      { text: 'C’est', hasLiaison: true },
      { text: 'un', hasLiaison: true },
      { text: 'ami', hasLiaison: false },
      { text: 'proche.', hasLiaison: false },
    ]);
  });
});
