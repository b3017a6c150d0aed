import { parseHeardWords } from './heard-words';

function getConfidences(text: string, segments: [segment: string, confidence: number][]) {
  const words = parseHeardWords(
    text,
    segments.map(([segment, confidence]) => ({ segment, confidence })),
  );
  return words.map((word) => word.confidence);
}

describe('parseHeardWords', () => {
  it('splits at any whitespace', () => {
    expect(parseHeardWords(' à 15\u00a0€ ', []).map((word) => word.w)).toEqual(['à', '15', '€']);
  });

  it.each([0, -1])('treats confidence %p as unknown', (confidence) => {
    expect(getConfidences('café', [['café', confidence]])).toEqual([null]);
  });

  it('applies a segment to every word that it spans', () => {
    expect(getConfidences('un café', [['un café', 0.8]])).toEqual([0.8, 0.8]);
  });

  it('gives a word the lowest confidence among its segments', () => {
    expect(
      getConfidences("l'hôtel", [
        ["l'", 0.9],
        ['hôtel', 0.4],
      ]),
    ).toEqual([0.4]);
  });

  it('keeps the confidences of a repeated word apart', () => {
    expect(
      getConfidences('Vous vous', [
        ['vous', 0.9],
        ['vous', 0.3],
      ]),
    ).toEqual([0.9, 0.3]);
  });

  it('skips a segment that is not in the text', () => {
    expect(
      getConfidences('2 cafés', [
        ['deux', 0.9],
        ['cafés', 0.7],
      ]),
    ).toEqual([null, 0.7]);
  });
});
