import type { Sequence } from '@/src/storage/records/sequence';

import { clearLayers } from './clearLayers';

/** The other layers keep their `index`, and so their colour. Removing the last one clears. */
export function removeLayer(sequence: Sequence, layerId: string): Sequence {
  const layers = sequence.layers.filter(({ id }) => id !== layerId);
  if (layers.length === sequence.layers.length) {
    return sequence;
  }
  return layers.length === 0 ? clearLayers(sequence) : { ...sequence, layers };
}
