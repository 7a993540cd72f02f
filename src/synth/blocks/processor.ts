import type { Job } from '@/src/utils/job';

import { forEachBlock } from '../frameRange';
import type { StereoAudio } from '../stereoAudio';

/** A few milliseconds of the slowest block on Hermes. */
const FRAMES_PER_SLICE = 2048;

/**
 * Processes the frames from `startFrame` up to but excluding `endFrame` in place. It keeps its
 * state between calls, so consecutive ranges give the same output as one call.
 */
export type ChannelProcessor = (values: Float32Array, startFrame: number, endFrame: number) => void;

/** A `ChannelProcessor` for both channels. */
export type StereoProcessor = (audio: StereoAudio, startFrame: number, endFrame: number) => void;

/** Gives each channel a processor of its own. */
export function createStereoProcessor(createProcessor: () => ChannelProcessor): StereoProcessor {
  const processLeft = createProcessor();
  const processRight = createProcessor();
  return ({ left, right }, startFrame, endFrame) => {
    processLeft(left, startFrame, endFrame);
    processRight(right, startFrame, endFrame);
  };
}

export function processInSlices(audio: StereoAudio, processRange: StereoProcessor): Job<void> {
  return forEachBlock(audio.left.length, FRAMES_PER_SLICE, ({ startFrame, endFrame }) =>
    processRange(audio, startFrame, endFrame),
  );
}
