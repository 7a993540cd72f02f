import { formatSeconds } from '@/src/components/editor-shared/secondsText';
import type { HandleBinding } from '@/src/components/primitives/DragHandle';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertFramesToMs } from '@/src/synth/musicalTime';

/** The room left on each side of a zoomed range, as a fraction of its length. */
const ZOOM_MARGIN_FRACTION = 0.25;
const SCREEN_READER_STEP_FRACTION = 0.01;

export function getSpanFrames({ startFrame, endFrame }: FrameRange): number {
  return endFrame - startFrame;
}

/** Returns the position of `frame` across `viewport`: from 0 to 1 if it is visible. */
export function getViewportFraction({ startFrame, endFrame }: FrameRange, frame: number): number {
  return (frame - startFrame) / (endFrame - startFrame);
}

export function zoomToRange({ startFrame, endFrame }: FrameRange, frameCount: number): FrameRange {
  const marginFrames = Math.round((endFrame - startFrame) * ZOOM_MARGIN_FRACTION);
  return {
    startFrame: Math.max(0, startFrame - marginFrames),
    endFrame: Math.min(frameCount, endFrame + marginFrames),
  };
}

export function widenToInclude(viewport: FrameRange, range: FrameRange): FrameRange {
  return {
    startFrame: Math.min(viewport.startFrame, range.startFrame),
    endFrame: Math.max(viewport.endFrame, range.endFrame),
  };
}

/** Binds a handle to a frame. `onMove` receives whole frames and must clamp them. */
export function bindFrameHandle(
  viewport: FrameRange,
  { label, frame, onMove }: { label: string; frame: number; onMove(frame: number): void },
): HandleBinding {
  const frameCount = getSpanFrames(viewport);
  const stepFrames = Math.ceil(frameCount * SCREEN_READER_STEP_FRACTION);
  return {
    label,
    fraction: getViewportFraction(viewport, frame),
    valueText: `${formatFrameAsSeconds(frame)} seconds`,
    onDrag: (fraction) => onMove(viewport.startFrame + Math.round(fraction * frameCount)),
    onStep: (direction) => onMove(frame + direction * stepFrames),
  };
}

/** "1.250" for frame 55,125. */
export function formatFrameAsSeconds(frame: number): string {
  return formatSeconds(convertFramesToMs(frame));
}
