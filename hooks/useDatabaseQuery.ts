import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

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
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });

  // Subscriptions, unlike state, do not re-render a screen when it loses focus.
  useFocusEffect(
    useCallback(() => {
      let latestRequestId = 0;

      async function reloadData(): Promise<void> {
        const requestId = ++latestRequestId;
        const result = await loadData(database, new Date()).then(
          (data): Query<Data> => ({ status: 'ready', data }),
          (): Query<Data> => ({
            status: 'error',
            retry: historyStore.getState().invalidateQueries,
          }),
        );
        if (requestId === latestRequestId) setQuery(result);
      }

      void reloadData();
      return historyStore.subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) void reloadData();
      });
    }, [database, historyStore, loadData]),
  );

  return query;
}
