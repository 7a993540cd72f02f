import { useState } from 'react';

import { getSpanFrames } from '@/src/components/editor-shared/viewport';
import type { FrameRange } from '@/src/synth/frameRange';

import { MIN_VIEWPORT_FRAMES, scaleViewport, shiftViewport } from './zoomMath';

export type Zoom = {
  /** The part of the sequence that spans the timeline. */
  viewport: FrameRange;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomBy(scale: number, anchorFraction: number): void;
  panBy(widthFraction: number): void;
};

/** A change of `lengthFrames` shows the whole sequence again. */
export function useZoom(lengthFrames: number): Zoom {
  const wholeRange = { startFrame: 0, endFrame: lengthFrames };
  const [viewport, setViewport] = useState(wholeRange);
  const [previousLengthFrames, setPreviousLengthFrames] = useState(lengthFrames);

  if (lengthFrames !== previousLengthFrames) {
    setPreviousLengthFrames(lengthFrames);
    setViewport(wholeRange);
  }

  return {
    viewport,
    canZoomIn: getSpanFrames(viewport) > MIN_VIEWPORT_FRAMES,
    canZoomOut: getSpanFrames(viewport) < lengthFrames,
    zoomBy: (scale, anchorFraction) =>
      setViewport((current) => scaleViewport(current, scale, anchorFraction, lengthFrames)),
    panBy: (widthFraction) =>
      setViewport((current) => shiftViewport(current, widthFraction, lengthFrames)),
  };
}
