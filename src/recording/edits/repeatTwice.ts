import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import type { Layer, Section, Sequence } from '@/src/storage/records/sequence';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { mapInSteps, type Job } from '@/src/utils/job';

import { flattenTiming } from './flattenTiming';
import { moveEvent } from './moveEvent';

/** Doubles the length, and copies the hits and the sections into the new half. */
export function* repeatTwice(sequence: Sequence): Job<Sequence> {
  const { bars, sections, lengthMs: halfLengthMs } = sequence;
  const doubled = { ...sequence, ...(bars && { bars: 2 * bars }), lengthMs: 2 * halfLengthMs };
  const lengthMs = convertFramesToMs(getSequenceLengthFrames(doubled));

  function repeatLayer(source: Layer): Layer {
    // A free length ends between two steps, so a grid would pull the copies out of time.
    const layer = bars === undefined ? flattenTiming(source, sequence) : source;
    const copies = layer.events.map((event) =>
      moveEvent(event, (event.tMs + halfLengthMs) % lengthMs),
    );
    return { ...layer, events: [...layer.events, ...copies] };
  }

  const copySection = ({ name, startMs, endMs }: Section): Section => ({
    name,
    startMs: startMs + halfLengthMs,
    endMs: endMs === halfLengthMs ? lengthMs : endMs + halfLengthMs,
  });

  return {
    ...doubled,
    ...(sections && { sections: [...sections, ...sections.map(copySection)] }),
    lengthMs,
    layers: yield* mapInSteps(sequence.layers, repeatLayer),
  };
}
