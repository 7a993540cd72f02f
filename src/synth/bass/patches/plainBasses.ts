import type { PlainCharacter } from '@/src/storage/records/bassRecipe';

import { VOWELS } from '../vowels';
import { createDecay, createSwell } from './curves';
import type { Patch } from './patch';

const SUSTAINED: Patch['level'] = [[0, 1]];

/** Basses that play each pulse as a separate note. */
export const PLAIN_PATCHES: Record<PlainCharacter, Patch> = {
  /** A sine, with enough low harmonics to be heard on a small speaker. */
  sub: {
    defaultTone: { vowel: VOWELS.oo, growl: 0.2, drive: 0.5, sub: 0.92 },
    movement: createDecay(0.2, 0.6),
    level: SUSTAINED,
    carriers: [
      { wave: 'sine', ratio: 1, gain: 0.7 },
      { wave: 'sine', ratio: 2, gain: 0.3 },
    ],
    modulators: [{ ratio: 3, depthCycles: [0.1, 0.2] }],
    noiseGain: 0,
    stages: [
      { type: 'drive', curve: 'soft', driveDb: 12 },
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 3 },
      { type: 'lowpass', cutoffHz: [450, 900], q: 0.7 },
    ],
    width: 0,
  },
  /** A sine that drops onto its note and decays, clipped. */
  '808': {
    defaultTone: { vowel: VOWELS.oh, growl: 0.2, drive: 0.55, sub: 0.86 },
    movement: createDecay(0.12, 0.55),
    level: createDecay(0.45, 0.55),
    pitchDropCycles: 2,
    carriers: [
      { wave: 'sine', ratio: 1, gain: 0.8 },
      { wave: 'sine', ratio: 2, gain: 0.2 },
    ],
    modulators: [{ ratio: 2, depthCycles: [0.05, 0.3] }],
    noiseGain: 0.003,
    stages: [
      { type: 'drive', curve: 'hard', driveDb: 18 },
      { type: 'vowel', from: VOWELS.oh, to: VOWELS.oo, gain: 1.5 },
      { type: 'lowpass', cutoffHz: [350, 7000], q: 0.7 },
    ],
    width: 0.12,
  },
  /** A string whose upper harmonics die away first. */
  pluck: {
    defaultTone: { vowel: VOWELS.ah, growl: 0.2, drive: 0.35, sub: 0.62 },
    movement: createDecay(0.14, 0.42),
    level: createDecay(0.3, 0.45),
    carriers: [
      { wave: 'saw', ratio: 1, gain: 0.5 },
      { wave: 'sine', ratio: 2.002, gain: 0.25 },
      { wave: 'sine', ratio: 3.006, gain: 0.15 },
    ],
    modulators: [{ ratio: 5, depthCycles: [0, 0.35] }],
    noiseGain: 0.02,
    stages: [
      { type: 'vowel', from: VOWELS.oh, to: VOWELS.oh, gain: 1.8 },
      { type: 'lowpass', cutoffHz: [190, 3200], q: 0.9 },
      { type: 'drive', curve: 'soft', driveDb: 3 },
    ],
    width: 0.15,
  },
  /** A bright, wide hit of detuned saws. */
  stab: {
    defaultTone: { vowel: VOWELS.ah, growl: 0.4, drive: 0.6, sub: 0.45 },
    movement: createDecay(0.4, 0.5),
    level: createDecay(0.5, 0.6),
    carriers: [
      { wave: 'saw', ratio: 1.988, gain: 0.35 },
      { wave: 'saw', ratio: 2.012, gain: 0.35 },
      { wave: 'square', ratio: 4, gain: 0.25 },
    ],
    modulators: [{ ratio: 3, depthCycles: [0, 0.4] }],
    noiseGain: 0.03,
    stages: [
      { type: 'vowel', from: VOWELS.ah, to: VOWELS.oo, gain: 4 },
      { type: 'drive', curve: 'soft', driveDb: 8 },
      { type: 'compressor', trebleDb: -5 },
      { type: 'lowpass', cutoffHz: [350, 14000], q: 1.6 },
    ],
    width: 0.65,
  },
  /** A short burst of FM over a hollow tone. */
  donk: {
    defaultTone: { vowel: VOWELS.oh, growl: 0.35, drive: 0.4, sub: 0.5 },
    movement: createDecay(0.2, 0.3),
    level: createDecay(0.4, 0.4),
    carriers: [
      { wave: 'sine', ratio: 4, gain: 0.5 },
      { wave: 'sine', ratio: 6, gain: 0.2 },
    ],
    modulators: [{ ratio: 8, depthCycles: [0.05, 0.9] }],
    noiseGain: 0,
    stages: [
      { type: 'vowel', from: VOWELS.oh, to: VOWELS.oo, gain: 1.8 },
      { type: 'drive', curve: 'soft', driveDb: 3 },
      { type: 'lowpass', cutoffHz: [1200, 9000], q: 0.7 },
    ],
    width: 0.35,
  },
  /** A dark, sustained pair of beating saws. */
  drone: {
    defaultTone: { vowel: VOWELS.oh, growl: 0.15, drive: 0.45, sub: 0.6 },
    movement: createSwell(0.5),
    level: SUSTAINED,
    carriers: [
      { wave: 'saw', ratio: 1.98, gain: 0.45 },
      { wave: 'saw', ratio: 2.02, gain: 0.45 },
    ],
    modulators: [{ ratio: 1, depthCycles: [0.1, 0.3] }],
    noiseGain: 0,
    stages: [
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 1.8 },
      { type: 'lowpass', cutoffHz: [600, 1300], q: 0.9 },
      { type: 'drive', curve: 'soft', driveDb: 7 },
    ],
    width: 0.7,
  },
};
