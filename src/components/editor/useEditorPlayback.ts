import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { PreviewSource } from '@/src/audio/preview/previewPlayer';
import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import { usePreview } from '@/src/hooks/usePreview';
import type { Sequence } from '@/src/storage/records/sequence';

import type { ToolName } from './toolTabs';
import type { TrimForm } from './useTrimForm';

export type EditorPlayback = {
  /** True during the editor's preview, and while the transport plays this sequence. */
  isPlaying: boolean;
  isPreviewing: boolean;
  getPositionMs(): number;
  startPreview(): void;
  stopPlayback(): void;
};

/**
 * Trim previews exactly what Export renders. The other tools loop until Stop, so that edits can be
 * judged by ear, and Steps loops the whole sequence.
 */
export function useEditorPlayback(
  sequence: Sequence,
  tool: ToolName,
  trimForm: TrimForm,
): EditorPlayback {
  const { previews, transport } = useApp();
  const samples = useSamples();
  const { isPlaying: isPreviewing, playPreview, updatePreview } = usePreview();
  const isTransportPlaying = useStore(transport, (state) => state.sequenceId === sequence.id);

  // An endless preview stays endless on returning to Trim, or it would end abruptly.
  const [wasEndless, setWasEndless] = useState(false);
  const isEndless = tool !== 'trim' || (wasEndless && isPreviewing);
  if (isEndless !== wasEndless) {
    setWasEndless(isEndless);
  }

  const selection = tool === 'steps' ? undefined : trimForm.selection;
  const loopCount = isEndless ? Infinity : trimForm.loopCount;
  const source = useMemo<PreviewSource>(
    () => ({ kind: 'sequence', sequence, samples, selection, loopCount }),
    [sequence, samples, selection, loopCount],
  );

  useEffect(() => updatePreview(source), [updatePreview, source]);

  const player = isTransportPlaying ? transport : previews;
  return {
    isPlaying: isPreviewing || isTransportPlaying,
    isPreviewing,
    getPositionMs: player.getPositionMs,
    startPreview: () => playPreview(source),
    stopPlayback: () => player.stop(),
  };
}
