import type { Envelope } from '@/src/synth/blocks/envelope';
import { raiseToPower } from '@/src/synth/blocks/power';
import { createRandomSource, hashTextToSeed } from '@/src/synth/blocks/random';

import type { DecayOptions } from '../synthesis/amplitude';
import type { Mode } from '../synthesis/modalResonator';
import type { PatchLayer, Source } from '../synthesis/patch';

export type NoiseBurst = DecayOptions & {
  centreHz: number;
  peakDb: number;
  q?: number;
  width?: number;
};

export type MetalPlate = { lowHz: number; highHz: number; modeCount: number; decayMs: number };

/** Returns an envelope whose `values` are evenly spaced from 0 to `durationMs`. */
export function createRamp(durationMs: number, values: readonly number[]): Envelope {
  return values.map((value, index) => [(durationMs * index) / (values.length - 1), value]);
}

export function createNoiseBurst({
  centreHz,
  peakDb,
  q = 0.8,
  width = 0.3,
  ...decay
}: NoiseBurst): PatchLayer {
  return {
    source: { type: 'noise', width },
    effects: [
      { type: 'bandpass', frequencyHz: centreHz, q },
      { type: 'decay', ...decay },
    ],
    peakDb,
  };
}

/** Inharmonic modes at random frequencies, which `name` seeds. */
export function createMetalSource(
  name: string,
  { lowHz, highHz, modeCount, decayMs }: MetalPlate,
): Source {
  const getRandom = createRandomSource(hashTextToSeed(name));
  const modes = Array.from({ length: modeCount }, (_, modeIndex): Mode => [
    raiseToPower(highHz / lowHz, (modeIndex + getRandom()) / modeCount),
    0.2 + getRandom() ** 2,
    decayMs * (0.5 + 0.7 * getRandom()),
  ]);
  return { type: 'modal', frequencyHz: lowHz, modes, detuneCents: 0.8, hasRandomPhases: true };
}
