import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect } from 'react';

import { usePracticeController } from '@/contexts/PracticeContext';
import { isInResponseWindow } from '@/domain/practice/practice-selectors';
import type { PracticeState } from '@/domain/practice/practice.types';
import { PASS_SCORE } from '@/domain/progress/pass-score';

function triggerHaptics(state: PracticeState, previousState: PracticeState): void {
  const hasCountdownEnded =
    previousState.phase === 'countdown' && state.phase !== 'countdown' && isInResponseWindow(state);
  if (hasCountdownEnded) void impactAsync(ImpactFeedbackStyle.Light);

  const { result } = state;
  if (result?.kind !== 'scored' || result === previousState.result) return;
  const { Success, Warning } = NotificationFeedbackType;
  void notificationAsync(result.score >= PASS_SCORE ? Success : Warning);
}

/** Vibrates at the end of the countdown and on a scored result. */
export function usePracticeHaptics(): void {
  const { store } = usePracticeController();
  useEffect(() => store.subscribe(triggerHaptics), [store]);
}
