import { attempt } from 'es-toolkit';
import { z } from 'zod';

import {
  manifestSampleSchema,
  packManifestFieldsSchema,
  STORE_PACK_FORMAT,
} from '@/src/catalogue/packManifest';

import { getPackFile, InvalidPackError, type PackFiles } from './packSource';

const { manifestPath } = STORE_PACK_FORMAT;

const sourceSampleSchema = manifestSampleSchema
  .omit({ peaks: true })
  .partial({ contentHash: true })
  .extend({ file: z.string().min(1) })
  .strict();

/** The manifest as its author writes it: it names files, and the builder adds hashes and peaks. */
const sourceManifestSchema = packManifestFieldsSchema
  .extend({ cover: z.string().min(1), samples: z.array(sourceSampleSchema).min(1) })
  .strict();

export type SourceSample = z.infer<typeof sourceSampleSchema>;
export type SourceManifest = z.infer<typeof sourceManifestSchema>;

export function readSourceManifest(packFiles: PackFiles): SourceManifest {
  const bytes = getPackFile(packFiles, manifestPath);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const [error, json] = attempt<unknown, Error>(() => JSON.parse(decoder.decode(bytes)));
  if (error) {
    throw new InvalidPackError(manifestPath, `expected JSON in UTF-8 (${error.message})`);
  }
  return validateManifest(sourceManifestSchema, json);
}

export function validateManifest<Manifest>(schema: z.ZodType<Manifest>, json: unknown): Manifest {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new InvalidPackError(manifestPath, `invalid fields\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
