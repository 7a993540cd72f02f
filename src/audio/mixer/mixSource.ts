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
  getCachedChunk(sample: Sample, sampleFrame: number): PackedFrames | undefined;
  /** Reads the chunk that contains `sampleFrame`. Chunks start at multiples of `CHUNK_FRAMES`. */
  loadChunk(sample: Sample, sampleFrame: number): Promise<PackedFrames>;
};

export function createMixSource(samples: SampleMap, sampleFiles: SampleFiles): MixSource {
  const cache = createLruCache<PackedFrames>(CHUNK_CACHE_BYTES);
  return {
    samples,
    getCachedChunk: (sample, sampleFrame) => cache.get(getChunkKey(sample, sampleFrame)),
    async loadChunk(sample, sampleFrame) {
      const chunk = await readChunk(sampleFiles, sample, getChunkStartFrame(sampleFrame));
      cache.set(getChunkKey(sample, sampleFrame), chunk, chunk.byteLength);
      return chunk;
    },
  };
}

function getChunkStartFrame(sampleFrame: number): number {
  return sampleFrame - (sampleFrame % CHUNK_FRAMES);
}

function getChunkKey(sample: Sample, sampleFrame: number): string {
  return `${sample.id}:${getChunkStartFrame(sampleFrame)}`;
}

async function readChunk(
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
