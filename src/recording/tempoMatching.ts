import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import { collectLayerSampleIds, collectPadSampleIds } from '@/src/storage/sampleReferences';

/** A difference this small drifts by under 2 ms in 16 bars at 140 BPM. */
const BPM_TOLERANCE = 0.01;

export type RhythmicSample = Sample & { bpm: number };

/** `lengthRatio` is the length of the replacement over the length of the original. */
type Replacement = { sample: Sample; lengthRatio: number };

/** Keyed by the id of the original sample. */
export type Replacements = ReadonlyMap<string, Replacement>;

/** True for a loop or a wobble that was made for a tempo other than `bpm`. */
export function isOffTempo(sample: Sample | undefined, bpm: number): boolean {
  return sample?.bpm !== undefined && Math.abs(sample.bpm - bpm) > BPM_TOLERANCE;
}

/** Returns each off-tempo sample of the pads, their slides and the layers once. */
export function listOffTempoSamples(
  { pads, layers }: { pads: readonly PadAssignment[]; layers: readonly Layer[] },
  samples: SampleMap,
  bpm: number,
): RhythmicSample[] {
  const sampleIds = new Set([...collectPadSampleIds(pads), ...collectLayerSampleIds(layers)]);
  return [...sampleIds]
    .map((sampleId) => samples.get(sampleId))
    .filter((sample): sample is RhythmicSample => isOffTempo(sample, bpm));
}

/** Returns only the pads that change. */
export function replacePadSamples(
  pads: readonly PadAssignment[],
  replacements: Replacements,
): PadAssignment[] {
  const replaceId = (sampleId: string): string => replacements.get(sampleId)?.sample.id ?? sampleId;
  return pads
    .filter((pad) => [...collectPadSampleIds([pad])].some((sampleId) => replacements.has(sampleId)))
    .map((pad) => ({
      ...pad,
      sampleId: pad.sampleId === null ? null : replaceId(pad.sampleId),
      ...(pad.slideSampleIds && { slideSampleIds: pad.slideSampleIds.map(replaceId) }),
    }));
}

/** Keeps the identity of each unchanged layer, which the voice plan caches by. */
export function replaceSequenceSamples(sequence: Sequence, replacements: Replacements): Sequence {
  const layers = sequence.layers.map((layer) =>
    layer.events.some((event) => replacements.has(event.sampleId))
      ? { ...layer, events: layer.events.map((event) => replaceEventSample(event, replacements)) }
      : layer,
  );
  return { ...sequence, layers };
}

function replaceEventSample(event: PadEvent, replacements: Replacements): PadEvent {
  const replacement = replacements.get(event.sampleId);
  if (!replacement) {
    return event;
  }
  const { sample, lengthRatio } = replacement;
  if (event.offsetFrames === undefined) {
    return { ...event, sampleId: sample.id };
  }
  const offsetFrames = Math.min(
    Math.round(event.offsetFrames * lengthRatio),
    sample.frameCount - 1,
  );
  return { ...event, sampleId: sample.id, offsetFrames };
}
