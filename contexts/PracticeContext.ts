import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PracticeController, PracticeStoreState } from '@/store/practice/practice-controller';

export const PracticeContext = createContext<PracticeController | null>(null);

export function usePracticeController(): PracticeController {
  const controller = use(PracticeContext);
  if (!controller) throw new Error('usePracticeController requires a PracticeContext provider');
  return controller;
}

/** Re-renders only when the selected value changes. */
export function usePracticeState<Value>(selectValue: (state: PracticeStoreState) => Value): Value {
  return useStore(usePracticeController().store, selectValue);
}
