import { CHANNEL_COUNT, type Pcm } from '../pcm';
import type { MixSource } from './mixSource';
import { createSegmentCache } from './segmentCache';
import { createSegmentMixer } from './segmentMixer';
import { iterateSegments } from './segments';
import type { VoicePlan } from '../plan/voice';

const MAX_BLOCK_FRAMES = 32768;

/** `block` is read-only, and valid until the write resolves. */
export type BlockWriter = (block: Pcm) => Promise<void> | void;

type LoopedPlan = { plan: VoicePlan; passCount: number; source: MixSource };

/** Returns a function that mixes one pass of `plan`, with the tails of earlier passes. */
export function createPassMixer(
  { plan, passCount, source }: LoopedPlan,
  passCheckpoint: () => Promise<void>,
): (passIndex: number, writeBlock: BlockWriter) => Promise<void> {
  const mixer = createSegmentMixer(source, passCheckpoint);
  const cache = createSegmentCache(plan.lengthFrames * passCount);
  const block = new Int16Array(MAX_BLOCK_FRAMES * CHANNEL_COUNT);

  return async function mixPass(passIndex, writeBlock) {
    const startFrame = passIndex * plan.lengthFrames;
    const range = { startFrame, endFrame: startFrame + plan.lengthFrames };
    let valueCount = 0;

    for (const segment of iterateSegments({ plan, range, passCount }, source.samples)) {
      let pcm = cache.getPcm(segment);
      if (!pcm) {
        if (!mixer.isSegmentReady(segment)) {
          await mixer.prepareSegment(segment);
        }
        pcm = cache.allocatePcm(segment);
        mixer.mixSegment(segment, pcm);
      }
      if (valueCount + pcm.length > block.length) {
        await writeBlock(block.subarray(0, valueCount));
        valueCount = 0;
      }
      block.set(pcm, valueCount);
      valueCount += pcm.length;
    }
    await writeBlock(block.subarray(0, valueCount));
  };
}
