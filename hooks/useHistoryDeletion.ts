import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { clearHistory, deleteSession } from '@/services/database/deletion.queries';

import { useShowToast } from './useShowToast';

/** Each action resolves with whether it succeeded, and reports the outcome in a toast. */
interface HistoryDeletion {
  isDeleting: boolean;
  deleteOneSession: (sessionId: string) => Promise<boolean>;
  deleteAllSessions: () => Promise<boolean>;
}

export function useHistoryDeletion(): HistoryDeletion {
  const { database, historyStore } = useRuntime();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function trackDeletion(deletion: Promise<void>, successMessage: string): Promise<boolean> {
    setIsDeleting(true);
    const hasSucceeded = await deletion.then(
      () => true,
      () => false,
    );
    setIsDeleting(false);
    historyStore.getState().invalidateQueries();
    showToast(hasSucceeded ? successMessage : "Couldn't delete. Free some space and try again.");
    return hasSucceeded;
  }

  return {
    isDeleting,
    deleteOneSession: (sessionId) =>
      trackDeletion(deleteSession(database, sessionId), 'Session deleted.'),
    deleteAllSessions: () => trackDeletion(clearHistory(database), 'History cleared.'),
  };
}
