import { findPointIndex, getGainAt, type GainPoint } from '@/src/audio/plan/envelope';
import { VOICE_FADE_FRAMES, type Voice } from '@/src/audio/plan/voice';

import type { AudioClock } from './audioClock';
import type { OutputParam } from './audioOutput';

/** A phone queues 64 events per parameter and ignores the rest. */
const MAX_QUEUED_POINTS = 24;

const GAIN_TOLERANCE = 1e-6;

/** Writes a voice's envelope to its gain parameter, a few points ahead of the clock. */
export type GainAutomation = {
  writePoints(clockFrame: number): void;
  /** Follows the envelope of `voice` from `frame` on, without a step in the gain. */
  changeEnvelope(voice: Voice, frame: number): void;
};

/** The voice is silent before `onsetFrame`, and fades in there if that is after its start. */
export function createGainAutomation(
  param: OutputParam,
  clock: AudioClock,
  initialVoice: Voice,
  onsetFrame: number,
): GainAutomation {
  let points: GainPoint[] = [];
  let writtenCount = 0;

  function startEnvelope(voice: Voice): void {
    const gain = onsetFrame > voice.startFrame ? 0 : voice.envelope[0].gain;
    points = listClockPoints(voice, { frame: onsetFrame, gain });
    writtenCount = 1;
    // A live hit can sound before its nominal start, so the first gain applies at once.
    param.setValueAtTime(gain, 0);
  }

  function writePoints(clockFrame: number): void {
    if (writtenCount === points.length) {
      return;
    }
    if (writtenCount === 1) {
      param.setValueAtTime(points[0].gain, clock.convertToSeconds(points[0].frame));
    }
    const endIndex = Math.min(
      points.length,
      findPointIndex(points, clockFrame) + MAX_QUEUED_POINTS,
    );
    for (; writtenCount < endIndex; writtenCount += 1) {
      const { frame, gain } = points[writtenCount];
      param.linearRampToValueAtTime(gain, clock.convertToSeconds(frame));
    }
  }

  startEnvelope(initialVoice);

  return {
    writePoints,
    changeEnvelope(voice, frame) {
      if (frame <= onsetFrame) {
        param.cancelScheduledValues(0);
        startEnvelope(voice);
      } else {
        const gain = getGainAt(points, frame);
        // Cancelling removes a ramp in progress, so its part up to `frame` is written again.
        param.cancelScheduledValues(clock.convertToSeconds(frame));
        param.linearRampToValueAtTime(gain, clock.convertToSeconds(frame));
        points = listClockPoints(voice, { frame, gain });
        writtenCount = 1;
      }
      writePoints(frame);
    },
  };
}

/** Returns points in clock frames that lead from `firstPoint` onto the envelope of `voice`. */
function listClockPoints({ startFrame, envelope }: Voice, firstPoint: GainPoint): GainPoint[] {
  const points = [firstPoint];
  let elapsedFrames = firstPoint.frame - startFrame;
  if (Math.abs(getGainAt(envelope, elapsedFrames) - firstPoint.gain) > GAIN_TOLERANCE) {
    elapsedFrames += VOICE_FADE_FRAMES;
    points.push({ frame: startFrame + elapsedFrames, gain: getGainAt(envelope, elapsedFrames) });
  }
  for (const { frame, gain } of envelope) {
    if (frame > elapsedFrames) {
      points.push({ frame: startFrame + frame, gain });
    }
  }
  return points;
}
