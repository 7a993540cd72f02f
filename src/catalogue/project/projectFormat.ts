import { z } from 'zod';

import { idSchema, nameSchema } from '@/src/storage/records/fields';
import type { Sample } from '@/src/storage/records/sample';

import type { ArchiveFormat } from '../archive/archiveFormat';
import { PROJECT_FILE_LIMITS } from '../archive/archiveLimits';
import type { LibraryRecords } from '../install/libraryRecords';

export const PROJECT_FORMAT_VERSION = 1;

const listingsSchema = z
  .array(z.object({ id: idSchema, name: nameSchema, recordHash: z.hash('sha256') }))
  .refine((listings) => new Set(listings.map(({ id }) => id)).size === listings.length, {
    error: 'Expected unique ids',
  });

const projectManifestSchema = z.object({
  formatVersion: z.literal(PROJECT_FORMAT_VERSION),
  samples: listingsSchema,
  packs: listingsSchema,
  sequences: listingsSchema,
});

export type ProjectManifest = z.infer<typeof projectManifestSchema>;
export type RecordKind = keyof LibraryRecords;

export const PROJECT_FILE_FORMAT: ArchiveFormat<ProjectManifest> = {
  noun: 'project file',
  limits: PROJECT_FILE_LIMITS,
  manifestPath: 'project.json',
  formatVersion: PROJECT_FORMAT_VERSION,
  manifestSchema: projectManifestSchema,
};

export function getRecordEntryPath(kind: RecordKind, id: string): string {
  return `${kind}/${id}.json`;
}

export function getAudioEntryPath({ id, format }: Sample): string {
  return `audio/${id}.${format}`;
}
