import { clamp } from 'es-toolkit';

import { getSpanFrames } from '@/src/components/editor-shared/viewport';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertMsToFrames } from '@/src/synth/musicalTime';

export const MIN_VIEWPORT_FRAMES = convertMsToFrames(250);

/** Magnifies by `scale`, and keeps the frame at `anchorFraction` of the width where it is. */
export function scaleViewport(
  viewport: FrameRange,
  scale: number,
  anchorFraction: number,
  lengthFrames: number,
): FrameRange {
  const spanFrames = getSpanFrames(viewport);
  const scaledSpanFrames = Math.max(MIN_VIEWPORT_FRAMES, Math.round(spanFrames / scale));
  const anchorFrame = viewport.startFrame + anchorFraction * spanFrames;
  return fitViewport(
    anchorFrame - anchorFraction * scaledSpanFrames,
    scaledSpanFrames,
    lengthFrames,
  );
}

/** Moves later by `widthFraction` of the viewport's own width. */
export function shiftViewport(
  viewport: FrameRange,
  widthFraction: number,
  lengthFrames: number,
): FrameRange {
  const spanFrames = getSpanFrames(viewport);
  return fitViewport(viewport.startFrame + widthFraction * spanFrames, spanFrames, lengthFrames);
}

/** Returns `viewport` with a margin. During a pan, the result changes only every half width. */
export function addOverscan(viewport: FrameRange, lengthFrames: number): FrameRange {
  const tileFrames = Math.ceil(getSpanFrames(viewport) / 2);
  return {
    startFrame: Math.max(0, (Math.floor(viewport.startFrame / tileFrames) - 1) * tileFrames),
    endFrame: Math.min(lengthFrames, (Math.ceil(viewport.endFrame / tileFrames) + 1) * tileFrames),
  };
}

function fitViewport(startFrame: number, spanFrames: number, lengthFrames: number): FrameRange {
  const fittedSpanFrames = Math.min(spanFrames, lengthFrames);
  const fittedStartFrame = clamp(Math.round(startFrame), 0, lengthFrames - fittedSpanFrames);
  return { startFrame: fittedStartFrame, endFrame: fittedStartFrame + fittedSpanFrames };
}
