import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const MAX_LOOP_COUNT = 16;

export const exportRecordSchema = z.object({
  id: idSchema,
  /** An export outlives its sequence, so this id may no longer resolve. */
  sequenceId: idSchema,
  startMs: z.int().nonnegative(),
  endMs: z.int().positive(),
  loopCount: z.int().min(1).max(MAX_LOOP_COUNT),
  filePath: z.string().min(1),
  durationMs: z.int().positive(),
  createdAt: timestampSchema,
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;
