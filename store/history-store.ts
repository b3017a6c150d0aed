import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/database.types';
import { recoverStaleSessions } from '@/services/database/session.queries';

interface HistoryState {
  /** Increases when stored data changes, which makes the visible queries reload. */
  revision: number;
  /** The session that is open in Practice; recovery leaves it untouched. */
  openSessionId: string | null;
  invalidateQueries: () => void;
  /** Closes the sessions that a killed app left in progress. Never rejects. */
  recoverSessions: () => Promise<void>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(database: Database): HistoryStore {
  return createStore<HistoryState>((set, get) => ({
    revision: 0,
    openSessionId: null,
    invalidateQueries: () => set({ revision: get().revision + 1 }),
    async recoverSessions() {
      // A full disk must not block the launch; the next foreground event retries.
      await recoverStaleSessions(database, new Date(), get().openSessionId).catch(() => undefined);
      get().invalidateQueries();
    },
  }));
}
