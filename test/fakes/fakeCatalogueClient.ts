import type { CatalogueClient } from '@/src/catalogue/catalogueClient';
import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import type { FileStore } from '@/src/storage/fileStore';
import { throwIfCancelled, UserFacingError } from '@/src/utils/errors';
import {
  buildCatalogueEntry,
  buildTestPack,
  zipTestPack,
  type TestPack,
} from '@/test/fixtures/storePacks';

/** In `slow` mode a request waits, and a download stops halfway, until the mode changes. */
type CatalogueMode = 'online' | 'slow' | 'offline' | 'status500';

/** A store in memory. It starts with one small pack, "Sub Cellar". */
export function createFakeCatalogueClient(files: Pick<FileStore, 'writeBytes'>) {
  const listings = new Map<string, { entry: CatalogueEntry; zipBytes: Uint8Array }>();
  const status = { downloadCount: 0 };
  const resumeCallbacks: (() => void)[] = [];
  let mode: CatalogueMode = 'online';

  function publishPack(pack: TestPack, zipBytes: Uint8Array = zipTestPack(pack)) {
    const { id, title, version, samples } = pack.manifest;
    const entry = buildCatalogueEntry({
      id,
      title,
      version,
      sampleCount: samples.length,
      sizeBytes: zipBytes.length,
    });
    listings.set(id, { entry, zipBytes });
    return entry;
  }

  /** Resolves with the network failure of the current mode, if it has one. */
  async function waitForResponse(signal?: AbortSignal) {
    if (mode === 'slow' && !signal?.aborted) {
      await new Promise<void>((resolve) => {
        resumeCallbacks.push(resolve);
        signal?.addEventListener('abort', () => resolve());
      });
    }
    throwIfCancelled(signal);
    return mode === 'offline' || mode === 'status500' ? new Error(`Request failed: ${mode}`) : null;
  }

  const client: CatalogueClient = {
    async getCatalogue() {
      const failure = await waitForResponse();
      if (failure) {
        throw failure;
      }
      return [...listings.values()].map(({ entry }) => entry);
    },
    async download({ id }, onProgress, { archivePath, signal }) {
      status.downloadCount += 1;
      const { zipBytes } = listings.get(id)!;
      // As on Android, a failed download leaves a partial file.
      await files.writeBytes(archivePath, zipBytes.subarray(0, zipBytes.length >> 1));
      onProgress(0.5);
      const failure = await waitForResponse(signal);
      if (failure) {
        throw new UserFacingError('Download failed', { cause: failure });
      }
      await files.writeBytes(archivePath, zipBytes);
      onProgress(1);
    },
  };

  publishPack(buildTestPack());
  return {
    ...client,
    status,
    /** Lists `pack`, replacing its older version. Pass `zipBytes` to serve a damaged archive. */
    publishPack,
    setMode(nextMode: CatalogueMode) {
      mode = nextMode;
      resumeCallbacks.splice(0).forEach((resume) => resume());
    },
  };
}
