import { usePreview } from '@/src/hooks/usePreview';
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

/** Plays audio from memory at `gain`. */
export function useAudioPreview(gain: number): AudioPreview {
  const { isPlaying, playPreview, updatePreview, stopPreview, getPositionMs } = usePreview();

  return {
    isPlaying,
    playAudio: (audio, isLooped) => playPreview({ kind: 'audio', audio, isLooped, gain }),
    replaceAudio: (audio, isLooped) => updatePreview({ kind: 'audio', audio, isLooped, gain }),
    stopAudio: stopPreview,
    getPositionFrame: () => convertMsToFrames(getPositionMs()),
  };
}
