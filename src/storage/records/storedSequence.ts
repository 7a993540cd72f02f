import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { runJob, type Job } from '@/src/utils/job';

import { layerSchema, sequenceSchema, type Layer, type PadEvent, type Sequence } from './sequence';

const EVENTS_PER_STEP = 200;

const uncheckedLayerSchema = layerSchema.extend({ events: z.custom<unknown[]>(Array.isArray) });

/**
 * Equals `sequenceSchema`, but checks the events in time slices, so that loading a long track does
 * not hold up the pads. It must be parsed asynchronously.
 */
export const storedSequenceSchema: z.ZodType<Sequence> = sequenceSchema
  .extend({ layers: z.array(uncheckedLayerSchema) })
  .transform(async (sequence, context) => {
    const layers = await runJob(parseLayers(sequence.layers));
    if (!layers) {
      context.addIssue('Expected every item of layers[].events to match padEventSchema');
      return z.NEVER;
    }
    return { ...sequence, layers };
  });

/** Returns null if any event is invalid. */
function* parseLayers(
  uncheckedLayers: z.infer<typeof uncheckedLayerSchema>[],
): Job<Layer[] | null> {
  const layers: Layer[] = [];
  for (const layer of uncheckedLayers) {
    const events: PadEvent[] = [];
    for (const uncheckedEvents of chunk(layer.events, EVENTS_PER_STEP)) {
      const result = layerSchema.shape.events.safeParse(uncheckedEvents);
      if (!result.success) {
        return null;
      }
      events.push(...result.data);
      yield layers.length / uncheckedLayers.length;
    }
    layers.push({ ...layer, events });
  }
  return layers;
}
