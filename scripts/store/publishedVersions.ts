import { union } from 'es-toolkit';
import { z } from 'zod';

import { STORE_PACK_FORMAT } from '@/src/catalogue/packManifest';

import { InvalidPackError } from './packSource';

export const publishedVersionSchema = z.object({
  version: z.int().positive(),
  fileHashes: z.record(z.string(), z.hash('sha256')),
});

export type PublishedVersion = z.infer<typeof publishedVersionSchema>;

/** Phones and caches keep a published version indefinitely, so its files must never change. */
export function requireNewVersionForChanges(
  published: PublishedVersion | undefined,
  candidate: PublishedVersion,
): void {
  if (!published || candidate.version > published.version) {
    return;
  }
  if (candidate.version < published.version) {
    const cause = `version ${candidate.version} is below published version ${published.version}`;
    throw new InvalidPackError(STORE_PACK_FORMAT.manifestPath, cause);
  }

  const filePaths = union(Object.keys(published.fileHashes), Object.keys(candidate.fileHashes));
  const changedPaths = filePaths.filter(
    (filePath) => published.fileHashes[filePath] !== candidate.fileHashes[filePath],
  );
  if (changedPaths.length > 0) {
    const { version } = published;
    const cause = `changed since version ${version} was published; set version to ${version + 1}`;
    throw new InvalidPackError(changedPaths.join(', '), cause);
  }
}
