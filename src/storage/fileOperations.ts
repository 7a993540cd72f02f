import { createId } from '@/src/utils/createId';

import type { DirectoryEntry, FileStore } from './fileStore';
import { getParentDirectory, TEMPORARY_DIRECTORY } from './paths';

export async function deleteIfExists(files: FileStore, path: string): Promise<void> {
  if (await files.exists(path)) {
    await files.deletePath(path);
  }
}

export async function listIfExists(files: FileStore, path: string): Promise<DirectoryEntry[]> {
  return (await files.exists(path)) ? files.listDirectory(path) : [];
}

/** Moves a file, after creating any missing parent of `destinationPath`. */
export async function moveFile(
  files: FileStore,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  await files.createDirectory(getParentDirectory(destinationPath));
  await files.movePath(sourcePath, destinationPath);
}

/** Creates an empty directory that lasts until the next launch, and returns its path. */
export async function createTemporaryDirectory(files: FileStore): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await files.createDirectory(directory);
  return directory;
}

/** Runs `task` with an empty directory, which is deleted whether `task` resolves or rejects. */
export async function runInTemporaryDirectory<Result>(
  files: FileStore,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(files);
  try {
    return await task(directory);
  } finally {
    await deleteIfExists(files, directory);
  }
}
