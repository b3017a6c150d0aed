import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';

export function useShowToast(): (message: string) => void {
  return useStore(useRuntime().toastStore, (state) => state.showToast);
}
