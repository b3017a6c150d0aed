import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePracticeController } from '@/contexts/PracticeContext';
import { isInResponseWindow, isRunning } from '@/domain/practice/practice-selectors';
import type { PracticeState } from '@/domain/practice/practice.types';
import { PASS_SCORE } from '@/domain/progress/pass-score';
import { describeScore } from '@/utils/describeScore';

function emitCues(state: PracticeState, previousState: PracticeState): void {
  const hasCountdownEnded =
    previousState.phase === 'countdown' && state.phase !== 'countdown' && isInResponseWindow(state);
  if (hasCountdownEnded) void impactAsync(ImpactFeedbackStyle.Light);

  const { result } = state;
  if (result?.kind !== 'scored' || result === previousState.result) return;
  const { Success, Warning } = NotificationFeedbackType;
  void notificationAsync(result.score >= PASS_SCORE ? Success : Warning);
  // Only the number fits into the gap before the next line plays.
  AccessibilityInfo.announceForAccessibility(
    isRunning(state) ? `${result.score}` : `${describeScore(result)}. Score ${result.score}.`,
  );
}

/** Emits the haptics and screen reader announcements of a session. */
export function usePracticeCues(): void {
  const { store } = usePracticeController();
  useEffect(() => store.subscribe(emitCues), [store]);
}
