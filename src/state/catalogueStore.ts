import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { createSerialQueue, type SerialQueue } from '@/src/utils/serialQueue';

/** Whether a pack is installed is not kept here: its record in the library says so. */
export type PackDownload =
  | { state: 'downloading'; percent: number; controller: AbortController }
  | { state: 'failed'; reason: string };

type CatalogueState = {
  /** Null until a request succeeds, and after one fails. */
  entries: readonly CatalogueEntry[] | null;
  status: 'idle' | 'loading' | 'unavailable';
  /** By store id. */
  downloads: ReadonlyMap<string, PackDownload | undefined>;
};

export type CatalogueStore = StoreApi<CatalogueState> & {
  getDownload(storeId: string): PackDownload | undefined;
  setDownload(storeId: string, download: PackDownload | undefined): void;
  /** Serialises installs and removals, so that none deletes a sample that another relies on. */
  enqueueLibraryChange: SerialQueue;
};

export function createCatalogueStore(): CatalogueStore {
  const store = createStore<CatalogueState>(() => ({
    entries: null,
    status: 'idle',
    downloads: new Map(),
  }));
  return {
    ...store,
    getDownload: (storeId) => store.getState().downloads.get(storeId),
    setDownload: (storeId, download) =>
      store.setState(({ downloads }) => ({ downloads: new Map(downloads).set(storeId, download) })),
    enqueueLibraryChange: createSerialQueue(),
  };
}
