import { attempt } from 'es-toolkit';
import { z } from 'zod';

import {
  manifestSampleSchema,
  packManifestFieldsSchema,
  STORE_PACK_FORMAT,
} from '@/src/catalogue/packManifest';
import { cleanName } from '@/src/utils/text';

import { getPackFile, InvalidPackError, type PackFiles } from './packSource';

const { manifestPath } = STORE_PACK_FORMAT;

const DISPLAY_TEXT_KEYS = ['title', 'collaborator', 'licence', 'name', 'label'];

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
  const [error, json] = attempt<unknown, Error>(() =>
    JSON.parse(decoder.decode(bytes), normalizeText),
  );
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

/** Pasted text often carries line breaks, no-break spaces or decomposed accents. */
function normalizeText(key: string, value: unknown): unknown {
  const isDisplayText = typeof value === 'string' && DISPLAY_TEXT_KEYS.includes(key);
  return isDisplayText ? cleanName(value.normalize('NFC'), Infinity) : value;
}
