import { isEqual } from 'es-toolkit';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { CATALOGUE_FILE_NAME, getPackPaths, getPackUrls } from '@/server/storeLayout';
import { catalogueEntrySchema } from '@/src/catalogue/catalogueEntry';

import { compilePack } from './compilePack';
import { InvalidPackError, type PackSource } from './packSource';
import {
  publishedVersionSchema,
  requireNewVersionForChanges,
  type PublishedVersion,
} from './publishedVersions';

const BUILD_CACHE_FILE_NAME = '.build-cache.json';

const builtPackSchema = z.object({
  fingerprint: z.string(),
  published: publishedVersionSchema,
  listing: catalogueEntrySchema.omit({ coverUrl: true, archiveUrl: true }),
});

type BuiltPack = z.infer<typeof builtPackSchema>;

export type PackOutcome =
  | { storeId: string; status: 'built' | 'upToDate' }
  | { storeId: string; status: 'refused'; reason: string };

type PublishOptions = {
  sources: readonly PackSource[];
  outputDirectory: string;
  /** The committed JSON file with the hashes of each pack's newest published version. */
  hashesPath: string;
  publicUrl: string;
  onOutcome(outcome: PackOutcome): void;
};

/** Builds the stale packs. A refused pack keeps its previous build and does not stop the others. */
export async function publishStore(options: PublishOptions): Promise<void> {
  const { sources, outputDirectory, hashesPath, publicUrl, onOutcome } = options;
  requireUniqueIds(sources);
  const cachePath = path.join(outputDirectory, BUILD_CACHE_FILE_NAME);
  const builtPacks = readJsonMap(cachePath, builtPackSchema);
  const publishedVersions = readJsonMap(hashesPath, publishedVersionSchema);

  function isUpToDate({ storeId, fingerprint }: PackSource): boolean {
    const built = builtPacks.get(storeId);
    return (
      built?.fingerprint === fingerprint &&
      isEqual(built.published, publishedVersions.get(storeId)) &&
      Object.values(getPackPaths(built.listing)).every((filePath) =>
        existsSync(path.join(outputDirectory, filePath)),
      )
    );
  }

  function writeCatalogue(): void {
    const listings = sources.flatMap(({ storeId }) => builtPacks.get(storeId)?.listing ?? []);
    const entries = listings.map((listing) => ({ ...listing, ...getPackUrls(publicUrl, listing) }));
    writeJsonFile(path.join(outputDirectory, CATALOGUE_FILE_NAME), entries);
  }

  async function publishPack(source: PackSource): Promise<PackOutcome> {
    const { storeId } = source;
    if (isUpToDate(source)) {
      return { storeId, status: 'upToDate' };
    }
    try {
      const built = await buildPackFiles(source, publishedVersions.get(storeId), outputDirectory);
      publishedVersions.set(storeId, built.published);
      builtPacks.set(storeId, built);
    } catch (error) {
      if (error instanceof InvalidPackError) {
        return { storeId, status: 'refused', reason: error.message };
      }
      throw error;
    }
    writeJsonFile(hashesPath, Object.fromEntries(publishedVersions));
    writeJsonFile(cachePath, Object.fromEntries(builtPacks));
    // A running service lists each pack as soon as it is ready.
    writeCatalogue();
    return { storeId, status: 'built' };
  }

  writeCatalogue();
  for (const source of sources) {
    onOutcome(await publishPack(source));
  }
}

function requireUniqueIds(sources: readonly PackSource[]): void {
  const storeIds = sources.map((source) => source.storeId);
  const repeatedId = storeIds.find((storeId, index) => storeIds.indexOf(storeId) !== index);
  if (repeatedId) {
    throw new Error(`More than one pack has the id "${repeatedId}"`);
  }
}

async function buildPackFiles(
  source: PackSource,
  previous: PublishedVersion | undefined,
  outputDirectory: string,
): Promise<BuiltPack> {
  const { manifest, archiveBytes, coverBytes, fileHashes } = await compilePack(source);
  const { id, title, collaborator, version, samples } = manifest;
  const published = { version, fileHashes };
  requireNewVersionForChanges(previous, published);

  const { archive, cover } = getPackPaths(manifest);
  writeFileAtomically(path.join(outputDirectory, archive), archiveBytes);
  writeFileAtomically(path.join(outputDirectory, cover), coverBytes);

  const sizeBytes = archiveBytes.length;
  const listing = { id, title, collaborator, sizeBytes, sampleCount: samples.length, version };
  return { fingerprint: source.fingerprint, published, listing };
}

function readJsonMap<Value>(filePath: string, valueSchema: z.ZodType<Value>): Map<string, Value> {
  const json: unknown = existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
  return new Map(Object.entries(z.record(z.string(), valueSchema).parse(json)));
}

function writeJsonFile(filePath: string, value: unknown): void {
  writeFileAtomically(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

/** A running service must never send half a file. */
function writeFileAtomically(filePath: string, content: Uint8Array | string): void {
  const pendingPath = `${filePath}.${process.pid}.pending`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(pendingPath, content);
  renameSync(pendingPath, filePath);
}
