import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePracticeController, usePracticeState } from '@/contexts/PracticeContext';
import { hasEnded, isRunning } from '@/domain/practice/practice-selectors';

import { useShowToast } from './useShowToast';
import { useStackNavigation } from './useStackNavigation';

interface PracticeExit {
  isConfirming: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
}

/**
 * Routes the exit button, Android back and the iOS back swipe through one path, and leaves the
 * screen once the session's writes have settled.
 */
export function usePracticeExit(isResumed: boolean): PracticeExit {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { sessionId, store, dispatch } = usePracticeController();
  const outcome = usePracticeState((state) => state.outcome);
  const [confirmation, setConfirmation] = useState<{ wasMidTurn: boolean } | null>(null);

  function confirmExit(): void {
    setConfirmation(null);
    dispatch({ type: 'exitRequested' });
  }

  function cancelExit(): void {
    setConfirmation(null);
    if (confirmation?.wasMidTurn) dispatch({ type: 'playRequested' });
  }

  usePreventRemove(outcome === null, () => {
    const state = store.getState();
    if (hasEnded(state)) return;
    if (state.attemptCount === 0 && !isResumed) return confirmExit();
    dispatch({ type: 'pauseRequested' });
    setConfirmation({ wasMidTurn: isRunning(state) && state.result === null });
  });

  useEffect(() => {
    if (outcome === null) return;
    const { phase, options } = store.getState();
    const isCompleted = phase === 'completed';
    if (outcome === 'saved' && isCompleted) {
      navigation.replace('SessionSummary', { sessionId, options });
      return;
    }
    if (outcome === 'empty' && isCompleted)
      showToast('Nothing was practised, so nothing was saved.');
    if (outcome === 'unsaved')
      showToast("Couldn't finish saving this session. Is your phone full?");
    navigation.goBack();
  }, [navigation, outcome, sessionId, showToast, store]);

  return { isConfirming: confirmation !== null, confirmExit, cancelExit };
}
