import { sumBy } from 'es-toolkit';

import { removeSampleEvents } from '@/src/recording/edits/removeSampleEvents';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads, updatePads } from '@/src/state/currentPads';
import { purgeSamples } from '@/src/state/sampleUsage';
import { editSequence } from '@/src/state/sequenceHistory';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { collectPackSampleIds, collectPadSampleIds } from '@/src/storage/sampleReferences';
import { formatCount } from '@/src/utils/formatters';

import { createEmptyPad } from './clearPad';
import { CANCELLED, runAction, type ActionResult } from './runAction';

export function canDeleteSample({ source }: Sample): boolean {
  return source === 'imported' || source === 'made';
}

/** A pack that uses `sample` blocks the deletion. Pads and hits lose it after confirmation. */
export function deleteSample(app: AppRuntime, sample: Sample): Promise<ActionResult> {
  return runAction(app, async () => {
    const blockingPacks = app.packs
      .listRecords()
      .filter((pack) => collectPackSampleIds(pack).has(sample.id));
    if (blockingPacks.length > 0) {
      await app.dialogs.showAlert({
        title: `“${sample.name}” can’t be deleted`,
        message: `It is used by ${formatCount(blockingPacks.length, 'saved pack')}. Take it off the pads there first, or delete the pack.`,
        items: blockingPacks.map((pack) => pack.name),
      });
      return CANCELLED;
    }

    // Stopping commits a running take, whose hits must be counted and removed too.
    app.transport.stop();
    if (!(await confirmDeletion(app, sample))) {
      return CANCELLED;
    }

    removeReferences(app, sample.id);
    await purgeSamples(app, [sample]);
    return app.toasts.showToast(`Deleted “${sample.name}”`);
  });
}

function confirmDeletion(app: AppRuntime, { id, name }: Sample): Promise<boolean> {
  return app.dialogs.askConfirmation({
    title: `Delete “${name}”?`,
    message: 'This can’t be undone.',
    items: [
      ...listAffectedPads(app, id).map((pad) => describePadLoss(pad, id)),
      ...listAffectedSequences(app, id).map((sequence) => describeHitLoss(sequence, id)),
    ],
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

function removeReferences(app: AppRuntime, sampleId: string): void {
  const pads = listAffectedPads(app, sampleId).map((pad) =>
    pad.sampleId === sampleId ? createEmptyPad(pad) : { ...pad, slideSampleIds: undefined },
  );
  updatePads(app, pads);
  for (const { id } of listAffectedSequences(app, sampleId)) {
    editSequence(app, id, {
      label: 'Delete sample',
      apply: (sequence) => removeSampleEvents(sequence, sampleId),
    });
  }
}

function listAffectedPads(app: AppRuntime, sampleId: string): PadAssignment[] {
  return getPads(app).filter((pad) => collectPadSampleIds([pad]).has(sampleId));
}

function listAffectedSequences(app: AppRuntime, sampleId: string): Sequence[] {
  return app.sequences.listRecords().filter((sequence) => countHits(sequence, sampleId) > 0);
}

function countHits({ layers }: Sequence, sampleId: string): number {
  return sumBy(
    layers,
    ({ events }) => events.filter((event) => event.sampleId === sampleId).length,
  );
}

function describePadLoss(pad: PadAssignment, sampleId: string): string {
  return `Pad ${pad.padIndex + 1} will ${pad.sampleId === sampleId ? 'be empty' : 'stop sliding'}`;
}

function describeHitLoss(sequence: Sequence, sampleId: string): string {
  const location = sequence.deletedAt === undefined ? '' : ' in Recently Deleted';
  return `“${sequence.name}”${location} will lose ${formatCount(countHits(sequence, sampleId), 'hit')}`;
}
