import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampOptions, type Settings } from '@/domain/settings/settings';
import type { Database } from '@/services/database/database.types';
import { saveSettings } from '@/services/database/settings.queries';

import type { ToastStore } from './toast-store';

export interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once and saves them in the background. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  database: Database,
  storedSettings: Settings,
  toastStore: ToastStore,
): SettingsStore {
  const { showToast } = toastStore.getState();

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings(changes) {
      const settings = clampOptions({ ...get().settings, ...changes });
      set({ settings });
      saveSettings(database, settings).catch(() =>
        showToast("Couldn't save that setting. It applies until you close the app."),
      );
    },
  }));
}
