import { VOWELS } from '../vowels';
import { createGate, createSwell } from './curves';
import type { Patch } from './patch';

/** Wobbles whose movement comes mainly from filters. */
export const SMOOTH_WOBBLE_PATCHES = {
  /** A driven saw and square under a resonant four-pole low-pass. */
  classic: {
    defaultTone: { vowel: VOWELS.oh, growl: 0.3, drive: 0.5, sub: 0.55 },
    movement: createSwell(0.45),
    carriers: [
      { wave: 'saw', ratio: 1, gain: 0.5 },
      { wave: 'square', ratio: 2.006, gain: 0.3 },
      { wave: 'saw', ratio: 1.994, gain: 0.3 },
    ],
    modulators: [{ ratio: 1, depthCycles: [0, 0.3] }],
    noiseGain: 0.01,
    stages: [
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 2 },
      { type: 'drive', curve: 'soft', driveDb: 10 },
      { type: 'compressor', trebleDb: -4 },
      { type: 'lowpass', cutoffHz: [170, 5200], q: 3.5 },
      { type: 'drive', curve: 'soft', driveDb: 4 },
    ],
    width: 0.4,
  },
  /** Sample-and-hold mirrors a resonant sweep, so two formants cross as they do in "yoi". */
  yoi: {
    defaultTone: { vowel: VOWELS.oh, growl: 0.3, drive: 0.5, sub: 0.55 },
    movement: createSwell(0.45),
    level: createGate(0.18, 0.68, 0.97),
    carriers: [
      { wave: 'square', ratio: 1, gain: 0.4 },
      { wave: 'saw', ratio: 2.003, gain: 0.4 },
    ],
    modulators: [{ ratio: 2, depthCycles: [0, 0.25] }],
    noiseGain: 0,
    stages: [
      { type: 'vowel', from: VOWELS.ee, to: VOWELS.ee, gain: 1.5 },
      { type: 'lowpass', cutoffHz: [190, 1150], q: 11 },
      { type: 'drive', curve: 'soft', driveDb: -6 },
      { type: 'sampleAndHold', rateHz: 2756.25 },
      { type: 'compressor', trebleDb: -7 },
      { type: 'lowpass', cutoffHz: [2200, 9000], q: 1.2 },
    ],
    width: 0.4,
  },
  /** Detuned saws that beat against each other, under two moving notches. */
  reese: {
    defaultTone: { vowel: VOWELS.oh, growl: 0.25, drive: 0.5, sub: 0.55 },
    movement: createSwell(0.62),
    carriers: [
      { wave: 'saw', ratio: 1.972, gain: 0.4 },
      { wave: 'saw', ratio: 2.028, gain: 0.4 },
      { wave: 'saw', ratio: 1, gain: 0.25 },
    ],
    modulators: [{ ratio: 1, depthCycles: [0, 0.2] }],
    noiseGain: 0.015,
    stages: [
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oh, gain: 1 },
      { type: 'drive', curve: 'soft', driveDb: 16 },
      { type: 'notch', centreHz: [260, 1300], q: 1.2 },
      { type: 'notch', centreHz: [1100, 4200], q: 1.5 },
      { type: 'compressor', trebleDb: -7 },
      { type: 'lowpass', cutoffHz: [450, 8000], q: 0.9 },
    ],
    width: 0.7,
  },
  /** A bright buzz through strong formants that say "yow". */
  talking: {
    defaultTone: { vowel: VOWELS.ah, growl: 0.3, drive: 0.5, sub: 0.55 },
    movement: createSwell(0.48),
    level: createGate(0.14, 0.7, 0.98),
    carriers: [
      { wave: 'saw', ratio: 2, gain: 0.5 },
      { wave: 'saw', ratio: 1, gain: 0.25 },
    ],
    modulators: [{ ratio: 5, depthCycles: [0.02, 0.12] }],
    noiseGain: 0.02,
    stages: [
      { type: 'highpass', cutoffHz: [220, 420], q: 0.7 },
      { type: 'vowel', from: VOWELS.ee, to: VOWELS.oo, gain: 12 },
      { type: 'drive', curve: 'soft', driveDb: 0 },
      { type: 'compressor', trebleDb: -6 },
      { type: 'lowpass', cutoffHz: [1500, 11000], q: 0.8 },
    ],
    width: 0.4,
  },
  /** Odd harmonics only, from one FM pair: the round, dark wobble of dub and garage. */
  hollow: {
    defaultTone: { vowel: VOWELS.oo, growl: 0.35, drive: 0.4, sub: 0.6 },
    movement: createSwell(0.35),
    carriers: [{ wave: 'sine', ratio: 2, gain: 0.6 }],
    modulators: [{ ratio: 4.004, depthCycles: [0.08, 1.1] }],
    noiseGain: 0,
    stages: [
      { type: 'vowel', from: VOWELS.oo, to: VOWELS.oo, gain: 1 },
      { type: 'drive', curve: 'soft', driveDb: 8 },
      { type: 'lowpass', cutoffHz: [260, 4500], q: 1.4 },
    ],
    width: 0.5,
  },
  /** Stacked fifths and octaves that swell after each beat. With no third, it fits any scale. */
  chord: {
    defaultTone: { vowel: VOWELS.eh, growl: 0.1, drive: 0.25, sub: 0.55 },
    movement: createSwell(0.6),
    level: createGate(0.4, 0.8),
    carriers: [
      { wave: 'saw', ratio: 4, gain: 0.22 },
      { wave: 'saw', ratio: 5.99, gain: 0.2 },
      { wave: 'saw', ratio: 7.96, gain: 0.16 },
      { wave: 'saw', ratio: 8.04, gain: 0.16 },
      { wave: 'saw', ratio: 12.03, gain: 0.14 },
      { wave: 'saw', ratio: 15.97, gain: 0.1 },
    ],
    modulators: [{ ratio: 2, depthCycles: [0, 0.2] }],
    noiseGain: 0.02,
    stages: [
      { type: 'vowel', from: VOWELS.oh, to: VOWELS.oh, gain: 1 },
      { type: 'drive', curve: 'soft', driveDb: 7 },
      { type: 'compressor', trebleDb: -6 },
      { type: 'lowpass', cutoffHz: [420, 12000], q: 1.3 },
    ],
    width: 0.8,
  },
} satisfies Record<string, Patch>;
