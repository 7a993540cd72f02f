import { preloadVoices } from '@/src/audio/engine/preloader';
import { LOOK_AHEAD_FRAMES, START_DELAY_FRAMES } from '@/src/audio/engine/scheduler';
import { locateFrame } from '@/src/audio/engine/timeline';
import type { Voice } from '@/src/audio/plan/voice';
import { applyTake } from '@/src/recording/take/applyTake';
import type { PlayedHit } from '@/src/recording/take/captureHit';
import { createTakeRecorder, type TakeRecorder } from '@/src/recording/take/takeRecorder';
import type { Layer, Sequence } from '@/src/storage/records/sequence';
import type { Take } from '@/src/storage/records/take';
import type { FrameRange } from '@/src/synth/frameRange';
import {
  BEATS_PER_BAR,
  convertBarsToFrames,
  convertBarsToMs,
  convertFramesToBeats,
  convertFramesToMs,
  convertMsToFrames,
} from '@/src/synth/musicalTime';

import { listClickVoices, preloadClicks } from './metronome';
import { createPlayback, type Playback } from './playback';
import type { TransportDependencies, TransportSettings, TransportState } from './transport';

/** A hit this long before the first downbeat still belongs to the take. */
const EARLY_HIT_FRAMES = convertMsToFrames(120);

/** One run of the transport, from Play or Record to Stop, with any number of takes. */
export type Session = {
  playback: Playback;
  /** True if a loop or a click sounds at the start, so that `preload` must finish first. */
  needsPreload: boolean;
  preload(): Promise<unknown>;
  start(clockFrame: number): void;
  isStarted(): boolean;
  getSequence(): Sequence;
  getRecorder(): TakeRecorder | null;
  getState(clockFrame: number): TransportState;
  getPositionMs(clockFrame: number): number;
  /** 0 unless the player follows a loop or a click. */
  getLatencyFrames(): number;
  listClicks(range: FrameRange): Voice[];
  setSequence(sequence: Sequence, clockFrame: number): void;
  startTake(startFrame: number): void;
  /** Records `hits`, and adds the take to the plan before their next pass is scheduled. */
  recordHits(hits: PlayedHit[], clockFrame: number): void;
  /** Returns the sequence with the new layer, or null if the take has no events. */
  closeTake(clockFrame: number): Sequence | null;
};

export function createSession(
  { engine, files, getSamples, getSettings, onError }: TransportDependencies,
  initialSequence: Sequence,
  startsWithTake: boolean,
): Session {
  const settings = getSettings();
  const hasCountIn = startsWithTake && settings.isCountInOn;
  const startsWithFirstTake = startsWithTake && initialSequence.layers.length === 0;
  const startsWithClicks = hasCountIn || settings.isMetronomeOn;
  const needsPreload = !startsWithFirstTake || startsWithClicks;
  let sequence = initialSequence;
  let recorder: TakeRecorder | null = null;
  let isStarted = false;
  let replanFrame = Infinity;
  const playback = createPlayback(getStartSequence(), settings.bpm, getSamples);

  function getStartSequence(): Sequence {
    return startsWithFirstTake && !isStarted ? setTakeLength(sequence, settings) : sequence;
  }

  function getCountInFrames(): number {
    return hasCountIn ? convertBarsToFrames(1, playback.getTimeline().bpm) : 0;
  }

  function startTake(startFrame: number): void {
    recorder = createTakeRecorder({
      files,
      sequence: getStartSequence(),
      startFrame,
      getTimeline: playback.getTimeline,
      getGroove: () => getGroove(getSettings()),
      onError,
    });
  }

  function playTake(take: Take, passIndexes: readonly number[], clockFrame: number): Sequence {
    const sequenceWithTake = applyTake(sequence, take);
    playback.setSequence(sequenceWithTake, clockFrame);
    playback.skipLivePasses(sequenceWithTake.layers[sequence.layers.length], passIndexes);
    replanFrame = Infinity;
    return sequenceWithTake;
  }

  function getFrameInPass(clockFrame: number): number {
    return isStarted
      ? locateFrame(playback.getTimeline(), clockFrame).frameInPass
      : -getCountInFrames();
  }

  function getState(clockFrame: number): TransportState {
    const { lengthFrames, bpm } = playback.getTimeline();
    const state = {
      sequenceId: sequence.id,
      lengthMs: convertFramesToMs(lengthFrames),
      countInBeat: null,
    };
    const beatIndex = Math.floor(convertFramesToBeats(getFrameInPass(clockFrame), bpm));
    const hasTake = isStarted ? recorder !== null : startsWithTake;
    if (!hasTake) {
      return { ...state, status: 'playing' };
    }
    if (hasCountIn && beatIndex < 0) {
      const countInBeat = Math.max(1, BEATS_PER_BAR + 1 + beatIndex);
      return { ...state, status: 'countingIn', countInBeat };
    }
    return { ...state, status: sequence.layers.length === 0 ? 'recording' : 'overdubbing' };
  }

  return {
    playback,
    needsPreload,
    preload: () =>
      Promise.all([startsWithClicks && preloadClicks(engine), preloadVoices(engine, playback, 0)]),
    start(clockFrame) {
      const leadFrames = needsPreload ? START_DELAY_FRAMES + getCountInFrames() : 0;
      playback.setOrigin(clockFrame + leadFrames);
      if (startsWithTake) {
        startTake(clockFrame + leadFrames - (needsPreload ? EARLY_HIT_FRAMES : 0));
      }
      isStarted = true;
    },
    isStarted: () => isStarted,
    getSequence: () => sequence,
    getRecorder: () => recorder,
    getState,
    getPositionMs: (clockFrame) => convertFramesToMs(Math.max(0, getFrameInPass(clockFrame))),
    getLatencyFrames() {
      const hasReference = needsPreload || sequence.layers.length > 0;
      return hasReference ? convertMsToFrames(getSettings().latencyOffsetMs) : 0;
    },
    listClicks(range) {
      const timeline = playback.getTimeline();
      const startFrame = timeline.originFrame - getCountInFrames();
      const endFrame = getSettings().isMetronomeOn ? Infinity : timeline.originFrame;
      return listClickVoices(timeline, { startFrame, endFrame }, range);
    },
    setSequence(nextSequence, clockFrame) {
      sequence = nextSequence;
      if (recorder) {
        playTake(recorder.getOpenTake(), recorder.passIndexes, clockFrame);
      } else {
        playback.setSequence(getStartSequence(), clockFrame);
      }
    },
    startTake,
    recordHits(hits, clockFrame) {
      if (!recorder) {
        return;
      }
      const loopFrames = playback.getTimeline().lengthFrames || Infinity;
      for (const hit of hits) {
        recorder.addHit(hit);
        // The look-ahead is doubled, because quantising can move the repeat earlier.
        replanFrame = Math.min(replanFrame, hit.startFrame + loopFrames - 2 * LOOK_AHEAD_FRAMES);
      }
      if (clockFrame >= replanFrame) {
        playTake(recorder.getOpenTake(), recorder.passIndexes, clockFrame);
      }
    },
    closeTake(clockFrame) {
      const take = recorder?.getClosedTake(clockFrame);
      const passIndexes = recorder?.passIndexes ?? [];
      recorder = null;
      if (!take || take.layer.events.length === 0) {
        return null;
      }
      sequence = playTake(take, passIndexes, clockFrame);
      return sequence;
    },
  };
}

/** Gives an empty sequence the length of its first take: whole bars, or 0 for a free length. */
function setTakeLength(sequence: Sequence, settings: TransportSettings): Sequence {
  const { bpm = settings.bpm } = sequence;
  const bars = settings.takeBars ?? undefined;
  return {
    ...sequence,
    bpm,
    bars,
    lengthMs: convertBarsToMs(bars ?? 0, bpm),
  };
}

function getGroove({ recordGrid, swing }: TransportSettings): Pick<Layer, 'grid' | 'swing'> {
  return { ...(recordGrid && { grid: recordGrid }), ...(swing > 0 && { swing }) };
}
