import { getChordRoot, getNoteHz } from '../notation';
import type { SoundRecipe } from '../soundRecipe';
import { createDrive, DC_BLOCKER } from './effectPresets';
import { createNoiseBurst, type NoiseBurst } from './layers';
import type { Effect, PatchLayer } from '../synthesis/patch';

type KickOptions = {
  name: string;
  /** The note on which the pitch sweep settles. */
  note: string;
  durationMs: number;
  /** Time for the sweep to come within half an octave of `note`. */
  sweepMs: number;
  /** Height of the first milliseconds of the sweep: about 30 for a thud and 60 for a zap. */
  attackSemitones: number;
  /** Level of the sub tail against the punch, from 0 to 1. */
  tailGain: number;
  driveDb: number;
  /** The beater, the shell and the air. */
  bursts: NoiseBurst[];
  effects?: Effect[];
};

export function createKick(options: KickOptions): SoundRecipe {
  const { name, note, durationMs, bursts, effects = [] } = options;
  return {
    name,
    family: 'kicks',
    key: getChordRoot(note),
    patch: {
      durationMs,
      layers: [createBody(options), ...bursts.map(createNoiseBurst)],
      effects: [
        ...effects,
        { type: 'saturate', curve: 'hard', driveDb: 3.5 },
        DC_BLOCKER,
        { type: 'limit', driveDb: 1.5 },
      ],
    },
  };
}

function createBody(options: KickOptions): PatchLayer {
  const { note, durationMs, sweepMs, attackSemitones, tailGain, driveDb } = options;
  return {
    source: {
      type: 'oscillator',
      waveform: 'sine',
      frequencyHz: getNoteHz(note),
      bendSemitones: [
        [0, attackSemitones],
        [0.16 * sweepMs, 28],
        [0.5 * sweepMs, 16],
        [sweepMs, 6],
        [2.2 * sweepMs, 0],
      ],
    },
    effects: [
      {
        type: 'gain',
        envelope: [
          [1.4 * sweepMs, 1],
          [0.45 * durationMs, tailGain],
          [0.75 * durationMs, tailGain / 4],
          [durationMs, 0],
        ],
      },
      createDrive(driveDb),
    ],
  };
}
