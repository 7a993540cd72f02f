import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { Layer, PadEvent } from '@/src/storage/records/sequence';
import type { Job } from '@/src/utils/job';
import { createUniqueName } from '@/src/utils/text';

import { getLayerName } from '../layerName';

/** Merges the layers of different entries that have the same name and swing. */
export function* joinEntryLayers(layersByEntry: Layer[][]): Job<Layer[]> {
  const layers: Layer[] = [];
  for (const parts of groupLayers(layersByEntry)) {
    const events = parts.flatMap((part) => part.events);
    layers.push(
      createTrackLayer({ name: getLayerName(parts[0]), swing: parts[0].swing, events }, layers),
    );
    yield 1;
  }
  return layers;
}

/** Returns the layer that follows `previousLayers`. A grid that all events share becomes its own. */
export function createTrackLayer(
  { name, swing = 0, events }: { name: string; swing?: number; events: PadEvent[] },
  previousLayers: readonly Layer[],
): Layer {
  const index = previousLayers.length;
  const layer = {
    id: `layer-${index}`,
    index,
    name: createUniqueName(name, previousLayers.map(getLayerName), MAX_NAME_LENGTH),
    ...(swing > 0 && { swing }),
  };
  const sharedGrid = events[0].grid;
  return sharedGrid && events.every(({ grid }) => grid === sharedGrid)
    ? { ...layer, grid: sharedGrid, events: events.map(({ grid, ...event }) => event) }
    : { ...layer, events };
}

/** Keeps each entry's layers in order, which decides the choke between two simultaneous hits. */
function groupLayers(layersByEntry: Layer[][]): Layer[][] {
  const groups: Layer[][] = [];
  const groupKeys: string[] = [];
  for (const layers of layersByEntry) {
    let nextIndex = 0;
    for (const layer of layers) {
      const key = `${layer.swing ?? 0}:${getLayerName(layer)}`;
      let groupIndex = groupKeys.indexOf(key, nextIndex);
      if (groupIndex === -1) {
        groupIndex = nextIndex;
        groupKeys.splice(groupIndex, 0, key);
        groups.splice(groupIndex, 0, []);
      }
      groups[groupIndex].push(layer);
      nextIndex = groupIndex + 1;
    }
  }
  return groups;
}
