import { VOWELS } from '../vowels';
import { createGate, createSwell } from './curves';
import type { Patch } from './patch';

/** Wobbles whose movement comes mainly from FM, hard sync and distortion. */
export const HARSH_WOBBLE_PATCHES = {
  /** Deep FM, distorted before and after the formants. */
  growl: {
    defaultTone: { vowel: VOWELS.ah, growl: 0.6, drive: 0.55, sub: 0.55 },
    movement: createSwell(0.42),
    carriers: [
      { wave: 'sine', ratio: 1, gain: 0.6 },
      { wave: 'saw', ratio: 1.002, gain: 0.3 },
    ],
    modulators: [
      { ratio: 2.004, depthCycles: [0.1, 0.6] },
      { ratio: 13, depthCycles: [0, 0.1] },
    ],
    noiseGain: 0.01,
    stages: [
      { type: 'drive', curve: 'fold', driveDb: 7 },
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 4 },
      { type: 'drive', curve: 'hard', driveDb: 5 },
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 1.6 },
      { type: 'comb', ratio: [17, 33], feedback: -0.55 },
      { type: 'compressor', trebleDb: -1 },
      { type: 'lowpass', cutoffHz: [480, 13000], q: 1 },
    ],
    width: 0.5,
  },
  /** A high hard-sync sweep, clipped and rung through a comb. */
  screech: {
    defaultTone: { vowel: VOWELS.ee, growl: 0.45, drive: 0.6, sub: 0.55 },
    movement: createSwell(0.7),
    level: createGate(0.3, 0.75, 0.98),
    carriers: [{ wave: 'sine', ratio: 8, gain: 0.7, sync: [1.6, 6.5] }],
    modulators: [{ ratio: 1, depthCycles: [0.1, 0.3] }],
    noiseGain: 0.02,
    stages: [
      { type: 'vowel', from: VOWELS.ah, to: VOWELS.eh, gain: 1.5 },
      { type: 'drive', curve: 'hard', driveDb: 10 },
      { type: 'comb', ratio: [12, 16], feedback: 0.5 },
      { type: 'compressor', trebleDb: -3 },
      { type: 'highpass', cutoffHz: [350, 900], q: 1.2 },
      { type: 'lowpass', cutoffHz: [1500, 10000], q: 0.8 },
    ],
    width: 0.6,
  },
  /** A gated FM square through a hollow flanger. */
  riddim: {
    defaultTone: { vowel: VOWELS.oh, growl: 0.45, drive: 0.55, sub: 0.55 },
    movement: createSwell(0.2),
    level: createGate(0.06, 0.5, 0.78),
    carriers: [{ wave: 'square', ratio: 1, gain: 0.6 }],
    modulators: [{ ratio: 16, depthCycles: [0.01, 0.09] }],
    noiseGain: 0.01,
    stages: [
      { type: 'highpass', cutoffHz: [110, 520], q: 4 },
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 3 },
      { type: 'drive', curve: 'hard', driveDb: 3 },
      { type: 'comb', ratio: [5.4, 6.1], feedback: -0.78 },
      { type: 'compressor', trebleDb: -5 },
      { type: 'lowpass', cutoffHz: [600, 12000], q: 1 },
    ],
    width: 0.5,
  },
  /** Inharmonic FM that rings two fixed combs, like a struck pipe. */
  metallic: {
    defaultTone: { vowel: VOWELS.eh, growl: 0.5, drive: 0.5, sub: 0.55 },
    movement: createSwell(0.25),
    carriers: [
      { wave: 'sine', ratio: 6, gain: 0.5 },
      { wave: 'saw', ratio: 1, gain: 0.25 },
    ],
    modulators: [{ ratio: 19.8, depthCycles: [0.05, 0.55] }],
    noiseGain: 0.02,
    stages: [
      { type: 'vowel', from: VOWELS.oh, to: VOWELS.oh, gain: 1.5 },
      { type: 'drive', curve: 'fold', driveDb: 5 },
      { type: 'comb', ratio: [12, 12], feedback: 0.88 },
      { type: 'comb', ratio: [3.4, 3.4], feedback: -0.6 },
      { type: 'compressor', trebleDb: -4 },
      { type: 'lowpass', cutoffHz: [800, 12000], q: 0.9 },
    ],
    width: 0.65,
  },
  /** A hard-sync resonance that falls through every pulse. */
  laser: {
    defaultTone: { vowel: VOWELS.ee, growl: 0.25, drive: 0.5, sub: 0.55 },
    movement: [
      [0, 1],
      [0.3, 0.42],
      [1, 0],
    ],
    level: createGate(0.04, 0.35, 0.92),
    carriers: [{ wave: 'sine', ratio: 2, gain: 0.7, sync: [2, 42] }],
    modulators: [{ ratio: 3, depthCycles: [0.1, 0.5] }],
    noiseGain: 0.005,
    stages: [
      { type: 'vowel', from: VOWELS.ee, to: VOWELS.oo, gain: 1 },
      { type: 'drive', curve: 'hard', driveDb: 11 },
      { type: 'compressor', trebleDb: -6 },
      { type: 'lowpass', cutoffHz: [1600, 14000], q: 0.8 },
    ],
    width: 0.45,
  },
  /** Beating saws, folded, with a resonance and a notch that move in opposite directions. */
  neuro: {
    defaultTone: { vowel: VOWELS.eh, growl: 0.5, drive: 0.55, sub: 0.55 },
    movement: createSwell(0.72),
    carriers: [
      { wave: 'saw', ratio: 0.985, gain: 0.35 },
      { wave: 'saw', ratio: 1.015, gain: 0.35 },
      { wave: 'sine', ratio: 1, gain: 0.6 },
    ],
    modulators: [{ ratio: 3, depthCycles: [0, 0.16] }],
    noiseGain: 0.05,
    stages: [
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.ah, gain: 3 },
      { type: 'drive', curve: 'soft', driveDb: 18 },
      { type: 'notch', centreHz: [3200, 650], q: 0.8 },
      { type: 'comb', ratio: [5.5, 25], feedback: 0.65 },
      { type: 'compressor', trebleDb: -8 },
      { type: 'lowpass', cutoffHz: [380, 11000], q: 1.6 },
    ],
    width: 0.6,
  },
} satisfies Record<string, Patch>;
