import { omit } from 'es-toolkit';

import { listEventStartFrames } from '@/src/audio/plan/layerVoices';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import type { Layer } from '@/src/storage/records/sequence';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';

import { moveEvent } from './moveEvent';

/** Events store whole milliseconds, so a start is only this exact. */
export const RAW_TOLERANCE_FRAMES = convertMsToFrames(1);

/** Each position on a grid is rounded to a frame, so a distance between two is only this exact. */
export const GRID_TOLERANCE_FRAMES = 1;

/** Makes each event sound at its entry of `expectedFrames`. If all do, `layer` keeps its grids. */
export function alignEventsToFrames(
  layer: Layer,
  expectedFrames: readonly number[],
  timing: SequenceTiming,
): Layer {
  const isAligned = listEventStartFrames(layer, timing).every((frame, index) => {
    const isQuantised = (layer.events[index].grid ?? layer.grid) !== undefined;
    const toleranceFrames = isQuantised ? GRID_TOLERANCE_FRAMES : RAW_TOLERANCE_FRAMES;
    return Math.abs(frame - expectedFrames[index]) <= toleranceFrames;
  });
  return isAligned ? layer : moveEventsToFrames(layer, expectedFrames);
}

/** Removes every grid, and moves each event to the millisecond nearest its entry of `startFrames`. */
export function moveEventsToFrames(layer: Layer, startFrames: readonly number[]): Layer {
  const events = layer.events.map((event, index) =>
    moveEvent(event.grid ? omit(event, ['grid']) : event, convertFramesToMs(startFrames[index])),
  );
  return { ...omit(layer, ['grid', 'swing']), events };
}
