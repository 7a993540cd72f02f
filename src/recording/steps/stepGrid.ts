import { getSequenceLengthFrames, getStepFrame } from '@/src/audio/plan/timing';
import type { Grid, Sequence } from '@/src/storage/records/sequence';
import {
  BEATS_PER_BAR,
  convertBarsToMs,
  convertFramesToBeats,
  convertFramesToMs,
  convertMsToFrames,
  GRID_STEPS_PER_BEAT,
} from '@/src/synth/musicalTime';

/** A sequence with the tempo and the length that steps need. */
export type StepSequence = Sequence & { bpm: number };

/** Gives `sequence` the tempo `bpm` if it has none, and one bar if it has no length. */
export function prepareForSteps(sequence: Sequence, bpm: number): StepSequence {
  const sequenceWithTempo = { ...sequence, bpm: sequence.bpm ?? bpm };
  return sequence.lengthMs > 0 ? sequenceWithTempo : setBarCount(sequenceWithTempo, 1);
}

/** Adds an empty bar. A free length is first extended to its next bar line. */
export function appendBar(sequence: StepSequence): StepSequence {
  return setBarCount(sequence, countBars(sequence) + 1);
}

/** Includes the partial last bar of a free length. */
export function countBars(sequence: StepSequence): number {
  return Math.ceil(countSteps(sequence, '1/4') / BEATS_PER_BAR);
}

/** Counts the steps that start before the end of `sequence`. */
export function countSteps(sequence: StepSequence, grid: Grid): number {
  const { bpm, lengthMs } = sequence;
  const beatCount = convertFramesToBeats(getSequenceLengthFrames(sequence), bpm);
  const nearestIndex = Math.round(beatCount * GRID_STEPS_PER_BEAT[grid]);
  return convertStepsToMs(nearestIndex, grid, bpm) < lengthMs ? nearestIndex + 1 : nearestIndex;
}

export function countStepsPerBar(grid: Grid): number {
  return BEATS_PER_BAR * GRID_STEPS_PER_BEAT[grid];
}

export function convertStepsToMs(stepCount: number, grid: Grid, bpm: number): number {
  return convertFramesToMs(getStepFrame(stepCount, { grid, bpm, swing: 0 }));
}

/** Returns fractional steps. */
export function convertMsToSteps(timeMs: number, grid: Grid, bpm: number): number {
  return convertFramesToBeats(convertMsToFrames(timeMs), bpm) * GRID_STEPS_PER_BEAT[grid];
}

function setBarCount(sequence: StepSequence, bars: number): StepSequence {
  const lengthMs = convertBarsToMs(bars, sequence.bpm);
  return { ...sequence, bars, lengthMs };
}
