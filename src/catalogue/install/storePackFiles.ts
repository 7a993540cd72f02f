import { listIfExists } from '@/src/storage/fileOperations';
import { getEntryId } from '@/src/storage/paths';

import type { LibraryStorage } from './libraryStorage';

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

/** Deletes store audio that has no sample record, and the directories that it leaves empty. */
export async function deleteOrphanStoreAudio({
  files,
  repositories,
}: LibraryStorage): Promise<void> {
  const sampleIds = new Set(await repositories.samples.listIds());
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
