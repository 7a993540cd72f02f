import { posix } from 'node:path';

import { fetchToFile } from '@/dev/services/fetchToFile';
import { requireDeviceFileName } from '@/dev/services/requireDeviceFileName';
import type { FileStore } from '@/src/storage/fileStore';
import { createWriteError } from '@/src/storage/freeSpace';
import { createArrayReader } from '@/src/storage/sampleFiles';

/** The state that survives a relaunch. File contents are kept as the chunks that were written. */
export type MemoryDisk = { files: Map<string, Uint8Array[]>; directories: Set<string> };

export type MemoryFileStore = ReturnType<typeof createMemoryFileStore>;

/**
 * `diskFull` fails every write until it is cleared; `kill` fails every mutation for good.
 * The first write that fails leaves half of its bytes behind.
 */
export type FaultKind = 'diskFull' | 'kill';

export function createMemoryDisk(): MemoryDisk {
  return { files: new Map(), directories: new Set(['.']) };
}

/** A FileStore in memory. It rejects wherever the device's would, and can inject faults. */
export function createMemoryFileStore(disk = createMemoryDisk()) {
  const { files, directories } = disk;
  const status = { mutationCount: 0, openHandleCount: 0, freeByteCount: 1e11 as number | null };
  let fault: { kind: FaultKind; mutationIndex: number } | null = null;

  function mutate(apply: () => void, applyPartially?: () => void) {
    const mutationIndex = status.mutationCount;
    status.mutationCount += 1;
    const needsSpace = applyPartially !== undefined;
    if (
      !fault ||
      mutationIndex < fault.mutationIndex ||
      (fault.kind === 'diskFull' && !needsSpace)
    ) {
      apply();
      return;
    }
    if (fault.kind === 'diskFull' || mutationIndex === fault.mutationIndex) {
      applyPartially?.();
    }
    throw fault.kind === 'kill'
      ? new Error('Process killed')
      : createWriteError(new Error('ENOSPC'));
  }

  function hasPath(path: string) {
    return files.has(path) || directories.has(path);
  }

  function requireDirectory(path: string) {
    if (!directories.has(path)) {
      throw new Error(`Directory does not exist: ${path}`);
    }
  }

  function requireWritablePath(path: string) {
    requireDeviceFileName(path);
    requireDirectory(posix.dirname(path));
  }

  function readFile(path: string) {
    const chunks = files.get(path);
    if (!chunks) {
      throw new Error(`File does not exist: ${path}`);
    }
    return new Uint8Array(Buffer.concat(chunks));
  }

  function writeFile(path: string, bytes: Uint8Array, previousChunks: Uint8Array[] = []) {
    requireWritablePath(path);
    const chunk = Uint8Array.from(bytes);
    mutate(
      () => files.set(path, [...previousChunks, chunk]),
      () => files.set(path, [...previousChunks, chunk.subarray(0, chunk.length >> 1)]),
    );
  }

  function listSubtree(rootPath: string) {
    if (!hasPath(rootPath)) {
      throw new Error(`Path does not exist: ${rootPath}`);
    }
    if (files.has(rootPath)) {
      return [rootPath];
    }
    const paths = [...directories, ...files.keys()];
    return paths.filter((path) => path === rootPath || path.startsWith(`${rootPath}/`));
  }

  function deleteEntry(path: string) {
    files.delete(path);
    directories.delete(path);
  }

  function moveEntry(sourcePath: string, destinationPath: string) {
    const chunks = files.get(sourcePath);
    if (chunks) {
      files.set(destinationPath, chunks);
    } else {
      directories.add(destinationPath);
    }
    deleteEntry(sourcePath);
  }

  async function closeHandle() {
    status.openHandleCount -= 1;
  }

  const fileStore: FileStore = {
    exists: async (path) => hasPath(path),
    getByteCount: async (path) => readFile(path).length,
    getFreeByteCount: async () => status.freeByteCount,
    readText: async (path) => Buffer.from(readFile(path)).toString(),
    writeText: async (path, text) => writeFile(path, Buffer.from(text)),
    readBytes: async (path) => readFile(path),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    async listDirectory(path) {
      requireDirectory(path);
      return [...directories, ...files.keys()]
        .filter((entry) => entry !== path && posix.dirname(entry) === path)
        .map((entry) => ({ name: posix.basename(entry), isDirectory: directories.has(entry) }));
    },
    async createDirectory(path) {
      if (!directories.has(path)) {
        await fileStore.createDirectory(posix.dirname(path));
        mutate(() => directories.add(path));
      }
    },
    async openReader(path) {
      const reader = createArrayReader(readFile(path));
      status.openHandleCount += 1;
      return { ...reader, close: closeHandle };
    },
    async openWriter(path) {
      writeFile(path, new Uint8Array());
      status.openHandleCount += 1;
      return {
        writeBytes: async (bytes) => writeFile(path, bytes, files.get(path)),
        close: closeHandle,
      };
    },
    async movePath(sourcePath, destinationPath) {
      requireWritablePath(destinationPath);
      if (hasPath(destinationPath)) {
        throw new Error(`Destination already exists: ${destinationPath}`);
      }
      const paths = listSubtree(sourcePath);
      mutate(() =>
        paths.forEach((path) => moveEntry(path, destinationPath + path.slice(sourcePath.length))),
      );
    },
    async deletePath(path) {
      const paths = listSubtree(path);
      mutate(() => paths.forEach(deleteEntry));
    },
    downloadFile: (url, path, options) => fetchToFile(fileStore, url, path, options),
  };

  return {
    ...fileStore,
    disk,
    status,
    listFilePaths: () => [...files.keys()].sort(),
    isKilled: () => fault?.kind === 'kill' && status.mutationCount > fault.mutationIndex,
    /** Lets `mutationsBeforeFault` more mutations succeed, then starts the fault. */
    injectFault(kind: FaultKind, mutationsBeforeFault = 0) {
      fault = { kind, mutationIndex: status.mutationCount + mutationsBeforeFault };
    },
    clearFault() {
      fault = null;
    },
  };
}
