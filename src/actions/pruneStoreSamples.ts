import { deleteOrphanStoreAudio } from '@/src/catalogue/install/storePackFiles';
import type { AppRuntime } from '@/src/state/appRuntime';
import { isTakeRunning } from '@/src/state/runningTake';
import { collectUsedSampleIds, purgeSamples } from '@/src/state/sampleUsage';

/**
 * Deletes the store samples that no pack, sequence or pad uses any more. It runs after an install
 * or a removal, and at launch, which finishes what was interrupted or postponed.
 */
export async function pruneStoreSamples(app: AppRuntime): Promise<void> {
  // Until it is replaced, an outdated file keeps its samples.
  await app.writer.saveUpdates();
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

/** A running take or a damaged record could use any sample. */
function areAllReferencesKnown({ transport, packs, sequences, padLayouts }: AppRuntime): boolean {
  return (
    !isTakeRunning(transport) &&
    [packs, sequences, padLayouts].every((store) => store.getState().damaged.length === 0)
  );
}
