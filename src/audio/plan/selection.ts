import type { FrameRange } from '@/src/synth/frameRange';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import {
  findNearestStepIndex,
  getSequenceLengthFrames,
  getStepFrame,
  type SequenceTiming,
} from './timing';

export const MIN_SELECTION_MS = 100;

/** The furthest that rounding to whole milliseconds and back to frames can move a beat. */
const BEAT_TOLERANCE_FRAMES = convertMsToFrames(0.5) + 1;

export type Selection = { startMs: number; endMs: number };

/** Returns what is wrong with `selection` in the user's words, or null if it is valid. */
export function validateSelection({ startMs, endMs }: Selection, lengthMs: number): string | null {
  const isInsideSequence = startMs >= 0 && endMs <= lengthMs;
  if (!isInsideSequence) {
    return `Choose times between 0 and ${lengthMs / 1000} s`;
  }
  if (startMs >= endMs) {
    return 'The start must come before the end';
  }
  if (endMs - startMs < MIN_SELECTION_MS) {
    return `Select at least ${MIN_SELECTION_MS / 1000} s`;
  }
  return null;
}

/** An edge on the sequence's end or on a beat resolves to that exact frame. */
export function resolveSelection(selection: Selection, timing: SequenceTiming): FrameRange {
  return {
    startFrame: resolveEdge(selection.startMs, timing),
    endFrame: resolveEdge(selection.endMs, timing),
  };
}

function resolveEdge(edgeMs: number, timing: SequenceTiming): number {
  const { lengthMs, bpm } = timing;
  if (edgeMs >= lengthMs) {
    return getSequenceLengthFrames(timing);
  }
  const frame = convertMsToFrames(edgeMs);
  if (bpm === undefined) {
    return frame;
  }
  const beatGrid = { grid: '1/4', swing: 0, bpm } as const;
  const beatFrame = getStepFrame(findNearestStepIndex(frame, beatGrid), beatGrid);
  return Math.abs(beatFrame - frame) <= BEAT_TOLERANCE_FRAMES ? beatFrame : frame;
}
