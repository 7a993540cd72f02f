import { throwIfOverLimit } from '@/src/catalogue/archive/archiveFormat';
import { findZipSizeViolation, STORE_PACK_LIMITS } from '@/src/catalogue/archive/archiveLimits';
import { extractArchive } from '@/src/catalogue/archive/extractArchive';
import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { stageStorePack } from '@/src/catalogue/install/stageStorePack';
import { getStorePackId } from '@/src/catalogue/install/storePackFiles';
import { STORE_PACK_FORMAT } from '@/src/catalogue/packManifest';
import type { AppRuntime } from '@/src/state/appRuntime';
import { listLibraryRecords } from '@/src/state/listLibraryRecords';
import { runInTemporaryDirectory } from '@/src/storage/fileOperations';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import type { Pack } from '@/src/storage/records/pack';
import { CancelledError, UserFacingError } from '@/src/utils/errors';

import { commitInstall } from './commitInstall';
import { pruneStoreSamples } from './pruneStoreSamples';
import type { ActionResult } from './runAction';

/** Installs or updates a pack in the background. A failure shows on its card, not in a dialog. */
export async function installStorePack(
  app: AppRuntime,
  entry: CatalogueEntry,
): Promise<ActionResult> {
  const isDownloading = app.catalogue.getDownload(entry.id)?.state === 'downloading';
  if (isDownloading || isPackUpToDate(app.packs.getRecord(getStorePackId(entry.id)), entry)) {
    return { status: 'cancelled' };
  }

  const controller = new AbortController();
  const reportProgress = createProgressReporter(app, entry, controller);
  reportProgress(0);
  try {
    await app.launch.waitForLibrary();
    await downloadAndInstall(app, entry, reportProgress, controller.signal);
    app.catalogue.setDownload(entry.id, undefined);
    return { status: 'done', value: undefined };
  } catch (error) {
    if (error instanceof CancelledError) {
      app.catalogue.setDownload(entry.id, undefined);
      return { status: 'cancelled' };
    }
    reportFailure(app, entry, error);
    return { status: 'failed', error };
  }
}

export function cancelPackDownload(app: AppRuntime, storeId: string): void {
  const download = app.catalogue.getDownload(storeId);
  if (download?.state === 'downloading') {
    download.controller.abort();
  }
}

export function isPackUpToDate(installedPack: Pack | undefined, entry: CatalogueEntry): boolean {
  return (installedPack?.storeVersion ?? 0) >= entry.version;
}

async function downloadAndInstall(
  app: AppRuntime,
  entry: CatalogueEntry,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const { services } = app;
  throwIfOverLimit(STORE_PACK_FORMAT, findZipSizeViolation(entry.sizeBytes, STORE_PACK_LIMITS));
  await requireFreeSpace(services.files, entry.sizeBytes);

  await runInTemporaryDirectory(services.files, async (directory) => {
    const archivePath = `${directory}/pack.zip`;
    await services.catalogue.download(entry, onProgress, { archivePath, signal });
    const archive = await extractArchive(services, STORE_PACK_FORMAT, archivePath);

    await app.catalogue.enqueueLibraryChange(async () => {
      const install = await stageStorePack(archive, entry, listLibraryRecords(app), { signal });
      try {
        await commitInstall(app, install, { signal });
      } finally {
        await pruneStoreSamples(app);
      }
    });
  });
}

/** A download reports every chunk, but the card renders only when the whole percentage changes. */
function createProgressReporter(
  app: AppRuntime,
  entry: CatalogueEntry,
  controller: AbortController,
): (fraction: number) => void {
  let reportedPercent: number | null = null;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      app.catalogue.setDownload(entry.id, { state: 'downloading', percent, controller });
    }
  };
}

function reportFailure(app: AppRuntime, entry: CatalogueEntry, error: unknown): void {
  const isExpected = error instanceof UserFacingError;
  if (!isExpected) {
    app.services.logError(error);
  }
  const reason = isExpected
    ? `${error.message}. ${error.detail ?? 'Try again.'}`
    : 'Something went wrong. Try again.';
  app.catalogue.setDownload(entry.id, { state: 'failed', reason });
  // The user may be on another tab by now.
  app.toasts.showToast(`“${entry.title}” couldn’t be installed`);
}
