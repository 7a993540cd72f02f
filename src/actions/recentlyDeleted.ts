import { differenceInDays } from 'date-fns/differenceInDays';
import { clamp, omit } from 'es-toolkit';

import type { AppRuntime } from '@/src/state/appRuntime';
import { getExistingSequence } from '@/src/state/currentSequence';
import type { Sequence } from '@/src/storage/records/sequence';
import { formatCount } from '@/src/utils/formatters';

import { pruneStoreSamples } from './pruneStoreSamples';
import { CANCELLED, runAction, type ActionResult } from './runAction';

export const RETENTION_DAYS = 30;

export type DeletedSequence = Sequence & { deletedAt: string };

export function isDeletedSequence(sequence: Sequence): sequence is DeletedSequence {
  return sequence.deletedAt !== undefined;
}

export function countDaysLeft({ deletedAt }: DeletedSequence): number {
  return clamp(RETENTION_DAYS - differenceInDays(new Date(), deletedAt), 0, RETENTION_DAYS);
}

/** Moves a sequence to Recently Deleted, where it goes on holding its samples. */
export function deleteSequence(app: AppRuntime, sequenceId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    if (app.transport.getState().sequenceId === sequenceId) {
      app.transport.stop();
    }
    const sequence = getExistingSequence(app, sequenceId);
    app.sequences.updateRecord({ ...sequence, deletedAt: new Date().toISOString() });
    app.toasts.showToast('Moved to Recently Deleted', {
      label: 'Restore',
      onPress: () => restoreSequence(app, sequenceId),
    });
  });
}

export function restoreSequence(app: AppRuntime, sequenceId: string): void {
  const sequence = app.sequences.getRecord(sequenceId);
  if (sequence) {
    app.sequences.updateRecord(omit(sequence, ['deletedAt']));
  }
}

export function deleteSequencesForever(
  app: AppRuntime,
  sequences: readonly DeletedSequence[],
): Promise<ActionResult> {
  return runAction(app, async () => {
    const subject =
      sequences.length === 1 ? `“${sequences[0].name}”` : formatCount(sequences.length, 'sequence');
    const isConfirmed = await app.dialogs.askConfirmation({
      title: `Delete ${subject} forever?`,
      message: 'This can’t be undone. Exports are kept.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return CANCELLED;
    }
    await purgeSequences(app, sequences);
    return pruneStoreSamples(app);
  });
}

export function purgeExpiredSequences(app: AppRuntime): Promise<void> {
  const deletedSequences = app.sequences.listRecords().filter(isDeletedSequence);
  return purgeSequences(
    app,
    deletedSequences.filter((sequence) => countDaysLeft(sequence) === 0),
  );
}

async function purgeSequences(app: AppRuntime, sequences: readonly Sequence[]): Promise<void> {
  const sequenceIds = sequences.map(({ id }) => id);
  await app.sequences.deleteRecords(sequenceIds);
  app.history.deleteHistories(sequenceIds);
}
