import type { Pack, PadAssignment } from '@/src/storage/records/pack';
import type { Layer, Sequence } from '@/src/storage/records/sequence';

/** Maps old sample ids to new ones. A reference to an id that it lacks is removed. */
export type SampleIdMap = ReadonlyMap<string, string>;

export function remapSequence(sequence: Sequence, sampleIdMap: SampleIdMap): Sequence {
  return { ...sequence, layers: remapLayers(sequence.layers, sampleIdMap) };
}

export function remapPack(pack: Pack, sampleIdMap: SampleIdMap): Pack {
  const remapped = { ...pack, pads: pack.pads.map((pad) => remapPad(pad, sampleIdMap)) };
  if (pack.demo) {
    remapped.demo = { ...pack.demo, layers: remapLayers(pack.demo.layers, sampleIdMap) };
  }
  if (pack.storeSampleIds) {
    remapped.storeSampleIds = remapIds(pack.storeSampleIds, sampleIdMap);
  }
  return remapped;
}

function remapLayers(layers: readonly Layer[], sampleIdMap: SampleIdMap): Layer[] {
  return layers.map((layer) => ({
    ...layer,
    events: layer.events.flatMap((event) => {
      const sampleId = sampleIdMap.get(event.sampleId);
      return sampleId ? { ...event, sampleId } : [];
    }),
  }));
}

function remapPad(
  { slideSampleIds, ...pad }: PadAssignment,
  sampleIdMap: SampleIdMap,
): PadAssignment {
  if (pad.sampleId === null) {
    return pad;
  }
  const sampleId = sampleIdMap.get(pad.sampleId);
  if (!sampleId) {
    return { ...pad, sampleId: null, label: '' };
  }
  return slideSampleIds?.every((id) => sampleIdMap.has(id))
    ? { ...pad, sampleId, slideSampleIds: remapIds(slideSampleIds, sampleIdMap) }
    : { ...pad, sampleId };
}

function remapIds(sampleIds: readonly string[], sampleIdMap: SampleIdMap): string[] {
  return sampleIds.flatMap((id) => sampleIdMap.get(id) ?? []);
}
