import { createCheckpoint } from '@/src/utils/job';

import type { FileStore } from './fileStore';

/**
 * Returns the total size of the files under `directory`. A path that cannot be read counts as 0,
 * because a save or a download can delete it at any moment, even after an `exists` check.
 */
export async function measureDirectory(files: FileStore, directory: string): Promise<number> {
  const passCheckpoint = createCheckpoint();
  const directories = [directory];
  let byteCount = 0;
  for (const parent of directories) {
    const entries = await files.listDirectory(parent).catch(() => []);
    for (const { name, isDirectory } of entries) {
      const path = parent === '.' ? name : `${parent}/${name}`;
      if (isDirectory) {
        directories.push(path);
      } else {
        byteCount += await files.getByteCount(path).catch(() => 0);
      }
      await passCheckpoint(0);
    }
  }
  return byteCount;
}
