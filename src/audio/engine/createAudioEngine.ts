import { compact } from 'es-toolkit';

import type { Voice } from '@/src/audio/plan/voice';
import type { Sample } from '@/src/storage/records/sample';

import { createAudioClock } from './audioClock';
import type { AudioEngine, VoiceHandle } from './audioEngine';
import { createAudioGraph } from './audioGraph';
import type { OutputBuffer } from './audioOutput';
import { CACHE_BUDGET_BYTES, createChunkCache } from './chunkCache';
import { createChunkDecoder } from './chunkDecoder';
import { createEmitter } from './emitter';
import { decodeSampleFile } from './fileDecoding';
import { createOutputLifecycle } from './outputLifecycle';
import { getChunkIndex, type Sound } from './sound';
import { SYSTEM_TIMERS, type Timers } from './timers';
import { createTranscoder, type DecoderDependencies } from './transcoder';
import { createVoicePlayer, type VoicePlayer } from './voicePlayer';

export const TICK_INTERVAL_MS = 16;

/** The `AudioEngine` on react-native-audio-api, for phones and for its web build. */
export function createAudioEngine(
  dependencies: DecoderDependencies,
  timers: Timers = SYSTEM_TIMERS,
): AudioEngine {
  const { output, sampleFiles } = dependencies;
  const { context } = output;
  const clock = createAudioClock(context, timers);
  const graph = createAudioGraph(context);
  const lifecycle = createOutputLifecycle(output);
  const transcoder = createTranscoder(dependencies);
  const cache = createChunkCache(createChunkDecoder(dependencies, transcoder), CACHE_BUDGET_BYTES);
  const playerDependencies = { context, clock, graph, cache, onLoadError: reportLoadError };

  const ticks = createEmitter();
  const suspensions = createEmitter();
  const errors = createEmitter<unknown>();
  const players = new Set<VoicePlayer>();
  const failedSoundIds = new Set<string>();
  let padSamples: readonly Sample[] = [];
  let padBuffers = new Set<OutputBuffer>();
  let stopTicking: (() => void) | null = null;

  function reportLoadError(sound: Sound, error: unknown): void {
    if (!failedSoundIds.has(sound.id)) {
      failedSoundIds.add(sound.id);
      errors.emit(error);
    }
  }

  function loadSound(sound: Sound, sampleFrame = 0): Promise<void> {
    return cache.loadChunk(sound, getChunkIndex(sound, sampleFrame));
  }

  function preloadSound(sound: Sound, sampleFrame = 0): Promise<void> {
    return loadSound(sound, sampleFrame).catch((error) => reportLoadError(sound, error));
  }

  function updatePadBuffers(): void {
    padBuffers = new Set(compact(padSamples.map((sample) => cache.getChunk(sample, 0))));
  }

  function runTick(): void {
    if (!lifecycle.isRunning()) {
      handleInterruption();
      return;
    }
    const clockFrame = clock.getFrame();
    const renderedFrame = clock.getRenderedFrame();
    players.forEach((player) => {
      player.advance(clockFrame);
      if (player.disposeEndedNodes(renderedFrame)) {
        players.delete(player);
      }
    });
    // The voices that were already waiting have had the first use of this render's sources.
    ticks.emit();
    graph.prepareNodes(padBuffers);
  }

  async function resume(): Promise<void> {
    await lifecycle.resume();
    if (lifecycle.isRunning() && !stopTicking) {
      clock.resetOffset();
      stopTicking = timers.startInterval(runTick, TICK_INTERVAL_MS);
    }
  }

  function suspend(): Promise<void> {
    suspensions.emit();
    // A voice that is still scheduled would sound when the output resumes.
    players.forEach((player) => player.cutOff());
    stopTicking?.();
    stopTicking = null;
    return lifecycle.suspend();
  }

  function handleInterruption(): void {
    suspend().catch(errors.emit);
  }

  /** Nodes are made only while the context renders, because a phone hangs on them otherwise. */
  function addPlayer(voice: Voice, sound: Sound, isLiveHit: boolean): VoicePlayer {
    const player = createVoicePlayer(playerDependencies, voice, sound);
    if (!lifecycle.isRunning()) {
      return player;
    }
    if (isLiveHit) {
      player.trigger();
    } else {
      player.advance(clock.getFrame());
    }
    players.add(player);
    return player;
  }

  function startVoice(voice: Voice, sound: Sound, isLiveHit: boolean): VoiceHandle {
    let player = addPlayer(voice, sound, isLiveHit);
    return {
      updateVoice(nextVoice) {
        if (!player.update(nextVoice)) {
          player = addPlayer(nextVoice, sound, false);
        }
      },
      stopVoice: () => player.fadeOut(),
    };
  }

  output.addInterruptionListener(handleInterruption);

  return {
    getClockFrame: clock.getFrame,
    isRunning: lifecycle.isRunning,
    resume,
    suspend,
    async setPadSamples(samples) {
      padSamples = samples;
      cache.setPinnedSounds(samples);
      updatePadBuffers();
      await Promise.all(samples.map((sample) => preloadSound(sample).then(updatePadBuffers)));
    },
    loadSound,
    preloadSound,
    canTrigger: (sound) => lifecycle.isRunning() && cache.getChunk(sound, 0) !== undefined,
    removeSample(sampleId) {
      cache.removeSound(sampleId);
      return transcoder.deleteFiles(sampleId);
    },
    triggerVoice: (voice, sound) => startVoice(voice, sound, true),
    scheduleVoice: (voice, sound) => startVoice(voice, sound, false),
    subscribeToTicks: ticks.subscribe,
    subscribeToSuspension: suspensions.subscribe,
    subscribeToErrors: errors.subscribe,
    decodeSample: (sample) => decodeSampleFile(output, sampleFiles, sample, sample.sampleRate),
  };
}
