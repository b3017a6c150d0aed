import { openDatabase } from '@/services/database/database';
import type { DatabaseDriver, SqlConnection } from '@/services/database/database.types';
import { clearHistory } from '@/services/database/deletion.queries';
import { expoSqliteDriver } from '@/services/database/expo-sqlite-driver';

import { type PreviewOptions, previewStore } from './preview-store';
import { insertSampleHistory } from './sample-history/insert-history';

const SLOW_READ_MS = 1000;

// In a browser, expo-sqlite shares one handle between connections and closing any of them
// invalidates the others, so the page keeps a single connection open.
const pageConnection = expoSqliteDriver.connect();

function createDriver(getStorage: () => PreviewOptions['storage']): DatabaseDriver {
  const connection: SqlConnection = {
    execAsync: async (sql) => (await pageConnection).execAsync(sql),
    closeAsync: async () => {},
    async runAsync(sql, parameters) {
      if (getStorage() === 'full') throw new Error('database or disk is full');
      return (await pageConnection).runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      if (getStorage() === 'unreadable') throw new Error('disk I/O error');
      if (getStorage() === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
      return (await pageConnection).getAllAsync(sql, parameters);
    },
  };
  return { ...expoSqliteDriver, connect: async () => connection };
}

/** The real SQLite, with the faults that the panel selects. */
export const previewDatabaseDriver = createDriver(() => previewStore.getState().storage);

export async function replaceHistory(history: PreviewOptions['history']): Promise<void> {
  const database = await openDatabase(createDriver(() => 'working'));
  await clearHistory(database);
  if (history !== 'none') await insertSampleHistory(database, history, new Date());
}
