import type { Pack, PadAssignment } from './records/pack';
import type { Layer } from './records/sequence';

/** Includes the samples of slide pads. */
export function collectPadSampleIds(pads: readonly PadAssignment[]): Set<string> {
  const sampleIds = pads.flatMap((pad) => [pad.sampleId, ...(pad.slideSampleIds ?? [])]);
  return new Set(sampleIds.filter((sampleId) => sampleId !== null));
}

export function collectLayerSampleIds(layers: readonly Layer[]): Set<string> {
  const sampleIds = new Set<string>();
  for (const layer of layers) {
    for (const event of layer.events) {
      sampleIds.add(event.sampleId);
    }
  }
  return sampleIds;
}

/** Includes the samples of the pack's demo, and a store pack's samples that are on no pad. */
export function collectPackSampleIds(pack: Pack): Set<string> {
  return new Set([
    ...collectPadSampleIds(pack.pads),
    ...collectLayerSampleIds(pack.demo?.layers ?? []),
    ...(pack.storeSampleIds ?? []),
  ]);
}
