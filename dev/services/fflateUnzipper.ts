import { noop } from 'es-toolkit';
import { UnzipInflate, UnzipPassThrough, ZipPassThrough, type UnzipDecoder } from 'fflate';

import type { Unzipper } from '@/src/catalogue/unzipper';
import type { ByteReader, ByteWriter, FileStore } from '@/src/storage/fileStore';
import { getParentDirectory } from '@/src/storage/paths';

import { readEntryDataOffset, readZipDirectory, type ZipDirectoryEntry } from './zipDirectory';

const CHUNK_BYTES = 256 * 1024;

/** Streams one chunk at a time. Like the phone's, it rejects a bad checksum or an unsafe path. */
export function createFflateUnzipper(files: FileStore): Unzipper {
  async function readArchive<Result>(
    archivePath: string,
    readArchive: (archive: ByteReader) => Promise<Result>,
  ): Promise<Result> {
    const archive = await files.openReader(archivePath);
    try {
      return await readArchive(archive);
    } finally {
      await archive.close();
    }
  }

  async function extractFile(
    archive: ByteReader,
    entry: ZipDirectoryEntry,
    outputDirectory: string,
  ): Promise<void> {
    if (entry.path.split('/').includes('..')) {
      throw new Error(`Entry ${entry.path} is outside the output directory`);
    }
    const outputPath = `${outputDirectory}/${entry.path}`;
    await files.createDirectory(getParentDirectory(outputPath));
    const output = await files.openWriter(outputPath);
    try {
      await decompressEntry(archive, entry, output);
    } finally {
      await output.close();
    }
  }

  return {
    listEntries: (archivePath) => readArchive(archivePath, readZipDirectory),
    extractAll: (archivePath, outputDirectory, onProgress) =>
      readArchive(archivePath, async (archive) => {
        const entries = await readZipDirectory(archive);
        await files.createDirectory(outputDirectory);
        const fileEntries = entries.filter(({ isDirectory }) => !isDirectory);
        for (const [index, entry] of fileEntries.entries()) {
          await extractFile(archive, entry, outputDirectory);
          onProgress?.((index + 1) / fileEntries.length);
        }
      }),
  };
}

async function decompressEntry(
  archive: ByteReader,
  entry: ZipDirectoryEntry,
  output: ByteWriter,
): Promise<void> {
  // fflate exposes its CRC-32 only through a zip entry.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = noop;

  const pendingChunks: Uint8Array[] = [];
  const decoder = createDecoder(entry);
  decoder.ondata = (error, chunk) => {
    if (error) {
      throw error;
    }
    checksum.push(chunk);
    pendingChunks.push(chunk);
  };

  const startOffset = await readEntryDataOffset(archive, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, endOffset - offset);
    decoder.push(await archive.readBytes(offset, length), offset + length === endOffset);
    for (const chunk of pendingChunks.splice(0)) {
      await output.writeBytes(chunk);
    }
  }

  checksum.push(new Uint8Array(), true);
  if (checksum.crc !== entry.crc32 || checksum.size !== entry.byteCount) {
    throw new Error(`Entry ${entry.path} does not match its CRC-32 and size`);
  }
}

function createDecoder({ path, compressionMethod }: ZipDirectoryEntry): UnzipDecoder {
  switch (compressionMethod) {
    case UnzipPassThrough.compression:
      return new UnzipPassThrough();
    case UnzipInflate.compression:
      return new UnzipInflate();
    default:
      throw new Error(`Entry ${path} has unsupported compression method ${compressionMethod}`);
  }
}
