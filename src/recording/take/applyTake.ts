import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import { getNextLayerIndex } from '@/src/recording/nextLayerIndex';
import type { PadEvent, Sequence } from '@/src/storage/records/sequence';
import type { Take } from '@/src/storage/records/take';
import { convertFramesToMs } from '@/src/synth/musicalTime';

/** Adds the layer of `take`, scaled to the sequence's tempo. Only a first take sets the length. */
export function applyTake(sequence: Sequence, take: Take): Sequence {
  const { layers, bpm = take.bpm } = sequence;
  const timeScale = take.bpm / bpm;
  const { bars, lengthMs } = layers.length === 0 ? scaleLength(take, bpm) : sequence;
  const layer = {
    ...take.layer,
    index: getNextLayerIndex(layers),
    events: take.layer.events.map((event) => scaleEvent(event, timeScale, lengthMs)),
  };
  const updatedAt = new Date().toISOString();
  return { ...sequence, bpm, bars, lengthMs, layers: [...layers, layer], updatedAt };
}

function scaleLength(take: Take, bpm: number): Pick<Sequence, 'bars' | 'lengthMs'> {
  const { bars } = take;
  const lengthMs = (take.lengthMs * take.bpm) / bpm;
  return { bars, lengthMs: convertFramesToMs(getSequenceLengthFrames({ lengthMs, bpm, bars })) };
}

function scaleEvent(event: PadEvent, timeScale: number, lengthMs: number): PadEvent {
  const scaledMs = Math.round(event.tMs * timeScale);
  const tMs = scaledMs % (lengthMs || Infinity);
  if (timeScale === 1 && tMs === event.tMs) {
    return event;
  }
  const releaseMs =
    event.releaseMs === null ? null : tMs + Math.round(event.releaseMs * timeScale) - scaledMs;
  return { ...event, tMs, releaseMs };
}
