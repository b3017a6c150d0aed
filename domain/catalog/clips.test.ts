import { findLine, getScenario, getScenarioLines, SCENARIOS } from './catalog';
import { createLineClip, findWordClip } from './clips';

it('creates a line clip at the given speed', () => {
  const line = findLine('cafe_order_02')!;

  expect(createLineClip(line, 0.8)).toEqual({ id: line.id, source: line, speed: 0.8 });
});

describe('findWordClip', () => {
  it('ignores capitals and punctuation', () => {
    const { wordTrack } = getScenario('cafe_order');

    const clip = findWordClip('cafe_order', 'Café.');

    expect(clip).toMatchObject({ source: wordTrack, range: wordTrack.ranges['café'] });
  });

  it('finds every display word of every user line', () => {
    const missingWords = SCENARIOS.flatMap(({ id }) =>
      getScenarioLines(id)
        .filter(({ speaker }) => speaker === 'user')
        .flatMap(({ displayWords }) => displayWords)
        .filter(({ text }) => findWordClip(id, text) === null),
    );

    expect(missingWords).toEqual([]);
  });

  it.each([
    ['a word that only the narrator says', 'cafe_order', 'confiture'],
    ['a removed scenario', 'removed_scenario', 'café'],
  ])('returns null for %s', (_title, scenarioId, wordText) => {
    expect(findWordClip(scenarioId, wordText)).toBeNull();
  });
});
