import { z } from 'zod';

import { bpmSchema, nameSchema } from '@/src/storage/records/fields';
import { musicalKeySchema } from '@/src/storage/records/musicalKey';
import { demoSchema, packSchema } from '@/src/storage/records/pack';
import { sampleFamilySchema, sampleSchema } from '@/src/storage/records/sample';
import { collectLayerSampleIds, collectPadSampleIds } from '@/src/storage/sampleReferences';

import type { ArchiveFormat } from './archive/archiveFormat';
import { STORE_PACK_LIMITS } from './archive/archiveLimits';
import { collaboratorSchema, storeIdSchema } from './catalogueEntry';

const PACK_FORMAT_VERSION = 1;
const MAX_LICENCE_LENGTH = 1000;

/** Its `id` is local to the manifest. Installing replaces it with one made from `contentHash`. */
export const manifestSampleSchema = sampleSchema
  .pick({
    id: true,
    name: true,
    contentHash: true,
    peaks: true,
    key: true,
    bpm: true,
    recipe: true,
  })
  .extend({ family: sampleFamilySchema });

export const packManifestFieldsSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  id: storeIdSchema,
  version: z.int().positive(),
  title: nameSchema,
  collaborator: collaboratorSchema,
  licence: z.string().trim().min(1).max(MAX_LICENCE_LENGTH),
  key: musicalKeySchema,
  bpm: bpmSchema,
  samples: z.array(manifestSampleSchema).min(1),
  pads: packSchema.shape.pads,
  demo: demoSchema,
});

const packManifestSchema = packManifestFieldsSchema.superRefine((manifest, context) => {
  const sampleIds = new Set<string>();
  const contentHashes = new Set<string>();
  manifest.samples.forEach(({ id, contentHash }, index) => {
    if (sampleIds.has(id) || contentHashes.has(contentHash)) {
      const message = `Sample "${id}" repeats the id or the audio of an earlier sample`;
      context.addIssue({ code: 'custom', path: ['samples', index], message });
    }
    sampleIds.add(id);
    contentHashes.add(contentHash);
  });

  const references = {
    pads: collectPadSampleIds(manifest.pads),
    demo: collectLayerSampleIds(manifest.demo.layers),
  };
  for (const [field, referencedIds] of Object.entries(references)) {
    for (const id of referencedIds) {
      if (!sampleIds.has(id)) {
        context.addIssue({ code: 'custom', path: [field], message: `Unknown sample id "${id}"` });
      }
    }
  }
});

export type ManifestSample = z.infer<typeof manifestSampleSchema>;
export type PackManifest = z.infer<typeof packManifestSchema>;

export const STORE_PACK_FORMAT: ArchiveFormat<PackManifest> = {
  noun: 'pack',
  limits: STORE_PACK_LIMITS,
  manifestPath: 'manifest.json',
  formatVersion: PACK_FORMAT_VERSION,
  manifestSchema: packManifestSchema,
};

/** Audio is named by its hash, so a manifest holds no path that could leave the pack. */
export function getPackAudioEntryPath(contentHash: string): string {
  return `audio/${contentHash}.wav`;
}
