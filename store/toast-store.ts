import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 4000;

interface ToastState {
  message: string | null;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set, get) => ({
    message: null,
    showToast(message) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(get().hideToast, TOAST_DURATION_MS);
      set({ message });
    },
    hideToast() {
      clearTimeout(hideTimer);
      set({ message: null });
    },
  }));
}
