import { clamp, orderBy, range as createIndexes } from 'es-toolkit';

import { copyRange, type FrameRange } from '../frameRange';
import { convertMsToFrames } from '../musicalTime';
import type { StereoAudio } from '../stereoAudio';
import { CUT_FADE_IN_FRAMES, fadeCutEdges } from './cutEdges';
import type { Transient } from './detectTransients';

export const SLICE_COUNTS = [4, 8, 16] as const;
export const MIN_SLICE_FRAMES = convertMsToFrames(10);

/** The first frame of each slice, ascending. A slice ends at the next marker or with the sound. */
export type Markers = readonly number[];

/** Both are inclusive. */
export type FrameBounds = { minFrame: number; maxFrame: number };

/** Returns fewer than `sliceCount` markers only if a slice would be under `MIN_SLICE_FRAMES`. */
export function createEqualMarkers(frameCount: number, sliceCount: number): Markers {
  const count = clamp(Math.floor(frameCount / MIN_SLICE_FRAMES), 1, sliceCount);
  return createIndexes(count).map((index) => Math.round((index * frameCount) / count));
}

/** Marks the start and the strongest transients, for at most `sliceCount` slices. */
export function createTransientMarkers(
  transients: readonly Transient[],
  frameCount: number,
  sliceCount: number,
): Markers {
  const candidates = transients.filter(
    ({ frame }) => frame >= MIN_SLICE_FRAMES && frame <= frameCount - MIN_SLICE_FRAMES,
  );
  const strongest = orderBy(candidates, ['strength'], ['desc']).slice(0, sliceCount - 1);
  // Each slice's fade-in ends where its attack starts.
  const frames = strongest.map(({ frame }) => frame - CUT_FADE_IN_FRAMES);
  return [0, ...frames.sort((first, second) => first - second)];
}

/** Returns the bounds that keep the marker at `index` clear of its neighbours. */
export function getMarkerBounds(markers: Markers, index: number, frameCount: number): FrameBounds {
  const minFrame = index === 0 ? 0 : markers[index - 1] + MIN_SLICE_FRAMES;
  const maxFrame = (markers[index + 1] ?? frameCount) - MIN_SLICE_FRAMES;
  return { minFrame, maxFrame: Math.max(minFrame, maxFrame) };
}

export function getSliceRanges(markers: Markers, frameCount: number): FrameRange[] {
  return markers.map((startFrame, index) => ({
    startFrame,
    endFrame: markers[index + 1] ?? frameCount,
  }));
}

export function cutSlice(audio: StereoAudio, range: FrameRange): StereoAudio {
  const slice = copyRange(audio, range);
  fadeCutEdges(slice, range, audio.left.length);
  return slice;
}
