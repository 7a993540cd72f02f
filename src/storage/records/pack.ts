import { z } from 'zod';

import { countCharacters } from '@/src/utils/text';

import {
  bpmSchema,
  fractionSchema,
  idSchema,
  nameSchema,
  PAD_COUNT,
  padIndexSchema,
  timestampSchema,
} from './fields';
import { musicalKeySchema } from './musicalKey';
import { chokeSchema, layerSchema, type Grid } from './sequence';

export const MAX_LABEL_LENGTH = 12;

/** The wobble rates of a slide pad, in the order of `slideSampleIds`. */
export const SLIDE_RATES = ['1/4', '1/8', '1/8T', '1/16'] as const satisfies readonly Grid[];

export const padAssignmentSchema = z.object({
  padIndex: padIndexSchema,
  sampleId: idSchema.nullable(),
  label: z.string().refine((label) => countCharacters(label) <= MAX_LABEL_LENGTH, {
    error: `Expected at most ${MAX_LABEL_LENGTH} characters`,
  }),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  mode: z.enum(['oneshot', 'hold']),
  gain: fractionSchema,
  choke: chokeSchema.optional(),
  /** Makes a hold pad a slide pad: one sample for each of `SLIDE_RATES`, all of one length. */
  slideSampleIds: z.array(idSchema).length(SLIDE_RATES.length).optional(),
});

const padListSchema = z
  .array(padAssignmentSchema)
  .length(PAD_COUNT)
  .refine((pads) => pads.every((pad, index) => pad.padIndex === index), {
    error: 'Expected pads in padIndex order',
  });

export const demoSchema = z.object({
  bpm: bpmSchema,
  bars: z.int().positive(),
  layers: z.array(layerSchema),
});

export const packSchema = z.object({
  id: idSchema,
  name: nameSchema,
  origin: z.enum(['builtin', 'user', 'store']),
  storeId: idSchema.nullable(),
  pads: padListSchema,
  updatedAt: timestampSchema,
  key: musicalKeySchema.optional(),
  bpm: bpmSchema.optional(),
  demo: demoSchema.optional(),
  /** The installed catalogue version of a store pack. */
  storeVersion: z.int().positive().optional(),
  /** Every sample of the installed version of a store pack, on a pad or not. */
  storeSampleIds: z.array(idSchema).optional(),
  credit: z.string().optional(),
  licence: z.string().optional(),
});

/** The pads on screen, including edits that are not saved to a pack. */
export const padLayoutSchema = z.object({
  id: idSchema,
  /** The pack that the pads were loaded from or last saved to. It may have been deleted since. */
  packId: idSchema,
  pads: padListSchema,
});

export type PadAssignment = z.infer<typeof padAssignmentSchema>;
export type Demo = z.infer<typeof demoSchema>;
export type Pack = z.infer<typeof packSchema>;
export type PadLayout = z.infer<typeof padLayoutSchema>;
