import { sortBy } from 'es-toolkit';

import type { FrameRange } from '@/src/synth/frameRange';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';
import { createLruCache } from '@/src/utils/lruCache';

import { getMixFrameCount, type MixRequest } from './mixRequest';
import { createSegmentMixer } from './segmentMixer';
import { iterateSegments } from './segments';
import { cutPlan } from '../plan/cutPlan';
import { getLastEndFrame } from '../plan/voice';

const PEAK_CACHE_BYTES = 4 * 1024 * 1024;

/** Leaves room for the rounding of each voice's gain. */
const FITTED_PEAK = 0.98;

export type MixLevels = {
  /** The greatest magnitude before clipping, where 1 is full scale. */
  peak: number;
  /** Sorted ranges of the sequence in which any repeat clips, to within 0.1 s. */
  clippedRanges: FrameRange[];
};

export async function measureLevels(
  request: MixRequest,
  options?: TaskOptions,
): Promise<MixLevels> {
  const { source, loopCount } = request;
  const plan = cutPlan(request.plan, request.range, source.samples);
  // Once the tails of the first repeat have ended, every repeat equals the one before.
  const distinctFrames = Math.max(plan.lengthFrames, getLastEndFrame(plan.voices));
  const range = { startFrame: 0, endFrame: Math.min(distinctFrames, getMixFrameCount(request)) };

  const passCheckpoint = createCheckpoint(options);
  const mixer = createSegmentMixer(source, (frame) => passCheckpoint(frame / range.endFrame));
  const cache = createLruCache<number>(PEAK_CACHE_BYTES);
  const clippedRanges: FrameRange[] = [];
  let peak = 0;

  for (const segment of iterateSegments({ plan, range, passCount: loopCount }, source.samples)) {
    await mixer.prepareSegment(segment);
    const segmentPeak = cache.get(segment.key) ?? mixer.measurePeak(segment, Math.min(peak, 1));
    cache.set(segment.key, segmentPeak, segment.key.length);
    peak = Math.max(peak, segmentPeak);
    if (segmentPeak > 1) {
      const startFrame = request.range.startFrame + (segment.startFrame % plan.lengthFrames);
      clippedRanges.push({ startFrame, endFrame: startFrame + segment.frameCount });
    }
  }
  return { peak, clippedRanges: mergeRanges(clippedRanges) };
}

/** Returns the sequence volume at which a mix that has `peak` at `volume` does not clip. */
export function getFittingVolume(volume: number, peak: number): number {
  return peak > FITTED_PEAK ? (volume * FITTED_PEAK) / peak : volume;
}

function mergeRanges(ranges: FrameRange[]): FrameRange[] {
  const mergedRanges: FrameRange[] = [];
  for (const range of sortBy(ranges, ['startFrame'])) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.startFrame <= previousRange.endFrame) {
      previousRange.endFrame = Math.max(previousRange.endFrame, range.endFrame);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
