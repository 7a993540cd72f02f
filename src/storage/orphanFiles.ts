import { listIfExists } from './fileOperations';
import type { FileStore } from './fileStore';
import { getEntryId } from './paths';

const RECORD_FILE_PATTERN = /\.(json|damaged)$/;

/**
 * Deletes the audio in a record directory that has no record file with its id. A kill leaves such
 * audio, because it is written before its record and deleted after it.
 */
export async function deleteOrphanFiles(files: FileStore, directory: string): Promise<void> {
  const names = (await listIfExists(files, directory)).map((entry) => entry.name);
  const recordIds = new Set(names.filter((name) => RECORD_FILE_PATTERN.test(name)).map(getEntryId));
  for (const name of names) {
    if (!recordIds.has(getEntryId(name))) {
      await files.deletePath(`${directory}/${name}`);
    }
  }
}
