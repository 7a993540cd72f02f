import { range } from 'es-toolkit';

import {
  convertMsToSteps,
  countSteps,
  countStepsPerBar,
  type StepSequence,
} from '@/src/recording/steps/stepGrid';
import type { StepHit } from '@/src/recording/steps/stepHits';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import type { Grid, PadEvent } from '@/src/storage/records/sequence';

/** The steps that are on screen. Indexes count from the start of the sequence. */
export type VisibleBar = {
  grid: Grid;
  bpm: number;
  startIndex: number;
  /** Exclusive. It comes before the bar line in the last bar of a free length. */
  endIndex: number;
};

export type StepCell = {
  stepIndex: number;
  /** `sustain` continues a held or looping sound; `outside` is past the end of the sequence. */
  state: 'empty' | 'hit' | 'mutedHit' | 'sustain' | 'outside';
};

export function getVisibleBar(sequence: StepSequence, grid: Grid, barIndex: number): VisibleBar {
  const startIndex = barIndex * countStepsPerBar(grid);
  const endIndex = Math.min(startIndex + countStepsPerBar(grid), countSteps(sequence, grid));
  return { grid, bpm: sequence.bpm, startIndex, endIndex };
}

export function hasHit({ state }: StepCell): boolean {
  return state === 'hit' || state === 'mutedHit';
}

/** Returns a cell for each step of a whole bar. `hits` are those of `sound` in that bar. */
export function listStepCells(
  sound: StepSound,
  hits: readonly StepHit[],
  bar: VisibleBar,
): StepCell[] {
  const cells = range(bar.startIndex, bar.startIndex + countStepsPerBar(bar.grid)).map(
    (stepIndex): StepCell => ({ stepIndex, state: stepIndex < bar.endIndex ? 'empty' : 'outside' }),
  );

  for (const { event, stepIndex, isAudible } of hits) {
    const cellIndex = stepIndex - bar.startIndex;
    const stepCount = Math.round(convertMsToSteps(getSustainMs(event, sound), bar.grid, bar.bpm));
    for (const cell of cells.slice(cellIndex + 1, cellIndex + stepCount)) {
      if (cell.state === 'empty') {
        cell.state = 'sustain';
      }
    }
    if (cells[cellIndex].state !== 'hit') {
      cells[cellIndex].state = isAudible ? 'hit' : 'mutedHit';
    }
  }
  return cells;
}

/** The decay of a drum is left out, so that its row stays easy to read. */
function getSustainMs({ tMs, releaseMs }: PadEvent, { canLoop, sample }: StepSound): number {
  if (releaseMs !== null) {
    return releaseMs - tMs;
  }
  return canLoop ? sample.durationMs : 0;
}
