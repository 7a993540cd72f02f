import { z } from 'zod';

import { bpmSchema } from './fields';

export const bassRecipeSchema = z.object({
  kind: z.literal('bass'),
  midiNote: z.int(),
  bpm: bpmSchema,
});

export type BassRecipe = z.infer<typeof bassRecipeSchema>;
