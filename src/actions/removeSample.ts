import { attemptAsync } from 'es-toolkit';

import { createSampleEventRemover } from '@/src/recording/edits/removeSampleEvents';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads, updatePads } from '@/src/state/currentPads';
import { collectUsedSampleIds, purgeSamples } from '@/src/state/sampleUsage';
import { deleteIfExists, listIfExists } from '@/src/storage/fileOperations';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sequence } from '@/src/storage/records/sequence';
import { collectLayerSampleIds, collectPadSampleIds } from '@/src/storage/sampleReferences';

import { createEmptyPad } from './clearPad';

/** Holds a marker, an empty directory named by sample id, for each unfinished deletion. */
const DELETIONS_DIRECTORY = 'deletions';

type SampleReferences = { pads: PadAssignment[]; sequences: Sequence[] };

/** Includes slide pads, and the sequences in Recently Deleted. */
export function findSampleReferences(app: AppRuntime, sampleId: string): SampleReferences {
  return {
    pads: getPads(app).filter((pad) => collectPadSampleIds([pad]).has(sampleId)),
    sequences: app.sequences
      .listRecords()
      .filter(({ layers }) => collectLayerSampleIds(layers).has(sampleId)),
  };
}

/** Removes the sample with its pads and hits. If that is interrupted, the next launch finishes it. */
export async function removeSample(app: AppRuntime, sampleId: string): Promise<void> {
  // An unused sample needs no marker, so it can be deleted from a full disk.
  if (collectUsedSampleIds(app).has(sampleId)) {
    await app.services.files.createDirectory(getMarkerPath(sampleId));
  }
  await finishDeletion(app, sampleId);
}

/** Finishes the deletions that a kill or a failed save interrupted. The library must be loaded. */
export async function finishSampleDeletions(app: AppRuntime): Promise<void> {
  for (const marker of await listIfExists(app.services.files, DELETIONS_DIRECTORY)) {
    await finishDeletion(app, marker.name);
  }
}

async function finishDeletion(app: AppRuntime, sampleId: string): Promise<void> {
  // The audio goes first, which frees space for rewriting the pads and sequences.
  const sample = app.samples.getRecord(sampleId);
  if (sample) {
    await purgeSamples(app, [sample]);
  }

  const { pads, sequences } = findSampleReferences(app, sampleId);
  updatePads(
    app,
    pads.map((pad) => removeFromPad(pad, sampleId)),
  );
  // Not an undoable edit: Undo would restore hits that have no sample.
  const removeEvents = createSampleEventRemover(sampleId);
  sequences.map(removeEvents).forEach(app.sequences.updateRecord);
  app.history.replaceSnapshots((snapshot) => ({
    sequence: removeEvents(snapshot.sequence),
    pads: snapshot.pads.map((pad) => removeFromPad(pad, sampleId)),
  }));

  // `saveFailure` reports a failure, and the marker then stays for the next launch.
  const [saveError] = await attemptAsync(app.writer.flushUpdates);
  if (!saveError) {
    await deleteIfExists(app.services.files, getMarkerPath(sampleId));
  }
}

function removeFromPad(pad: PadAssignment, sampleId: string): PadAssignment {
  if (pad.sampleId === sampleId) {
    return createEmptyPad(pad);
  }
  return pad.slideSampleIds?.includes(sampleId) ? { ...pad, slideSampleIds: undefined } : pad;
}

function getMarkerPath(sampleId: string): string {
  return `${DELETIONS_DIRECTORY}/${sampleId}`;
}
