import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import { findNearestStepIndex, getEventStartFrame } from '@/src/audio/plan/timing';
import type { Grid, Layer, PadEvent } from '@/src/storage/records/sequence';

import { convertStepsToMs, countSteps, countStepsPerBar, type StepSequence } from './stepGrid';

/** One cell of the step editor. `stepIndex` counts from the start of the sequence. */
export type StepAddress = { sampleId: string; grid: Grid; stepIndex: number };

export type StepHit = { event: PadEvent; stepIndex: number; isAudible: boolean };

/** Lists the hits of every layer whose nearest step of `grid` is in the bar at `barIndex`. */
export function listBarHits(sequence: StepSequence, grid: Grid, barIndex: number): StepHit[] {
  const { bpm, lengthMs } = sequence;
  const stepCount = countSteps(sequence, grid);
  const stepsPerBar = countStepsPerBar(grid);
  const audibleLayers = new Set(listAudibleLayers(sequence));

  // Placing a hit is slow on Hermes. It moves less than a beat, or wraps from the last beat.
  const beatMs = convertStepsToMs(1, '1/4', bpm);
  const minTimeMs = convertStepsToMs(barIndex * stepsPerBar, grid, bpm) - beatMs;
  const maxTimeMs = convertStepsToMs((barIndex + 1) * stepsPerBar, grid, bpm) + beatMs;
  const canReachBar = ({ tMs }: PadEvent): boolean =>
    (tMs >= minTimeMs && tMs <= maxTimeMs) || tMs >= lengthMs - beatMs;

  function placeHit(event: PadEvent, layer: Layer): StepHit {
    const straightFrame = getEventStartFrame(event, { grid: layer.grid, swing: 0 }, sequence);
    const stepIndex = findNearestStepIndex(straightFrame, { grid, bpm, swing: 0 }) % stepCount;
    return { event, stepIndex, isAudible: audibleLayers.has(layer) };
  }

  return sequence.layers
    .flatMap((layer) => layer.events.filter(canReachBar).map((event) => placeHit(event, layer)))
    .filter(({ stepIndex }) => Math.floor(stepIndex / stepsPerBar) === barIndex);
}

/** A cell holds several events after a roll, or when layers double a hit. */
export function listStepEvents(sequence: StepSequence, address: StepAddress): PadEvent[] {
  const { sampleId, grid, stepIndex } = address;
  return listBarHits(sequence, grid, Math.floor(stepIndex / countStepsPerBar(grid)))
    .filter((hit) => hit.stepIndex === stepIndex && hit.event.sampleId === sampleId)
    .map(({ event }) => event);
}
