import { createStore } from 'zustand';

export interface DialogOptions {
  title: string;
  message?: string;
  actions: { label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface OverlayState {
  dialog: (DialogOptions & { close: (actionIndex: number | null) => void }) | null;
  toast: { message: string } | null;
  isTabBarHidden: boolean;
  /** Resolves to the index of the chosen action, or to null when the dialog is dismissed. */
  showDialog: (options: DialogOptions) => Promise<number | null>;
  showToast: (message: string) => void;
}

export function createOverlayStore() {
  return createStore<OverlayState>()((set, get) => ({
    dialog: null,
    toast: null,
    isTabBarHidden: false,
    showDialog: (options) =>
      new Promise((resolve) => {
        get().dialog?.close(null);
        const close = (actionIndex: number | null) => {
          set({ dialog: null });
          resolve(actionIndex);
        };
        set({ dialog: { ...options, close } });
      }),
    showToast: (message) => set({ toast: { message } }),
  }));
}
