import type { z } from 'zod';

import { UserFacingError } from '@/src/utils/errors';

import type { ArchiveLimits } from './archiveLimits';

/** A kind of zip that the app opens: a store pack or a project file. */
export type ArchiveFormat<Manifest = unknown> = {
  /** What error messages call the archive. */
  noun: string;
  limits: ArchiveLimits;
  manifestPath: string;
  /** The newest `formatVersion` that `manifestSchema` accepts. */
  formatVersion: number;
  manifestSchema: z.ZodType<Manifest>;
};

export function createDamagedArchiveError(
  { noun }: ArchiveFormat,
  detail: string,
  cause?: unknown,
): UserFacingError {
  return new UserFacingError(`This ${noun} is damaged`, { detail, cause });
}

export function createNewerVersionError({ noun }: ArchiveFormat): UserFacingError {
  return new UserFacingError(`This ${noun} needs a newer Wubsmith`, {
    detail: 'Update the app and try again.',
  });
}

export function throwIfOverLimit({ noun }: ArchiveFormat, violation: string | null): void {
  if (violation !== null) {
    throw new UserFacingError(`This ${noun} is too large`, { detail: violation });
  }
}
