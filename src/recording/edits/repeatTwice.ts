import { listEventStartFrames } from '@/src/audio/plan/layerVoices';
import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import type { Layer, Section, Sequence } from '@/src/storage/records/sequence';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { mapInSteps, scaleProgress, type Job } from '@/src/utils/job';

import { moveEventsToFrames } from './alignEvents';
import { keepChokeOrder, type MovedLayer } from './keepChokeOrder';
import { moveEvent } from './moveEvent';

/** Doubles the length, and copies the hits and the sections into the new half. */
export function* repeatTwice(sequence: Sequence): Job<Sequence> {
  const { bars, sections, lengthMs: halfLengthMs } = sequence;
  const doubled = { ...sequence, ...(bars && { bars: 2 * bars }), lengthMs: 2 * halfLengthMs };
  const lengthMs = convertFramesToMs(getSequenceLengthFrames(doubled));
  const halfLengthFrames = getSequenceLengthFrames(sequence);

  function repeatLayer(source: Layer): MovedLayer {
    const frames = listEventStartFrames(source, sequence);
    // A free length ends between two steps, so a grid would pull the copies out of time.
    const layer = bars === undefined ? moveEventsToFrames(source, frames) : source;
    const copies = layer.events.map((event) =>
      moveEvent(event, (event.tMs + halfLengthMs) % lengthMs),
    );
    return {
      layer: { ...layer, events: [...layer.events, ...copies] },
      expectedFrames: [...frames, ...frames.map((frame) => frame + halfLengthFrames)],
    };
  }

  const copySection = ({ name, startMs, endMs }: Section): Section => ({
    name,
    startMs: startMs + halfLengthMs,
    endMs: endMs === halfLengthMs ? lengthMs : endMs + halfLengthMs,
  });

  const movedLayers = yield* scaleProgress(mapInSteps(sequence.layers, repeatLayer), 0, 0.6);
  return {
    ...doubled,
    ...(sections && { sections: [...sections, ...sections.map(copySection)] }),
    lengthMs,
    layers: yield* scaleProgress(keepChokeOrder(movedLayers, { ...doubled, lengthMs }), 0.6, 1),
  };
}
