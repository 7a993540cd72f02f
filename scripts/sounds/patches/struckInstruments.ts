import { createDrive } from './effectPresets';
import type { Instrument } from './instrument';
import { createNoiseBurst } from './layers';
import type { Mode } from '../synthesis/modalResonator';
import type { PatchLayer } from '../synthesis/patch';

const PARTIAL_COUNT = 28;

type StringOptions = {
  /** The inharmonicity coefficient, which sharpens the upper partials. */
  stiffness: number;
  /** Where the string is struck, as a fraction of its length. */
  strikePosition: number;
  /** Partial `n` has a gain of `n ** -rolloff`. */
  rolloff: number;
  decayMs: number;
};

const PIANO_MODES = createStringModes({
  stiffness: 0.0004,
  strikePosition: 0.12,
  rolloff: 1.45,
  decayMs: 4600,
});
const DULCIMER_MODES = createStringModes({
  stiffness: 0.00015,
  strikePosition: 0.09,
  rolloff: 0.85,
  decayMs: 2400,
});
const GUITAR_MODES = createStringModes({
  stiffness: 0.00004,
  strikePosition: 0.17,
  rolloff: 1,
  decayMs: 3200,
});
const VIBRAPHONE_MODES: Mode[] = [
  [1, 1, 2600],
  [4, 0.45, 900],
  [10, 0.16, 260],
];
const KALIMBA_MODES: Mode[] = [
  [1, 1, 1100],
  [2, 0.12, 400],
  [5.9, 0.4, 180],
  [14.2, 0.18, 70],
];

function createStringModes({ stiffness, strikePosition, rolloff, decayMs }: StringOptions): Mode[] {
  return Array.from({ length: PARTIAL_COUNT }, (_, index) => {
    const partial = index + 1;
    return [
      partial * Math.sqrt(1 + stiffness * (partial ** 2 - 1)),
      Math.sin(Math.PI * partial * strikePosition) / partial ** rolloff,
      decayMs / (1 + 0.22 * index),
    ];
  });
}

function createModalLayer(frequencyHz: number, modes: Mode[], detuneCents: number): PatchLayer {
  return { source: { type: 'modal', frequencyHz, modes, detuneCents } };
}

export const PIANO: Instrument = {
  attackMs: 1,
  releaseMs: 260,
  createNoteLayers: (hz) => [
    createModalLayer(hz, PIANO_MODES, 1),
    { ...createModalLayer(hz, PIANO_MODES, 3), effects: [{ type: 'decay', decayMs: 1300 }] },
    createNoiseBurst({ centreHz: 700, decayMs: 70, peakDb: -13 }),
  ],
  effects: [{ type: 'highshelf', frequencyHz: 2500, gainDb: 3 }],
};

export const DULCIMER: Instrument = {
  attackMs: 0.5,
  releaseMs: 600,
  createNoteLayers: (hz) => [
    createModalLayer(hz, DULCIMER_MODES, 2),
    createModalLayer(hz, DULCIMER_MODES, 7),
    createNoiseBurst({ centreHz: 2600, decayMs: 25, peakDb: -10 }),
  ],
  effects: [createDrive(3)],
};

export const TREMOLO_GUITAR: Instrument = {
  attackMs: 1,
  releaseMs: 200,
  createNoteLayers: (hz) => [createModalLayer(hz, GUITAR_MODES, 1)],
  effects: [
    { type: 'peaking', frequencyHz: 2400, q: 1.3, gainDb: 7 },
    createDrive(9),
    { type: 'lowpass', frequencyHz: 4800 },
    { type: 'tremolo', rateHz: [[0, 5.6]], depth: 0.55 },
  ],
};

export const VIBRAPHONE: Instrument = {
  attackMs: 1,
  releaseMs: 400,
  createNoteLayers: (hz) => [createModalLayer(hz, VIBRAPHONE_MODES, 2)],
  effects: [{ type: 'tremolo', rateHz: [[0, 4.2]], depth: 0.3 }],
};

export const KALIMBA: Instrument = {
  attackMs: 0.5,
  releaseMs: 400,
  createNoteLayers: (hz) => [
    createModalLayer(hz, KALIMBA_MODES, 2),
    createNoiseBurst({ centreHz: 1500, decayMs: 25, peakDb: -13 }),
  ],
  effects: [createDrive(1)],
};
