import axios from 'axios';
import { debounce, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { FileStore } from '@/src/storage/fileStore';
import { throwIfCancelled, UserFacingError } from '@/src/utils/errors';
import { runJob, type Job } from '@/src/utils/job';

import { BYTES_PER_MB, findZipSizeViolation, STORE_PACK_LIMITS } from './archive/archiveLimits';
import { type CatalogueClient, type DownloadTarget } from './catalogueClient';
import { catalogueEntrySchema, type CatalogueEntry } from './catalogueEntry';
import { isHttpsUrl } from './storeUrls';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_CATALOGUE_BYTES = 5 * BYTES_PER_MB;

type HttpCatalogueOptions = {
  /** The address without `/catalogue`. A build without one shows the store as unavailable. */
  storeUrl: string | undefined;
  files: Pick<FileStore, 'downloadFile'>;
  /** Applies to the store, its covers and its archives. Defaults to HTTPS only. */
  isAllowedUrl?(url: string): boolean;
  /** Bounds the whole catalogue request, and the time between two chunks of a download. */
  timeoutMs?: number;
};

export function createHttpCatalogueClient({
  storeUrl,
  files,
  isAllowedUrl = isHttpsUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: HttpCatalogueOptions): CatalogueClient {
  async function getCatalogue(): Promise<CatalogueEntry[]> {
    if (!storeUrl || !isAllowedUrl(storeUrl)) {
      throw new Error(`storeUrl must be an HTTPS address, received ${storeUrl}`);
    }
    const json = await fetchCatalogueJson(`${storeUrl.replace(/\/+$/, '')}/catalogue`, timeoutMs);
    const entries = await runJob(parseValidEntries(json));
    return entries.filter(
      (entry) => isAllowedUrl(entry.coverUrl) && isAllowedUrl(entry.archiveUrl),
    );
  }

  async function download(
    entry: CatalogueEntry,
    onProgress: (fraction: number) => void,
    { archivePath, signal }: DownloadTarget,
  ): Promise<void> {
    throwIfCancelled(signal);
    const request = new AbortController();
    let failureDetail = 'Check your connection and try again.';

    const abortRequest = (): void => request.abort();
    const restartStallTimer = debounce(() => {
      failureDetail = 'The download stalled. Check your connection and try again.';
      abortRequest();
    }, timeoutMs);

    function handleProgress(receivedBytes: number, totalBytes: number | null): void {
      // A native progress event can still arrive after the abort.
      if (request.signal.aborted) {
        return;
      }
      const violation = findZipSizeViolation(totalBytes ?? receivedBytes, STORE_PACK_LIMITS);
      if (violation) {
        failureDetail = violation;
        abortRequest();
        return;
      }
      restartStallTimer();
      onProgress(Math.min(1, receivedBytes / (totalBytes ?? entry.sizeBytes)));
    }

    signal?.addEventListener('abort', abortRequest);
    restartStallTimer();
    try {
      await files.downloadFile(entry.archiveUrl, archivePath, {
        signal: request.signal,
        onProgress: handleProgress,
      });
      onProgress(1);
    } catch (error) {
      throwIfCancelled(signal);
      throw error instanceof UserFacingError
        ? error
        : new UserFacingError('Download failed', { detail: failureDetail, cause: error });
    } finally {
      restartStallTimer.cancel();
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { getCatalogue, download };
}

async function fetchCatalogueJson(url: string, timeoutMs: number): Promise<string> {
  // On iOS the `timeout` option of axios counts only idle time, and `maxContentLength` is ignored.
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), timeoutMs);
  try {
    const { data } = await axios.get<string>(url, {
      responseType: 'text',
      signal: request.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_CATALOGUE_BYTES) {
          request.abort();
        }
      },
    });
    if (data.length > MAX_CATALOGUE_BYTES) {
      throw new Error(`${url} returned more than ${MAX_CATALOGUE_BYTES} bytes`);
    }
    return data;
  } finally {
    clearTimeout(timer);
  }
}

/** Skips invalid and repeated entries, so that one bad pack does not hide the others. */
function* parseValidEntries(json: string): Job<CatalogueEntry[]> {
  const items = z.array(z.unknown()).parse(JSON.parse(json));
  const entries: CatalogueEntry[] = [];
  for (const [index, item] of items.entries()) {
    const entry = catalogueEntrySchema.safeParse(item).data;
    if (entry) {
      entries.push(entry);
    }
    yield index / items.length;
  }
  return uniqBy(entries, (entry) => entry.id);
}
