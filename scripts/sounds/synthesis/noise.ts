import type { RandomSource } from '@/src/synth/blocks/random';
import { createStereoAudio, SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

const SURFACE_HISS_GAIN = 0.012;

/** White noise. A `width` of 0 is mono, and 1 gives uncorrelated channels. */
export function renderNoise(
  width: number,
  frameCount: number,
  getRandom: RandomSource,
): StereoAudio {
  const { left, right } = createStereoAudio(frameCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    const mid = getRandom() - 0.5;
    const side = width * (getRandom() - 0.5);
    left[frame] = mid + side;
    right[frame] = mid - side;
  }
  return { left, right };
}

/** Vinyl surface noise: hiss with many quiet clicks and a few loud ones. */
export function renderCrackle(
  clicksPerSecond: number,
  frameCount: number,
  getRandom: RandomSource,
): StereoAudio {
  const { left, right } = renderNoise(1, frameCount, getRandom);
  for (let frame = 0; frame < frameCount; frame += 1) {
    const isClick = getRandom() < clicksPerSecond / SAMPLE_RATE_HZ;
    const click = isClick ? (2 * getRandom() - 1) ** 5 : 0;
    const rightShare = getRandom();
    left[frame] = SURFACE_HISS_GAIN * left[frame] + click * (1 - rightShare);
    right[frame] = SURFACE_HISS_GAIN * right[frame] + click * rightShare;
  }
  return { left, right };
}
