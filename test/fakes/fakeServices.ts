import { readFile } from 'node:fs/promises';

import { createFflateUnzipper } from '@/dev/services/fflateUnzipper';
import type { Services } from '@/src/services/services';
import { createSampleFiles } from '@/src/storage/sampleFiles';
import { hashBytes } from '@/test/fixtures/storedLibrary';

import { createFakeAudioEngine } from './fakeAudioEngine';
import { createFakeCatalogueClient } from './fakeCatalogueClient';
import { createMemoryDisk, createMemoryFileStore } from './memoryFileStore';

export type FakeServices = ReturnType<typeof createFakeServices>;
export type FakeDevice = ReturnType<typeof createFakeDevice>;

type AppStateListener = Parameters<Services['subscribeToAppState']>[0];

/** The storage that survives a relaunch. */
export function createFakeDevice() {
  return { disk: createMemoryDisk(), keyValues: new Map<string, string>() };
}

export function createFakeServices(device = createFakeDevice()) {
  const files = createMemoryFileStore(device.disk);
  const sampleFiles = createSampleFiles(files, {
    readBytes: async (filePath) => new Uint8Array(await readFile(`assets/sounds/${filePath}`)),
  });
  const appStateListeners = new Set<AppStateListener>();
  /** What the user picks next. The picker is cancelled while the list is empty. */
  const filesToPick: { fileName: string; bytes: Uint8Array }[] = [];
  const calls = {
    pickerMimeTypes: [] as (readonly string[])[],
    sharedFiles: [] as { path: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }[],
    loggedErrors: [] as unknown[],
    isKeptAwake: false,
  };

  const services = {
    files,
    sampleFiles,
    engine: createFakeAudioEngine(sampleFiles),
    catalogue: createFakeCatalogueClient(files),
    unzipper: createFflateUnzipper(files),
    keyValueStorage: {
      getItem: async (key) => device.keyValues.get(key) ?? null,
      async setItem(key, value) {
        if (!files.isKilled()) {
          device.keyValues.set(key, value);
        }
      },
    },
    hashContent: async (bytes) => hashBytes(bytes),
    async pickFile(mimeTypes, destinationPath) {
      calls.pickerMimeTypes.push(mimeTypes);
      const file = filesToPick.shift();
      if (!file) {
        return null;
      }
      await files.writeBytes(destinationPath, file.bytes);
      return { fileName: file.fileName };
    },
    async shareFile(path, mimeType) {
      calls.sharedFiles.push({ path, mimeType, bytes: await files.readBytes(path) });
    },
    playHaptic() {},
    setSystemTheme() {},
    setKeepAwake(isEnabled) {
      calls.isKeptAwake = isEnabled;
    },
    subscribeToAppState(listener) {
      appStateListeners.add(listener);
      return () => void appStateListeners.delete(listener);
    },
    logError: (error) => void calls.loggedErrors.push(error),
  } satisfies Services;

  const setAppState: AppStateListener = (state) =>
    appStateListeners.forEach((listener) => listener(state));

  return { ...services, device, filesToPick, calls, setAppState };
}
