import { Zip, ZipPassThrough } from 'fflate';

import type { ByteWriter, FileStore } from './fileStore';

export type ZipSource = {
  /** The entry's path inside the archive. */
  path: string;
  /** Each write is checksummed on the JS thread, so keep it to about 128 KB. */
  writeContent(entry: Pick<ByteWriter, 'writeBytes'>): Promise<void>;
};

/**
 * Streams `sources` into a zip file, holding one chunk at a time. Entries are stored, because
 * deflate is slow on Hermes and gains little on audio. A failure leaves a partial file.
 */
export async function writeZip(
  files: Pick<FileStore, 'openWriter'>,
  zipPath: string,
  sources: Iterable<ZipSource>,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const output = await files.openWriter(zipPath);

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await output.writeBytes(chunk);
    }
  }

  try {
    for (const source of sources) {
      const entry = new ZipPassThrough(source.path);
      zip.add(entry);
      await source.writeContent({
        writeBytes(bytes) {
          entry.push(bytes);
          return flushChunks();
        },
      });
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    await flushChunks();
  } finally {
    await output.close();
  }
}
