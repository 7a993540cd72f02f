import { uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DamagedRecord, StoredRecord } from '@/src/storage/recordFormat';
import type { RecordRepository } from '@/src/storage/recordRepository';

import type { LibraryWriter, RecordSave } from './libraryWriter';

export type CollectionState<Item> = {
  records: ReadonlyMap<string, Item>;
  damaged: readonly DamagedRecord[];
};

/** The records of one kind, in memory and on disk. Records are immutable. */
export type CollectionStore<Item> = StoreApi<CollectionState<Item>> & {
  getRecord(id: string | null): Item | undefined;
  listRecords(): Item[];
  /** Like `listRecords`, plus each version on disk that an unsaved update has yet to replace. */
  listAllVersions(): Item[];
  /** Reads the given records, or all of them, unless they were read before. */
  loadRecords(ids?: Iterable<string>): Promise<void>;
  /** Writes to disk and then to memory. On failure it changes neither and rejects. */
  saveRecords(records: readonly Item[]): Promise<void>;
  /** Describes a `saveRecords` call, for `LibraryWriter.saveTogether` to make along with others. */
  prepareSave(records: readonly Item[]): RecordSave;
  /** Writes to memory at once, and starts `LibraryWriter.saveUpdates` in the background. */
  updateRecord(record: Item): void;
  /** Like `updateRecord`, but starts no save, so `records` are saved with the edit that follows. */
  stageRecords(records: readonly Item[]): void;
  /** Deletes from disk and then from memory. */
  deleteRecords(ids: readonly string[]): Promise<void>;
};

export function createCollectionStore<Item extends StoredRecord>(
  writer: LibraryWriter,
  repository: RecordRepository<Item>,
  builtInRecords: readonly Item[] = [],
): CollectionStore<Item> {
  const store = createStore<CollectionState<Item>>(() => ({
    records: new Map(builtInRecords.map((record) => [record.id, record])),
    damaged: [],
  }));
  const recordsOnDisk = new Map<string, Item>();

  function getRecord(id: string | null): Item | undefined {
    return id === null ? undefined : store.getState().records.get(id);
  }

  function isLoaded(id: string): boolean {
    const { records, damaged } = store.getState();
    return records.has(id) || damaged.some((damage) => damage.id === id);
  }

  function changeRecords(added: readonly Item[], deletedIds: readonly string[] = []): void {
    if (added.length + deletedIds.length === 0) {
      return;
    }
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

  function prepareSave(records: readonly Item[]): RecordSave {
    function onSaved(): void {
      for (const record of records) {
        writer.discardUpdate(repository.getRecordPath(record.id));
        recordsOnDisk.set(record.id, record);
      }
      changeRecords(records);
    }
    return { repository, records, onSaved };
  }

  function stageRecords(records: readonly Item[]): void {
    for (const record of records) {
      writer.addUpdate(repository.getRecordPath(record.id), {
        repository,
        records: [record],
        onSaved: () => recordsOnDisk.set(record.id, record),
      });
    }
    changeRecords(records);
  }

  async function deleteRecords(ids: readonly string[]): Promise<void> {
    const deletedIds: string[] = [];
    try {
      await writer.deleteRecords(repository, ids, (id) => deletedIds.push(id));
    } finally {
      deletedIds.forEach((id) => recordsOnDisk.delete(id));
      changeRecords([], deletedIds);
    }
    // The deletion may have freed the storage that a failed save needs, or removed its record.
    await writer.saveUpdates();
  }

  return {
    ...store,
    getRecord,
    listRecords: () => [...store.getState().records.values()],
    listAllVersions: () => uniq([...store.getState().records.values(), ...recordsOnDisk.values()]),
    loadRecords,
    saveRecords: (records) => writer.saveTogether([prepareSave(records)]),
    prepareSave,
    updateRecord(record) {
      stageRecords([record]);
      void writer.saveUpdates();
    },
    stageRecords,
    deleteRecords,
  };
}
