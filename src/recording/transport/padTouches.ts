import { compact } from 'es-toolkit';

import type { Timeline } from '@/src/audio/engine/timeline';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { collectPadSampleIds } from '@/src/storage/sampleReferences';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import type { HitRequest, HitTime, LiveHits } from './liveHits';
import { startRoll, startSlide, startTap, type PadGesture } from './padGestures';
import type { Transport, TransportDependencies } from './transport';

/** The length of a held note whose finger lifted before the output was ready. */
const DEFERRED_TAP_FRAMES = convertMsToFrames(150);

/** A press whose sample takes longer to load is dropped, because it would sound too late. */
const LOAD_TIMEOUT_FRAMES = convertMsToFrames(1500);

type PadControls = Pick<
  Transport,
  'preparePads' | 'pressPad' | 'slidePad' | 'releasePad' | 'cancelTouches'
>;

type PadTouches = {
  controls: PadControls;
  /** Call on every tick. */
  advance(clockFrame: number): void;
  /** Forgets every touch, without releasing it. */
  clear(): void;
};

type PadTouchDependencies = Pick<
  TransportDependencies,
  'engine' | 'getSamples' | 'getSettings' | 'onError'
> & {
  liveHits: LiveHits;
  /** Undefined while the transport is stopped. */
  getTimeline(): Timeline | undefined;
  getLatencyFrames(): number;
  onPlayOnlyPress(padIndex: number): void;
};

/** `gesture` is null while the touch waits for the output or for its sample. */
type Touch = { pad: PadAssignment; sample: Sample; gesture: PadGesture | null };

export function createPadTouches(dependencies: PadTouchDependencies): PadTouches {
  const { engine, liveHits, getSamples, getSettings } = dependencies;
  const touches = new Map<number, Touch>();
  const waitingTouches = new Set<Touch>();
  let pads: readonly PadAssignment[] = [];
  /** While stopped, the first finger down sets the beat that rolls and slides follow. */
  let firstPressFrame = 0;

  function getHitTime(frame: number): HitTime {
    return { frame, recordedFrame: frame - dependencies.getLatencyFrames() };
  }

  function getTimeline(): Timeline {
    const { bpm } = getSettings();
    const freeTimeline = { originFrame: firstPressFrame, lengthFrames: 0, offsetFrames: 0, bpm };
    return dependencies.getTimeline() ?? freeTimeline;
  }

  function startGesture({ pad, sample }: Touch): PadGesture {
    const request = createHitRequest(pad, sample, getHitTime(engine.getClockFrame()));
    const gestureDependencies = { liveHits, getTimeline, getSettings };
    const { rollGrid } = getSettings();
    if (touches.size <= 1) {
      firstPressFrame = request.start.frame;
    }
    if (rollGrid) {
      return startRoll(gestureDependencies, request, rollGrid);
    }
    return request.isHeld && pad.slideSampleIds
      ? startSlide(gestureDependencies, request)
      : startTap(gestureDependencies, request);
  }

  async function startGestureWhenReady(pointerId: number, touch: Touch): Promise<void> {
    const timeoutFrame = engine.getClockFrame() + LOAD_TIMEOUT_FRAMES;
    waitingTouches.add(touch);
    try {
      await Promise.all([engine.resume(), engine.loadSound(touch.sample)]);
      const isDown = touches.get(pointerId) === touch;
      if (waitingTouches.has(touch) && isDown) {
        touch.gesture = startGesture(touch);
      } else if (waitingTouches.has(touch) && engine.getClockFrame() < timeoutFrame) {
        startGesture(touch).release(getHitTime(engine.getClockFrame() + DEFERRED_TAP_FRAMES));
      }
    } finally {
      waitingTouches.delete(touch);
    }
  }

  function pressPad(pointerId: number, padIndex: number): void {
    // Pointer ids are reused, and the release of the previous touch may never have arrived.
    releasePad(pointerId);
    const pad = pads[padIndex];
    const sample = pad?.sampleId ? getSamples().get(pad.sampleId) : undefined;
    if (!sample) {
      return;
    }
    const touch: Touch = { pad, sample, gesture: null };
    touches.set(pointerId, touch);
    if (engine.canTrigger(sample)) {
      touch.gesture = startGesture(touch);
    } else {
      startGestureWhenReady(pointerId, touch).catch(dependencies.onError);
    }
    if (!sample.recordable) {
      dependencies.onPlayOnlyPress(padIndex);
    }
  }

  function slidePad(pointerId: number, rateIndex: number): void {
    const touch = touches.get(pointerId);
    const sampleId = touch?.pad.slideSampleIds?.[rateIndex];
    const sample = sampleId ? getSamples().get(sampleId) : undefined;
    if (sample) {
      touch?.gesture?.slideTo?.(sample, engine.getClockFrame());
    }
  }

  function releasePad(pointerId: number): void {
    touches.get(pointerId)?.gesture?.release(getHitTime(engine.getClockFrame()));
    touches.delete(pointerId);
  }

  return {
    controls: {
      preparePads(nextPads) {
        pads = nextPads;
        const samples = getSamples();
        const sampleIds = [...collectPadSampleIds(pads)];
        return engine.setPadSamples(compact(sampleIds.map((sampleId) => samples.get(sampleId))));
      },
      pressPad,
      slidePad,
      releasePad,
      cancelTouches() {
        waitingTouches.clear();
        touches.forEach((_, pointerId) => releasePad(pointerId));
      },
    },
    advance(clockFrame) {
      touches.forEach(({ gesture }) => gesture?.advance?.(clockFrame));
    },
    clear() {
      touches.clear();
      waitingTouches.clear();
    },
  };
}

function createHitRequest(pad: PadAssignment, sample: Sample, start: HitTime): HitRequest {
  const { padIndex, gain, choke } = pad;
  const event = { padIndex, sampleId: sample.id, velocity: gain, ...(choke && { choke }) };
  return { event, sample, start, isHeld: pad.mode === 'hold' };
}
