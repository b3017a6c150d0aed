import catalogJson from '@/assets/catalog.json';
import { CATEGORIES, LEVELS, type Catalog } from '@/domain/catalog/catalog.types';

const { scenarios, lines } = catalogJson as unknown as Catalog;
const userLines = lines.filter((line) => line.speaker === 'user');

function getUserLines(scenarioId: string) {
  return userLines.filter((line) => line.scenarioId === scenarioId);
}

describe.each(CATEGORIES)('category %s', (category) => {
  const categoryScenarios = scenarios.filter((scenario) => scenario.category === category);

  it('has at least 12 scenarios', () => {
    expect(categoryScenarios.length).toBeGreaterThanOrEqual(12);
  });

  it.each(LEVELS)('has at least two %s scenarios', (level) => {
    const levelScenarios = categoryScenarios.filter((scenario) => scenario.level === level);

    expect(levelScenarios.length).toBeGreaterThanOrEqual(2);
  });

  it('is sorted by level', () => {
    const levelIndexes = categoryScenarios.map(({ level }) => LEVELS.indexOf(level));

    expect(levelIndexes).toEqual(levelIndexes.toSorted());
  });

  it('starts with a scenario whose line 5 is a user line', () => {
    expect(getUserLines(categoryScenarios[0]!.id).map(({ order }) => order)).toContain(5);
  });
});

describe('every scenario', () => {
  it('has 14 to 20 lines', () => {
    const invalidScenarios = scenarios.filter(({ lineCount }) => lineCount < 14 || lineCount > 20);

    expect(invalidScenarios.map(({ id }) => id)).toEqual([]);
  });

  it('gives the user at least half of its lines', () => {
    const invalidScenarios = scenarios.filter(
      ({ id, lineCount }) => getUserLines(id).length < lineCount / 2,
    );

    expect(invalidScenarios.map(({ id }) => id)).toEqual([]);
  });

  it('has a unique icon', () => {
    const icons = scenarios.map(({ icon }) => icon);

    expect(icons).toEqual([...new Set(icons)]);
  });
});

describe('the catalogue', () => {
  it('has at least 720 lines', () => {
    expect(lines.length).toBeGreaterThanOrEqual(720);
  });

  it('has no user line over 5 s', () => {
    expect(userLines.filter(({ durationMs }) => durationMs > 5000)).toEqual([]);
  });

  it('fits at least 90% of the user lines below B2 in 3 s', () => {
    const easyLines = scenarios
      .filter(({ level }) => level === 'A2' || level === 'B1')
      .flatMap(({ id }) => getUserLines(id));

    const shortLines = easyLines.filter(({ durationMs }) => durationMs <= 3000);

    expect(shortLines.length / easyLines.length).toBeGreaterThanOrEqual(0.9);
  });

  it('has at most 25 MB of audio', () => {
    const audioAssets = [...lines, ...scenarios.map(({ wordTrack }) => wordTrack)];

    const byteCount = audioAssets.reduce((sum, asset) => sum + asset.audioByteCount, 0);

    expect(byteCount).toBeLessThanOrEqual(25_000_000);
  });
});
