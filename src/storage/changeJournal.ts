import { z } from 'zod';

import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import { deleteIfExists } from './fileOperations';
import type { FileStore } from './fileStore';
import { getParentDirectory } from './paths';
import { serializeRecord, type StoredRecord } from './recordFormat';
import { createRecordRepository } from './recordRepository';

const JOURNAL_DIRECTORY = 'journal';
const MANIFEST_ID = 'manifest';

/** Writing it commits the change. The journal's file `<index>` replaces `savedPaths[index]`. */
const manifestSchema = z.object({
  id: z.literal(MANIFEST_ID),
  savedPaths: z.array(z.string()),
  deletedPaths: z.array(z.string()),
});

type Manifest = z.infer<typeof manifestSchema>;

type Change = { saves?: { path: string; record: StoredRecord }[]; deletedPaths?: string[] };

/** Makes a change to several record files atomic. It holds one change, so calls must not overlap. */
export type ChangeJournal = {
  /** Stores `change` without touching any record file. A failure or a cancellation stores nothing. */
  commitChange(change: Change, options?: TaskOptions): Promise<void>;
  /** Applies a committed change, or discards an incomplete one. It needs no free space. */
  applyChange(): Promise<void>;
};

export function createChangeJournal(files: FileStore): ChangeJournal {
  let isKnownEmpty = false;

  async function applyChange(): Promise<void> {
    if (!isKnownEmpty && (await files.exists(JOURNAL_DIRECTORY))) {
      const manifests = createRecordRepository(files, JOURNAL_DIRECTORY, manifestSchema);
      for (const manifest of (await manifests.readRecords([MANIFEST_ID])).records) {
        await applyManifest(files, manifest);
      }
      await files.deletePath(JOURNAL_DIRECTORY);
    }
    isKnownEmpty = true;
  }

  async function commitChange(change: Change, options?: TaskOptions): Promise<void> {
    await applyChange();
    isKnownEmpty = false;
    try {
      await writeJournal(files, change, options);
    } catch (error) {
      await deleteIfExists(files, JOURNAL_DIRECTORY);
      throw error;
    }
  }

  return { commitChange, applyChange };
}

async function writeJournal(
  files: FileStore,
  { saves = [], deletedPaths = [] }: Change,
  options?: TaskOptions,
): Promise<void> {
  const savedPaths = saves.map(({ path }) => path);
  for (const directory of new Set([JOURNAL_DIRECTORY, ...savedPaths.map(getParentDirectory)])) {
    await files.createDirectory(directory);
  }

  const passCheckpoint = createCheckpoint(options);
  for (const [index, { record }] of saves.entries()) {
    await passCheckpoint(index / saves.length);
    await files.writeText(getStagedPath(index), serializeRecord(record));
  }

  const manifests = createRecordRepository(files, JOURNAL_DIRECTORY, manifestSchema);
  await manifests.saveRecord({ id: MANIFEST_ID, savedPaths, deletedPaths });
}

/** Skips the files that an interrupted call has already moved or deleted. */
async function applyManifest(files: FileStore, manifest: Manifest): Promise<void> {
  const passCheckpoint = createCheckpoint();
  for (const [index, path] of manifest.savedPaths.entries()) {
    await passCheckpoint(0);
    if (await files.exists(getStagedPath(index))) {
      await deleteIfExists(files, path);
      await files.movePath(getStagedPath(index), path);
    }
  }
  for (const path of manifest.deletedPaths) {
    await deleteIfExists(files, path);
  }
}

function getStagedPath(index: number): string {
  return `${JOURNAL_DIRECTORY}/${index}`;
}
