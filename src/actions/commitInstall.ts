import type { StagedInstall } from '@/src/catalogue/install/stagedInstall';
import type { AppStores } from '@/src/state/appStores';
import { deleteIfExists, moveFile } from '@/src/storage/fileOperations';
import { createCheckpoint, createSubtaskOptions, type TaskOptions } from '@/src/utils/job';

/** Adds all of the staged install to the library, or none of it after a failure, cancel or kill. */
export async function commitInstall(
  app: AppStores,
  { audioMoves, newRecords: { samples, packs, sequences } }: StagedInstall,
  options: TaskOptions = {},
): Promise<void> {
  const { files } = app.services;
  const passCheckpoint = createCheckpoint(createSubtaskOptions(options, 0, 0.5));
  const saves = [
    app.samples.prepareSave(samples),
    app.packs.prepareSave(packs),
    app.sequences.prepareSave(sequences),
  ];
  try {
    for (const [index, { extractedPath, filePath }] of audioMoves.entries()) {
      await passCheckpoint(index / audioMoves.length);
      if (!(await files.exists(filePath))) {
        await moveFile(files, extractedPath, filePath);
      }
    }
    await app.writer.saveTogether(saves, createSubtaskOptions(options, 0.5, 1));
  } catch (error) {
    for (const { filePath } of samples) {
      await deleteIfExists(files, filePath);
    }
    throw error;
  }
}
