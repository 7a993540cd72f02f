import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { packSchema, type Pack } from '@/src/storage/records/pack';
import { sampleSchema } from '@/src/storage/records/sample';

import type { RenderedSound } from './renderSounds';

export const LIBRARY_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'sounds');

const MANIFEST_FILE_NAME = 'manifest.json';

const manifestSchema = z.object({ samples: z.array(sampleSchema), packs: z.array(packSchema) });

export function readManifest(directory: string): z.infer<typeof manifestSchema> {
  return manifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, MANIFEST_FILE_NAME), 'utf8')),
  );
}

/**
 * Writes the audio files and the manifest. Saved sequences refer to audio by id, so unless
 * `allowChanges` is set, it throws before writing if an existing id would change or disappear.
 */
export function writeLibrary(
  directory: string,
  { sounds, packs }: { sounds: RenderedSound[]; packs: Pack[] },
  { allowChanges }: { allowChanges: boolean },
): void {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  const samples = sounds.map(({ sample }) => sample);
  const hashesById = new Map(samples.map(({ id, contentHash }) => [id, contentHash]));
  const existingSamples = existsSync(manifestPath) ? readManifest(directory).samples : [];
  const changedSamples = existingSamples.filter(
    ({ id, contentHash }) => hashesById.get(id) !== contentHash,
  );
  if (changedSamples.length > 0 && !allowChanges) {
    throw new Error(
      `The audio of these sample ids would change or be removed: ${changedSamples.map(({ id }) => id).join(', ')}. ` +
        'Add a recipe under a new name, or pass --allow-changes if they have not been released.',
    );
  }

  for (const { filePath } of changedSamples) {
    rmSync(path.join(directory, filePath), { force: true });
  }
  for (const { sample, wavBytes } of sounds) {
    const outputPath = path.join(directory, sample.filePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, wavBytes);
  }
  writeFileSync(
    manifestPath,
    `{"samples":${formatRecords(samples)},"packs":${formatRecords(packs)}}\n`,
  );
}

/** One record a line keeps diffs short. */
function formatRecords(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}
