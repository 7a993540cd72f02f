import { clamp, range } from 'es-toolkit';

import { PATCHES } from '@/src/synth/bass/characters';
import { getLevel, getMovement } from '@/src/synth/bass/movement';
import type { Pulse } from '@/src/synth/bass/pulses';

const SEGMENT_WIDTH_PT = 2;
const MIN_SEGMENT_COUNT = 8;
const MAX_SEGMENT_COUNT = 96;

/** The height of a sound that is at full level with its filters closed. */
const CLOSED_HEIGHT_FRACTION = 0.35;

/** Beat `startBeat` is at x = 0, and silence is at y = `height`. */
type Viewport = { startBeat: number; beatWidth: number; height: number };

/** Returns an SVG path with one hump for each pulse, whose height is its level and brightness. */
export function buildMovementPath(pulses: readonly Pulse[], viewport: Viewport): string {
  return pulses.map((pulse) => buildPulsePath(pulse, viewport)).join('');
}

function buildPulsePath(pulse: Pulse, { startBeat, beatWidth, height }: Viewport): string {
  const patch = PATCHES[pulse.character];
  const startX = (pulse.startBeat - startBeat) * beatWidth;
  const width = (pulse.endBeat - pulse.startBeat) * beatWidth;
  const formatPoint = (progress: number, value: number): string =>
    `${(startX + progress * width).toFixed(1)} ${((1 - value) * height).toFixed(1)}`;

  const segmentCount = clamp(
    Math.ceil(width / SEGMENT_WIDTH_PT),
    MIN_SEGMENT_COUNT,
    MAX_SEGMENT_COUNT,
  );
  const points = range(segmentCount + 1).map((index) => {
    const progress = index / segmentCount;
    const openness =
      CLOSED_HEIGHT_FRACTION + (1 - CLOSED_HEIGHT_FRACTION) * getMovement(patch, progress);
    return formatPoint(progress, openness * getLevel(patch, progress));
  });
  return `M${[formatPoint(0, 0), ...points, formatPoint(1, 0)].join('L')}`;
}
