import { attemptAsync } from 'es-toolkit';

import { decimatePcm } from '@/src/audio/decimatePcm';
import { BYTES_PER_FRAME } from '@/src/audio/pcm';
import { createUnsupportedFileError, probeAudio } from '@/src/audio/probeAudio';
import { measureThumbnailPeaks } from '@/src/audio/thumbnailPeaks';
import { BYTES_PER_MB } from '@/src/catalogue/archive/archiveLimits';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads } from '@/src/state/currentPads';
import { deleteIfExists, moveFile } from '@/src/storage/fileOperations';
import { getSampleAudioPath } from '@/src/storage/paths';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { Sample } from '@/src/storage/records/sample';
import { hasAudioFile } from '@/src/storage/sampleFiles';
import { createId } from '@/src/utils/createId';
import { UserFacingError } from '@/src/utils/errors';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';
import { cleanName } from '@/src/utils/text';

const MAX_IMPORT_MB = 50;
const MAX_IMPORT_MINUTES = 10;
const FALLBACK_NAME = 'Imported sample';

/** `path` is a temporary copy of the file that the user knows as `fileName`. */
type PickedFile = { path: string; fileName: string };

/**
 * Moves `file` into the library, or returns the sample that already has its content. A failure or
 * a cancellation adds nothing.
 */
export async function addImportedSample(
  app: AppRuntime,
  file: PickedFile,
  options: TaskOptions,
): Promise<Sample> {
  const { files, hashContent } = app.services;
  const passCheckpoint = createCheckpoint(options);

  requireImportableSize(await files.getByteCount(file.path));
  const bytes = await files.readBytes(file.path);
  await passCheckpoint(0.2);

  const properties = probeAudio(bytes);
  requireImportableDuration(properties.durationMs);
  await passCheckpoint(0.3);

  const contentHash = await hashContent(bytes);
  await passCheckpoint(0.5);
  const duplicate = app.samples.listRecords().find((other) => other.contentHash === contentHash);
  if (duplicate) {
    await restoreMissingAudio(app, duplicate, file);
    return duplicate;
  }

  const draft: Sample = {
    ...properties,
    id: createId(),
    name: createSampleName(file.fileName),
    source: 'imported',
    packId: null,
    filePath: file.path,
    createdAt: new Date().toISOString(),
    contentHash,
    peaks: [],
  };
  const peaks = await decodeThumbnailPeaks(app, draft, bytes);
  await passCheckpoint(0.9);

  const sample = { ...draft, peaks, filePath: getSampleAudioPath(draft.id, draft.format) };
  await saveSample(app, sample, file);
  return sample;
}

function requireImportableSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MB * BYTES_PER_MB) {
    throw new UserFacingError('That file is too large', {
      detail: `A sample can be up to ${MAX_IMPORT_MB} MB. Shorten it and try again.`,
    });
  }
}

function requireImportableDuration(durationMs: number): void {
  if (durationMs > MAX_IMPORT_MINUTES * 60_000) {
    throw new UserFacingError('That file is too long', {
      detail: `A sample can last up to ${MAX_IMPORT_MINUTES} minutes. Shorten it and try again.`,
    });
  }
}

function createSampleName(fileName: string): string {
  // iOS decomposes the accents in file names, which would count as characters of their own.
  const baseName = fileName.normalize('NFC').replace(/\.(wave?|mp3|og[ga]|opus)$/i, '');
  return cleanName(baseName, MAX_NAME_LENGTH) || FALLBACK_NAME;
}

/** Rejects if the decoder cannot read a play-only file. A recordable file needs no decoder. */
async function decodeThumbnailPeaks(
  app: AppRuntime,
  sample: Sample,
  bytes: Uint8Array,
): Promise<Sample['peaks']> {
  const { dataOffset, frameCount } = sample;
  if (dataOffset !== null) {
    const pcmBytes = bytes.subarray(dataOffset, dataOffset + frameCount * BYTES_PER_FRAME);
    return measureThumbnailPeaks(decimatePcm(pcmBytes));
  }

  const [error, audio] = await attemptAsync(() => app.services.engine.decodeSample(sample));
  if (!audio || audio.left.length === 0) {
    throw createUnsupportedFileError(error);
  }
  return measureThumbnailPeaks(audio);
}

async function saveSample(app: AppRuntime, sample: Sample, file: PickedFile): Promise<void> {
  await moveFile(app.services.files, file.path, sample.filePath);
  try {
    await app.samples.saveRecords([sample]);
  } catch (error) {
    await deleteIfExists(app.services.files, sample.filePath);
    throw error;
  }
}

/** Importing a file again repairs the sample that has lost it. */
async function restoreMissingAudio(
  app: AppRuntime,
  sample: Sample,
  file: PickedFile,
): Promise<void> {
  if (await hasAudioFile(app.services.files, sample)) {
    return;
  }
  await moveFile(app.services.files, file.path, sample.filePath);
  app.launch.setState(({ missingAudioIds }) => ({
    missingAudioIds: missingAudioIds.filter((sampleId) => sampleId !== sample.id),
  }));
  await app.transport.preparePads(getPads(app));
}
