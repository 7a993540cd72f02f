import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastAction = { label: string; onPress(): void };
export type Toast = { message: string; action?: ToastAction };

export type ToastStore = StoreApi<{ toast: Toast | null }> & {
  /** Replaces the toast that is showing. */
  showToast(message: string, action?: ToastAction): void;
  dismissToast(): void;
};

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    ...store,
    showToast: (message, action) => store.setState({ toast: { message, action } }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
