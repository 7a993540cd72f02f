import { UserFacingError } from '@/src/utils/errors';

import type { CatalogueEntry } from './catalogueEntry';

export type DownloadTarget = {
  /** Relative to the document directory. The caller deletes it, after a failure too. */
  archivePath: string;
  signal?: AbortSignal;
};

export type CatalogueClient = {
  /** Resolves with the valid entries. Rejects with `createStoreUnavailableError`. */
  getCatalogue(): Promise<CatalogueEntry[]>;
  /** `onProgress` receives a fraction from 0 to 1. Rejects with `CancelledError` on abort. */
  download(
    entry: CatalogueEntry,
    onProgress: (fraction: number) => void,
    target: DownloadTarget,
  ): Promise<void>;
};

export function createStoreUnavailableError(cause: unknown): UserFacingError {
  return new UserFacingError('Store unavailable offline', {
    detail: 'Check your connection. The packs you’ve installed still work.',
    cause,
  });
}
