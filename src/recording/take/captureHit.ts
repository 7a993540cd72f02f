import { clamp } from 'es-toolkit';

import { locateFrame, type Timeline } from '@/src/audio/engine/timeline';
import type { PadEvent } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';

/** A hit in clock frames, with the latency offset and any swing already taken out. */
export type PlayedHit = {
  event: Omit<PadEvent, 'tMs' | 'releaseMs'>;
  startFrame: number;
  /** Null for a one-shot. */
  releaseFrame: number | null;
  /** For a later part of a slide, the start of its first part. */
  slideStartFrame?: number;
};

export type CapturedHit = { event: PadEvent; passIndex: number };

/** Clamps `hit` to `bounds` and converts its times to those at `takeBpm`. Only `tMs` wraps. */
export function captureHit(
  hit: PlayedHit,
  timeline: Timeline,
  takeBpm: number,
  bounds: FrameRange,
): CapturedHit {
  const convertToTakeMs = (frameCount: number): number =>
    convertFramesToMs((frameCount * timeline.bpm) / takeBpm);
  const lengthMs = convertToTakeMs(timeline.lengthFrames);

  // Counting whole passes in rounded lengths keeps a release equal to the start that follows it.
  function getElapsedMs(frame: number): number {
    const boundedFrame = clamp(frame, bounds.startFrame, bounds.endFrame);
    const { passIndex, frameInPass } = locateFrame(timeline, boundedFrame);
    return passIndex * lengthMs + convertToTakeMs(frameInPass);
  }

  const startMs = getElapsedMs(hit.startFrame);
  const passIndex = lengthMs === 0 ? 0 : Math.floor(startMs / lengthMs);
  const tMs = startMs - passIndex * lengthMs;
  const releaseMs =
    hit.releaseFrame === null ? null : tMs + Math.max(1, getElapsedMs(hit.releaseFrame) - startMs);
  const event = { ...hit.event, tMs, releaseMs };
  if (hit.slideStartFrame !== undefined) {
    // The parts stay in phase only if the offset follows the stored, rounded times.
    event.offsetFrames = convertMsToFrames(
      Math.max(0, startMs - getElapsedMs(hit.slideStartFrame)),
    );
  }
  return { event, passIndex };
}
