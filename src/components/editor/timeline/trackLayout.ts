import { clamp } from 'es-toolkit';

import { getViewportFraction } from '@/src/components/editor-shared/viewport';
import type { FrameRange } from '@/src/synth/frameRange';

/** The room on each side of the time axis, which holds a selection handle at either end. */
export const TRACK_MARGIN_PT = 20;

/** Returns where the visible part of `range` lies on the track. Its width is 0 if none is. */
export function locateRange(
  range: FrameRange,
  viewport: FrameRange,
  trackWidth: number,
): { left: number; width: number } {
  const left = clamp(getViewportFraction(viewport, range.startFrame), 0, 1) * trackWidth;
  const right = clamp(getViewportFraction(viewport, range.endFrame), 0, 1) * trackWidth;
  return { left, width: right - left };
}
