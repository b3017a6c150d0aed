import { calculateWordRanges } from './word-ranges';

describe('calculateWordRanges', () => {
  it('excludes pauses from the words', () => {
    const intervals = [
      { startMs: 0, endMs: 300, label: 'Oui,' },
      { startMs: 300, endMs: 500, label: '' },
      { startMs: 500, endMs: 900, label: "d'accord!" },
    ];

    expect(calculateWordRanges(['Oui,', 'd’accord\u00A0!'], intervals)).toEqual([
      { startMs: 0, endMs: 300 },
      { startMs: 500, endMs: 900 },
    ]);
  });

  it('divides a multi-word interval by letter count', () => {
    const intervals = [{ startMs: 0, endMs: 800, label: 'parce que' }];

    expect(calculateWordRanges(['parce', 'que'], intervals)).toEqual([
      { startMs: 0, endMs: 500 },
      { startMs: 500, endMs: 800 },
    ]);
  });

  it('joins the intervals of one display word', () => {
    const intervals = [
      { startMs: 0, endMs: 300, label: 'allez-' },
      { startMs: 320, endMs: 500, label: 'vous' },
    ];

    expect(calculateWordRanges(['allez-vous'], intervals)).toEqual([{ startMs: 0, endMs: 500 }]);
  });

  it('rejects an alignment without words', () => {
    const intervals = [{ startMs: 0, endMs: 300, label: '' }];

    expect(() => calculateWordRanges(['Oui'], intervals)).toThrow('no interval for "Oui"');
  });
});
