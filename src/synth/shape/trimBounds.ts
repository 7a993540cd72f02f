import type { FrameRange } from '../frameRange';
import { MIN_SLICE_FRAMES, type FrameBounds } from './chop';

/** Returns the bounds within which each edge of `trim` can move and leave a sound to hear. */
export function getTrimBounds(
  trim: FrameRange,
  frameCount: number,
): Record<keyof FrameRange, FrameBounds> {
  return {
    startFrame: { minFrame: 0, maxFrame: Math.max(0, trim.endFrame - MIN_SLICE_FRAMES) },
    endFrame: {
      minFrame: Math.min(frameCount, trim.startFrame + MIN_SLICE_FRAMES),
      maxFrame: frameCount,
    },
  };
}
