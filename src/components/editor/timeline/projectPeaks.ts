import { getSpanFrames } from '@/src/components/editor-shared/viewport';
import type { FrameRange } from '@/src/synth/frameRange';

/** The peaks of equal parts of `range`. */
type MeasuredPeaks = { range: FrameRange; peaks: readonly number[] };

/** Returns a peak for each of `barCount` parts of `viewport`. Unmeasured parts are silent. */
export function projectPeaks(
  { range, peaks }: MeasuredPeaks,
  viewport: FrameRange,
  barCount: number,
): number[] {
  const peaksPerFrame = peaks.length / getSpanFrames(range);
  const firstPosition = (viewport.startFrame - range.startFrame) * peaksPerFrame;
  const peaksPerBar = (getSpanFrames(viewport) * peaksPerFrame) / barCount;

  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.round(firstPosition + barIndex * peaksPerBar);
    const endIndex = Math.round(firstPosition + (barIndex + 1) * peaksPerBar);
    const coveredPeaks = peaks.slice(Math.max(0, startIndex), Math.max(0, endIndex));
    return Math.max(peaks[startIndex] ?? 0, ...coveredPeaks);
  });
}
