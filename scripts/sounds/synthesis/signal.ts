import { getEnvelopeValue, type Envelope } from '@/src/synth/blocks/envelope';
import { raiseToPower } from '@/src/synth/blocks/power';
import { convertCutoffToCoefficient } from '@/src/synth/blocks/smoothing';
import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';

export const MS_PER_FRAME = 1000 / SAMPLE_RATE_HZ;
export const TWO_PI = 2 * Math.PI;

const FOLLOWER_CUTOFF_HZ = 55;

/** Reads an envelope whose positions are milliseconds. */
export function getValueAtFrame(envelope: Envelope, frame: number): number {
  return getEnvelopeValue(envelope, frame * MS_PER_FRAME);
}

/** Returns the gain per frame of an exponential decay that falls by 60 dB in `decayMs`. */
export function getDecayPerFrame(decayMs: number): number {
  return raiseToPower(0.001, MS_PER_FRAME / decayMs);
}

/** Cubic Hermite interpolation. Returns 0 unless all four neighbours of `position` exist. */
export function readInterpolated(values: Float32Array, position: number): number {
  const index = Math.floor(position);
  if (index < 1 || index + 2 >= values.length) {
    return 0;
  }
  const fraction = position - index;
  const previous = values[index - 1];
  const current = values[index];
  const next = values[index + 1];
  const afterNext = values[index + 2];
  const linear = (next - previous) / 2;
  const quadratic = previous - 2.5 * current + 2 * next - afterNext / 2;
  const cubic = (afterNext - previous) / 2 + 1.5 * (current - next);
  return ((cubic * fraction + quadratic) * fraction + linear) * fraction + current;
}

export function measureRms(values: Float32Array): number {
  let sum = 0;
  for (let frame = 0; frame < values.length; frame += 1) {
    sum += values[frame] * values[frame];
  }
  return Math.sqrt(sum / values.length);
}

export function followEnvelope(values: Float32Array): Float32Array {
  const coefficient = convertCutoffToCoefficient(FOLLOWER_CUTOFF_HZ);
  const levels = new Float32Array(values.length);
  let firstStage = 0;
  let secondStage = 0;
  for (let frame = 0; frame < values.length; frame += 1) {
    firstStage += coefficient * (Math.abs(values[frame]) - firstStage);
    secondStage += coefficient * (firstStage - secondStage);
    levels[frame] = secondStage;
  }
  return levels;
}
