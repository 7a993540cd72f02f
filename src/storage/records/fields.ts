import { z } from 'zod';

import { countCharacters } from '@/src/utils/text';

export const MAX_NAME_LENGTH = 40;
export const MIN_BPM = 60;
export const MAX_BPM = 200;
export const PAD_COUNT = 16;
export const PADS_PER_ROW = 4;

/** Ids become file names, so they contain no dot and no path separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$/);

export const nameSchema = z
  .string()
  .min(1)
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, {
    error: `Expected at most ${MAX_NAME_LENGTH} characters`,
  });

export const timestampSchema = z.iso.datetime();
export const fractionSchema = z.number().min(0).max(1);
export const bpmSchema = z.number().min(MIN_BPM).max(MAX_BPM);
export const padIndexSchema = z.int().min(0).lt(PAD_COUNT);
