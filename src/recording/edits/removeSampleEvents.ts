import type { Sequence } from '@/src/storage/records/sequence';

/** Keeps the length and the layers, even those that are left empty. */
export function removeSampleEvents(sequence: Sequence, sampleId: string): Sequence {
  const layers = sequence.layers.map((layer) => ({
    ...layer,
    events: layer.events.filter((event) => event.sampleId !== sampleId),
  }));
  return { ...sequence, layers };
}
