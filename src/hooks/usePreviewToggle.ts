import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { PreviewSource } from '@/src/audio/preview/previewPlayer';

import { useApp } from './useApp';

type PreviewToggle = { isPlaying: boolean; togglePreview(source: PreviewSource): void };

/** Plays and stops the preview named `previewKey`. It also stops on blur and on unmount. */
export function usePreviewToggle(previewKey: string): PreviewToggle {
  const { previews } = useApp();
  const isPlaying = useStore(previews, ({ key }) => key === previewKey);
  useFocusEffect(useCallback(() => () => previews.stop(previewKey), [previews, previewKey]));

  return {
    isPlaying,
    togglePreview: (source) =>
      isPlaying ? previews.stop(previewKey) : previews.play(previewKey, source),
  };
}
