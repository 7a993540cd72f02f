import { SAMPLE_RATE_HZ } from '../stereoAudio';

/** Returns `c` for the one-pole low-pass `state += c * (input - state)`. */
export function convertCutoffToCoefficient(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
}

/** Returns the one-pole coefficient that covers 63% of a step in `timeMs`. */
export function convertTimeToCoefficient(timeMs: number): number {
  return 1 - Math.exp(-1000 / (timeMs * SAMPLE_RATE_HZ));
}
