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
const INPUT_DIRECTORIES = [
  'scripts/sounds',
  'scripts/store/covers',
  'src/synth',
  'src/audio',
  'constants',
];

/** Presents each of Wubsmith's own packs as the files that a pack directory would hold. */
export function listRecipeSources(): PackSource[] {
  const inputFingerprint = fingerprintDirectories(
    INPUT_DIRECTORIES.map((directory) => path.join(__dirname, '../..', directory)),
  );
  return RECIPE_PACKS.map((recipePack) => ({
    storeId: recipePack.storeId,
    fingerprint: computeSha256(
      JSON.stringify([inputFingerprint, recipePack, COLLABORATOR, LICENCE]),
    ),
    loadFiles: () => renderPackFiles(recipePack),
  }));
}

function renderPackFiles({ storeId, title, version, drawCover }: RecipePack): PackFiles {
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
    [COVER_FILE_NAME, Buffer.from(drawCover(title))],
    ...sounds.map(({ sample, wavBytes }) => [`${sample.id}.wav`, wavBytes] as const),
  ]);
}
