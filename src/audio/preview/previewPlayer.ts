import type { ReadonlyStore } from '@/src/audio/engine/readonlyStore';
import type { Selection } from '@/src/audio/plan/selection';
import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import type { StereoAudio } from '@/src/synth/stereoAudio';

export type PreviewSource =
  | { kind: 'sample'; sample: Sample; gain?: number }
  | { kind: 'audio'; audio: StereoAudio; isLooped?: boolean; gain?: number }
  | {
      kind: 'sequence';
      sequence: Sequence;
      samples: SampleMap;
      /** Defaults to the whole sequence. */
      selection?: Selection;
      /** Defaults to 1. `Infinity` loops until the preview is stopped. */
      loopCount?: number;
    };

/** Both fields are null when nothing is loading or playing. */
export type PreviewState = { key: string | null; kind: PreviewSource['kind'] | null };

/** Plays one preview at a time. The caller chooses a `key` by which to recognise its own. */
export type PreviewPlayer = ReadonlyStore<PreviewState> & {
  /** Stops the current preview and plays `source` from its start. Failures are reported. */
  play(key: string, source: PreviewSource): void;
  /** Crossfades to `source` at the same position. Ignored unless `key` is playing. */
  update(key: string, source: PreviewSource): void;
  /** With a `key`, stops only that preview. */
  stop(key?: string): void;
  /** The playhead within the sample, the audio or the whole sequence. Read it once a frame. */
  getPositionMs(): number;
};
