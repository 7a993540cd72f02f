import type { Layer } from '@/src/storage/records/sequence';

/** A deleted layer leaves a gap, so the count of `layers` could repeat an index. */
export function getNextLayerIndex(layers: readonly Layer[]): number {
  return layers.reduce((nextIndex, { index }) => Math.max(nextIndex, index + 1), 0);
}
