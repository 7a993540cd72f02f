import { noop } from 'es-toolkit';
import { AudioContext } from 'react-native-audio-api';

import { createAudioEngine } from '@/src/audio/engine/createAudioEngine';
import { createHttpCatalogueClient } from '@/src/catalogue/httpCatalogueClient';
import { createBundledSounds } from '@/src/services/bundledSoundAssets';
import { createDeviceAudioOutput } from '@/src/services/deviceAudio';
import { createPortableServices } from '@/src/services/portableServices';
import type { Services } from '@/src/services/services';
import { createSystemFilePicker } from '@/src/services/systemFilePicker';
import { getFileName } from '@/src/storage/paths';
import { createSampleFiles } from '@/src/storage/sampleFiles';

import { createFflateUnzipper } from './fflateUnzipper';
import { isHttpsOrLoopbackUrl } from './localStoreUrls';
import { createOpfsFileStore, getOpfsFile } from './opfsFileStore';

const LOCAL_STORE_URL = 'http://127.0.0.1:8090';

export function createBrowserServices(): Services {
  const files = createOpfsFileStore();
  const sampleFiles = createSampleFiles(files, createBundledSounds(fetchBytes));
  // The phone's context queues each `resume`, and one that autoplay rules block never settles.
  const output = createDeviceAudioOutput(AudioContext);
  const storeUrl = process.env.EXPO_PUBLIC_STORE_URL ?? LOCAL_STORE_URL;

  return {
    ...createPortableServices(),
    files,
    sampleFiles,
    engine: createAudioEngine({ output, files, sampleFiles }),
    catalogue: createHttpCatalogueClient({ storeUrl, files, isAllowedUrl: isHttpsOrLoopbackUrl }),
    unzipper: createFflateUnzipper(files),
    pickFile: createSystemFilePicker(async ({ uri }, path) => {
      await files.downloadFile(uri, path, {
        signal: new AbortController().signal,
        onProgress: noop,
      });
      URL.revokeObjectURL(uri);
    }),
    shareFile: saveAsDownload,
    playHaptic: noop,
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
}

async function fetchBytes(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function saveAsDownload(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await getOpfsFile(path));
  link.download = getFileName(path);
  link.click();
  URL.revokeObjectURL(link.href);
}
