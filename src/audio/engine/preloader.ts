import { getSampleFrame } from '@/src/audio/plan/voice';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import type { AudioEngine } from './audioEngine';
import type { VoiceSource } from './scheduler';
import { getChunkIndex, getSoundFrameCount } from './sound';

const PRELOAD_FRAMES = convertMsToFrames(3000);
const PRELOAD_INTERVAL_FRAMES = convertMsToFrames(1000);

/** Loads the audio that the voices of `source` need in the seconds after `startFrame`. */
export async function preloadVoices(
  engine: AudioEngine,
  source: VoiceSource,
  startFrame: number,
): Promise<void> {
  const loads = new Map<string, Promise<void>>();
  for (const voice of source.listVoices({ startFrame, endFrame: startFrame + PRELOAD_FRAMES })) {
    const sound = source.getSound(voice);
    const firstFrame = Math.max(startFrame, voice.startFrame);
    const sampleFrame = getSampleFrame(voice, firstFrame, getSoundFrameCount(sound));
    const key = `${sound.id}/${getChunkIndex(sound, sampleFrame)}`;
    if (!loads.has(key)) {
      loads.set(key, engine.preloadSound(sound, sampleFrame));
    }
  }
  await Promise.all(loads.values());
}

/** Returns a function to call on every tick. It keeps the loaded audio ahead of the scheduler. */
export function createPreloader(engine: AudioEngine): (source: VoiceSource) => void {
  let nextPreloadFrame = 0;
  return (source) => {
    const clockFrame = engine.getClockFrame();
    if (clockFrame >= nextPreloadFrame) {
      nextPreloadFrame = clockFrame + PRELOAD_INTERVAL_FRAMES;
      void preloadVoices(engine, source, clockFrame);
    }
  };
}
