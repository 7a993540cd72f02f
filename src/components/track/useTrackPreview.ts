import { useEffect, useId, useRef } from 'react';

import type { PreviewSource } from '@/src/audio/preview/previewPlayer';
import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import { usePreviewToggle } from '@/src/hooks/usePreviewToggle';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';

export type TrackPreview = {
  isPlaying: boolean;
  getPositionMs(): number;
  /** Plays from `startMs` to the end of the track. */
  playFrom(startMs: number): void;
  stopPlayback(): void;
};

/** Plays a track that is not saved yet. A new `track` takes over without stopping the playback. */
export function useTrackPreview(track: Sequence | undefined): TrackPreview {
  const { previews } = useApp();
  const samples = useSamples();
  const key = useId();
  const { isPlaying } = usePreviewToggle(key);
  const startMsRef = useRef(0);

  useEffect(() => {
    if (track && startMsRef.current < track.lengthMs) {
      previews.update(key, createSource(track, samples, startMsRef.current));
    } else {
      previews.stop(key);
    }
  }, [previews, key, track, samples]);

  return {
    isPlaying,
    getPositionMs: previews.getPositionMs,
    playFrom(startMs) {
      if (track) {
        startMsRef.current = startMs;
        previews.play(key, createSource(track, samples, startMs));
      }
    },
    stopPlayback: () => previews.stop(key),
  };
}

function createSource(sequence: Sequence, samples: SampleMap, startMs: number): PreviewSource {
  return { kind: 'sequence', sequence, samples, selection: { startMs, endMs: sequence.lengthMs } };
}
