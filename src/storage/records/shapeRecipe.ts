import { z } from 'zod';

import { idSchema } from './fields';

export const shapeRecipeSchema = z.object({
  kind: z.literal('shape'),
  sourceSampleId: idSchema,
});

export type ShapeRecipe = z.infer<typeof shapeRecipeSchema>;
