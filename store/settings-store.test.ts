import { loadSettings } from '@/services/database/settings.queries';
import { createFakeServices, type FakeServices } from '@/test/fakes';

import { type AppRuntime, openRuntime } from './app-runtime';

let services: FakeServices;
let runtime: AppRuntime;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  runtime = await openRuntime(services);
});

it('applies a clamped change before it is saved', () => {
  runtime.settingsStore.getState().updateSettings({ speed: 1.6 });

  expect(runtime.settingsStore.getState().settings.speed).toBe(1.5);
});

it('saves the combined result of rapid changes', async () => {
  const { updateSettings } = runtime.settingsStore.getState();

  updateSettings({ speed: 0.7, delaySec: 5 });
  updateSettings({ speed: 0.8 });

  expect(await loadSettings(runtime.database)).toMatchObject({ speed: 0.8, delaySec: 5 });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    services.databaseDriver.setWritesFailing(true);
    runtime.settingsStore.getState().updateSettings({ speed: 0.8 });
    await jest.advanceTimersByTimeAsync(0);
  });

  it('keeps the change in memory', () => {
    expect(runtime.settingsStore.getState().settings.speed).toBe(0.8);
  });

  it('says that the change was not saved', () => {
    expect(runtime.toastStore.getState().message).toMatch(/save that setting/);
  });
});
