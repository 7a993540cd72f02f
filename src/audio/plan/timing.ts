import type { Grid, Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import {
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

  const bpm = timing.bpm ?? FALLBACK_BPM;
  const stepsPerBeat = GRID_STEPS_PER_BEAT[grid];
  const stepIndex = Math.round(convertFramesToBeats(rawFrame, bpm) * stepsPerBeat);
  const stepFrame = convertBeatsToFrames(stepIndex / stepsPerBeat, bpm);
  const swingSteps = getSwingSteps(stepIndex, grid, layer.swing ?? 0);
  const frame = convertBeatsToFrames((stepIndex + swingSteps) / stepsPerBeat, bpm);

  // A free length can end between two steps, and its end is the next downbeat.
  const isNearestToEnd = lengthFrames - rawFrame < Math.abs(stepFrame - rawFrame);
  return isNearestToEnd || frame >= lengthFrames ? 0 : frame;
}

function getSwingSteps(stepIndex: number, grid: Grid, swing: number): number {
  const isTriplet = GRID_STEPS_PER_BEAT[grid] % 3 === 0;
  return stepIndex % 2 === 1 && !isTriplet ? swing * MAX_SWING_STEPS : 0;
}
