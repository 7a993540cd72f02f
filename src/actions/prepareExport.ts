import {
  createMixRequest,
  requireAllSamples,
  type MixRequest,
  type MixSettings,
} from '@/src/audio/mixer/mixRequest';
import { createMixSource } from '@/src/audio/mixer/mixSource';
import { BYTES_PER_FRAME } from '@/src/audio/pcm';
import type { AppRuntime } from '@/src/state/appRuntime';
import type { AppStores } from '@/src/state/appStores';
import type { FileStore } from '@/src/storage/fileStore';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import type { Sequence } from '@/src/storage/records/sequence';
import { UserFacingError } from '@/src/utils/errors';
import { formatByteCount } from '@/src/utils/formatters';

type PreparedMix = { sequence: Sequence; request: MixRequest };

/** Stops the transport first, so that a take in progress is part of the sequence. */
export function prepareExport(
  app: AppRuntime,
  sequenceId: string,
  settings: MixSettings,
): PreparedMix {
  app.transport.stop();
  return prepareMix(app, sequenceId, settings);
}

/** Throws `UserFacingError` if the sequence or one of its samples is gone, or `settings` are invalid. */
export function prepareMix(app: AppStores, sequenceId: string, settings: MixSettings): PreparedMix {
  const sequence = app.sequences.getRecord(sequenceId);
  if (!sequence) {
    throw new UserFacingError('This sequence has been deleted');
  }
  const source = createMixSource(app.samples.getState().records, app.services.sampleFiles);
  const request = createMixRequest(sequence, settings, source);
  requireAllSamples(request.plan);
  return { sequence, request };
}

/** Rejects unless `frameCount` frames fit both the file format and the free space. */
export async function requireExportSpace(
  files: FileStore,
  frameCount: number,
  maxFrameCount: number,
): Promise<void> {
  const byteCount = frameCount * BYTES_PER_FRAME;
  if (frameCount > maxFrameCount) {
    throw new UserFacingError('This export is too large', {
      detail: `It would be ${formatByteCount(byteCount)}, and the limit is 4 GB. Select a shorter part, or fewer repeats.`,
    });
  }
  await requireFreeSpace(files, byteCount);
}
