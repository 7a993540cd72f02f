import type { StereoAudio } from '../stereoAudio';

/** Applies a linear fade that makes the first frame zero. */
export function applyFadeIn({ left, right }: StereoAudio, fadeFrames: number): void {
  const frameCount = Math.min(fadeFrames, left.length);
  for (let frame = 0; frame < frameCount; frame += 1) {
    left[frame] *= frame / frameCount;
    right[frame] *= frame / frameCount;
  }
}

/** Applies a linear fade that makes the last frame zero. */
export function applyFadeOut({ left, right }: StereoAudio, fadeFrames: number): void {
  const frameCount = Math.min(fadeFrames, left.length);
  const lastFrame = left.length - 1;
  for (let offset = 0; offset < frameCount; offset += 1) {
    left[lastFrame - offset] *= offset / frameCount;
    right[lastFrame - offset] *= offset / frameCount;
  }
}
