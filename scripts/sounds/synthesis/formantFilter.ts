import { createBiquadFilter, type BiquadOptions } from '@/src/synth/blocks/biquadFilter';
import type { Envelope } from '@/src/synth/blocks/envelope';
import { addScaled } from '@/src/synth/blocks/gain';
import { createSweptFilter } from '@/src/synth/blocks/sweptFilter';
import type { StereoAudio } from '@/src/synth/stereoAudio';

import { getValueAtFrame } from './signal';

/** The first five formants of a high voice. */
const VOWEL_FORMANTS_HZ = {
  oo: [370, 850, 2700, 3800, 4950],
  oh: [500, 900, 2830, 3800, 4950],
  ah: [850, 1250, 2900, 3900, 4950],
  eh: [600, 2050, 2850, 3900, 4950],
  ee: [340, 2600, 3200, 4100, 4950],
};

/** Alternating signs keep adjacent formants from cancelling between their peaks. */
const FORMANT_BANDS = [
  { q: 6, gain: 1 },
  { q: 9, gain: -1 },
  { q: 14, gain: 0.8 },
  { q: 16, gain: -0.7 },
  { q: 14, gain: 0.35 },
];

/** Keeps the fundamental under an open vowel, which otherwise sounds like a reed. */
const CHEST_FILTER: BiquadOptions = { type: 'lowpass', frequencyHz: 170 };

export type FormantOptions = {
  vowels: readonly (readonly [timeMs: number, vowel: keyof typeof VOWEL_FORMANTS_HZ])[];
};

/** Glides through `vowels`. The band gains assume the spectrum of a saw. */
export function applyFormantFilter(audio: StereoAudio, { vowels }: FormantOptions): void {
  for (const output of [audio.left, audio.right]) {
    const input = output.slice();
    createBiquadFilter(CHEST_FILTER)(output, 0, output.length);
    FORMANT_BANDS.forEach(({ q, gain }, formantIndex) => {
      const centreHz: Envelope = vowels.map(([timeMs, vowel]) => [
        timeMs,
        VOWEL_FORMANTS_HZ[vowel][formantIndex],
      ]);
      const getCutoffHz = (frame: number): number => getValueAtFrame(centreHz, frame);
      const band = input.slice();
      createSweptFilter({ type: 'bandpass', q, getCutoffHz })(band, 0, band.length);
      addScaled(output, band, gain);
    });
  }
}
