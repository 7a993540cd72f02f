import type { Services } from '@/src/services/services';
import { createTemporaryDirectory, deleteIfExists } from '@/src/storage/fileOperations';

/** The receiving app may read the file later, so once shared it stays until the next launch. */
export async function shareTemporaryZip(
  { files, shareFile }: Services,
  fileName: string,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const directory = await createTemporaryDirectory(files);
  const path = `${directory}/${fileName}`;
  try {
    await writeFile(path);
    await shareFile(path, 'application/zip');
  } catch (error) {
    await deleteIfExists(files, directory);
    throw error;
  }
}
