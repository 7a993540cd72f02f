import { sum } from 'es-toolkit';

import { formatInteger } from '@/src/utils/formatters';

export const BYTES_PER_MB = 1024 * 1024;

export type ArchiveLimits = {
  maxZippedBytes: number;
  maxUnzippedBytes: number;
  /** A file is read whole to be hashed, so this also bounds memory. */
  maxFileBytes: number;
  maxFileCount: number;
};

export const STORE_PACK_LIMITS: ArchiveLimits = {
  maxZippedBytes: 200 * BYTES_PER_MB,
  maxUnzippedBytes: 400 * BYTES_PER_MB,
  maxFileBytes: 50 * BYTES_PER_MB,
  maxFileCount: 256,
};

export const PROJECT_FILE_LIMITS: ArchiveLimits = {
  // Entries are stored, so a zip is its contents plus under 400 bytes of headers for each file.
  maxZippedBytes: 2040 * BYTES_PER_MB,
  maxUnzippedBytes: 2000 * BYTES_PER_MB,
  // A recordable copy of the longest import, ten minutes, takes 101 MB.
  maxFileBytes: 128 * BYTES_PER_MB,
  maxFileCount: 60_000,
};

/** Returns the exceeded limit in the user's words, or null. */
export function findZipSizeViolation(zipByteCount: number, limits: ArchiveLimits): string | null {
  return zipByteCount > limits.maxZippedBytes
    ? `It’s over the limit of ${formatLimit(limits.maxZippedBytes)}.`
    : null;
}

/** Returns the first exceeded limit in the user's words, or null. */
export function findContentsViolation(
  fileByteCounts: readonly number[],
  limits: ArchiveLimits,
): string | null {
  if (fileByteCounts.length > limits.maxFileCount) {
    return `It holds more than ${formatInteger(limits.maxFileCount)} files.`;
  }
  if (sum(fileByteCounts) > limits.maxUnzippedBytes) {
    return `Its contents are over the limit of ${formatLimit(limits.maxUnzippedBytes)}.`;
  }
  if (fileByteCounts.some((byteCount) => byteCount > limits.maxFileBytes)) {
    return `One of its files is over the limit of ${formatLimit(limits.maxFileBytes)}.`;
  }
  return null;
}

function formatLimit(byteCount: number): string {
  return `${formatInteger(byteCount / BYTES_PER_MB)} MB`;
}
