import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import { CHANNEL_COUNT, type Pcm } from '../pcm';
import { getMixFrameCount, requireAllSamples, type MixRequest } from './mixRequest';
import { createSegmentCache } from './segmentCache';
import { createSegmentMixer } from './segmentMixer';
import { iterateSegments } from './segments';
import { cutPlan } from '../plan/cutPlan';

const MAX_BLOCK_FRAMES = 32768;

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
  const cache = createSegmentCache(range.endFrame);
  const block = new Int16Array(MAX_BLOCK_FRAMES * CHANNEL_COUNT);
  let valueCount = 0;

  for (const segment of iterateSegments({ plan, range, passCount: loopCount }, source.samples)) {
    let pcm = cache.getPcm(segment);
    if (!pcm) {
      if (!mixer.isSegmentReady(segment)) {
        await mixer.prepareSegment(segment);
      }
      pcm = cache.allocatePcm(segment);
      mixer.mixSegment(segment, pcm);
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
