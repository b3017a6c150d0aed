import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from './database.types';

const DATABASE_FILE_NAME = 'replique.db';

export const expoSqliteDriver: DatabaseDriver = {
  connect: () => openDatabaseAsync(DATABASE_FILE_NAME),
  createUuid: randomUUID,
};
