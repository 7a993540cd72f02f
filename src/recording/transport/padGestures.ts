import { LOOK_AHEAD_FRAMES } from '@/src/audio/engine/scheduler';
import type { Timeline } from '@/src/audio/engine/timeline';
import { getStepFrame } from '@/src/audio/plan/timing';
import type { Sample } from '@/src/storage/records/sample';
import type { Grid } from '@/src/storage/records/sequence';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import type { HitRequest, HitTime, LiveHit, LiveHits } from './liveHits';
import { findBeatAfter, findStepAfter } from './steps';
import type { TransportSettings } from './transport';

/** A slide starts on a known frame, so that each later part continues in phase. */
const SLIDE_START_DELAY_FRAMES = convertMsToFrames(5);

/** What one finger plays, from its press to its release. */
export type PadGesture = {
  release(time: HitTime): void;
  /** Schedules the hits that are due. */
  advance?(clockFrame: number): void;
  slideTo?(sample: Sample, clockFrame: number): void;
};

type GestureDependencies = {
  liveHits: LiveHits;
  getTimeline(): Timeline;
  getSettings(): TransportSettings;
};

/** The hits of one gesture, each of which releases the one before it. */
type HitChain = {
  getLastHit(): LiveHit;
  appendHit(request: HitRequest, previousRelease: HitTime): void;
  /** Cancels the hits that start after `frame`, and gives the current one `release`. */
  truncate(frame: number, release: HitTime | null): void;
};

export function startTap({ liveHits }: GestureDependencies, request: HitRequest): PadGesture {
  const hit = liveHits.triggerHit(request);
  return { release: (time) => liveHits.setRelease(hit, time) };
}

/** The press sounds at once and counts as its nearest step. Repeats follow on the later steps. */
export function startRoll(
  { liveHits, getTimeline, getSettings }: GestureDependencies,
  request: HitRequest,
  initialGrid: Grid,
): PadGesture {
  const firstHit = liveHits.triggerHit({
    ...request,
    event: { ...request.event, grid: initialGrid },
  });
  const chain = createHitChain(liveHits, firstHit);
  let scheduleKey = '';

  function appendRepeat(timeline: Timeline, grid: Grid, swing: number, clockFrame: number): void {
    const { start } = chain.getLastHit();
    const isAfterPress = start === firstHit.start;
    const stepFrames = getStepFrame(1, { grid, swing: 0, bpm: timeline.bpm });
    const lastFrame = isAfterPress ? start.frame + Math.round(stepFrames / 2) : start.recordedFrame;
    const step = findStepAfter(timeline, Math.max(lastFrame, clockFrame), grid, swing);
    const heldFrames = isAfterPress ? stepFrames : step.frame - start.frame;
    chain.appendHit(
      {
        ...request,
        event: { ...request.event, grid },
        start: { frame: step.frame, recordedFrame: step.straightFrame },
      },
      { frame: step.frame, recordedFrame: start.recordedFrame + heldFrames },
    );
  }

  return {
    release: (time) => chain.truncate(time.frame, time),
    advance(clockFrame) {
      const { rollGrid, swing } = getSettings();
      const timeline = getTimeline();
      const key = [
        rollGrid,
        swing,
        timeline.bpm,
        timeline.originFrame,
        timeline.lengthFrames,
      ].join();
      if (key !== scheduleKey) {
        scheduleKey = key;
        chain.truncate(clockFrame, null);
      }
      while (rollGrid && chain.getLastHit().start.frame < clockFrame + LOOK_AHEAD_FRAMES) {
        appendRepeat(timeline, rollGrid, swing, clockFrame);
      }
    },
  };
}

/** Each switch starts the new sample on the next beat, at the offset that the note has reached. */
export function startSlide(
  { liveHits, getTimeline }: GestureDependencies,
  request: HitRequest,
): PadGesture {
  const start = { ...request.start, frame: request.start.frame + SLIDE_START_DELAY_FRAMES };
  const chain = createHitChain(liveHits, liveHits.scheduleHit({ ...request, start }));

  function appendPart(sample: Sample, clockFrame: number): void {
    const { frame } = findBeatAfter(getTimeline(), Math.max(clockFrame, start.frame));
    const time = { frame, recordedFrame: frame };
    const event = { ...request.event, sampleId: sample.id, offsetFrames: frame - start.frame };
    const slideStartFrame = start.recordedFrame;
    chain.appendHit({ event, sample, start: time, isHeld: true, slideStartFrame }, time);
  }

  return {
    release: (time) => chain.truncate(time.frame, time),
    slideTo(sample, clockFrame) {
      if (sample.id === chain.getLastHit().sample.id) {
        return;
      }
      chain.truncate(clockFrame + SLIDE_START_DELAY_FRAMES, null);
      if (sample.id !== chain.getLastHit().sample.id) {
        appendPart(sample, clockFrame + SLIDE_START_DELAY_FRAMES);
      }
    },
  };
}

function createHitChain(liveHits: LiveHits, firstHit: LiveHit): HitChain {
  const hits = [firstHit];
  const getLastHit = (): LiveHit => hits[hits.length - 1];
  return {
    getLastHit,
    appendHit(request, previousRelease) {
      liveHits.setRelease(getLastHit(), previousRelease);
      hits.push(liveHits.scheduleHit(request));
    },
    truncate(frame, release) {
      while (hits.length > 1 && getLastHit().start.frame > frame) {
        liveHits.cancelHit(getLastHit());
        hits.pop();
      }
      liveHits.setRelease(getLastHit(), release);
    },
  };
}
