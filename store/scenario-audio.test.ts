import { findLine, getScenario } from '@/domain/catalog/catalog';
import { loadDamagedScenarioIds } from '@/services/database/damaged-scenario.queries';
import { createFakeServices, type FakeServices } from '@/test/fakes';

import { type AppRuntime, openRuntime } from './app-runtime';
import { verifyScenarioAudio } from './scenario-audio';

const SCENARIO = getScenario('cafe_order');

let services: FakeServices;
let runtime: AppRuntime;

describe.each([
  ['line', findLine('cafe_order_02')!],
  ['word track', SCENARIO.wordTrack],
])('a corrupt %s', (_kind, asset) => {
  beforeEach(async () => {
    services = createFakeServices();
    services.audioAssets.setCorrupt(asset);
    runtime = await openRuntime(services);
  });

  it('keeps the scenario marked after a relaunch', async () => {
    await verifyScenarioAudio(runtime, SCENARIO.id);

    const { database } = await openRuntime(services);

    expect(await loadDamagedScenarioIds(database)).toEqual([SCENARIO.id]);
  });

  it('no longer marks the scenario once it is restored', async () => {
    await verifyScenarioAudio(runtime, SCENARIO.id);
    services.audioAssets.setCorrupt(asset, false);

    await verifyScenarioAudio(runtime, SCENARIO.id);

    expect(await loadDamagedScenarioIds(runtime.database)).toEqual([]);
  });

  it('reloads the queries only when the mark changes', async () => {
    const handleChange = jest.fn();
    runtime.historyStore.subscribe(handleChange);

    await verifyScenarioAudio(runtime, SCENARIO.id);
    await verifyScenarioAudio(runtime, SCENARIO.id);

    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  it('is reported when the mark cannot be written', async () => {
    services.databaseDriver.setWritesFailing(true);

    expect(await verifyScenarioAudio(runtime, SCENARIO.id)).toBe(false);
  });
});
