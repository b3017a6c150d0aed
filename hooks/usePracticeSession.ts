import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { PracticePlan } from '@/domain/practice/practice-plan';
import {
  createPracticeController,
  type PracticeController,
} from '@/store/practice/practice-controller';

import { useAppStateChange } from './useAppStateChange';

/** Runs one session for as long as the calling screen is mounted. */
export function usePracticeSession(plan: PracticePlan): PracticeController {
  const runtime = useRuntime();
  const [controller] = useState(() => createPracticeController(runtime, plan));

  useEffect(() => controller.start(), [controller]);
  useAppStateChange((isActive) => {
    if (!isActive) controller.dispatch({ type: 'pauseRequested' });
  });

  return controller;
}
