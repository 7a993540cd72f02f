import { pick } from 'es-toolkit';
import path from 'node:path';

import { renderStorePack } from '@/scripts/sounds/renderStorePack';
import { STORE_PACK_FORMAT } from '@/src/catalogue/packManifest';
import { sampleFamilySchema } from '@/src/storage/records/sample';

import {
  computeSha256,
  fingerprintDirectories,
  type PackFiles,
  type PackSource,
} from './packSource';
import { RECIPE_PACKS, type RecipePack } from './recipePacks';
import type { SourceManifest } from './sourceManifest';

const COLLABORATOR = 'Wubsmith';
const LICENCE = 'Royalty-free in your own music, including music that you sell.';
const COVER_FILE_NAME = 'cover.svg';
const AUDIO_INPUT_DIRECTORIES = ['../sounds', '../../src/synth'].map((directory) =>
  path.join(__dirname, directory),
);

/** Presents each of Wubsmith's own packs as the files that a pack directory would hold. */
export function listRecipeSources(): PackSource[] {
  const audioFingerprint = fingerprintDirectories(AUDIO_INPUT_DIRECTORIES);
  return RECIPE_PACKS.map((recipePack) => {
    const { storeId, title, version, drawCover } = recipePack;
    const coverSvg = drawCover(title);
    return {
      storeId,
      fingerprint: computeSha256([audioFingerprint, title, version, coverSvg].join('\n')),
      loadFiles: () => renderPackFiles(recipePack, coverSvg),
    };
  });
}

function renderPackFiles({ storeId, title, version }: RecipePack, coverSvg: string): PackFiles {
  const { pack, sounds } = renderStorePack(storeId);
  const manifest: Partial<SourceManifest> = {
    formatVersion: 1,
    id: storeId,
    version,
    title,
    collaborator: COLLABORATOR,
    licence: LICENCE,
    cover: COVER_FILE_NAME,
    ...pick(pack, ['key', 'bpm', 'pads', 'demo']),
    samples: sounds.map(({ sample }) => ({
      ...pick(sample, ['id', 'name', 'key', 'bpm', 'recipe']),
      family: sampleFamilySchema.parse(sample.family),
      file: `${sample.id}.wav`,
    })),
  };
  return new Map<string, Uint8Array>([
    [STORE_PACK_FORMAT.manifestPath, Buffer.from(JSON.stringify(manifest))],
    [COVER_FILE_NAME, Buffer.from(coverSvg)],
    ...sounds.map(({ sample, wavBytes }) => [`${sample.id}.wav`, wavBytes] as const),
  ]);
}
