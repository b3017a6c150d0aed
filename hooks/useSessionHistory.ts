import { useCallback, useRef, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Session } from '@/domain/session/session.types';
import {
  DEFAULT_PAGE_SIZE,
  type HistoryPage,
  loadHistoryPage,
} from '@/services/database/history.queries';

import { type Query, useDatabaseQuery } from './useDatabaseQuery';
import { useShowToast } from './useShowToast';

interface SessionHistory {
  query: Query<Session[]>;
  loadNextPage: () => void;
}

/** `firstPage` with the later pages appended; it is obsolete once the first page reloads. */
interface ExtendedPage extends HistoryPage {
  firstPage: HistoryPage;
}

export function useSessionHistory(): SessionHistory {
  const { database } = useRuntime();
  const showToast = useShowToast();
  // A reload fetches as many rows as were loaded, so that the list keeps its scroll position.
  const rowCountRef = useRef(DEFAULT_PAGE_SIZE);
  const firstPageQuery = useDatabaseQuery(
    useCallback(() => loadHistoryPage(database, null, rowCountRef.current), [database]),
  );
  const [extendedPage, setExtendedPage] = useState<ExtendedPage | null>(null);

  if (firstPageQuery.status !== 'ready') return { query: firstPageQuery, loadNextPage: () => {} };

  const firstPage = firstPageQuery.data;
  const { sessions, nextCursor } = extendedPage?.firstPage === firstPage ? extendedPage : firstPage;

  function appendPage(page: HistoryPage): void {
    rowCountRef.current = sessions.length + page.sessions.length;
    setExtendedPage({ ...page, firstPage, sessions: [...sessions, ...page.sessions] });
  }

  function loadNextPage(): void {
    if (!nextCursor) return;
    loadHistoryPage(database, nextCursor).then(appendPage, () =>
      showToast("Couldn't load older sessions."),
    );
  }

  return { query: { status: 'ready', data: sessions }, loadNextPage };
}
