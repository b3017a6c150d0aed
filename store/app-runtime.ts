import { openDatabase } from '@/services/database/database';
import type { Database } from '@/services/database/database.types';
import { loadSettings } from '@/services/database/settings.queries';
import type { Services } from '@/services/services.types';

import { createHistoryStore, type HistoryStore } from './history-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createToastStore, type ToastStore } from './toast-store';

/** The services, the open database and the stores of one `<App>`. */
export interface AppRuntime extends Services {
  database: Database;
  historyStore: HistoryStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
}

export async function openRuntime(services: Services): Promise<AppRuntime> {
  // A killed app can leave a recording in the cache.
  void services.recognizer.deleteRecordings();

  const database = await openDatabase(services.databaseDriver);
  const settings = await loadSettings(database).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const toastStore = createToastStore();
  const settingsStore = createSettingsStore(database, settings, toastStore);
  const historyStore = createHistoryStore(database);
  await historyStore.getState().recoverSessions();
  return { ...services, database, historyStore, settingsStore, toastStore };
}
