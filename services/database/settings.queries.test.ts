import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import { createSqlJsDriver } from '@/test/database/sql-js-driver';
import { openTestDatabase } from '@/test/database/test-database';

import { openDatabase } from './database';
import { loadSettings, saveSettings } from './settings.queries';

const CUSTOM_SETTINGS: Settings = {
  mode: 'simultaneous',
  delaySec: 1.5,
  speed: 1.2,
  advance: 'manual',
  feedbackEnabled: true,
  onboarded: true,
  textVisibility: 'hidden',
};

describe('settings', () => {
  it('loads the defaults from a new database', async () => {
    expect(await loadSettings(await openTestDatabase())).toEqual(DEFAULT_SETTINGS);
  });

  it('loads the saved values after a relaunch', async () => {
    const driver = createSqlJsDriver();
    await saveSettings(await openDatabase(driver), CUSTOM_SETTINGS);

    expect(await loadSettings(await openDatabase(driver))).toEqual(CUSTOM_SETTINGS);
  });

  it('keeps the later of two concurrent saves', async () => {
    const database = await openTestDatabase();

    await Promise.all([
      saveSettings(database, DEFAULT_SETTINGS),
      saveSettings(database, CUSTOM_SETTINGS),
    ]);

    expect(await loadSettings(database)).toEqual(CUSTOM_SETTINGS);
  });

  it('clamps values that are out of range', async () => {
    const database = await openTestDatabase();

    await saveSettings(database, { ...DEFAULT_SETTINGS, delaySec: 0, speed: 1.6 });

    expect(await loadSettings(database)).toMatchObject({ delaySec: 0.5, speed: 1.5 });
  });
});
