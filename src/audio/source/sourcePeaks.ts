import { measurePeak } from '@/src/synth/blocks/gain';
import type { FrameRange } from '@/src/synth/frameRange';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import type { AudioSource } from './audioSource';

/** Bounds the work for a long range. It spans one period of the lowest sub bass. */
const MAX_FRAMES_PER_PEAK = 1024;

/** Returns the peak level at each of `peakCount` even positions in `range`. */
export async function measureSourcePeaks(
  source: AudioSource,
  range: FrameRange,
  peakCount: number,
  options?: TaskOptions,
): Promise<Float32Array> {
  const passCheckpoint = createCheckpoint(options);
  const framesPerPeak = (range.endFrame - range.startFrame) / peakCount;
  const blockFrames = Math.min(Math.ceil(framesPerPeak), MAX_FRAMES_PER_PEAK);
  const peaks = new Float32Array(peakCount);
  for (let index = 0; index < peakCount; index += 1) {
    await passCheckpoint(index / peakCount);
    const startFrame = range.startFrame + Math.floor(index * framesPerPeak);
    const endFrame = Math.min(range.endFrame, startFrame + blockFrames);
    peaks[index] = measurePeak(await source.readBlock({ startFrame, endFrame }));
  }
  return peaks;
}
