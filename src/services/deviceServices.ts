import { File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { Appearance } from 'react-native';

import { createAudioEngine } from '@/src/audio/engine/createAudioEngine';
import { createHttpCatalogueClient } from '@/src/catalogue/httpCatalogueClient';
import { createSampleFiles } from '@/src/storage/sampleFiles';

import { createBundledSounds } from './bundledSoundAssets';
import { createDeviceAudioOutput } from './deviceAudio';
import { createDeviceFileStore, getDeviceFile } from './deviceFileStore';
import { createDeviceUnzipper } from './deviceUnzipper';
import { createPortableServices } from './portableServices';
import type { HapticKind, Services } from './services';
import { createSystemFilePicker } from './systemFilePicker';
import { shareDeviceFile } from './systemShareSheet';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  tick: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export function createDeviceServices(): Services {
  const files = createDeviceFileStore();
  const bundledSounds = createBundledSounds((uri) => new File(uri).bytes());
  const sampleFiles = createSampleFiles(files, bundledSounds);

  return {
    ...createPortableServices(),
    files,
    sampleFiles,
    engine: createAudioEngine({ output: createDeviceAudioOutput(), files, sampleFiles }),
    catalogue: createHttpCatalogueClient({ storeUrl: process.env.EXPO_PUBLIC_STORE_URL, files }),
    unzipper: createDeviceUnzipper(),
    pickFile: createSystemFilePicker(({ uri }, path) => new File(uri).move(getDeviceFile(path))),
    shareFile: shareDeviceFile,
    // A device without a vibrator rejects, which must not fail the action that asked.
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(console.warn),
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
