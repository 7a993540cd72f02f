import type { AudioEngine } from '@/src/audio/engine/audioEngine';
import type { ReadonlyStore } from '@/src/audio/engine/readonlyStore';
import type { FileStore } from '@/src/storage/fileStore';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Grid, Sequence } from '@/src/storage/records/sequence';

export type TransportStatus = 'stopped' | 'playing' | 'countingIn' | 'recording' | 'overdubbing';

export type TransportState = {
  status: TransportStatus;
  /** Null when stopped. */
  sequenceId: string | null;
  /** The loop length. It is 0 when stopped and during a first take of free length. */
  lengthMs: number;
  /** 1 to 4 while counting in, otherwise null. */
  countInBeat: number | null;
};

export type TransportSettings = {
  /** The tempo when stopped, and of a sequence that has none. */
  bpm: number;
  isMetronomeOn: boolean;
  isCountInOn: boolean;
  /** The length of a first take; null for a free length. */
  takeBars: number | null;
  /** Quantises each new layer; null for none. */
  recordGrid: Grid | null;
  /** The swing of rolls and of each new layer, from 0 to 1. */
  swing: number;
  /** The rate at which a held pad repeats; null when Roll is off. */
  rollGrid: Grid | null;
  /** Subtracted from the time of each touch that follows a loop or a click. */
  latencyOffsetMs: number;
};

/** `holdEnd` is sent when the last held voice of the pad ends. */
export type PadLightEvent = { padIndex: number; kind: 'hit' | 'holdStart' | 'holdEnd' };

export type TransportDependencies = {
  engine: AudioEngine;
  /** Holds the journal of the take in progress. */
  files: FileStore;
  getSettings(): TransportSettings;
  /** Must return the same map for as long as the library is unchanged. */
  getSamples(): SampleMap;
  /** Receives the sequence with its new layer. Resolve only once it is on disk. */
  onTakeCommitted(sequence: Sequence): Promise<unknown>;
  /** Called after a take was stopped and committed at `MAX_TAKE_MINUTES`. */
  onTakeLimitReached(): void;
  /** Called once per pad per take. */
  onPlayOnlyHit(padIndex: number): void;
  onError(error: unknown): void;
};

export type Transport = ReadonlyStore<TransportState> & {
  /** Loops `sequence` from its start. Ignored if it has no length or is already running. */
  play(sequence: Sequence): void;
  /**
   * Records a first take if `sequence` has no layers, and otherwise overdubs, without a restart if
   * it is playing. During a take, it commits the take and keeps playing.
   */
  record(sequence: Sequence): void;
  /** Commits the take in progress and silences the sequence and the pads. */
  stop(): void;
  /** Makes an edit audible. Ignored for another sequence. Clearing it stops, and drops the take. */
  updateSequence(sequence: Sequence): void;
  /** The position in the loop, or the elapsed time of a free first take. Read it once a frame. */
  getPositionMs(): number;
  /** Reports live and played-back hits when they sound. Returns the unsubscribe. */
  subscribeToPadLights(listener: (event: PadLightEvent) => void): () => void;

  /** Sets the pads that `pressPad` plays, and resolves when their samples are loaded. */
  preparePads(pads: readonly PadAssignment[]): Promise<void>;
  /** Starts the sound before any other work, and changes no state that React reads. */
  pressPad(pointerId: number, padIndex: number): void;
  /** Switches a held slide pad to `SLIDE_RATES[rateIndex]` on the next beat. */
  slidePad(pointerId: number, rateIndex: number): void;
  releasePad(pointerId: number): void;
  /** Releases every pointer, for a cancelled gesture. */
  cancelTouches(): void;
};
