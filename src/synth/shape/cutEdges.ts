import { applyFadeIn, applyFadeOut } from '../blocks/fades';
import type { FrameRange } from '../frameRange';
import { convertMsToFrames } from '../musicalTime';
import type { StereoAudio } from '../stereoAudio';

/** Short enough to keep the attack of a drum. */
export const CUT_FADE_IN_FRAMES = convertMsToFrames(0.5);
export const CUT_FADE_OUT_FRAMES = convertMsToFrames(3);

/** Removes the clicks where `part` was cut from its source. The source's own ends are kept. */
export function fadeCutEdges(part: StereoAudio, range: FrameRange, sourceFrameCount: number): void {
  if (range.startFrame > 0) {
    applyFadeIn(part, CUT_FADE_IN_FRAMES);
  }
  if (range.endFrame < sourceFrameCount) {
    applyFadeOut(part, CUT_FADE_OUT_FRAMES);
  }
}
