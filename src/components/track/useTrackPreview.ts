import { useEffect, useRef } from 'react';

import type { PreviewSource } from '@/src/audio/preview/previewPlayer';
import { useSamples } from '@/src/hooks/useLibrary';
import { usePreview } from '@/src/hooks/usePreview';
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
  const samples = useSamples();
  const { isPlaying, playPreview, updatePreview, stopPreview, getPositionMs } = usePreview();
  const startMsRef = useRef(0);

  useEffect(() => {
    if (track && startMsRef.current < track.lengthMs) {
      updatePreview(createSource(track, samples, startMsRef.current));
    } else {
      stopPreview();
    }
  }, [updatePreview, stopPreview, track, samples]);

  return {
    isPlaying,
    getPositionMs,
    playFrom(startMs) {
      if (track) {
        startMsRef.current = startMs;
        playPreview(createSource(track, samples, startMs));
      }
    },
    stopPlayback: stopPreview,
  };
}

function createSource(sequence: Sequence, samples: SampleMap, startMs: number): PreviewSource {
  return { kind: 'sequence', sequence, samples, selection: { startMs, endMs: sequence.lengthMs } };
}
