import { omit } from 'es-toolkit';

import { listEventStartFrames } from '@/src/audio/plan/layerVoices';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import type { Layer } from '@/src/storage/records/sequence';
import { convertFramesToMs } from '@/src/synth/musicalTime';

import { moveEvent } from './moveEvent';

/** Stores the quantised and swung times as raw times, so that they survive a move off the grid. */
export function flattenTiming(layer: Layer, timing: SequenceTiming): Layer {
  return moveEventsToFrames(layer, listEventStartFrames(layer, timing));
}

/** Removes every grid, and moves each event to the millisecond nearest its entry of `startFrames`. */
export function moveEventsToFrames(layer: Layer, startFrames: readonly number[]): Layer {
  const events = layer.events.map((event, index) =>
    moveEvent(omit(event, ['grid']), convertFramesToMs(startFrames[index])),
  );
  return { ...omit(layer, ['grid', 'swing']), events };
}
