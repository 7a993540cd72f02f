import {
  getEventStartFrame,
  getSequenceLengthFrames,
  type SequenceTiming,
} from '@/src/audio/plan/timing';
import type { Layer } from '@/src/storage/records/sequence';

const MIN_MARK_WIDTH_PT = 2;

/** Returns an SVG path with a horizontal stroke for each hit, and at most one for each point. */
export function buildHitMarksPath(
  layer: Layer,
  timing: SequenceTiming,
  width: number,
  centerY: number,
): string {
  const pointsPerFrame = width / getSequenceLengthFrames(timing);
  const pointsPerMs = width / timing.lengthMs;
  const markWidthsByX = new Map<number, number>();
  for (const event of layer.events) {
    const x = Math.floor(getEventStartFrame(event, layer, timing) * pointsPerFrame);
    const heldWidth = Math.floor(((event.releaseMs ?? event.tMs) - event.tMs) * pointsPerMs);
    markWidthsByX.set(x, Math.max(heldWidth - 1, markWidthsByX.get(x) ?? MIN_MARK_WIDTH_PT));
    const wrappedWidth = x + heldWidth - width;
    if (wrappedWidth > MIN_MARK_WIDTH_PT) {
      markWidthsByX.set(0, Math.max(wrappedWidth, markWidthsByX.get(0) ?? 0));
    }
  }
  return [...markWidthsByX].map(([x, markWidth]) => `M${x} ${centerY}h${markWidth}`).join('');
}
