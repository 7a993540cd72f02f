import { createCheckpoint } from '@/src/utils/job';

import { listIfExists } from './fileOperations';
import type { FileStore } from './fileStore';

/** Returns the total size of the files under `directory`, or 0 if it is missing. */
export async function measureDirectory(files: FileStore, directory: string): Promise<number> {
  const passCheckpoint = createCheckpoint();
  const directories = [directory];
  let byteCount = 0;
  for (const parent of directories) {
    for (const { name, isDirectory } of await listIfExists(files, parent)) {
      const path = parent === '.' ? name : `${parent}/${name}`;
      if (isDirectory) {
        directories.push(path);
      } else if (await files.exists(path)) {
        byteCount += await files.getByteCount(path);
      }
      await passCheckpoint(0);
    }
  }
  return byteCount;
}
