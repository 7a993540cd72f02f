import { attemptAsync, uniq } from 'es-toolkit';
import type { z } from 'zod';

import { createId } from '@/src/utils/createId';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { deleteIfExists, listIfExists } from './fileOperations';
import type { FileStore } from './fileStore';
import { getEntryId } from './paths';
import {
  parseRecord,
  serializeRecord,
  type DamagedRecord,
  type ParsedRecord,
  type StoredRecord,
} from './recordFormat';

export type RecordBatch<Item> = { records: Item[]; damaged: DamagedRecord[] };

/** One JSON file per record. Operations run in the order of the calls. */
export type RecordRepository<Item extends StoredRecord> = {
  listIds(): Promise<string[]>;
  /** Skips the ids that have no file. */
  readRecords(ids: readonly string[]): Promise<RecordBatch<Item>>;
  /** After a failure or a kill at any step, a read returns the old or the new record whole. */
  saveRecord(record: Item): Promise<void>;
  /** Accepts an id that has no file. */
  deleteRecord(id: string): Promise<void>;
};

export function createRecordRepository<Item extends StoredRecord>(
  files: FileStore,
  directory: string,
  schema: z.ZodType<Item>,
): RecordRepository<Item> {
  const enqueue = createSerialQueue();
  const damagedIds = new Set<string>();
  const getRecordPath = (id: string): string => `${directory}/${id}.json`;
  const getPendingPath = (id: string): string => `${directory}/${id}.pending.json`;

  async function parseFile(id: string, path: string): Promise<ParsedRecord<Item>> {
    // iOS rejects a file that is not UTF-8, which makes it a damaged record like any other.
    const [, text] = await attemptAsync(() => files.readText(path));
    return parseRecord(id, text ?? '', schema);
  }

  /** Completes a save that was interrupted after it deleted the old file, and rolls back others. */
  async function recoverPendingSave(id: string): Promise<void> {
    const pendingPath = getPendingPath(id);
    if (!(await files.exists(pendingPath))) {
      return;
    }
    const hasOldFile = await files.exists(getRecordPath(id));
    if (!hasOldFile && (await parseFile(id, pendingPath)).status === 'valid') {
      await files.movePath(pendingPath, getRecordPath(id));
    } else {
      await files.deletePath(pendingPath);
    }
  }

  async function readRecord(id: string): Promise<ParsedRecord<Item> | null> {
    await recoverPendingSave(id);
    return (await files.exists(getRecordPath(id))) ? parseFile(id, getRecordPath(id)) : null;
  }

  async function saveRecord(record: Item): Promise<void> {
    const { id } = record;
    await files.createDirectory(directory);
    await recoverPendingSave(id);
    try {
      await files.writeText(getPendingPath(id), serializeRecord(record));
    } catch (error) {
      await deleteIfExists(files, getPendingPath(id));
      throw error;
    }

    if (damagedIds.has(id)) {
      await files.movePath(getRecordPath(id), `${directory}/${id}.${createId()}.damaged`);
      damagedIds.delete(id);
    }
    await deleteIfExists(files, getRecordPath(id));
    await files.movePath(getPendingPath(id), getRecordPath(id));
  }

  async function deleteRecord(id: string): Promise<void> {
    await deleteIfExists(files, getPendingPath(id));
    await deleteIfExists(files, getRecordPath(id));
    damagedIds.delete(id);
  }

  return {
    async listIds() {
      const names = (await listIfExists(files, directory)).map((entry) => entry.name);
      return uniq(names.filter((name) => name.endsWith('.json')).map(getEntryId));
    },
    async readRecords(ids) {
      const batch: RecordBatch<Item> = { records: [], damaged: [] };
      for (const id of ids) {
        const parsed = await enqueue(() => readRecord(id));
        if (parsed?.status === 'valid') {
          batch.records.push(parsed.record);
        } else if (parsed) {
          damagedIds.add(id);
          batch.damaged.push(parsed.damage);
        }
      }
      return batch;
    },
    saveRecord: (record) => enqueue(() => saveRecord(record)),
    deleteRecord: (id) => enqueue(() => deleteRecord(id)),
  };
}
