import type { Layer, Sequence } from '@/src/storage/records/sequence';

/** Returns `sequence` itself if the layer is missing or already has the given values. */
export function changeLayer(
  sequence: Sequence,
  layerId: string,
  changes: Partial<Layer>,
): Sequence {
  const layer = sequence.layers.find(({ id }) => id === layerId);
  const changedKeys = Object.keys(changes) as (keyof Layer)[];
  if (!layer || changedKeys.every((key) => layer[key] === changes[key])) {
    return sequence;
  }
  const layers = sequence.layers.map((other) =>
    other === layer ? { ...layer, ...changes } : other,
  );
  return { ...sequence, layers };
}
