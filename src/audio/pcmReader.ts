import type { Sample } from '@/src/storage/records/sample';
import { createMissingAudioError, type SampleFiles } from '@/src/storage/sampleFiles';

import { BYTES_PER_FRAME, CHANNEL_COUNT, type Pcm } from './pcm';

export type PcmReader = {
  /** The range must lie inside the sample. */
  readFrames(startFrame: number, frameCount: number): Promise<Pcm>;
  close(): Promise<void>;
};

/** Opens the original PCM of a recordable sample. Close the reader in a `finally` block. */
export async function openPcmReader(sampleFiles: SampleFiles, sample: Sample): Promise<PcmReader> {
  const { dataOffset } = sample;
  if (dataOffset === null) {
    throw new Error(`Sample ${sample.id} is play-only: its dataOffset is null`);
  }

  const reader = await sampleFiles.openReader(sample);
  const expectedByteCount = dataOffset + sample.frameCount * BYTES_PER_FRAME;
  if (reader.byteCount < expectedByteCount) {
    await reader.close();
    const message = `${sample.filePath} has ${reader.byteCount} bytes, expected ${expectedByteCount}`;
    throw createMissingAudioError(sample, new Error(message));
  }

  return {
    async readFrames(startFrame, frameCount) {
      const offset = dataOffset + startFrame * BYTES_PER_FRAME;
      const bytes = await reader.readBytes(offset, frameCount * BYTES_PER_FRAME);
      return new Int16Array(bytes.buffer, bytes.byteOffset, frameCount * CHANNEL_COUNT);
    },
    close: () => reader.close(),
  };
}
