import { z } from 'zod';

import { bassRecipeSchema } from './bassRecipe';
import { bpmSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { noteNameSchema } from './musicalKey';
import { shapeRecipeSchema } from './shapeRecipe';

export const SAMPLE_FAMILIES = [
  'kicks',
  'snares',
  'hats',
  'percussion',
  'wobbles',
  'basses',
  'voices',
  'loops',
  'fx',
  'keys',
] as const;

export const THUMBNAIL_PEAK_COUNT = 96;
export const THUMBNAIL_FULL_SCALE = 99;

export const sampleFamilySchema = z.enum(SAMPLE_FAMILIES);

/** `z.array` runs a schema for each peak, which would take most of the time of loading a sample. */
const peaksSchema = z.custom<number[]>(
  (peaks) =>
    Array.isArray(peaks) &&
    peaks.every((peak) => Number.isInteger(peak) && peak >= 0 && peak <= THUMBNAIL_FULL_SCALE),
  { error: `Expected an array of integers from 0 to ${THUMBNAIL_FULL_SCALE}` },
);

export const sampleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  source: z.enum(['builtin', 'store', 'imported', 'made']),
  packId: idSchema.nullable(),
  /** Relative to `assets/sounds` for a built-in sample, and to the document directory otherwise. */
  filePath: z.string().min(1),
  format: z.enum(['wav', 'mp3', 'ogg']),
  sampleRate: z.int().positive(),
  bitDepth: z.int().positive().nullable(),
  channels: z.int().positive(),
  durationMs: z.int().nonnegative(),
  recordable: z.boolean(),
  incompatReason: z.string().nullable(),
  createdAt: timestampSchema,
  /** SHA-256 of the audio file, in lower-case hexadecimal. */
  contentHash: z.hash('sha256'),
  /** Exact length, in frames at `sampleRate`. */
  frameCount: z.int().positive(),
  /** Byte offset of the first PCM frame in a recordable file; null for a play-only file. */
  dataOffset: z.int().nonnegative().nullable(),
  /** `THUMBNAIL_PEAK_COUNT` peak levels, so that drawing a sample needs no decoding. */
  peaks: peaksSchema,
  family: sampleFamilySchema.optional(),
  key: noteNameSchema.optional(),
  bpm: bpmSchema.optional(),
  recipe: z.discriminatedUnion('kind', [bassRecipeSchema, shapeRecipeSchema]).optional(),
});

export type SampleFamily = z.infer<typeof sampleFamilySchema>;
export type Sample = z.infer<typeof sampleSchema>;
export type SampleMap = ReadonlyMap<string, Sample>;
