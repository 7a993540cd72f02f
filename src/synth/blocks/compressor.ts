import { convertDbToGain } from './decibels';
import type { StereoProcessor } from './processor';
import { convertTimeToCoefficient } from './smoothing';

export type CompressorOptions = {
  thresholdDb: number;
  /** Decibels of input above the threshold for each decibel of output. */
  ratio: number;
  attackMs: number;
  releaseMs: number;
};

/** A peak compressor with linked channels and no make-up gain. */
export function createCompressor(options: CompressorOptions): StereoProcessor {
  const state = new Float64Array(2);

  return ({ left, right }, startFrame, endFrame) => {
    const { abs, max, pow } = Math;
    const threshold = convertDbToGain(options.thresholdDb);
    const exponent = 1 / options.ratio - 1;
    const attack = convertTimeToCoefficient(options.attackMs);
    const peakDecay = 1 - convertTimeToCoefficient(options.releaseMs);
    let [peak, level] = state;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      peak = max(abs(left[frame]), abs(right[frame]), peak * peakDecay);
      level += attack * (peak - level);
      if (level > threshold) {
        const gain = pow(level / threshold, exponent);
        left[frame] *= gain;
        right[frame] *= gain;
      }
    }
    state.set([peak, level]);
  };
}
