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
