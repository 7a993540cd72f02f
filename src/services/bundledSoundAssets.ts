import { Asset } from 'expo-asset';

import type { BundledSounds } from '@/src/storage/bundledSounds';

/** `readUri` reads the local copy that expo-asset provides, whose URI can change between launches. */
export function createBundledSounds(
  readUri: (uri: string) => Promise<Uint8Array<ArrayBuffer>>,
): BundledSounds {
  const requireSound = require.context('../../assets/sounds', true, /\.wav$/);
  return {
    async readBytes(filePath) {
      const asset = await Asset.fromModule(requireSound<number>(`./${filePath}`)).downloadAsync();
      return readUri(asset.localUri ?? asset.uri);
    },
  };
}
