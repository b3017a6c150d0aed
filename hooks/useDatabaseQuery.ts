import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Database } from '@/services/database/database.types';

export type Query<Data> =
  { status: 'loading' } | { status: 'ready'; data: Data } | { status: 'error'; retry: () => void };

/**
 * Runs `loadData` when the screen gains focus and when stored data changes. The previous data stays
 * visible during a reload. `loadData` must keep its identity between renders.
 */
export function useDatabaseQuery<Data>(
  loadData: (database: Database, now: Date) => Promise<Data>,
): Query<Data> {
  const { database, historyStore } = useRuntime();
  const revision = useStore(historyStore, (state) => state.revision);
  const isFocused = useIsFocused();
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    const retry = historyStore.getState().invalidateQueries;
    loadData(database, new Date()).then(
      (data) => isCurrent && setQuery({ status: 'ready', data }),
      () => isCurrent && setQuery({ status: 'error', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [database, historyStore, isFocused, loadData, revision]);

  return query;
}
