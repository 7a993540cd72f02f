import { Paths } from 'expo-file-system';
import { listContents, subscribe, unzip } from 'react-native-zip-archive';

import type { Unzipper } from '@/src/catalogue/unzipper';

export function createDeviceUnzipper(): Unzipper {
  return {
    async listEntries(archivePath) {
      const entries = await listContents(getNativePath(archivePath));
      return entries.map(({ path, size, isDirectory }) => ({ path, byteCount: size, isDirectory }));
    },
    async extractAll(archivePath, outputDirectory, onProgress) {
      const subscription = subscribe(({ progress }) => onProgress?.(progress));
      try {
        // With a `signal`, the library would cancel every archive and reject while still writing.
        await unzip(getNativePath(archivePath), getNativePath(outputDirectory));
      } finally {
        subscription.remove();
      }
    },
  };
}

/** The library strips `file://` from a URI but does not percent-decode it. */
function getNativePath(relativePath: string): string {
  return `${decodeURIComponent(Paths.document.uri).replace(/\/$/, '')}/${relativePath}`;
}
