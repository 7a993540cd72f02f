import { locateFrame, type Timeline } from '@/src/audio/engine/timeline';
import { findNearestStepIndex, getStepFrame } from '@/src/audio/plan/timing';
import type { Grid } from '@/src/storage/records/sequence';

type Step = {
  /** Counts from the start of the pass, and is negative during a count-in. */
  index: number;
  /** The clock frame at which the step sounds. */
  frame: number;
  /** The clock frame without swing. */
  straightFrame: number;
};

/** Returns the first step with a `straightFrame` after `frame`. The grid restarts every pass. */
export function findStepAfter(timeline: Timeline, frame: number, grid: Grid, swing = 0): Step {
  const { lengthFrames, bpm } = timeline;
  const { frameInPass } = locateFrame(timeline, frame);
  const passStartFrame = frame - frameInPass;
  const straightGrid = { grid, swing: 0, bpm };

  const nearestIndex = findNearestStepIndex(frameInPass, straightGrid);
  const isNearestAhead = getStepFrame(nearestIndex, straightGrid) > frameInPass;
  const index = isNearestAhead ? nearestIndex : nearestIndex + 1;
  const stepFrame = getStepFrame(index, { grid, swing, bpm });
  if (lengthFrames > 0 && stepFrame >= lengthFrames) {
    const nextPassFrame = passStartFrame + lengthFrames;
    return { index: 0, frame: nextPassFrame, straightFrame: nextPassFrame };
  }
  return {
    index,
    frame: passStartFrame + stepFrame,
    straightFrame: passStartFrame + getStepFrame(index, straightGrid),
  };
}

export function findBeatAfter(timeline: Timeline, frame: number): Step {
  return findStepAfter(timeline, frame, '1/4');
}
