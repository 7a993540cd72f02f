import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { catalogueEntrySchema, type CatalogueEntry } from '@/src/catalogue/catalogueEntry';

export const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
export const DEFAULT_STORE_PORT = 8090;

/** It has no extension, so that any static web server answers `GET /catalogue` with it. */
export const CATALOGUE_FILE_NAME = 'catalogue';
export const VERSIONED_DIRECTORY_NAME = 'packs';

type PackVersion = Pick<CatalogueEntry, 'id' | 'version'>;

/** Relative to the public directory. The files of a version never change, so caches keep them. */
export function getPackPaths({ id, version }: PackVersion): { cover: string; archive: string } {
  const directory = `${VERSIONED_DIRECTORY_NAME}/${id}/v${version}`;
  return { cover: `${directory}/cover.jpg`, archive: `${directory}/${id}.zip` };
}

export function getPackUrls(
  publicUrl: string,
  packVersion: PackVersion,
): Pick<CatalogueEntry, 'coverUrl' | 'archiveUrl'> {
  const baseUrl = publicUrl.replace(/\/+$/, '');
  const { cover, archive } = getPackPaths(packVersion);
  return { coverUrl: `${baseUrl}/${cover}`, archiveUrl: `${baseUrl}/${archive}` };
}

export async function readCatalogueFile(publicDirectory: string): Promise<CatalogueEntry[]> {
  const json = await readFile(path.join(publicDirectory, CATALOGUE_FILE_NAME), 'utf8');
  return catalogueEntrySchema.array().parse(JSON.parse(json));
}
