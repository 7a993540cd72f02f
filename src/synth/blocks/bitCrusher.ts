import { SAMPLE_RATE_HZ } from '../stereoAudio';
import type { ChannelProcessor } from './processor';

export type BitCrusherOptions = {
  bitDepth: number;
  /** The sample-and-hold rate, at most `SAMPLE_RATE_HZ`. Its aliasing is the effect. */
  holdRateHz: number;
};

export function createBitCrusher({ bitDepth, holdRateHz }: BitCrusherOptions): ChannelProcessor {
  const state = Float64Array.of(1, 0);

  return (values, startFrame, endFrame) => {
    const { round } = Math;
    const levelCount = 2 ** (bitDepth - 1);
    const phaseStep = holdRateHz / SAMPLE_RATE_HZ;
    let [phase, heldValue] = state;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      if (phase >= 1) {
        phase -= 1;
        heldValue = round(values[frame] * levelCount) / levelCount;
      }
      phase += phaseStep;
      values[frame] = heldValue;
    }
    state.set([phase, heldValue]);
  };
}
