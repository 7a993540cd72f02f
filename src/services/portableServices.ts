import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createSerialQueue } from '@/src/utils/serialQueue';

import type { Services } from './services';

const KEEP_AWAKE_TAG = 'transport';

type PortableServices = Pick<
  Services,
  'hashContent' | 'keyValueStorage' | 'logError' | 'setKeepAwake' | 'subscribeToAppState'
>;

/** The services whose libraries run on a phone and in a browser alike. */
export function createPortableServices(): PortableServices {
  const enqueueKeepAwake = createSerialQueue();

  return {
    keyValueStorage: AsyncStorage,
    logError: (error) => console.error(error),
    async hashContent(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    setKeepAwake(isEnabled) {
      const applySetting = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      // The system may refuse, and playback goes on regardless.
      enqueueKeepAwake(() => applySetting(KEEP_AWAKE_TAG)).catch(console.warn);
    },
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') {
          listener(state);
        }
      });
      return () => subscription.remove();
    },
  };
}
