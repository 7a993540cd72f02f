import { memoize } from 'es-toolkit';

import type { Layer, Sequence } from '@/src/storage/records/sequence';

/**
 * Returns an edit that removes the hits of `sampleId`, and keeps the length and the layers, even
 * empty ones. Sequences that share a layer, as undo snapshots do, share its replacement too.
 */
export function createSampleEventRemover(sampleId: string): (sequence: Sequence) => Sequence {
  const removeFromLayer = memoize((layer: Layer): Layer => {
    const events = layer.events.filter((event) => event.sampleId !== sampleId);
    return events.length === layer.events.length ? layer : { ...layer, events };
  });
  return (sequence) => ({ ...sequence, layers: sequence.layers.map(removeFromLayer) });
}
