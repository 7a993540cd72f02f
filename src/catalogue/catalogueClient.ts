import type { CatalogueEntry } from './catalogueEntry';

export type DownloadTarget = {
  /** Relative to the document directory. The caller deletes it, after a failure too. */
  archivePath: string;
  signal?: AbortSignal;
};

export type CatalogueClient = {
  /** Resolves with the valid entries. Rejects unless the store answers with a catalogue in time. */
  getCatalogue(): Promise<CatalogueEntry[]>;
  /** `onProgress` receives a fraction from 0 to 1. Rejects with `CancelledError` on abort. */
  download(
    entry: CatalogueEntry,
    onProgress: (fraction: number) => void,
    target: DownloadTarget,
  ): Promise<void>;
};
