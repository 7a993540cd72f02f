import { minBy } from 'es-toolkit';

import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import {
  BEATS_PER_BAR,
  convertBarsToMs,
  convertFramesToBeats,
  convertMsToFrames,
} from '@/src/synth/musicalTime';

import { moveEvent } from './moveEvent';

/** Two hits of one sample that are this close are heard as one doubled hit. */
const DUPLICATE_TOLERANCE_MS = 60;

/**
 * Starts the loop on the first hit of its first layer, and ends it on the nearest bar line at
 * `bpm`. Hits keep their speed; those past the new end wrap round, unless that doubles a hit.
 */
export function fitToBars(sequence: Sequence, bpm: number): Sequence & { bars: number } {
  const leadInMs = minBy(sequence.layers.at(0)?.events ?? [], ({ tMs }) => tMs)?.tMs ?? 0;
  const playedBeatCount = convertFramesToBeats(
    convertMsToFrames(sequence.lengthMs - leadInMs),
    bpm,
  );
  const bars = Math.max(1, Math.round(playedBeatCount / BEATS_PER_BAR));
  const lengthMs = convertBarsToMs(bars, bpm);

  function fitLayer(layer: Layer): Layer {
    const events = layer.events
      .filter((event) => !isRepeatedHit(event, layer, leadInMs + lengthMs, lengthMs))
      .map((event) => moveEvent(event, wrapTime(event.tMs - leadInMs, lengthMs)));
    return { ...layer, events };
  }

  return { ...sequence, bpm, bars, lengthMs, layers: sequence.layers.map(fitLayer) };
}

/** True for a hit at or past `endMs` that plays again what was played one loop earlier. */
function isRepeatedHit(event: PadEvent, layer: Layer, endMs: number, lengthMs: number): boolean {
  return (
    event.tMs >= endMs - DUPLICATE_TOLERANCE_MS &&
    layer.events.some(
      (earlier) =>
        earlier.sampleId === event.sampleId &&
        Math.abs(event.tMs - lengthMs - earlier.tMs) <= DUPLICATE_TOLERANCE_MS,
    )
  );
}

function wrapTime(timeMs: number, lengthMs: number): number {
  return ((timeMs % lengthMs) + lengthMs) % lengthMs;
}
