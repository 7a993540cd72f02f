import { attempt, sum } from 'es-toolkit';
import { z } from 'zod';

import type { ContentHasher } from '@/src/storage/contentHasher';
import type { FileStore } from '@/src/storage/fileStore';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import { UserFacingError } from '@/src/utils/errors';

import type { Unzipper, ZipEntry } from '../unzipper';
import {
  createDamagedArchiveError,
  createNewerVersionError,
  throwIfOverLimit,
  type ArchiveFormat,
} from './archiveFormat';
import { BYTES_PER_MB, findContentsViolation, findZipSizeViolation } from './archiveLimits';

/** A segment cannot be empty or start with a dot, which rules out `..` and absolute paths. */
const SAFE_PATH_PATTERN = /^\w[\w.-]*(\/\w[\w.-]*)*\/?$/;

const versionSchema = z.object({ formatVersion: z.int() });

type ArchiveServices = { files: FileStore; unzipper: Unzipper; hashContent: ContentHasher };

export type ExtractedArchive<Manifest> = {
  manifest: Manifest;
  /** Returns the path of an extracted entry in the document directory. */
  getExtractedPath(entryPath: string): string;
  /** Rejects, naming `displayName`, if the entry is missing or has another hash. */
  readVerifiedEntry(
    entryPath: string,
    expectedHash: string,
    displayName: string,
  ): Promise<Uint8Array>;
};

/** Checks a zip against the limits of `format`, unzips it beside itself and parses its manifest. */
export async function extractArchive<Manifest>(
  services: ArchiveServices,
  format: ArchiveFormat<Manifest>,
  archivePath: string,
  onProgress?: (fraction: number) => void,
): Promise<ExtractedArchive<Manifest>> {
  const { files, unzipper, hashContent } = services;
  const outputDirectory = `${archivePath}.extracted`;
  const getExtractedPath = (entryPath: string): string => `${outputDirectory}/${entryPath}`;

  const zipByteCount = await files.getByteCount(archivePath);
  throwIfOverLimit(format, findZipSizeViolation(zipByteCount, format.limits));
  try {
    const entries = await unzipper.listEntries(archivePath);
    validateEntries(format, entries);
    await requireFreeSpace(files, sum(entries.map((entry) => entry.byteCount)));
    await unzipper.extractAll(archivePath, outputDirectory, onProgress);
  } catch (error) {
    if (error instanceof UserFacingError) {
      throw error;
    }
    // The native unzipper reports a full disk and a corrupt archive with the same code.
    await requireFreeSpace(files, BYTES_PER_MB);
    throw createDamagedArchiveError(format, 'It isn’t a complete zip file.', error);
  }

  return {
    manifest: parseManifest(format, await files.readBytes(getExtractedPath(format.manifestPath))),
    getExtractedPath,
    async readVerifiedEntry(entryPath, expectedHash, displayName) {
      if (!(await files.exists(getExtractedPath(entryPath)))) {
        throw createDamagedArchiveError(format, `“${displayName}” is missing from it.`);
      }
      const bytes = await files.readBytes(getExtractedPath(entryPath));
      if ((await hashContent(bytes)) !== expectedHash) {
        throw createDamagedArchiveError(format, `“${displayName}” has been altered.`);
      }
      return bytes;
    },
  };
}

function validateEntries(format: ArchiveFormat, entries: readonly ZipEntry[]): void {
  const fileEntries = entries.filter((entry) => !entry.isDirectory);
  if (!fileEntries.some((entry) => entry.path === format.manifestPath)) {
    throw new UserFacingError(`This isn’t a Wubsmith ${format.noun}`, {
      detail: `The zip has no ${format.manifestPath} at its top level.`,
    });
  }

  const fileByteCounts = fileEntries.map((entry) => entry.byteCount);
  throwIfOverLimit(format, findContentsViolation(fileByteCounts, format.limits));

  if (!entries.every((entry) => SAFE_PATH_PATTERN.test(entry.path))) {
    throw createDamagedArchiveError(format, 'It holds a file with an unsafe name.');
  }
}

function parseManifest<Manifest>(format: ArchiveFormat<Manifest>, bytes: Uint8Array): Manifest {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion ?? 0;
  if (formatVersion > format.formatVersion) {
    throw createNewerVersionError(format);
  }

  const result = format.manifestSchema.safeParse(json);
  if (!result.success) {
    const cause = syntaxError ?? result.error;
    throw createDamagedArchiveError(format, 'Its list of contents can’t be read.', cause);
  }
  return result.data;
}
