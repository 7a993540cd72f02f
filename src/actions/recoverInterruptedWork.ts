import { attemptAsync, omit } from 'es-toolkit';

import { recoverInterruptedInstalls } from '@/src/catalogue/install/installTransaction';
import { recoverTakes } from '@/src/recording/take/takeJournal';
import type { AppRuntime } from '@/src/state/appRuntime';

/** Call it before any record is read. */
export function recoverInterruptedSave(app: AppRuntime): Promise<void> {
  return recoverInterruptedInstalls(app);
}

export async function loadCurrentSequence(app: AppRuntime): Promise<void> {
  const { currentSequenceId } = app.settings.getState();
  await app.sequences.loadRecords(currentSequenceId === null ? [] : [currentSequenceId]);
}

export async function recoverInterruptedTakes(app: AppRuntime): Promise<void> {
  const { records, damaged } = await recoverTakes({
    files: app.services.files,
    async getSequence(sequenceId) {
      await app.sequences.loadRecords([sequenceId]);
      return app.sequences.getRecord(sequenceId);
    },
    async saveSequence(sequence) {
      // The sequence was in use, even if its file still has it in Recently Deleted.
      app.sequences.updateRecord(omit(sequence, ['deletedAt']));
      const [error] = await attemptAsync(app.sequences.flushUpdates);
      return error === null;
    },
  });
  if (damaged.length > 0) {
    app.toasts.showToast('Part of an interrupted take is damaged and couldn’t be recovered');
  }
  for (const { name } of records) {
    app.toasts.showToast(`Recovered your last take in “${name}”`);
  }
}
