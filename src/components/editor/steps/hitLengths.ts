import { union } from 'es-toolkit';

import { convertMsToSteps } from '@/src/recording/steps/stepGrid';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import type { Grid, PadEvent } from '@/src/storage/records/sequence';

const STEP_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 24, 32, 48, 64];

/** Returns how many steps `event` is held for, or null if it plays its whole sample once. */
export function countHeldSteps(
  { tMs, releaseMs }: PadEvent,
  grid: Grid,
  bpm: number,
): number | null {
  return releaseMs === null
    ? null
    : Math.max(1, Math.round(convertMsToSteps(releaseMs - tMs, grid, bpm)));
}

/**
 * Lists the lengths that a hit of `sound` can have, in ascending steps and ending with null for the
 * whole sample. A hold repeats its sample, so a sound that does not loop can only be shortened.
 */
export function listHitLengths(
  sound: StepSound,
  event: PadEvent,
  grid: Grid,
  bpm: number,
): (number | null)[] {
  const maxStepCount = sound.canLoop
    ? Infinity
    : convertMsToSteps(sound.sample.durationMs, grid, bpm);
  const heldStepCount = countHeldSteps(event, grid, bpm);
  const stepCounts = union(
    STEP_COUNTS.filter((stepCount) => stepCount < maxStepCount),
    heldStepCount === null ? [] : [heldStepCount],
  );
  return [...stepCounts.sort((first, second) => first - second), null];
}
