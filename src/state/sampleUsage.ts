import { deleteIfExists } from '@/src/storage/fileOperations';
import type { Sample } from '@/src/storage/records/sample';
import {
  collectLayerSampleIds,
  collectPackSampleIds,
  collectPadSampleIds,
} from '@/src/storage/sampleReferences';

import type { AppStores } from './appStores';
import { getPads } from './currentPads';

/** The samples that any pack, sequence or pad refers to. The library must be loaded. */
export function collectUsedSampleIds(app: AppStores): Set<string> {
  const layers = app.sequences.listRecords().flatMap((sequence) => sequence.layers);
  return new Set([
    ...app.packs.listRecords().flatMap((pack) => [...collectPackSampleIds(pack)]),
    ...collectLayerSampleIds(layers),
    ...collectPadSampleIds(getPads(app)),
  ]);
}

/** Resolves when the pads and all sequences are on disk as they are in memory. */
export async function flushUnsavedWork(app: AppStores): Promise<void> {
  await Promise.all([app.sequences.flushUpdates(), app.padLayouts.flushUpdates()]);
}

/**
 * Deletes the records and audio of samples that nothing in memory uses any more. Stop the transport
 * before deciding that, since a take in progress is not yet part of its sequence.
 */
export async function purgeSamples(app: AppStores, samples: readonly Sample[]): Promise<void> {
  const sampleIds = samples.map((sample) => sample.id);

  // References leave the disk before their samples do, so a kill leaves none dangling.
  await flushUnsavedWork(app);
  app.history.forgetHistories(({ sequence, pads }) => {
    const usedIds = [...collectLayerSampleIds(sequence.layers), ...collectPadSampleIds(pads)];
    return usedIds.some((sampleId) => sampleIds.includes(sampleId));
  });

  for (const sampleId of sampleIds) {
    await app.services.engine.removeSample(sampleId);
  }
  await app.samples.deleteRecords(sampleIds);
  for (const sample of samples) {
    await deleteIfExists(app.services.files, sample.filePath);
  }
}
