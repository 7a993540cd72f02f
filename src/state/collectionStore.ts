import { uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DamagedRecord, StoredRecord } from '@/src/storage/recordFormat';
import type { RecordRepository } from '@/src/storage/recordRepository';
import { createSerialQueue } from '@/src/utils/serialQueue';

export type CollectionState<Item> = {
  records: ReadonlyMap<string, Item>;
  damaged: readonly DamagedRecord[];
  /** Set while an update exists only in memory because its save failed. */
  saveFailure: { error: unknown } | null;
};

/** The records of one kind, in memory and on disk. Records are immutable. */
export type CollectionStore<Item> = StoreApi<CollectionState<Item>> & {
  getRecord(id: string | null): Item | undefined;
  listRecords(): Item[];
  /** Like `listRecords`, plus each version on disk that an unsaved update has yet to replace. */
  listAllVersions(): Item[];
  /** Reads the given records, or all of them, unless they were read before. */
  loadRecords(ids?: Iterable<string>): Promise<void>;
  /** Writes to disk and then to memory. On failure it restores both and rejects. */
  saveRecords(records: readonly Item[]): Promise<void>;
  /** Writes to memory at once and to disk in the background; a failure sets `saveFailure`. */
  updateRecord(record: Item): void;
  /** Resolves when every `updateRecord` call so far is on disk, and rejects otherwise. */
  flushUpdates(): Promise<void>;
  /** Like `flushUpdates`, but after a failure it waits for a later save to succeed. */
  waitUntilSaved(): Promise<void>;
  /** Deletes from disk and then from memory. */
  deleteRecords(ids: readonly string[]): Promise<void>;
};

export function createCollectionStore<Item extends StoredRecord>(
  repository: RecordRepository<Item>,
  builtInRecords: readonly Item[] = [],
): CollectionStore<Item> {
  const store = createStore<CollectionState<Item>>(() => ({
    records: new Map(builtInRecords.map((record) => [record.id, record])),
    damaged: [],
    saveFailure: null,
  }));
  const enqueue = createSerialQueue();
  const unsavedRecords = new Map<string, Item>();
  const recordsOnDisk = new Map<string, Item>();
  const saveListeners: (() => void)[] = [];

  function getRecord(id: string | null): Item | undefined {
    return id === null ? undefined : store.getState().records.get(id);
  }

  function isLoaded(id: string): boolean {
    const { records, damaged } = store.getState();
    return records.has(id) || damaged.some((damage) => damage.id === id);
  }

  function changeRecords(added: readonly Item[], deletedIds: readonly string[] = []): void {
    const records = new Map(store.getState().records);
    added.forEach((record) => records.set(record.id, record));
    deletedIds.forEach((id) => records.delete(id));
    store.setState({ records });
  }

  async function loadRecords(ids?: Iterable<string>): Promise<void> {
    const { records, damaged } = await (ids
      ? repository.readRecords([...ids].filter((id) => !isLoaded(id)))
      : repository.readAllRecords(isLoaded));
    const newRecords = records.filter((record) => !isLoaded(record.id));
    if (newRecords.length + damaged.length === 0) {
      return;
    }
    newRecords.forEach((record) => recordsOnDisk.set(record.id, record));
    changeRecords(newRecords);
    store.setState((state) => ({ damaged: [...state.damaged, ...damaged] }));
  }

  async function saveRecords(records: readonly Item[]): Promise<void> {
    const savedIds: string[] = [];
    try {
      for (const record of records) {
        await repository.saveRecord(record);
        savedIds.push(record.id);
      }
    } catch (error) {
      for (const id of savedIds) {
        const previous = getRecord(id);
        await (previous ? repository.saveRecord(previous) : repository.deleteRecord(id));
      }
      throw error;
    }
    savedIds.forEach((id) => unsavedRecords.delete(id));
    records.forEach((record) => recordsOnDisk.set(record.id, record));
    changeRecords(records);
  }

  async function writeUnsavedRecords(): Promise<void> {
    try {
      for (const [id, record] of [...unsavedRecords]) {
        await repository.saveRecord(record);
        recordsOnDisk.set(id, record);
        if (unsavedRecords.get(id) === record) {
          unsavedRecords.delete(id);
        }
      }
    } catch (error) {
      store.setState({ saveFailure: { error } });
      return;
    }
    if (store.getState().saveFailure) {
      store.setState({ saveFailure: null });
      saveListeners.splice(0).forEach((listener) => listener());
    }
  }

  async function deleteRecords(ids: readonly string[]): Promise<void> {
    const deletedIds: string[] = [];
    try {
      for (const id of ids) {
        await repository.deleteRecord(id);
        unsavedRecords.delete(id);
        recordsOnDisk.delete(id);
        deletedIds.push(id);
      }
    } finally {
      changeRecords([], deletedIds);
    }
    // The deletion may have freed the storage that a failed save needs, or removed its record.
    await writeUnsavedRecords();
  }

  return {
    ...store,
    getRecord,
    listRecords: () => [...store.getState().records.values()],
    listAllVersions: () => uniq([...store.getState().records.values(), ...recordsOnDisk.values()]),
    loadRecords,
    saveRecords: (records) => enqueue(() => saveRecords(records)),
    deleteRecords: (ids) => enqueue(() => deleteRecords(ids)),
    updateRecord(record) {
      unsavedRecords.set(record.id, record);
      changeRecords([record]);
      void enqueue(writeUnsavedRecords);
    },
    async flushUpdates() {
      await enqueue(writeUnsavedRecords);
      const { saveFailure } = store.getState();
      if (saveFailure) {
        throw saveFailure.error;
      }
    },
    async waitUntilSaved() {
      await enqueue(writeUnsavedRecords);
      if (store.getState().saveFailure) {
        await new Promise<void>((resolve) => saveListeners.push(resolve));
      }
    },
  };
}
