import { asyncNoop, attemptAsync } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createChangeJournal } from '@/src/storage/changeJournal';
import type { FileStore } from '@/src/storage/fileStore';
import type { StoredRecord } from '@/src/storage/recordFormat';
import type { RecordRepository } from '@/src/storage/recordRepository';
import type { TaskOptions } from '@/src/utils/job';
import { createSerialQueue } from '@/src/utils/serialQueue';

type Repository = RecordRepository<StoredRecord>;

/** Records of one kind, and what to do in memory once they are on disk. */
export type RecordSave = {
  repository: Repository;
  records: readonly StoredRecord[];
  onSaved(): void;
};

type WriterState = {
  /** Set while an update exists only in memory because its save failed. */
  saveFailure: { error: unknown } | null;
};

/**
 * Writes the records of all collections, one change at a time. An update is a record that is newer
 * in memory than on disk. Each save is atomic and includes every update, so a kill or a full disk
 * cannot separate the records that one action changes.
 */
export type LibraryWriter = StoreApi<WriterState> & {
  /** Keeps `update` for the next save, in place of any earlier one for `path`. */
  addUpdate(path: string, update: RecordSave): void;
  discardUpdate(path: string): void;
  /** It never rejects: a failure sets `saveFailure`, and the next save tries again. */
  saveUpdates(): Promise<void>;
  /** Like `saveUpdates`, but it rejects on failure. */
  flushUpdates(): Promise<void>;
  /** Saves all of `saves`, or none of them and rejects. */
  saveTogether(saves: readonly RecordSave[], options?: TaskOptions): Promise<void>;
  /** Calls `onDeleted` for each id as its file is deleted. */
  deleteRecords(
    repository: Repository,
    ids: readonly string[],
    onDeleted: (id: string) => void,
  ): Promise<void>;
  /** Completes or discards a change that a kill interrupted. Call it before any record is read. */
  recoverChange(): Promise<void>;
  /** Resolves when every write requested so far has succeeded or failed. */
  waitUntilIdle(): Promise<void>;
  /** Like `waitUntilIdle`, but after a failure it waits for a later save to succeed. */
  waitUntilSaved(): Promise<void>;
};

export function createLibraryWriter(files: FileStore): LibraryWriter {
  const store = createStore<WriterState>(() => ({ saveFailure: null }));
  const journal = createChangeJournal(files);
  const enqueue = createSerialQueue();
  const updatesByPath = new Map<string, RecordSave>();
  const saveListeners: (() => void)[] = [];

  async function writeRecords(saves: readonly RecordSave[], options?: TaskOptions): Promise<void> {
    const writes = saves.flatMap(({ repository, records }) =>
      records.map((record) => ({ repository, record, path: repository.getRecordPath(record.id) })),
    );
    if (writes.length === 1) {
      await writes[0].repository.saveRecord(writes[0].record);
    } else if (writes.length > 1) {
      for (const { repository, record } of writes) {
        await repository.renameDamagedFile(record.id);
      }
      await journal.commitChange({ saves: writes }, options);
    }
  }

  async function commitSaves(saves: readonly RecordSave[], options?: TaskOptions): Promise<void> {
    // A change that is still in the journal would later overwrite this one.
    await journal.applyChange();
    const updates = new Map(updatesByPath);
    const allSaves = [...updates.values(), ...saves];
    await writeRecords(allSaves, options);
    for (const [path, update] of updates) {
      if (updatesByPath.get(path) === update) {
        updatesByPath.delete(path);
      }
    }
    allSaves.forEach((save) => save.onSaved());
  }

  async function saveUpdates(): Promise<void> {
    try {
      await commitSaves([]);
      await journal.applyChange();
    } catch (error) {
      store.setState({ saveFailure: { error } });
      return;
    }
    if (store.getState().saveFailure) {
      store.setState({ saveFailure: null });
      saveListeners.splice(0).forEach((listener) => listener());
    }
  }

  return {
    ...store,
    addUpdate: (path, update) => updatesByPath.set(path, update),
    discardUpdate: (path) => updatesByPath.delete(path),
    saveUpdates: () => enqueue(saveUpdates),
    async flushUpdates() {
      await enqueue(saveUpdates);
      const { saveFailure } = store.getState();
      if (saveFailure) {
        throw saveFailure.error;
      }
    },
    saveTogether: (saves, options) =>
      enqueue(async () => {
        await commitSaves(saves, options);
        // A committed change is saved even if it cannot be applied yet, so this must not reject.
        await saveUpdates();
      }),
    deleteRecords: (repository, ids, onDeleted) =>
      enqueue(async () => {
        if (ids.length > 1) {
          // A full disk refuses the journal, and the records are then deleted one at a time.
          const deletedPaths = ids.map(repository.getRecordPath);
          await attemptAsync(() => journal.commitChange({ deletedPaths }));
        }
        await journal.applyChange();
        for (const id of ids) {
          await repository.deleteRecord(id);
          updatesByPath.delete(repository.getRecordPath(id));
          onDeleted(id);
        }
      }),
    recoverChange: () => enqueue(journal.applyChange),
    waitUntilIdle: () => enqueue(asyncNoop),
    async waitUntilSaved() {
      await enqueue(asyncNoop);
      if (store.getState().saveFailure) {
        await new Promise<void>((resolve) => saveListeners.push(resolve));
      }
    },
  };
}
