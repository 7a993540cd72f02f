import { remove } from 'es-toolkit';

import { getSoundFrameCount } from '@/src/audio/engine/sound';
import { planHit, releaseVoice, type Voice } from '@/src/audio/plan/voice';
import type { PlayedHit } from '@/src/recording/take/captureHit';
import type { Sample } from '@/src/storage/records/sample';

import type { LiveVoices } from './liveVoices';

/** A moment of a hit: when it sounds, and when a take records it, without latency or swing. */
export type HitTime = { frame: number; recordedFrame: number };

export type HitRequest = Pick<PlayedHit, 'event' | 'slideStartFrame'> & {
  sample: Sample;
  start: HitTime;
  isHeld: boolean;
};

/** `voice` is as it was started, without the release. */
export type LiveHit = HitRequest & { voice: Voice; release: HitTime | null };

/** Tracks each live hit until its start and its release have passed, when a take can record it. */
export type LiveHits = {
  triggerHit(request: HitRequest): LiveHit;
  scheduleHit(request: HitRequest): LiveHit;
  /** Null withdraws a release that has not passed. A one-shot ignores the call. */
  setRelease(hit: LiveHit, release: HitTime | null): void;
  cancelHit(hit: LiveHit): void;
  /** Returns each recordable hit once, when it is complete at `frame`. */
  takeCompleteHits(frame: number): PlayedHit[];
  /** Returns the recordable holds that are down at `frame`, as if they were released then. */
  listOpenHits(frame: number): PlayedHit[];
  clear(): void;
};

export function createLiveHits(liveVoices: LiveVoices, getVolume: () => number): LiveHits {
  let hits: LiveHit[] = [];
  let hitCount = 0;

  function addHit(request: HitRequest): LiveHit {
    const { event, sample, start, isHeld, slideStartFrame } = request;
    hitCount += 1;
    const voice = planHit({
      id: `live:${hitCount}`,
      layerId: '',
      event,
      sample: { id: sample.id, frameCount: getSoundFrameCount(sample) },
      startFrame: start.frame,
      isHeld,
      volume: getVolume(),
    });
    const hit = { event, sample, start, isHeld, slideStartFrame, voice, release: null };
    hits.push(hit);
    return hit;
  }

  return {
    triggerHit(request) {
      const hit = addHit(request);
      liveVoices.triggerVoice(hit.voice, hit.sample);
      return hit;
    },
    scheduleHit(request) {
      const hit = addHit(request);
      liveVoices.scheduleVoice(hit.voice, hit.sample);
      return hit;
    },
    setRelease(hit, release) {
      if (hit.isHeld) {
        hit.release = release;
        liveVoices.updateVoice(release ? releaseVoice(hit.voice, release.frame) : hit.voice);
      }
    },
    cancelHit(hit) {
      remove(hits, (otherHit) => otherHit === hit);
      liveVoices.cancelVoice(hit.voice.id);
    },
    takeCompleteHits(frame) {
      return remove(hits, (hit) => isComplete(hit, frame))
        .filter(({ sample }) => sample.recordable)
        .map((hit) => createPlayedHit(hit, hit.release?.recordedFrame ?? null));
    },
    listOpenHits(frame) {
      return hits
        .filter(({ sample, start, isHeld }) => sample.recordable && isHeld && start.frame <= frame)
        .map((hit) => createPlayedHit(hit, frame));
    },
    clear() {
      hits = [];
      liveVoices.clear();
    },
  };
}

function isComplete({ start, release, isHeld }: LiveHit, frame: number): boolean {
  const lastTime = isHeld ? release : start;
  return lastTime !== null && lastTime.frame <= frame;
}

function createPlayedHit(
  { event, start, slideStartFrame }: LiveHit,
  releaseFrame: number | null,
): PlayedHit {
  return { event, startFrame: start.recordedFrame, releaseFrame, slideStartFrame };
}
