import { z } from 'zod';

import { bpmSchema, idSchema, nameSchema } from './fields';
import { layerSchema, padEventSchema } from './sequence';

/** A layer that is not yet part of its sequence. Its times are those at `bpm`. */
const takeSchema = z.object({
  sequenceId: idSchema,
  layer: layerSchema.pick({ id: true, events: true, grid: true, swing: true }),
  bpm: bpmSchema,
  bars: z.int().positive().optional(),
  /** With `bars`, it sets the length of a sequence that has no layers. */
  lengthMs: z.int().nonnegative(),
});

/** One file of the journal of a take. `take.layer.events` holds only this segment's events. */
export const takeSegmentSchema = z.object({
  id: idSchema,
  /** The name of the sequence. */
  name: nameSchema,
  segmentIndex: z.int().nonnegative(),
  take: takeSchema,
  /** The holds that were still down, released at the time of writing. */
  openEvents: z.array(padEventSchema),
});

export type Take = z.infer<typeof takeSchema>;
export type TakeSegment = z.infer<typeof takeSegmentSchema>;
