import { kebabCase, pick } from 'es-toolkit';
import path from 'node:path';

import { STORE_PACK_FORMAT } from '@/src/catalogue/packManifest';
import { sampleFamilySchema } from '@/src/storage/records/sample';

import {
  computeSha256,
  fingerprintDirectories,
  type PackFiles,
  type PackSource,
} from './packSource';
import { RECIPE_PACKS, renderRecipePack, type RecipePack } from './recipePacks';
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
    storeId: kebabCase(recipePack.packRecipe.name),
    fingerprint: computeSha256(
      JSON.stringify([inputFingerprint, recipePack.version, COLLABORATOR, LICENCE]),
    ),
    loadFiles: () => renderPackFiles(recipePack),
  }));
}

function renderPackFiles(recipePack: RecipePack): PackFiles {
  const { pack, sounds } = renderRecipePack(recipePack);
  const manifest: Partial<SourceManifest> = {
    formatVersion: 1,
    id: pack.id,
    version: recipePack.version,
    title: pack.name,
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
    [COVER_FILE_NAME, Buffer.from(recipePack.drawCover(pack.name))],
    ...sounds.map(({ sample, wavBytes }) => [`${sample.id}.wav`, wavBytes] as const),
  ]);
}
