import type { ChannelProcessor } from '../blocks/processor';
import { SAMPLE_RATE_HZ } from '../stereoAudio';
import type { Sweep } from './patches/patch';

/**
 * A feedback comb whose delay follows `movement`. It keeps its own output, since later stages
 * overwrite the frames that it feeds back.
 */
export function createCombFilter(
  [closedHz, openHz]: Sweep,
  feedback: number,
  movement: Float64Array,
): ChannelProcessor {
  const outputs = new Float32Array(movement.length);

  return (values, startFrame, endFrame) => {
    const closedDelayFrames = SAMPLE_RATE_HZ / closedHz;
    const delayRangeFrames = SAMPLE_RATE_HZ / openHz - closedDelayFrames;
    const inputGain = Math.sqrt(1 - feedback * feedback);
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const position = frame - closedDelayFrames - delayRangeFrames * movement[frame];
      const output = inputGain * values[frame] + feedback * readInterpolated(outputs, position);
      outputs[frame] = output;
      values[frame] = output;
    }
  };
}

/** Reads at a fractional `position` before the last frame. Negative positions are silent. */
export function readInterpolated(values: Float32Array, position: number): number {
  if (position < 0) {
    return 0;
  }
  const index = position | 0;
  const value = values[index];
  return value + (position - index) * (values[index + 1] - value);
}
