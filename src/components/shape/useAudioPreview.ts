import { useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import type { StereoAudio } from '@/src/synth/stereoAudio';

export type AudioPreview = {
  isPlaying: boolean;
  playAudio(audio: StereoAudio, isLooped?: boolean): void;
  /** Crossfades to `audio` without restarting. */
  replaceAudio(audio: StereoAudio, isLooped: boolean): void;
  stopAudio(): void;
  getPositionFrame(): number;
};

/** Plays audio from memory at `gain`, and stops it when the component unmounts. */
export function useAudioPreview(gain: number): AudioPreview {
  const { previews } = useApp();
  const key = useId();
  const isPlaying = useStore(previews, (state) => state.key === key);
  useEffect(() => () => previews.stop(key), [previews, key]);

  return {
    isPlaying,
    playAudio: (audio, isLooped) => previews.play(key, { kind: 'audio', audio, isLooped, gain }),
    replaceAudio: (audio, isLooped) =>
      previews.update(key, { kind: 'audio', audio, isLooped, gain }),
    stopAudio: () => previews.stop(key),
    getPositionFrame: () => convertMsToFrames(previews.getPositionMs()),
  };
}
