import { clamp } from 'es-toolkit';

import { SAMPLE_RATE_HZ } from '../stereoAudio';
import type { ChannelProcessor } from './processor';

const FRAMES_PER_CUTOFF_UPDATE = 16;
const MIN_CUTOFF_HZ = 10;
const MAX_CUTOFF_HZ = 20000;

export type SweptFilterOptions = {
  type: 'lowpass' | 'highpass' | 'bandpass';
  getCutoffHz(frame: number): number;
  /** Defaults to a Butterworth response. A band-pass has unity gain at its centre for any `q`. */
  q?: number;
};

/** A trapezoidal state-variable filter, which stays stable however fast its cutoff moves. */
export function createSweptFilter(options: SweptFilterOptions): ChannelProcessor {
  const { type, getCutoffHz, q = Math.SQRT1_2 } = options;
  const state = new Float64Array(2);

  return (values, startFrame, endFrame) => {
    const damping = 1 / q;
    const lowGain = type === 'lowpass' ? 1 : 0;
    const bandGain = type === 'bandpass' ? damping : 0;
    const highGain = type === 'highpass' ? 1 : 0;
    let [bandState, lowState] = state;

    let frame = startFrame;
    while (frame < endFrame) {
      const updateFrame = frame - (frame % FRAMES_PER_CUTOFF_UPDATE);
      const segmentEndFrame = Math.min(endFrame, updateFrame + FRAMES_PER_CUTOFF_UPDATE);
      const cutoffHz = clamp(getCutoffHz(updateFrame), MIN_CUTOFF_HZ, MAX_CUTOFF_HZ);
      const g = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
      const feedback = damping + g;
      const scale = 1 / (1 + g * feedback);
      for (; frame < segmentEndFrame; frame += 1) {
        const high = (values[frame] - feedback * bandState - lowState) * scale;
        const band = g * high + bandState;
        const low = g * band + lowState;
        bandState = g * high + band;
        lowState = g * band + low;
        values[frame] = lowGain * low + bandGain * band + highGain * high;
      }
    }
    state.set([bandState, lowState]);
  };
}
