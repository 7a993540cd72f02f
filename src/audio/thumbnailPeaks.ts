import { THUMBNAIL_FULL_SCALE, THUMBNAIL_PEAK_COUNT } from '@/src/storage/records/sample';
import type { StereoAudio } from '@/src/synth/stereoAudio';

/** Bounds the work for long audio, which is sampled at an even stride. */
const MAX_FRAMES_READ_PER_PEAK = 512;

/** Returns the `peaks` of a sample record. */
export function measureThumbnailPeaks({ left, right }: StereoAudio): number[] {
  const framesPerPeak = left.length / THUMBNAIL_PEAK_COUNT;
  const stride = Math.max(1, Math.ceil(framesPerPeak / MAX_FRAMES_READ_PER_PEAK));

  return Array.from({ length: THUMBNAIL_PEAK_COUNT }, (_, peakIndex) => {
    const endFrame = Math.min(left.length, Math.ceil((peakIndex + 1) * framesPerPeak));
    let peak = 0;
    for (let frame = Math.floor(peakIndex * framesPerPeak); frame < endFrame; frame += stride) {
      peak = Math.max(peak, Math.abs(left[frame]), Math.abs(right[frame]));
    }
    return Math.round(Math.min(1, peak) * THUMBNAIL_FULL_SCALE);
  });
}
