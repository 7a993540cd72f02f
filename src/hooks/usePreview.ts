import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { useStore } from 'zustand';

import type { PreviewSource } from '@/src/audio/preview/previewPlayer';

import { useApp } from './useApp';

type Preview = {
  isPlaying: boolean;
  playPreview(source: PreviewSource): void;
  togglePreview(source: PreviewSource): void;
  /** Replaces the source without restarting. It does nothing while the preview is stopped. */
  updatePreview(source: PreviewSource): void;
  stopPreview(): void;
  getPositionMs(): number;
};

/** Returns the calling component's own preview, which stops on blur and on unmount. */
export function usePreview(): Preview {
  const { previews } = useApp();
  const key = useId();
  const isPlaying = useStore(previews, (state) => state.key === key);
  const stopPreview = useCallback(() => previews.stop(key), [previews, key]);
  const updatePreview = useCallback(
    (source: PreviewSource) => previews.update(key, source),
    [previews, key],
  );
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  return {
    isPlaying,
    playPreview: (source) => previews.play(key, source),
    togglePreview: (source) => (isPlaying ? stopPreview() : previews.play(key, source)),
    updatePreview,
    stopPreview,
    getPositionMs: previews.getPositionMs,
  };
}
