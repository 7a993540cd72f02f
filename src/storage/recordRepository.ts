import { attemptAsync, chunk, uniq } from 'es-toolkit';
import type { z } from 'zod';

import { createId } from '@/src/utils/createId';
import { createCheckpoint } from '@/src/utils/job';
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

const PENDING_SUFFIX = '.pending.json';

/** A phone reads files off the JS thread, so several reads can wait at once. */
const CONCURRENT_READ_COUNT = 16;

export type RecordBatch<Item> = { records: Item[]; damaged: DamagedRecord[] };

/** One JSON file per record. Operations run in the order of the calls. */
export type RecordRepository<Item extends StoredRecord> = {
  /** Skips the ids that have no file. */
  readRecords(ids: readonly string[]): Promise<RecordBatch<Item>>;
  /** Lists the directory once, and then makes one file call for each record. */
  readAllRecords(shouldSkip?: (id: string) => boolean): Promise<RecordBatch<Item>>;
  /** After a failure or a kill at any step, a read returns the old or the new record whole. */
  saveRecord(record: Item): Promise<void>;
  /** Accepts an id that has no file. */
  deleteRecord(id: string): Promise<void>;
  /** Keeps a file that was read as damaged under a new name, where no save or read finds it. */
  renameDamagedFile(id: string): Promise<void>;
  getRecordPath(id: string): string;
};

export function createRecordRepository<Item extends StoredRecord>(
  files: FileStore,
  directory: string,
  schema: z.ZodType<Item>,
): RecordRepository<Item> {
  const enqueue = createSerialQueue();
  const damagedIds = new Set<string>();
  const getRecordPath = (id: string): string => `${directory}/${id}.json`;
  const getPendingPath = (id: string): string => `${directory}/${id}${PENDING_SUFFIX}`;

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

  async function readBatch(
    ids: readonly string[],
    readOne: typeof readRecord,
  ): Promise<RecordBatch<Item>> {
    const passCheckpoint = createCheckpoint();
    const batch: RecordBatch<Item> = { records: [], damaged: [] };
    for (const chunkIds of chunk(ids, CONCURRENT_READ_COUNT)) {
      await passCheckpoint(0);
      for (const parsed of await enqueue(() => Promise.all(chunkIds.map(readOne)))) {
        if (parsed?.status === 'valid') {
          batch.records.push(parsed.record);
        } else if (parsed) {
          damagedIds.add(parsed.damage.id);
          batch.damaged.push(parsed.damage);
        }
      }
    }
    return batch;
  }

  async function listRecordFileNames(): Promise<string[]> {
    const names = (await listIfExists(files, directory)).map((entry) => entry.name);
    return names.filter((name) => name.endsWith('.json'));
  }

  async function renameDamagedFile(id: string): Promise<void> {
    if (damagedIds.has(id)) {
      await files.movePath(getRecordPath(id), `${directory}/${id}.${createId()}.damaged`);
      damagedIds.delete(id);
    }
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

    await renameDamagedFile(id);
    await deleteIfExists(files, getRecordPath(id));
    await files.movePath(getPendingPath(id), getRecordPath(id));
  }

  async function deleteRecord(id: string): Promise<void> {
    await deleteIfExists(files, getPendingPath(id));
    await deleteIfExists(files, getRecordPath(id));
    damagedIds.delete(id);
  }

  return {
    readRecords: (ids) => readBatch(ids, readRecord),
    async readAllRecords(shouldSkip) {
      const names = await listRecordFileNames();
      const ids = uniq(names.map(getEntryId)).filter((id) => !shouldSkip?.(id));
      const pendingIds = names.filter((name) => name.endsWith(PENDING_SUFFIX)).map(getEntryId);
      return readBatch(ids, (id) =>
        pendingIds.includes(id) ? readRecord(id) : parseFile(id, getRecordPath(id)),
      );
    },
    saveRecord: (record) => enqueue(() => saveRecord(record)),
    deleteRecord: (id) => enqueue(() => deleteRecord(id)),
    renameDamagedFile: (id) => enqueue(() => renameDamagedFile(id)),
    getRecordPath,
  };
}
