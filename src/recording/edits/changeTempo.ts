import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import type { PadEvent, Sequence } from '@/src/storage/records/sequence';
import { convertFramesToMs, FALLBACK_BPM } from '@/src/synth/musicalTime';

/** Scales hits, holds, sections and the length, so that they keep their positions in the bar. */
export function changeTempo(sequence: Sequence, bpm: number): Sequence {
  if (sequence.bpm === bpm) {
    return sequence;
  }

  const scaleTime = (timeMs: number): number =>
    Math.round((timeMs * (sequence.bpm ?? FALLBACK_BPM)) / bpm);
  const timing = { bpm, bars: sequence.bars, lengthMs: scaleTime(sequence.lengthMs) };
  const lengthMs = convertFramesToMs(getSequenceLengthFrames(timing));

  const scaleEvent = (event: PadEvent): PadEvent => ({
    ...event,
    tMs: Math.min(scaleTime(event.tMs), lengthMs - 1),
    releaseMs: event.releaseMs === null ? null : scaleTime(event.releaseMs),
  });
  const sections = sequence.sections
    ?.map((section) => ({
      ...section,
      startMs: scaleTime(section.startMs),
      endMs: section.endMs === sequence.lengthMs ? lengthMs : scaleTime(section.endMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);

  return {
    ...sequence,
    ...(sections && { sections }),
    bpm,
    lengthMs,
    layers: sequence.layers.map((layer) => ({ ...layer, events: layer.events.map(scaleEvent) })),
  };
}
