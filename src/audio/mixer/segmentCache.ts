import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';

import { CHANNEL_COUNT, type Pcm } from '../pcm';
import type { Segment } from './segments';

/** 10.6 MB. A repeat or a bar that recurs within this much new audio is not mixed again. */
const MAX_CACHED_FRAMES = 60 * SAMPLE_RATE_HZ;

/** A dense mix has short segments with long keys, which would outweigh its audio. */
const MAX_KEY_CHARACTER_COUNT = 2_000_000;

type SegmentCache = {
  getPcm(segment: Segment): Pcm | undefined;
  /** Returns the space to mix `segment` into. It may overlap what earlier calls returned. */
  allocatePcm(segment: Segment): Pcm;
};

/** Keeps mixed segments in one buffer, so it leaves no garbage, and starts over when that is full. */
export function createSegmentCache(mixFrameCount: number): SegmentCache {
  const buffer = new Int16Array(Math.min(mixFrameCount, MAX_CACHED_FRAMES) * CHANNEL_COUNT);
  const entries = new Map<string, Pcm>();
  let usedValueCount = 0;
  let keyCharacterCount = 0;

  return {
    getPcm: ({ key }) => entries.get(key),
    allocatePcm({ key, frameCount }) {
      const valueCount = frameCount * CHANNEL_COUNT;
      if (
        usedValueCount + valueCount > buffer.length ||
        keyCharacterCount > MAX_KEY_CHARACTER_COUNT
      ) {
        entries.clear();
        usedValueCount = 0;
        keyCharacterCount = 0;
      }
      const pcm = buffer.subarray(usedValueCount, usedValueCount + valueCount);
      usedValueCount += valueCount;
      keyCharacterCount += key.length;
      entries.set(key, pcm);
      return pcm;
    },
  };
}
