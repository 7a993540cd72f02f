import { sumBy } from 'es-toolkit';

import type { AppRuntime } from '@/src/state/appRuntime';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { collectPackSampleIds } from '@/src/storage/sampleReferences';
import { formatCount } from '@/src/utils/formatters';

import { findSampleReferences, removeSample } from './removeSample';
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
        message: `It is used by ${formatCount(blockingPacks.length, 'saved pack')}. Overwrite or delete ${blockingPacks.length === 1 ? 'that pack' : 'each one'} first.`,
        items: blockingPacks.map((pack) => pack.name),
      });
      return CANCELLED;
    }

    // Stopping commits a running take, whose hits must be counted and removed too.
    app.transport.stop();
    if (!(await confirmDeletion(app, sample))) {
      return CANCELLED;
    }

    return removeSample(app, sample.id);
  });
}

function confirmDeletion(app: AppRuntime, { id, name }: Sample): Promise<boolean> {
  const { pads, sequences } = findSampleReferences(app, id);
  return app.dialogs.askConfirmation({
    title: `Delete “${name}”?`,
    message: 'This can’t be undone.',
    items: [
      ...pads.map((pad) => describePadLoss(pad, id)),
      ...sequences.map((sequence) => describeHitLoss(sequence, id)),
    ],
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

function countSampleHits({ layers }: Sequence, sampleId: string): number {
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
  return `“${sequence.name}”${location} will lose ${formatCount(countSampleHits(sequence, sampleId), 'hit')}`;
}
