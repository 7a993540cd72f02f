import { SAMPLE_RATE_HZ } from '../stereoAudio';
import { convertDbToGain } from './decibels';
import type { ChannelProcessor } from './processor';

export type BiquadOptions = {
  type: 'lowpass' | 'highpass' | 'bandpass' | 'peaking' | 'lowshelf' | 'highshelf';
  frequencyHz: number;
  /** Defaults to a Butterworth response. */
  q?: number;
  /** For the peaking and shelf types. */
  gainDb?: number;
};

type Coefficients = [b0: number, b1: number, b2: number, a0: number, a1: number, a2: number];

/** A fixed second-order filter. For a moving cutoff use `createSweptFilter`. */
export function createBiquadFilter(options: BiquadOptions): ChannelProcessor {
  const coefficients = calculateCoefficients(options);
  const normalised = coefficients.map((coefficient) => coefficient / coefficients[3]);
  const state = new Float64Array(2);

  return (values, startFrame, endFrame) => {
    const [b0, b1, b2, , a1, a2] = normalised;
    let [z1, z2] = state;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const input = values[frame];
      const output = b0 * input + z1;
      z1 = b1 * input - a1 * output + z2;
      z2 = b2 * input - a2 * output;
      values[frame] = output;
    }
    state.set([z1, z2]);
  };
}

/** The formulas of the Audio EQ Cookbook. */
function calculateCoefficients(options: BiquadOptions): Coefficients {
  const { type, frequencyHz, q = Math.SQRT1_2, gainDb = 0 } = options;
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const cos = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * q);
  const a = convertDbToGain(gainDb / 2);

  switch (type) {
    case 'lowpass':
      return [(1 - cos) / 2, 1 - cos, (1 - cos) / 2, 1 + alpha, -2 * cos, 1 - alpha];
    case 'highpass':
      return [(1 + cos) / 2, -1 - cos, (1 + cos) / 2, 1 + alpha, -2 * cos, 1 - alpha];
    case 'bandpass':
      return [alpha, 0, -alpha, 1 + alpha, -2 * cos, 1 - alpha];
    case 'peaking':
      return [1 + alpha * a, -2 * cos, 1 - alpha * a, 1 + alpha / a, -2 * cos, 1 - alpha / a];
    case 'lowshelf':
      return calculateLowShelf(a, cos, alpha);
    case 'highshelf': {
      // A high shelf is a low shelf mirrored about a quarter of the sample rate.
      const [b0, b1, b2, a0, a1, a2] = calculateLowShelf(a, -cos, alpha);
      return [b0, -b1, b2, a0, -a1, a2];
    }
  }
}

function calculateLowShelf(a: number, cos: number, alpha: number): Coefficients {
  const slope = 2 * Math.sqrt(a) * alpha;
  return [
    a * (a + 1 - (a - 1) * cos + slope),
    2 * a * (a - 1 - (a + 1) * cos),
    a * (a + 1 - (a - 1) * cos - slope),
    a + 1 + (a - 1) * cos + slope,
    -2 * (a - 1 + (a + 1) * cos),
    a + 1 + (a - 1) * cos - slope,
  ];
}
