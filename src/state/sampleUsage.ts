import { collectReferencedSampleIds } from '@/src/catalogue/install/libraryRecords';
import { deleteIfExists } from '@/src/storage/fileOperations';
import type { Sample } from '@/src/storage/records/sample';
import { collectPadSampleIds } from '@/src/storage/sampleReferences';

import type { AppStores } from './appStores';

/**
 * The samples that any pack, sequence or pad refers to: in memory, in a file that a failed save
 * left outdated, or in the undo history. The library must be loaded.
 */
export function collectUsedSampleIds(app: AppStores): Set<string> {
  const snapshots = app.history.listSnapshots();
  const sequences = [
    ...app.sequences.listAllVersions(),
    ...snapshots.map(({ sequence }) => sequence),
  ];
  const pads = [...app.padLayouts.listAllVersions(), ...snapshots].flatMap(({ pads }) => pads);
  return new Set([
    ...collectReferencedSampleIds({ packs: app.packs.listRecords(), sequences }),
    ...collectPadSampleIds(pads),
  ]);
}

/** Deletes the records and the audio of `samples`, and leaves any reference to them. */
export async function purgeSamples(app: AppStores, samples: readonly Sample[]): Promise<void> {
  const sampleIds = samples.map((sample) => sample.id);
  for (const sampleId of sampleIds) {
    await app.services.engine.removeSample(sampleId);
  }
  await app.samples.deleteRecords(sampleIds);
  for (const sample of samples) {
    await deleteIfExists(app.services.files, sample.filePath);
  }
}
