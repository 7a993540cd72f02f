import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/src/settings/settingsSchema';
import {
  createDefaultSettings,
  readSettings,
  writeSettings,
  type KeyValueStorage,
} from '@/src/settings/settingsStorage';

export type SettingsStore = StoreApi<Settings> & {
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
};

export function createSettingsStore(
  storage: KeyValueStorage,
  onWriteError: (error: unknown) => void,
): SettingsStore {
  const store = createStore<Settings>(createDefaultSettings);
  return {
    ...store,
    async loadSettings() {
      store.setState(await readSettings(storage));
    },
    updateSettings(changes) {
      store.setState(changes);
      writeSettings(storage, store.getState()).catch(onWriteError);
    },
  };
}
