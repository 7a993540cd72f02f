import { median } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '@/src/audio/engine/audioEngine';
import type { ReadonlyStore } from '@/src/audio/engine/readonlyStore';
import {
  createScheduler,
  START_DELAY_FRAMES,
  type VoiceSource,
} from '@/src/audio/engine/scheduler';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';

import { getClickSound, listClickVoices, preloadClicks } from './metronome';

export const CALIBRATION_CLICK_COUNT = 16;

const CLICK_BPM = 100;
const CLICK_INTERVAL_MS = 60000 / CLICK_BPM;

/** The first clicks only let the user find the beat. */
const WARM_UP_CLICK_COUNT = 4;

/** A tap more than this ahead of a click is a late answer to the click before it. */
const MAX_EARLY_TAP_MS = 150;

const MIN_TAP_COUNT = 8;
const MAX_MEDIAN_DEVIATION_MS = 30;

/** `message` is in the user's words. */
export type CalibrationResult =
  { status: 'measured'; offsetMs: number } | { status: 'refused'; message: string };

export type CalibrationState =
  { status: 'idle' } | { status: 'listening'; tapCount: number } | CalibrationResult;

type LatencyCalibration = ReadonlyStore<CalibrationState> & {
  /** Plays the clicks, after which the state holds a result. Rejects if the output cannot start. */
  start(): Promise<void>;
  /** Call on touch down. */
  addTap(): void;
  cancel(): void;
};

/** `tapTimesMs` count from the first click. */
export function estimateLatency(tapTimesMs: readonly number[]): CalibrationResult {
  const offsetsMs = tapTimesMs
    .map((timeMs) => timeMs + MAX_EARLY_TAP_MS)
    .filter((timeMs) => timeMs >= WARM_UP_CLICK_COUNT * CLICK_INTERVAL_MS)
    .map((timeMs) => (timeMs % CLICK_INTERVAL_MS) - MAX_EARLY_TAP_MS);
  if (offsetsMs.length < MIN_TAP_COUNT) {
    return { status: 'refused', message: 'Too few taps. Tap on every click until they stop.' };
  }
  const medianMs = median(offsetsMs);
  const deviationMs = median(offsetsMs.map((offsetMs) => Math.abs(offsetMs - medianMs)));
  if (deviationMs > MAX_MEDIAN_DEVIATION_MS) {
    return { status: 'refused', message: 'The taps were too uneven. Tap once on each click.' };
  }
  return { status: 'measured', offsetMs: Math.max(0, Math.round(medianMs)) };
}

/** It subscribes to `engine` only while it runs, so a screen may create its own. */
export function createLatencyCalibration(engine: AudioEngine): LatencyCalibration {
  const { setState, ...store } = createStore<CalibrationState>(() => ({ status: 'idle' }));
  const scheduler = createScheduler(engine);
  let subscriptions: (() => void)[] = [];
  /** Null unless it is listening. */
  let tapFrames: number[] | null = null;

  function resetState(state: CalibrationState): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    tapFrames = null;
    scheduler.stopAllVoices();
    setState(state, true);
  }

  function cancel(): void {
    resetState({ status: 'idle' });
  }

  function playClicks(frames: number[]): void {
    const originFrame = engine.getClockFrame() + START_DELAY_FRAMES;
    const endFrame = originFrame + convertMsToFrames(CALIBRATION_CLICK_COUNT * CLICK_INTERVAL_MS);
    const timeline = { originFrame, lengthFrames: 0, offsetFrames: 0, bpm: CLICK_BPM };
    const clicks: VoiceSource = {
      listVoices: (range) =>
        listClickVoices(timeline, { startFrame: originFrame, endFrame }, range),
      getSound: getClickSound,
    };
    scheduler.refresh(clicks);
    const unsubscribe = engine.subscribeToTicks(() => {
      scheduler.refreshIfDue(clicks);
      if (engine.getClockFrame() >= endFrame) {
        resetState(estimateLatency(frames.map((frame) => convertFramesToMs(frame - originFrame))));
      }
    });
    subscriptions.push(unsubscribe);
  }

  return {
    ...store,
    async start() {
      resetState({ status: 'listening', tapCount: 0 });
      const frames: number[] = [];
      tapFrames = frames;
      subscriptions.push(engine.subscribeToSuspension(cancel));
      try {
        await Promise.all([engine.resume(), preloadClicks(engine)]);
      } catch (error) {
        cancel();
        throw error;
      }
      if (tapFrames === frames) {
        playClicks(frames);
      }
    },
    addTap() {
      if (tapFrames) {
        tapFrames.push(engine.getClockFrame());
        setState({ status: 'listening', tapCount: tapFrames.length }, true);
      }
    },
    cancel,
  };
}
