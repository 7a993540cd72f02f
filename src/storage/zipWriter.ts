import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { ByteWriter, FileStore } from './fileStore';

const STORED_COMPRESSION_METHOD = 0;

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
      const pushChunk = addEntry(zip, source.path);
      await source.writeContent({
        writeBytes(bytes) {
          pushChunk(bytes, false);
          return flushChunks();
        },
      });
      pushChunk(new Uint8Array(), true);
    }
    zip.end();
    await flushChunks();
  } finally {
    await output.close();
  }
}

/** Replaces fflate's `ZipPassThrough`, whose checksum is three times slower on Hermes. */
function addEntry(zip: Zip, filename: string): (bytes: Uint8Array, isFinal: boolean) => void {
  const entry: ZipInputFile = { filename, compression: STORED_COMPRESSION_METHOD, size: 0, crc: 0 };
  zip.add(entry);
  return (bytes, isFinal) => {
    entry.size += bytes.length;
    entry.crc = computeCrc32(bytes, entry.crc);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isFinal);
  };
}
