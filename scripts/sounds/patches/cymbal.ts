import type { SoundRecipe } from '../soundRecipe';
import { createDrive } from './effectPresets';
import { createMetalSource, createNoiseBurst } from './layers';
import type { DecayOptions } from '../synthesis/amplitude';
import type { Effect } from '../synthesis/patch';

const HIGHEST_MODE_HZ = 16500;

type CymbalOptions = {
  name: string;
  durationMs: number;
  envelope: DecayOptions;
  /** About 20 modes ring like a bell, and 200 make a wash. */
  modeCount: number;
  lowCutHz: number;
  presenceHz: number;
  /** Level of the sizzle against the modes. */
  noiseDb: number;
  effects?: Effect[];
};

export function createCymbal(options: CymbalOptions): SoundRecipe {
  const {
    name,
    durationMs,
    envelope,
    modeCount,
    lowCutHz,
    presenceHz,
    noiseDb,
    effects = [],
  } = options;
  const plate = {
    lowHz: lowCutHz / 3,
    highHz: HIGHEST_MODE_HZ,
    modeCount,
    decayMs: 6 * durationMs,
  };
  return {
    name,
    family: 'hats',
    patch: {
      durationMs,
      layers: [
        // The drive adds sum and difference tones, as the non-linearity of a real plate does.
        { source: createMetalSource(name, plate), effects: [createDrive(9)] },
        { source: { type: 'noise', width: 0.5 }, peakDb: noiseDb },
        createNoiseBurst({ centreHz: presenceHz, q: 0.4, decayMs: 25, peakDb: -1 }),
      ],
      effects: [
        { type: 'highpass', frequencyHz: lowCutHz },
        { type: 'highpass', frequencyHz: lowCutHz / 3 },
        { type: 'peaking', frequencyHz: presenceHz, q: 1.2, gainDb: 5 },
        { type: 'lowpass', frequencyHz: HIGHEST_MODE_HZ },
        { type: 'decay', ...envelope },
        ...effects,
        { type: 'limit', driveDb: 5 },
      ],
    },
  };
}
