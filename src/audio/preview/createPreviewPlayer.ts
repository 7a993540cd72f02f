import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/engine/audioEngine';
import { createPreloader, preloadVoices } from '@/src/audio/engine/preloader';
import {
  createScheduler,
  START_DELAY_FRAMES,
  type VoiceSource,
} from '@/src/audio/engine/scheduler';
import {
  listClockVoices,
  locateFrame,
  replaceLoop,
  type Timeline,
} from '@/src/audio/engine/timeline';
import { convertFramesToMs } from '@/src/synth/musicalTime';

import type { PreviewPlayer, PreviewSource, PreviewState } from './previewPlayer';
import { createPreviewProgram, type PreviewProgram } from './previewProgram';

const IDLE_STATE: PreviewState = { key: null, kind: null };

type PreviewDependencies = { engine: AudioEngine; onError(error: unknown): void };

type RunningPreview = VoiceSource & { timeline: Timeline; endFrame: number };

export function createPreviewPlayer({ engine, onError }: PreviewDependencies): PreviewPlayer {
  const { setState, ...store } = createStore<PreviewState>(() => IDLE_STATE);
  const scheduler = createScheduler(engine);
  const preloadIfDue = createPreloader(engine);
  let running: RunningPreview | null = null;
  /** The latest program, until its audio is loaded. */
  let loadingProgram: PreviewProgram | null = null;

  /** Places `program` at the position of the running preview, or else at its own start. */
  function placeProgram({ loop, passCount, listVoices, getSound }: PreviewProgram): RunningPreview {
    const clockFrame = engine.getClockFrame();
    const timeline = running
      ? replaceLoop(running.timeline, loop, clockFrame)
      : { ...loop, originFrame: clockFrame + START_DELAY_FRAMES };
    return {
      timeline,
      endFrame: timeline.originFrame + passCount * loop.lengthFrames,
      listVoices: (range) => listClockVoices(listVoices, timeline.originFrame, range),
      getSound,
    };
  }

  async function startProgram(program: PreviewProgram): Promise<void> {
    if (program.loop.lengthFrames <= 0) {
      stop();
      return;
    }
    loadingProgram = program;
    const preload = preloadVoices(engine, placeProgram(program), engine.getClockFrame());
    await Promise.all([engine.resume(), preload]);
    if (loadingProgram === program) {
      loadingProgram = null;
      running = placeProgram(program);
      scheduler.refresh(running);
    }
  }

  function update(key: string, source: PreviewSource): void {
    if (key === store.getState().key) {
      startProgram(createPreviewProgram(source)).catch((error) => {
        stop(key);
        onError(error);
      });
    }
  }

  function stopProgram(): void {
    running = null;
    loadingProgram = null;
    scheduler.stopAllVoices();
  }

  function stop(key?: string): void {
    if (key === undefined || key === store.getState().key) {
      stopProgram();
      setState(IDLE_STATE, true);
    }
  }

  engine.subscribeToSuspension(() => stop());
  engine.subscribeToTicks(() => {
    if (!running) {
      return;
    }
    scheduler.refreshIfDue(running);
    preloadIfDue(running);
    if (engine.getClockFrame() >= running.endFrame && !loadingProgram) {
      stop();
    }
  });

  return {
    ...store,
    play(key, source) {
      stopProgram();
      setState({ key, kind: source.kind });
      update(key, source);
    },
    update,
    stop,
    getPositionMs() {
      if (!running) {
        return 0;
      }
      const { timeline, endFrame } = running;
      const { frameInPass } = locateFrame(timeline, Math.min(engine.getClockFrame(), endFrame - 1));
      return convertFramesToMs(timeline.offsetFrames + Math.max(0, frameInPass));
    },
  };
}
