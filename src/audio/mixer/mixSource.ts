import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { SampleFiles } from '@/src/storage/sampleFiles';
import { createLruCache } from '@/src/utils/lruCache';

import { openPcmReader } from '../pcmReader';
import { packFrames, type PackedFrames } from './packedFrames';

export const CHUNK_FRAMES = 65536;

const CHUNK_CACHE_BYTES = 20 * 1024 * 1024;

/** Sample audio for the mixer. It caches what it reads, so share one among a screen's tasks. */
export type MixSource = {
  samples: SampleMap;
  /** Reads up to `CHUNK_FRAMES` frames, from frame `chunkIndex * CHUNK_FRAMES`. */
  readChunk(sample: Sample, chunkIndex: number): Promise<PackedFrames>;
};

export function createMixSource(samples: SampleMap, sampleFiles: SampleFiles): MixSource {
  const cache = createLruCache<PackedFrames>(CHUNK_CACHE_BYTES);
  return {
    samples,
    async readChunk(sample, chunkIndex) {
      const key = `${sample.id}:${chunkIndex}`;
      let chunk = cache.get(key);
      if (!chunk) {
        chunk = await loadChunk(sampleFiles, sample, chunkIndex * CHUNK_FRAMES);
        cache.set(key, chunk, chunk.byteLength);
      }
      return chunk;
    },
  };
}

async function loadChunk(
  sampleFiles: SampleFiles,
  sample: Sample,
  startFrame: number,
): Promise<PackedFrames> {
  const reader = await openPcmReader(sampleFiles, sample);
  try {
    const frameCount = Math.min(CHUNK_FRAMES, sample.frameCount - startFrame);
    return packFrames(await reader.readFrames(startFrame, frameCount));
  } finally {
    await reader.close();
  }
}
