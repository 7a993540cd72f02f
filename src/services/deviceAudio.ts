import { AudioManager, decodeAudioData, type AudioContext } from 'react-native-audio-api';

import type { AudioOutput } from '@/src/audio/engine/audioOutput';

import { DeviceAudioContext } from './deviceAudioContext';

export function createDeviceAudioOutput(
  Context: typeof AudioContext = DeviceAudioContext,
): AudioOutput {
  // The playback category sounds with the silent switch on, and never opens the microphone.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });

  return {
    context: new Context(),
    decodeAudioData,
    async setSessionActive(isActive) {
      // On Android this call requests or abandons the audio focus.
      AudioManager.observeAudioInterruptions(isActive);
      await AudioManager.setAudioSessionActivity(isActive);
    },
    addInterruptionListener(listener) {
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') {
          listener();
        }
      });
      // Only iOS sends this event; on Android the library moves the sound to the speaker.
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') {
          listener();
        }
      });
    },
  };
}
