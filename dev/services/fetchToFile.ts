import type { DownloadOptions, FileStore } from '@/src/storage/fileStore';

/** Implements `FileStore.downloadFile` on `fetch`. As on Android, a failure leaves a partial file. */
export async function fetchToFile(
  files: Pick<FileStore, 'openWriter'>,
  url: string,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok || !response.body) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }

  const totalBytes = Number(response.headers.get('content-length')) || null;
  const body = response.body.getReader();
  const writer = await files.openWriter(path);
  try {
    let receivedBytes = 0;
    for (let chunk = await body.read(); !chunk.done; chunk = await body.read()) {
      await writer.writeBytes(chunk.value);
      receivedBytes += chunk.value.length;
      onProgress(receivedBytes, totalBytes);
    }
  } finally {
    await writer.close();
  }
}
