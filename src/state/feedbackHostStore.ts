import { createStore, type StoreApi } from 'zustand/vanilla';

/** The mounted views that can show dialogs and toasts, topmost last. */
export type FeedbackHostStore = StoreApi<{ hostIds: readonly string[] }> & {
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
};

export function createFeedbackHostStore(): FeedbackHostStore {
  const store = createStore<{ hostIds: readonly string[] }>(() => ({ hostIds: [] }));
  return {
    ...store,
    registerHost(hostId) {
      store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () =>
        store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  };
}
