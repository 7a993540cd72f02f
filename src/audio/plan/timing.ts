import type { Grid, Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import {
  BEATS_PER_BAR,
  convertBarsToFrames,
  convertBeatsToFrames,
  convertFramesToBeats,
  convertMsToFrames,
  FALLBACK_BPM,
  GRID_STEPS_PER_BEAT,
} from '@/src/synth/musicalTime';

/** The delay of every second step at full swing. */
const MAX_SWING_STEPS = 0.5;

export type SequenceTiming = Pick<Sequence, 'lengthMs' | 'bpm' | 'bars'>;

type StepGrid = { grid: Grid; swing: number; bpm: number };

/** Returns the exact length: from `bars` and `bpm` if the sequence has both. */
export function getSequenceLengthFrames({ lengthMs, bpm, bars }: SequenceTiming): number {
  return bpm !== undefined && bars !== undefined
    ? convertBarsToFrames(bars, bpm)
    : convertMsToFrames(lengthMs);
}

/** Returns the frame at which `event` sounds, after quantising, swing and the wrap at the end. */
export function getEventStartFrame(
  event: Pick<PadEvent, 'tMs' | 'grid'>,
  layer: Pick<Layer, 'grid' | 'swing'>,
  timing: SequenceTiming,
): number {
  // A sequence has no length during its first take, so nothing wraps.
  const lengthFrames = getSequenceLengthFrames(timing) || Infinity;
  const rawFrame = convertMsToFrames(event.tMs) % lengthFrames;
  const grid = event.grid ?? layer.grid;
  if (grid === undefined) {
    return rawFrame;
  }

  const stepGrid = { grid, swing: layer.swing ?? 0, bpm: timing.bpm ?? FALLBACK_BPM };
  const stepIndex = findNearestStepIndex(rawFrame, stepGrid);
  const frame = getStepFrame(stepIndex, stepGrid);

  // A free length can end between two steps, and its end is the next downbeat.
  const isNearestToEnd = lengthFrames - rawFrame < Math.abs(frame - rawFrame);
  return isNearestToEnd || frame >= lengthFrames ? 0 : frame;
}

/** Swing plays no part, so changing it never moves a hit to another step. */
export function findNearestStepIndex(frame: number, { grid, bpm }: StepGrid): number {
  return Math.round(convertFramesToBeats(frame, bpm) * GRID_STEPS_PER_BEAT[grid]);
}

/** Returns the frame of a step with its swing, not wrapped at the loop end. */
export function getStepFrame(stepIndex: number, { grid, swing, bpm }: StepGrid): number {
  const stepsPerBeat = GRID_STEPS_PER_BEAT[grid];
  const isTriplet = stepsPerBeat % 3 === 0;
  const swingSteps = stepIndex % 2 === 1 && !isTriplet ? swing * MAX_SWING_STEPS : 0;
  // Rounding from the bar line gives every bar the same offsets, so the mixer can reuse its audio.
  const stepsPerBar = stepsPerBeat * BEATS_PER_BAR;
  const barIndex = Math.floor(stepIndex / stepsPerBar);
  const beatsIntoBar = (stepIndex - barIndex * stepsPerBar + swingSteps) / stepsPerBeat;
  return convertBarsToFrames(barIndex, bpm) + convertBeatsToFrames(beatsIntoBar, bpm);
}
