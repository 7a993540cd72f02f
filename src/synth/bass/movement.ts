import { getEnvelopeValue } from '../blocks/envelope';
import type { Patch } from './patches/patch';

/** Returns how far the sound is open, from 0 to 1, at `progress` (0 to 1) through a pulse. */
export function getMovement({ movement }: Patch, progress: number): number {
  return Math.sin((Math.PI / 2) * getEnvelopeValue(movement, progress)) ** 2;
}

/** Returns the mid layer's gain, from 0 to 1, at `progress` (0 to 1) through a pulse. */
export function getLevel({ movement, level = movement }: Patch, progress: number): number {
  return Math.sin((Math.PI / 2) * getEnvelopeValue(level, progress));
}

export function getPeakProgress({ movement }: Patch): number {
  const [progress] = movement.reduce((peak, point) => (point[1] > peak[1] ? point : peak));
  return progress;
}
