import { convertSemitonesToRatio } from '@/src/synth/blocks/pitch';
import type { RandomSource } from '@/src/synth/blocks/random';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { createStereoAudio, SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import { getDecayPerFrame, TWO_PI } from './signal';

const MAX_MODE_HZ = 19000;
/** A mode is rendered until it has fallen by 90 dB. */
const RENDERED_DECAY_COUNT = 1.5;

export type Mode = readonly [frequencyRatio: number, gain: number, decayMs: number];

export type ModalOptions = {
  frequencyHz: number;
  modes: readonly Mode[];
  /** Largest random detune of a mode, drawn for each channel. */
  detuneCents?: number;
  /** Spreads the energy of many modes over time. Otherwise they start together, as a strike. */
  hasRandomPhases?: boolean;
};

/** A sum of decaying sines: a drum head, a bar, a cymbal or a string. */
export function renderModalResonator(
  options: ModalOptions,
  frameCount: number,
  getRandom: RandomSource,
): StereoAudio {
  const { frequencyHz, modes, detuneCents = 0, hasRandomPhases = false } = options;
  const audio = createStereoAudio(frameCount);
  for (const mode of modes.filter(([ratio]) => ratio * frequencyHz < MAX_MODE_HZ)) {
    const startAngle = hasRandomPhases ? TWO_PI * getRandom() : 0;
    for (const values of [audio.left, audio.right]) {
      const detuneRatio = convertSemitonesToRatio(((2 * getRandom() - 1) * detuneCents) / 100);
      addMode(values, mode, frequencyHz * detuneRatio, startAngle);
    }
  }
  return audio;
}

function addMode(
  values: Float32Array,
  [ratio, gain, decayMs]: Mode,
  frequencyHz: number,
  startAngle: number,
): void {
  const frameCount = Math.min(values.length, convertMsToFrames(RENDERED_DECAY_COUNT * decayMs));
  const angleStep = (TWO_PI * ratio * frequencyHz) / SAMPLE_RATE_HZ;
  const stepReal = getDecayPerFrame(decayMs) * Math.cos(angleStep);
  const stepImaginary = getDecayPerFrame(decayMs) * Math.sin(angleStep);
  let real = gain * Math.cos(startAngle);
  let imaginary = gain * Math.sin(startAngle);
  for (let frame = 0; frame < frameCount; frame += 1) {
    values[frame] += imaginary;
    const nextReal = real * stepReal - imaginary * stepImaginary;
    imaginary = real * stepImaginary + imaginary * stepReal;
    real = nextReal;
  }
}
