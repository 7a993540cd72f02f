import type { StereoAudio } from '../stereoAudio';
import { convertDbToGain } from './decibels';

/** Returns the largest magnitude in either channel. */
export function measurePeak(
  { left, right }: StereoAudio,
  startFrame: number = 0,
  endFrame: number = left.length,
): number {
  const { abs, max } = Math;
  let peak = 0;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    peak = max(peak, abs(left[frame]), abs(right[frame]));
  }
  return peak;
}

export function applyGain(
  { left, right }: StereoAudio,
  gain: number,
  startFrame: number = 0,
  endFrame: number = left.length,
): void {
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    left[frame] *= gain;
    right[frame] *= gain;
  }
}

/** Scales `audio` so that its peak is `peakDb`. Silence is left as it is. */
export function normalisePeak(audio: StereoAudio, peakDb: number): void {
  const peak = measurePeak(audio);
  if (peak > 0) {
    applyGain(audio, convertDbToGain(peakDb) / peak);
  }
}

/** Adds `source` times `gain` to `target`, up to the end of the shorter one. */
export function addScaled(target: Float32Array, source: Float32Array, gain: number): void {
  const frameCount = Math.min(target.length, source.length);
  for (let frame = 0; frame < frameCount; frame += 1) {
    target[frame] += source[frame] * gain;
  }
}
