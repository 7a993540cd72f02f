import type { Envelope } from '../../blocks/envelope';

/** Rises from 0 to 1 at `peakProgress`, then falls back to 0. */
export function createSwell(peakProgress: number): Envelope {
  return [
    [0, 0],
    [peakProgress, 1],
    [1, 0],
  ];
}

/** Is 1 from `openProgress` to `closeProgress`, and 0 from `silentProgress` on. */
export function createGate(
  openProgress: number,
  closeProgress: number,
  silentProgress: number = 1,
): Envelope {
  return [
    [0, 0],
    [openProgress, 1],
    [closeProgress, 1],
    [silentProgress, 0],
  ];
}

/** Starts at 1, falls to `kneeValue` at `kneeProgress`, then falls to 0. */
export function createDecay(kneeProgress: number, kneeValue: number): Envelope {
  return [
    [0, 1],
    [kneeProgress, kneeValue],
    [1, 0],
  ];
}
