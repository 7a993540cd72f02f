import { compact, omit } from 'es-toolkit';

import { recoverTakes } from '@/src/recording/take/takeJournal';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { reportError } from '@/src/state/reportError';

/** Call it before any record is read. */
export function recoverInterruptedSave(app: AppRuntime): Promise<void> {
  return app.writer.recoverChange();
}

/** Goes back to the previous sequence if a new one became current but was never saved. */
export async function loadCurrentSequence(app: AppRuntime): Promise<void> {
  const { currentSequenceId, fallbackSequenceId } = app.settings.getState();
  await app.sequences.loadRecords(compact([currentSequenceId]));
  if (fallbackSequenceId !== null) {
    const sequenceId = getCurrentSequence(app)?.id ?? fallbackSequenceId;
    await app.sequences.loadRecords([sequenceId]);
    app.settings.updateSettings({ currentSequenceId: sequenceId, fallbackSequenceId: null });
  }
}

export async function recoverInterruptedTakes(app: AppRuntime): Promise<void> {
  const { records, damaged, deleteJournals } = await recoverTakes({
    files: app.services.files,
    async getSequence(sequenceId) {
      await app.sequences.loadRecords([sequenceId]);
      return app.sequences.getRecord(sequenceId);
    },
    // The sequence was in use, even if its file still has it in Recently Deleted.
    updateSequence: (sequence) => app.sequences.updateRecord(omit(sequence, ['deletedAt'])),
  });
  // Launch does not wait, because on a full disk only a later save can succeed.
  app.writer
    .waitUntilSaved()
    .then(deleteJournals)
    .catch((error: unknown) => reportError(app, error, 'toast'));

  if (damaged.length > 0) {
    app.toasts.showToast('Part of your last take is damaged and was left out');
  } else if (records.length > 0) {
    app.toasts.showToast(`Recovered your last take in “${records[0].name}”`);
  }
}
