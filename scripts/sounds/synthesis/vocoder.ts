import { createBiquadFilter } from '@/src/synth/blocks/biquadFilter';
import type { StereoAudio } from '@/src/synth/stereoAudio';

import { followEnvelope, measureRms } from './signal';
import { renderSpeech, type SpeechOptions } from './speech';

const BAND_COUNT = 22;
const LOWEST_BAND_HZ = 180;
const HIGHEST_BAND_HZ = 7200;
const BAND_Q = 5;
/** Limits the boost of a band in which the carrier has no partial. */
const MIN_RELATIVE_BAND_RMS = 0.04;

export type VocoderOptions = {
  speech: SpeechOptions;
  /** Frequency of each carrier band against its speech band. Above 1 the voice sounds smaller. */
  formantRatio: number;
};

/** Imposes the spectral envelope of the speech on `carrier`. */
export function applyVocoder(carrier: StereoAudio, { speech, formantRatio }: VocoderOptions): void {
  const modulator = renderSpeech(speech, carrier.left.length).left;
  const bands = Array.from({ length: BAND_COUNT }, (_, bandIndex) => {
    const centreHz =
      LOWEST_BAND_HZ * (HIGHEST_BAND_HZ / LOWEST_BAND_HZ) ** (bandIndex / (BAND_COUNT - 1));
    return { centreHz, levels: followEnvelope(extractBand(modulator, centreHz)) };
  });

  for (const output of [carrier.left, carrier.right]) {
    const input = output.slice();
    const minBandRms = MIN_RELATIVE_BAND_RMS * measureRms(input);
    output.fill(0);
    for (const { centreHz, levels } of bands) {
      const band = extractBand(input, centreHz * formantRatio);
      const whiteningGain = 1 / Math.max(minBandRms, measureRms(band));
      for (let frame = 0; frame < output.length; frame += 1) {
        output[frame] += band[frame] * whiteningGain * levels[frame];
      }
    }
  }
}

function extractBand(values: Float32Array, frequencyHz: number): Float32Array {
  const band = values.slice();
  for (let stage = 0; stage < 2; stage += 1) {
    createBiquadFilter({ type: 'bandpass', frequencyHz, q: BAND_Q })(band, 0, band.length);
  }
  return band;
}
