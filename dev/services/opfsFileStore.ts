import type { ByteWriter, DirectoryEntry, FileStore } from '@/src/storage/fileStore';
import { createWriteError } from '@/src/storage/freeSpace';
import { getFileName } from '@/src/storage/paths';

import { fetchToFile } from './fetchToFile';
import { requireDeviceFileName } from './requireDeviceFileName';

type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** A FileStore on the browser's origin private file system, as strict as the device's. */
export function createOpfsFileStore(): FileStore {
  return {
    exists: async (path) => path === '.' || (await findEntryKind(path)) !== null,
    getByteCount: async (path) => (await getOpfsFile(path)).size,
    async getFreeByteCount() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    listDirectory,
    createDirectory,
    readText: async (path) => (await getOpfsFile(path)).text(),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    readBytes: async (path) => readBlob(await getOpfsFile(path)),
    writeBytes,
    async openReader(path) {
      const file = await getOpfsFile(path);
      return {
        byteCount: file.size,
        readBytes: (offset, length) => readBlob(file.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    openWriter,
    movePath,
    deletePath,
    downloadFile: (url, path, options) => fetchToFile({ openWriter }, url, path, options),
  };
}

export async function getOpfsFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

async function getDirectoryHandle(
  names: readonly string[],
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names.filter((segment) => segment !== '.')) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

function getParentHandle(path: string): Promise<FileSystemDirectoryHandle> {
  return getDirectoryHandle(path.split('/').slice(0, -1));
}

async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<MovableFileHandle> {
  const parent = await getParentHandle(path);
  return (await parent.getFileHandle(getFileName(path), options)) as MovableFileHandle;
}

async function findEntryKind(path: string): Promise<FileSystemHandleKind | null> {
  try {
    return (await getFileHandle(path)).kind;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'TypeMismatchError') {
      return 'directory';
    }
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}

async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for await (const { name, kind } of (await getDirectoryHandle(path.split('/'))).values()) {
    entries.push({ name, isDirectory: kind === 'directory' });
  }
  return entries;
}

async function createDirectory(path: string): Promise<void> {
  await getDirectoryHandle(path.split('/'), { create: true }).catch(throwWriteError);
}

async function openWriter(path: string): Promise<ByteWriter> {
  requireDeviceFileName(path);
  const handle = await getFileHandle(path, { create: true }).catch(throwWriteError);
  const stream = await handle.createWritable().catch(throwWriteError);
  return {
    writeBytes: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>).catch(throwWriteError),
    close: () => stream.close().catch(throwWriteError),
  };
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(path);
  await writer.writeBytes(bytes);
  await writer.close();
}

async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
  requireDeviceFileName(destinationPath);
  if ((await findEntryKind(destinationPath)) !== null) {
    throw new Error(`Cannot move ${sourcePath}: ${destinationPath} already exists`);
  }
  const destinationParent = await getParentHandle(destinationPath);
  if ((await findEntryKind(sourcePath)) !== 'directory') {
    await (await getFileHandle(sourcePath)).move(destinationParent, getFileName(destinationPath));
    return;
  }

  // Browsers cannot move a directory handle.
  await createDirectory(destinationPath);
  for (const { name } of await listDirectory(sourcePath)) {
    await movePath(`${sourcePath}/${name}`, `${destinationPath}/${name}`);
  }
  await deletePath(sourcePath);
}

async function deletePath(path: string): Promise<void> {
  await (await getParentHandle(path)).removeEntry(getFileName(path), { recursive: true });
}

function throwWriteError(cause: unknown): never {
  throw createWriteError(cause);
}
