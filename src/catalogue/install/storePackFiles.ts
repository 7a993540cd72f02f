import { listIfExists } from '@/src/storage/fileOperations';
import type { FileStore } from '@/src/storage/fileStore';
import { getEntryId } from '@/src/storage/paths';

const STORE_PACKS_DIRECTORY = 'store-packs';
const SAMPLE_ID_HASH_LENGTH = 32;

export function getStorePackId(storeId: string): string {
  return `store-${storeId}`;
}

/** The same audio has the same id in every version of a pack, and other audio has another. */
export function getStoreSampleId(packId: string, contentHash: string): string {
  return `${packId}-${contentHash.slice(0, SAMPLE_ID_HASH_LENGTH)}`;
}

/** A sample stays in the directory of the version that first brought it. */
export function getStoreAudioPath(storeId: string, version: number, sampleId: string): string {
  return `${STORE_PACKS_DIRECTORY}/${storeId}.v${version}/${sampleId}.wav`;
}

/** Deletes the store audio of every sample not in `sampleIds`, and the directories left empty. */
export async function deleteOrphanStoreAudio(
  files: FileStore,
  sampleIds: ReadonlySet<string>,
): Promise<void> {
  for (const { name } of await listIfExists(files, STORE_PACKS_DIRECTORY)) {
    const directory = `${STORE_PACKS_DIRECTORY}/${name}`;
    const entries = await files.listDirectory(directory);
    const orphans = entries.filter((entry) => !sampleIds.has(getEntryId(entry.name)));
    for (const orphan of orphans) {
      await files.deletePath(`${directory}/${orphan.name}`);
    }
    if (orphans.length === entries.length) {
      await files.deletePath(directory);
    }
  }
}
