import { openTestDatabase } from '@/test/database/test-database';

import { loadDamagedScenarioIds, setScenarioDamaged } from './damaged-scenario.queries';

describe('setScenarioDamaged', () => {
  it.each([
    { wasDamaged: false, isDamaged: true, expected: true },
    { wasDamaged: true, isDamaged: false, expected: true },
    { wasDamaged: true, isDamaged: true, expected: false },
    { wasDamaged: false, isDamaged: false, expected: false },
  ])(
    'returns $expected from $wasDamaged to $isDamaged',
    async ({ wasDamaged, isDamaged, expected }) => {
      const database = await openTestDatabase();
      await setScenarioDamaged(database, 'cafe_order', wasDamaged);

      expect(await setScenarioDamaged(database, 'cafe_order', isDamaged)).toBe(expected);
    },
  );

  it('clears only the given scenario', async () => {
    const database = await openTestDatabase();
    await setScenarioDamaged(database, 'cafe_order', true);
    await setScenarioDamaged(database, 'car_hire', true);

    await setScenarioDamaged(database, 'cafe_order', false);

    expect(await loadDamagedScenarioIds(database)).toEqual(['car_hire']);
  });
});
