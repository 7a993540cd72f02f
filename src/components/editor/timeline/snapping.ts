import { clamp, minBy } from 'es-toolkit';

import { MIN_SELECTION_MS, type Selection } from '@/src/audio/plan/selection';
import { convertMsToSteps, convertStepsToMs } from '@/src/recording/steps/stepGrid';
import { BEATS_PER_BAR } from '@/src/synth/musicalTime';

import type { SelectionEdge } from '../selectionDraft';

const BEATS_PER_UNIT = { beat: 1, bar: BEATS_PER_BAR };

/** Without snapping, a handle moves in the smallest of these steps that a finger can aim at. */
const FREE_STEPS_MS = [1, 5, 10, 50, 100, 500];
const MAX_FREE_STEP_MS = 1000;
const MAX_FREE_STEP_COUNT = 400;
const FREE_STEPS_PER_NUDGE = 10;

export type SnapUnit = 'off' | keyof typeof BEATS_PER_UNIT;

export type SnapRules = { unit: SnapUnit; bpm: number; lengthMs: number; viewportMs: number };

/** Moves `edge` to the allowed time nearest `timeMs`. The selection stays valid. */
export function moveSelectionEdge(
  selection: Selection,
  edge: SelectionEdge,
  timeMs: number,
  rules: SnapRules,
): Selection {
  const snappedMs = snapTime(timeMs, rules);
  const clampedMs =
    edge === 'startMs'
      ? clamp(snappedMs, 0, selection.endMs - MIN_SELECTION_MS)
      : clamp(snappedMs, selection.startMs + MIN_SELECTION_MS, rules.lengthMs);
  const isOffGrid = rules.unit !== 'off' && clampedMs !== snappedMs;
  return isOffGrid || clampedMs === selection[edge]
    ? selection
    : { ...selection, [edge]: clampedMs };
}

/** The distance that one step of a screen reader moves a handle. */
export function getNudgeMs({ unit, bpm, viewportMs }: SnapRules): number {
  return unit === 'off'
    ? FREE_STEPS_PER_NUDGE * getFreeStepMs(viewportMs)
    : convertStepsToMs(BEATS_PER_UNIT[unit], '1/4', bpm);
}

/** The end of the sequence is always a snap point. */
function snapTime(timeMs: number, rules: SnapRules): number {
  const gridMs = clamp(roundToGrid(timeMs, rules), 0, rules.lengthMs);
  return minBy([gridMs, rules.lengthMs], (candidateMs) => Math.abs(candidateMs - timeMs));
}

function roundToGrid(timeMs: number, { unit, bpm, viewportMs }: SnapRules): number {
  if (unit === 'off') {
    return roundToMultiple(timeMs, getFreeStepMs(viewportMs));
  }
  const beatCount = roundToMultiple(convertMsToSteps(timeMs, '1/4', bpm), BEATS_PER_UNIT[unit]);
  return convertStepsToMs(beatCount, '1/4', bpm);
}

function getFreeStepMs(viewportMs: number): number {
  return (
    FREE_STEPS_MS.find((stepMs) => viewportMs / stepMs <= MAX_FREE_STEP_COUNT) ?? MAX_FREE_STEP_MS
  );
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}
