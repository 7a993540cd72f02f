import { getMixFrameCount, type MixRequest, type MixSettings } from '@/src/audio/mixer/mixRequest';
import { writeMixWav } from '@/src/audio/mixer/writeMixWav';
import { MAX_WAV_FRAMES } from '@/src/audio/wav';
import type { AppRuntime } from '@/src/state/appRuntime';
import { deleteIfExists } from '@/src/storage/fileOperations';
import type { FileStore } from '@/src/storage/fileStore';
import { getExportDirectory } from '@/src/storage/paths';
import type { ExportRecord } from '@/src/storage/records/exportRecord';
import type { Sequence } from '@/src/storage/records/sequence';
import { createSharedFileName } from '@/src/storage/sharedFileName';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { createId } from '@/src/utils/createId';
import type { TaskOptions } from '@/src/utils/job';

import { prepareExport, requireExportSpace } from './prepareExport';
import { runAction, type ActionResult } from './runAction';

/** Renders a WAV file, lists it under Exports and opens the share sheet. */
export function exportSequence(
  app: AppRuntime,
  sequenceId: string,
  settings: MixSettings,
): Promise<ActionResult<ExportRecord>> {
  return runAction(app, async () => {
    const { sequence, request } = prepareExport(app, sequenceId, settings);
    const frameCount = getMixFrameCount(request);
    await requireExportSpace(app.services.files, frameCount, MAX_WAV_FRAMES);

    const record = createExportRecord(sequence, settings, frameCount);
    await app.tasks.runTask('Exporting', (options) => saveExport(app, record, request, options));
    await app.services.shareFile(record.filePath, 'audio/wav');
    return record;
  });
}

function createExportRecord(
  sequence: Sequence,
  { startMs, endMs, loopCount }: MixSettings,
  frameCount: number,
): ExportRecord {
  const id = createId();
  const date = new Date();
  return {
    id,
    sequenceId: sequence.id,
    startMs: Math.round(startMs),
    endMs: Math.round(endMs),
    loopCount,
    filePath: `${getExportDirectory(id)}/${createSharedFileName(sequence.name, 'wav', date)}`,
    durationMs: convertFramesToMs(frameCount),
    createdAt: date.toISOString(),
  };
}

/** Writes the audio before its record, so launch deletes whatever a kill leaves behind. */
async function saveExport(
  app: AppRuntime,
  record: ExportRecord,
  request: MixRequest,
  options: TaskOptions,
): Promise<void> {
  const { files } = app.services;
  const directory = getExportDirectory(record.id);
  try {
    await files.createDirectory(directory);
    await writeWavFile(files, record.filePath, request, options);
    await app.exports.saveRecords([record]);
  } catch (error) {
    await deleteIfExists(files, directory);
    throw error;
  }
}

async function writeWavFile(
  files: FileStore,
  path: string,
  request: MixRequest,
  options: TaskOptions,
): Promise<void> {
  const output = await files.openWriter(path);
  try {
    await writeMixWav(request, output, options);
  } finally {
    await output.close();
  }
}
