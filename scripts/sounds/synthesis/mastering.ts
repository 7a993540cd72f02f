import { applyFadeIn, applyFadeOut } from '@/src/synth/blocks/fades';
import { addScaled, normalisePeak } from '@/src/synth/blocks/gain';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { createStereoAudio, type StereoAudio } from '@/src/synth/stereoAudio';

const PEAK_DB = -0.5;
const FADE_IN_FRAMES = 8;
/** Takes the seam through zero, so that a loop does not click when its pad is first pressed. */
const SEAM_FADE_FRAMES = 24;
const FADE_OUT_FRACTION = 0.15;
const MAX_FADE_OUT_FRAMES = convertMsToFrames(120);

/** Fades the edges and normalises, in place. */
export function masterOneShot(audio: StereoAudio): StereoAudio {
  const fadeOutFrames = Math.round(audio.left.length * FADE_OUT_FRACTION);
  applyFadeIn(audio, FADE_IN_FRAMES);
  applyFadeOut(audio, Math.min(fadeOutFrames, MAX_FADE_OUT_FRAMES));
  normalisePeak(audio, PEAK_DB);
  return audio;
}

/** Folds everything after `loopFrames` onto the start, so the tail continues across the seam. */
export function masterLoop(audio: StereoAudio, loopFrames: number): StereoAudio {
  const { left, right } = masterOneShot(audio);
  const loop = createStereoAudio(loopFrames);
  for (let startFrame = 0; startFrame < left.length; startFrame += loopFrames) {
    addScaled(loop.left, left.subarray(startFrame), 1);
    addScaled(loop.right, right.subarray(startFrame), 1);
  }
  applyFadeIn(loop, SEAM_FADE_FRAMES);
  applyFadeOut(loop, SEAM_FADE_FRAMES);
  normalisePeak(loop, PEAK_DB);
  return loop;
}
