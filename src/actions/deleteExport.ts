import type { AppRuntime } from '@/src/state/appRuntime';
import { deleteIfExists } from '@/src/storage/fileOperations';
import { getExportDirectory, getFileName } from '@/src/storage/paths';
import type { ExportRecord } from '@/src/storage/records/exportRecord';

import { CANCELLED, runAction, type ActionResult } from './runAction';

export function deleteExport(app: AppRuntime, record: ExportRecord): Promise<ActionResult> {
  return runAction(app, async () => {
    const isConfirmed = await app.dialogs.askConfirmation({
      title: `Delete “${getFileName(record.filePath)}”?`,
      message: 'This deletes the file from this phone. Copies that you have shared are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return CANCELLED;
    }
    // The record goes first, so launch deletes the audio if the app is killed in between.
    await app.exports.deleteRecords([record.id]);
    return deleteIfExists(app.services.files, getExportDirectory(record.id));
  });
}
