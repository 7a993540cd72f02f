import { createCheckpoint, type TaskOptions } from '@/src/utils/job';
import { createLruCache } from '@/src/utils/lruCache';

import { CHANNEL_COUNT, type Pcm } from '../pcm';
import { getMixFrameCount, requireAllSamples, type MixRequest } from './mixRequest';
import { createSegmentMixer } from './segmentMixer';
import { iterateSegments } from './segments';
import { cutPlan } from '../plan/cutPlan';

const MAX_BLOCK_FRAMES = 32768;

/** About 95 s of audio. A repeat or a bar that recurs within that is copied, not mixed again. */
const SEGMENT_CACHE_BYTES = 16 * 1024 * 1024;

/** Passes the clipped mix to `writeBlock` in order. A block is valid until its write resolves. */
export async function streamMix(
  request: MixRequest,
  writeBlock: (block: Pcm) => Promise<void> | void,
  options?: TaskOptions,
): Promise<void> {
  const { source, loopCount } = request;
  requireAllSamples(request.plan);
  const plan = cutPlan(request.plan, request.range, source.samples);
  const range = { startFrame: 0, endFrame: getMixFrameCount(request) };

  const passCheckpoint = createCheckpoint(options);
  const mixer = createSegmentMixer(source, (frame) => passCheckpoint(frame / range.endFrame));
  const cache = createLruCache<Pcm>(SEGMENT_CACHE_BYTES);
  const block = new Int16Array(MAX_BLOCK_FRAMES * CHANNEL_COUNT);
  let valueCount = 0;

  for (const segment of iterateSegments({ plan, range, passCount: loopCount }, source.samples)) {
    let pcm = cache.get(segment.key);
    if (!pcm) {
      await mixer.loadChunks(segment);
      pcm = mixer.mixSegment(segment);
      cache.set(segment.key, pcm, pcm.byteLength + segment.key.length);
    }
    if (valueCount + pcm.length > block.length) {
      await passCheckpoint(segment.startFrame / range.endFrame);
      await writeBlock(block.subarray(0, valueCount));
      valueCount = 0;
    }
    block.set(pcm, valueCount);
    valueCount += pcm.length;
  }
  await writeBlock(block.subarray(0, valueCount));
}

/** Holds the whole mix, at 10.6 MB a minute, so limit the range first. */
export async function mixToMemory(request: MixRequest, options?: TaskOptions): Promise<Pcm> {
  const pcm = new Int16Array(getMixFrameCount(request) * CHANNEL_COUNT);
  let valueCount = 0;
  const appendBlock = (block: Pcm): void => {
    pcm.set(block, valueCount);
    valueCount += block.length;
  };
  await streamMix(request, appendBlock, options);
  return pcm;
}
