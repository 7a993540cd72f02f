import type { ByteWriter } from '@/src/storage/fileStore';
import { splitRange } from '@/src/synth/frameRange';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import { encodePcm, getPcmBytes } from '../pcm';
import { createWavHeader } from '../wav';
import { SOURCE_BLOCK_FRAMES, type AudioSource } from './audioSource';

/** Streams `source` as a recordable WAV file, and closes `writer` whatever the outcome. */
export async function writeSourceAsWav(
  source: AudioSource,
  writer: ByteWriter,
  options?: TaskOptions,
): Promise<void> {
  const { frameCount } = source;
  const passCheckpoint = createCheckpoint(options);
  try {
    await writer.writeBytes(createWavHeader(frameCount));
    for (const block of splitRange({ startFrame: 0, endFrame: frameCount }, SOURCE_BLOCK_FRAMES)) {
      await passCheckpoint(block.startFrame / frameCount);
      await writer.writeBytes(getPcmBytes(encodePcm(await source.readBlock(block))));
    }
  } finally {
    await writer.close();
  }
}
