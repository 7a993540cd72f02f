import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteReader, ByteWriter, FileStore } from '@/src/storage/fileStore';
import { createWriteError } from '@/src/storage/freeSpace';

/** Resolves `path` on every call, because the iOS container moves with an app update. */
export function getDeviceFile(path: string): File {
  return new File(Paths.document, path);
}

export function createDeviceFileStore(): FileStore {
  return {
    exists: async (path) => getEntry(path).exists,
    getByteCount: async (path) => getExistingFile(path).size,
    getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
    listDirectory: async (path) =>
      getDirectory(path)
        .list()
        .map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory })),
    createDirectory: async (path) =>
      runWrite(() => getDirectory(path).create({ intermediates: true, idempotent: true })),
    readText: async (path) => getDeviceFile(path).text(),
    writeText: async (path, text) => runWrite(() => getDeviceFile(path).write(text)),
    readBytes: async (path) => getDeviceFile(path).bytes(),
    async writeBytes(path, bytes) {
      const writer = openWriter(path);
      try {
        await writer.writeBytes(bytes);
      } finally {
        await writer.close();
      }
    },
    openReader: async (path) => openReader(path),
    openWriter: async (path) => openWriter(path),
    async movePath(sourcePath, destinationPath) {
      // The library would move a directory into an existing one instead of rejecting.
      if (getEntry(destinationPath).exists) {
        throw new Error(`Cannot move ${sourcePath}: ${destinationPath} already exists`);
      }
      const source = getEntry(sourcePath);
      const getDestination = source instanceof Directory ? getDirectory : getDeviceFile;
      await source.move(getDestination(destinationPath));
    },
    deletePath: async (path) => getEntry(path).delete(),
    async downloadFile(url, path, { signal, onProgress }) {
      await File.downloadFileAsync(url, getDeviceFile(path), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(bytesWritten, totalBytes > 0 ? totalBytes : null),
      });
    },
  };
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function getEntry(path: string): File | Directory {
  const file = getDeviceFile(path);
  return file.exists ? file : getDirectory(path);
}

/** The library reports a size of 0 for a missing file. */
function getExistingFile(path: string): File {
  const file = getDeviceFile(path);
  if (!file.exists) {
    throw new Error(`File does not exist: ${path}`);
  }
  return file;
}

function openReader(path: string): ByteReader {
  const file = getExistingFile(path);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function openWriter(path: string): ByteWriter {
  const handle = runWrite(() => {
    // iOS opens a handle only on an existing file.
    const file = getDeviceFile(path);
    file.create({ overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  return {
    writeBytes: async (bytes) => runWrite(() => handle.writeBytes(bytes)),
    close: async () => handle.close(),
  };
}

function runWrite<Result>(write: () => Result): Result {
  try {
    return write();
  } catch (error) {
    throw createWriteError(error);
  }
}
