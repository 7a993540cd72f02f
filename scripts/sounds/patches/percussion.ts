import { getChordRoot, getNoteHz } from '../notation';
import type { SoundRecipe } from '../soundRecipe';
import { createDrive, DC_BLOCKER } from './effectPresets';
import { createNoiseBurst, createRamp, type NoiseBurst } from './layers';
import type { Mode } from '../synthesis/modalResonator';
import type { Effect } from '../synthesis/patch';

const PITCH_SETTLE_MS = 90;

type Resonator = {
  modes: Mode[];
  strike: NoiseBurst;
  /** Pitch at the strike against the settled pitch, since a struck head is tighter. */
  bendRatio: number;
};

const RESONATORS = {
  tom: {
    modes: [
      [1, 1, 620],
      [1.5, 0.35, 260],
      [1.98, 0.3, 200],
      [2.44, 0.2, 150],
      [3.9, 0.15, 90],
    ],
    strike: { centreHz: 2800, decayMs: 70, peakDb: -8 },
    bendRatio: 1.6,
  },
  handDrum: {
    modes: [
      [1, 1, 280],
      [1.51, 0.4, 120],
      [2.02, 0.45, 130],
      [2.9, 0.25, 70],
      [4.2, 0.2, 40],
    ],
    strike: { centreHz: 1900, decayMs: 35, peakDb: -7 },
    bendRatio: 1.12,
  },
  wood: {
    modes: [
      [1, 1, 130],
      [1.72, 0.4, 60],
      [2.76, 0.5, 55],
      [5.4, 0.25, 30],
    ],
    strike: { centreHz: 4000, decayMs: 14, peakDb: -8 },
    bendRatio: 1,
  },
  rim: {
    modes: [
      [1, 0.8, 70],
      [2.2, 0.6, 55],
      [3.7, 1, 65],
      [5.3, 0.6, 40],
      [8.1, 0.4, 28],
    ],
    strike: { centreHz: 5500, decayMs: 30, peakDb: -5 },
    bendRatio: 1,
  },
  cowbell: {
    modes: [
      [1, 1, 380],
      [1.48, 0.9, 300],
      [3, 0.4, 210],
      [4.44, 0.35, 160],
      [7.4, 0.2, 90],
    ],
    strike: { centreHz: 3200, decayMs: 20, peakDb: -8 },
    bendRatio: 1,
  },
  steel: {
    modes: [
      [1, 0.8, 650],
      [2.76, 1, 560],
      [2.81, 0.6, 480],
      [5.4, 0.8, 400],
      [8.93, 0.6, 260],
      [13.3, 0.4, 170],
    ],
    strike: { centreHz: 6000, decayMs: 45, peakDb: -3 },
    bendRatio: 1,
  },
} satisfies Record<string, Resonator>;

type PercussionOptions = {
  name: string;
  resonator: keyof typeof RESONATORS;
  note: string;
  durationMs: number;
  effects: Effect[];
};

export function createPercussion({
  name,
  resonator,
  note,
  durationMs,
  effects,
}: PercussionOptions): SoundRecipe {
  const { modes, strike, bendRatio } = RESONATORS[resonator];
  const speed = createRamp(PITCH_SETTLE_MS, [bendRatio, bendRatio ** 0.3, 1]);
  return {
    name,
    family: 'percussion',
    key: getChordRoot(note),
    patch: {
      durationMs,
      layers: [
        {
          source: { type: 'modal', frequencyHz: getNoteHz(note), modes },
          effects: [{ type: 'varispeed', speed }],
        },
        createNoiseBurst(strike),
      ],
      effects: [createDrive(8), ...effects, DC_BLOCKER],
    },
  };
}
