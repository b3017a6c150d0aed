import { openDatabase } from '@/services/database/database';
import type { DatabaseDriver } from '@/services/database/database.types';
import { expoSqliteDriver } from '@/services/database/expo-sqlite-driver';
import { clearHistory } from '@/services/database/session.queries';

import { type PreviewOptions, previewStore } from './preview-store';
import { insertSampleHistory } from './sample-history';

const SLOW_READ_MS = 1000;

/** The real SQLite, with the faults that the panel selects. */
export const previewDatabaseDriver: DatabaseDriver = {
  ...expoSqliteDriver,
  async connect() {
    const connection = await expoSqliteDriver.connect();
    return {
      execAsync: (sql) => connection.execAsync(sql),
      closeAsync: () => connection.closeAsync(),
      async runAsync(sql, parameters) {
        if (previewStore.getState().storage === 'full') throw new Error('database or disk is full');
        return connection.runAsync(sql, parameters);
      },
      async getAllAsync(sql, parameters) {
        const { storage } = previewStore.getState();
        if (storage === 'unreadable') throw new Error('disk I/O error');
        if (storage === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
        return connection.getAllAsync(sql, parameters);
      },
    };
  },
};

export async function replaceHistory(history: PreviewOptions['history']): Promise<void> {
  const database = await openDatabase(expoSqliteDriver);
  await clearHistory(database);
  if (history !== 'none') await insertSampleHistory(database, history, new Date());
  await database.close();
}
