import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SettingsState } from '@/store/settings-store';

export function useSettings(): SettingsState {
  return useStore(useRuntime().settingsStore);
}
