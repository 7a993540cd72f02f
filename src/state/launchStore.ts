import { createStore, type StoreApi } from 'zustand/vanilla';

import { UserFacingError } from '@/src/utils/errors';

export type LaunchState = {
  /** From `playable` on, the pads and the current sequence are loaded; the library follows. */
  phase: 'starting' | 'playable' | 'ready' | 'failed';
  /** The samples whose audio file was not found. */
  missingAudioIds: readonly string[];
};

export type LaunchStore = StoreApi<LaunchState> & {
  /** Await it before relying on the whole library, and before writing audio. */
  waitForLibrary(): Promise<void>;
};

export function isLibraryLoading({ phase }: LaunchState): boolean {
  return phase === 'starting' || phase === 'playable';
}

export function createLaunchStore(): LaunchStore {
  const store = createStore<LaunchState>(() => ({ phase: 'starting', missingAudioIds: [] }));
  const loadEnded = new Promise<void>((resolve) => {
    store.subscribe((state) => {
      if (!isLibraryLoading(state)) {
        resolve();
      }
    });
  });

  return {
    ...store,
    async waitForLibrary() {
      await loadEnded;
      if (store.getState().phase === 'failed') {
        throw new UserFacingError('Your library couldn’t be read', {
          detail: 'Nothing has been changed. Close Wubsmith and open it again.',
        });
      }
    },
  };
}
