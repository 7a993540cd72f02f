import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';

import type { OutputContext } from './audioOutput';
import type { Timers } from './timers';

/** A phone truncates times to frames and a browser interpolates, so aim just past the frame. */
const FRAME_BIAS = 1e-4;

/** The offset between the two clocks is the greatest seen in this window and the one before. */
const OFFSET_WINDOW_SECONDS = 0.5;

/** Bounds the extrapolation when the output stalls. It exceeds a Bluetooth render burst. */
const MAX_EXTRAPOLATION_SECONDS = 0.2;

/** Frames are at `SAMPLE_RATE_HZ`; output frames are at the rate of the context. */
export type AudioClock = {
  /** Interpolates between the bursts in which `currentTime` moves. */
  getFrame(): number;
  /** The position up to which the context has rendered. */
  getRenderedFrame(): number;
  /** Discards the offset, which is stale after a suspension. */
  resetOffset(): void;
  convertToOutputFrames(frameCount: number): number;
  convertOutputFramesToSeconds(outputFrameCount: number): number;
  convertToSeconds(frame: number): number;
};

export function createAudioClock(context: OutputContext, timers: Timers): AudioClock {
  let lastFrame = 0;
  let lastContextSeconds = 0;
  let windowStartSeconds = 0;
  let offsetSeconds = -Infinity;
  let previousOffsetSeconds = -Infinity;

  function resetOffset(): void {
    lastContextSeconds = context.currentTime;
    offsetSeconds = -Infinity;
    previousOffsetSeconds = -Infinity;
  }

  function measureOffset(contextSeconds: number, systemSeconds: number): void {
    if (systemSeconds - windowStartSeconds >= OFFSET_WINDOW_SECONDS) {
      windowStartSeconds = systemSeconds;
      previousOffsetSeconds = offsetSeconds;
      offsetSeconds = -Infinity;
    }
    offsetSeconds = Math.max(offsetSeconds, contextSeconds - systemSeconds);
    lastContextSeconds = contextSeconds;
  }

  function getFrame(): number {
    const contextSeconds = context.currentTime;
    const systemSeconds = timers.getTimeMs() / 1000;
    if (context.state !== 'running') {
      resetOffset();
    } else if (contextSeconds !== lastContextSeconds) {
      measureOffset(contextSeconds, systemSeconds);
    }
    const estimatedSeconds = Math.min(
      systemSeconds + Math.max(offsetSeconds, previousOffsetSeconds),
      contextSeconds + MAX_EXTRAPOLATION_SECONDS,
    );
    const seconds = Math.max(estimatedSeconds, contextSeconds);
    lastFrame = Math.max(lastFrame, Math.round(seconds * SAMPLE_RATE_HZ));
    return lastFrame;
  }

  function convertToOutputFrames(frameCount: number): number {
    return Math.round((frameCount * context.sampleRate) / SAMPLE_RATE_HZ);
  }

  function convertOutputFramesToSeconds(outputFrameCount: number): number {
    return outputFrameCount === 0 ? 0 : (outputFrameCount + FRAME_BIAS) / context.sampleRate;
  }

  return {
    getFrame,
    getRenderedFrame: () => Math.round(context.currentTime * SAMPLE_RATE_HZ),
    resetOffset,
    convertToOutputFrames,
    convertOutputFramesToSeconds,
    convertToSeconds: (frame) => convertOutputFramesToSeconds(convertToOutputFrames(frame)),
  };
}
