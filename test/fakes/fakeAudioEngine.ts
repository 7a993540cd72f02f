import { setImmediate } from 'node:timers/promises';

import type { AudioEngine, VoiceHandle } from '@/src/audio/engine/audioEngine';
import { TICK_INTERVAL_MS } from '@/src/audio/engine/createAudioEngine';
import { createEmitter } from '@/src/audio/engine/emitter';
import { decodeSampleFile } from '@/src/audio/engine/fileDecoding';
import type { Sound } from '@/src/audio/engine/sound';
import type { Voice } from '@/src/audio/plan/voice';
import type { SampleFiles } from '@/src/storage/sampleFiles';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import { decodeWithFakeDecoder } from './fakeDecoder';

/** `voice` is its latest version. `stopFrame` is null unless `stopVoice` was called. */
type StartedVoice = { voice: Voice; sound: Sound; isLiveHit: boolean; stopFrame: number | null };

/** An engine that records calls and has a manual clock. Only `decodeSample` needs `sampleFiles`. */
export function createFakeAudioEngine(sampleFiles?: SampleFiles) {
  const decoder = { decodeAudioData: decodeWithFakeDecoder };
  const ticks = createEmitter();
  const suspensions = createEmitter();
  const errors = createEmitter<unknown>();
  const calls = {
    voices: [] as StartedVoice[],
    padSampleIds: [] as string[],
    removedSampleIds: [] as string[],
  };
  let clockMs = 0;
  let isRunning = false;

  const getClockFrame = () => convertMsToFrames(clockMs);

  function startVoice(voice: Voice, sound: Sound, isLiveHit: boolean): VoiceHandle {
    if (!isRunning) {
      throw new Error(`Voice ${voice.id} was started while the engine was suspended`);
    }
    const started: StartedVoice = { voice, sound, isLiveHit, stopFrame: null };
    calls.voices.push(started);
    return {
      updateVoice(nextVoice) {
        started.voice = nextVoice;
      },
      stopVoice() {
        started.stopFrame ??= getClockFrame();
      },
    };
  }

  const engine: AudioEngine = {
    getClockFrame,
    isRunning: () => isRunning,
    async resume() {
      isRunning = true;
    },
    async suspend() {
      suspensions.emit();
      isRunning = false;
    },
    async setPadSamples(samples) {
      calls.padSampleIds = samples.map(({ id }) => id);
    },
    loadSound: async () => {},
    preloadSound: async () => {},
    canTrigger: () => isRunning,
    async removeSample(sampleId) {
      calls.removedSampleIds.push(sampleId);
    },
    triggerVoice: (voice, sound) => startVoice(voice, sound, true),
    scheduleVoice: (voice, sound) => startVoice(voice, sound, false),
    subscribeToTicks: ticks.subscribe,
    subscribeToSuspension: suspensions.subscribe,
    subscribeToErrors: errors.subscribe,
    decodeSample(sample) {
      if (!sampleFiles) {
        throw new Error('decodeSample needs the sampleFiles parameter of createFakeAudioEngine');
      }
      return decodeSampleFile(decoder, sampleFiles, sample, sample.sampleRate);
    },
  };

  return {
    ...engine,
    calls,
    emitError: errors.emit,
    /** Settles pending promises, then moves the clock tick by tick for as long as the engine runs. */
    async advanceClock(durationMs: number) {
      const endMs = clockMs + durationMs;
      await setImmediate();
      while (isRunning && clockMs < endMs) {
        clockMs = Math.min(endMs, clockMs + TICK_INTERVAL_MS);
        ticks.emit();
        await setImmediate();
      }
    },
  };
}
