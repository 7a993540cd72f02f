import type { ChannelProcessor } from '../blocks/processor';
import { SAMPLE_RATE_HZ } from '../stereoAudio';

const FRAMES_PER_CENTRE_UPDATE = 32;

type SweptBandOptions = {
  /** At most 5 kHz, above which the filter is unstable at a low `q`. */
  getCentreHz(frame: number): number;
  q: number;
  /** Gain of the band that is added to the signal: a peak if positive, and a notch at -1. */
  gain: number;
};

/** A Chamberlin filter, which on Hermes costs under half of mixing in `createSweptFilter`. */
export function createSweptBand({ getCentreHz, q, gain }: SweptBandOptions): ChannelProcessor {
  const state = new Float64Array(2);

  return (values, startFrame, endFrame) => {
    const damping = 1 / q;
    const bandGain = gain * damping;
    let [low, band] = state;
    let frame = startFrame;
    while (frame < endFrame) {
      const tuning = 2 * Math.sin((Math.PI * getCentreHz(frame)) / SAMPLE_RATE_HZ);
      const segmentEndFrame = Math.min(endFrame, frame + FRAMES_PER_CENTRE_UPDATE);
      for (; frame < segmentEndFrame; frame += 1) {
        const input = values[frame];
        values[frame] = input + bandGain * band;
        low += tuning * band;
        band += tuning * (input - low - damping * band);
      }
    }
    state.set([low, band]);
  };
}
