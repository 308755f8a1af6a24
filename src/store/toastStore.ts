import { createStore, type StoreApi } from 'zustand';

interface Toast {
  message: string;
  /** Adds an undo button. */
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  showToast(message: string, onUndo?: () => void): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: (message, onUndo) => set({ toast: { message, onUndo } }),
    hideToast: () => set({ toast: null }),
  }));
}
