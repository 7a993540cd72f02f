import { UserFacingError } from '@/src/utils/errors';
import { formatByteCount } from '@/src/utils/formatters';

import type { FileStore } from './fileStore';

const FREE_SPACE_FACTOR = 2;
const NOT_ENOUGH_STORAGE = 'Not enough storage';

/** Rejects with "Not enough storage" unless twice `byteCount` is free, or the amount is unknown. */
export async function requireFreeSpace(files: FileStore, byteCount: number): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  const requiredByteCount = FREE_SPACE_FACTOR * byteCount;
  if (freeByteCount !== null && freeByteCount < requiredByteCount) {
    throw new UserFacingError(NOT_ENOUGH_STORAGE, {
      detail: `Free up ${formatByteCount(requiredByteCount - freeByteCount)} and try again.`,
    });
  }
}

/** The error with which a `FileStore` rejects when bytes cannot be written. */
export function createWriteError(cause: unknown): UserFacingError {
  return new UserFacingError(NOT_ENOUGH_STORAGE, {
    detail: 'A file could not be written. Free up some space and try again.',
    cause,
  });
}
