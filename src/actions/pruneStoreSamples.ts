import { deleteOrphanStoreAudio } from '@/src/catalogue/install/storePackFiles';
import type { AppRuntime } from '@/src/state/appRuntime';
import { collectUsedSampleIds, purgeSamples } from '@/src/state/sampleUsage';

/**
 * Deletes the store samples that no pack, sequence or pad uses any more. It runs after an install
 * or a removal, and at launch, which finishes what was interrupted or postponed.
 */
export async function pruneStoreSamples(app: AppRuntime): Promise<void> {
  const storeSamples = app.samples.listRecords().filter(({ source }) => source === 'store');
  if (storeSamples.length > 0 && areAllReferencesKnown(app)) {
    const usedIds = collectUsedSampleIds(app);
    await purgeSamples(
      app,
      storeSamples.filter(({ id }) => !usedIds.has(id)),
    );
  }

  const { records, damaged } = app.samples.getState();
  const sampleIds = new Set([...records.keys(), ...damaged.map(({ id }) => id)]);
  await deleteOrphanStoreAudio(app.services.files, sampleIds);
}

/** A take in progress, a damaged record or an outdated file on disk could use any sample. */
function areAllReferencesKnown({ transport, packs, sequences, padLayouts }: AppRuntime): boolean {
  const { status } = transport.getState();
  const collectionStates = [packs, sequences, padLayouts].map((store) => store.getState());
  return (
    (status === 'stopped' || status === 'playing') &&
    collectionStates.every(({ damaged, saveFailure }) => damaged.length === 0 && !saveFailure)
  );
}
