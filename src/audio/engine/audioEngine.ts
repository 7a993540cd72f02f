import type { Voice } from '@/src/audio/plan/voice';
import type { Sample } from '@/src/storage/records/sample';
import type { StereoAudio } from '@/src/synth/stereoAudio';

import type { Sound } from './sound';

export type VoiceHandle = {
  /** Takes a new end and envelope. The start and the offset must be unchanged. */
  updateVoice(voice: Voice): void;
  /** Fades out a sounding voice, and cancels a waiting one. */
  stopVoice(): void;
};

/** Plays voices whose frames are positions on the clock that `getClockFrame` reads. */
export type AudioEngine = {
  /** The audio clock in frames at `SAMPLE_RATE_HZ`. It is monotonic, and pauses with the output. */
  getClockFrame(): number;
  isRunning(): boolean;
  /** Starts the output. Rejects with a `UserFacingError` while the system denies it. */
  resume(): Promise<void>;
  /** Notifies the suspension listeners and stops every voice at once, then stops the output. */
  suspend(): Promise<void>;

  /** Preloads `samples`, keeps them in memory and readies a source for each. */
  setPadSamples(samples: readonly Sample[]): Promise<void>;
  /** Loads the audio at `sampleFrame`. Rejects with a `UserFacingError` that names the sample. */
  loadSound(sound: Sound, sampleFrame?: number): Promise<void>;
  /** As `loadSound`, but a failure goes to the error listeners. */
  preloadSound(sound: Sound, sampleFrame?: number): Promise<void>;
  /** True if the output is running and the start of `sound` is in memory. */
  canTrigger(sound: Sound): boolean;
  /** Drops a deleted sample from memory, and deletes the files derived from it. */
  removeSample(sampleId: string): Promise<void>;

  /** Starts a live hit from its first frame, as early as the output allows. */
  triggerVoice(voice: Voice, sound: Sound): VoiceHandle;
  /** Starts `voice` on its exact frame. If that has passed, it fades in from its middle. */
  scheduleVoice(voice: Voice, sound: Sound): VoiceHandle;

  /** Calls `listener` about 60 times a second while the output runs. Returns the unsubscribe. */
  subscribeToTicks(listener: () => void): () => void;
  /** Calls `listener` on `suspend` and on a system interruption. Returns the unsubscribe. */
  subscribeToSuspension(listener: () => void): () => void;
  /** Receives the failures that have no caller, once per sound. Returns the unsubscribe. */
  subscribeToErrors(listener: (error: unknown) => void): () => void;

  /** Returns `sample` as its pad plays it, but at `sample.sampleRate`. */
  decodeSample(sample: Sample): Promise<StereoAudio>;
};
