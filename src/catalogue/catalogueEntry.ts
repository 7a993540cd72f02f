import { z } from 'zod';

import { idSchema, nameSchema } from '@/src/storage/records/fields';

/** Leaves room for the prefix and the hash that pack and sample ids add to a store id. */
const MAX_STORE_ID_LENGTH = 60;
const MAX_COLLABORATOR_LENGTH = 120;

export const storeIdSchema = idSchema.max(MAX_STORE_ID_LENGTH);
export const collaboratorSchema = z.string().trim().min(1).max(MAX_COLLABORATOR_LENGTH);

export const catalogueEntrySchema = z.object({
  id: storeIdSchema,
  title: nameSchema,
  collaborator: collaboratorSchema,
  coverUrl: z.string(),
  archiveUrl: z.string(),
  sizeBytes: z.int().positive(),
  sampleCount: z.int().positive(),
  version: z.int().positive(),
});

export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;
