import { createDrive, STEREO_CHORUS } from './effectPresets';
import type { Instrument } from './instrument';
import { createRamp } from './layers';
import type { OscillatorOptions } from '../synthesis/oscillator';
import type { PatchLayer } from '../synthesis/patch';

const ORGAN_DRAWBARS = [
  { harmonic: 1, peakDb: 0 },
  { harmonic: 2, peakDb: -5 },
  { harmonic: 3, peakDb: -2 },
  { harmonic: 4, peakDb: -12 },
  { harmonic: 6, peakDb: -15 },
  { harmonic: 8, peakDb: -17 },
];

function createOscillatorLayer(
  waveform: OscillatorOptions['waveform'],
  frequencyHz: number,
  { peakDb, ...modulation }: Partial<OscillatorOptions> & { peakDb?: number } = {},
): PatchLayer {
  return { source: { type: 'oscillator', waveform, frequencyHz, ...modulation }, peakDb };
}

export const SUPERSAW: Instrument = {
  attackMs: 3,
  releaseMs: 110,
  createNoteLayers: (hz) => [
    createOscillatorLayer('saw', hz, { unison: { voiceCount: 7, detuneCents: 24 } }),
    createOscillatorLayer('saw', 2 * hz, {
      unison: { voiceCount: 3, detuneCents: 17 },
      peakDb: -7,
    }),
  ],
  effects: [
    { type: 'highshelf', frequencyHz: 3000, gainDb: 3 },
    { type: 'lowpass', frequencyHz: 13000 },
  ],
};

export const SAW_PLUCK: Instrument = {
  attackMs: 1,
  releaseMs: 160,
  createNoteLayers: (hz) => [
    createOscillatorLayer('saw', hz, { unison: { voiceCount: 5, detuneCents: 15 } }),
    createOscillatorLayer('square', hz / 2, { peakDb: -12 }),
  ],
  effects: [
    {
      type: 'sweep',
      filter: 'lowpass',
      cutoffHz: createRamp(330, [15000, 3600, 1500, 900]),
      q: 1.3,
    },
    { type: 'decay', holdMs: 20, decayMs: 850 },
  ],
};

export const DUB_STAB: Instrument = {
  attackMs: 1,
  releaseMs: 80,
  createNoteLayers: (hz) => [
    createOscillatorLayer('saw', hz, { unison: { voiceCount: 3, detuneCents: 9 } }),
    createOscillatorLayer('square', hz, { peakDb: -8 }),
  ],
  effects: [
    { type: 'sweep', filter: 'lowpass', cutoffHz: createRamp(180, [6500, 1900, 800]), q: 2.2 },
    { type: 'highpass', frequencyHz: 330 },
    { type: 'decay', holdMs: 30, decayMs: 420 },
    createDrive(4),
  ],
};

export const STRINGS: Instrument = {
  attackMs: 70,
  releaseMs: 320,
  createNoteLayers: (hz) => [
    createOscillatorLayer('saw', hz, {
      unison: { voiceCount: 5, detuneCents: 12 },
      // Each note of a chord gets its own vibrato rate, as each player would.
      vibrato: { rateHz: 4.6 + hz / 500, semitones: 0.08 },
    }),
  ],
  effects: [
    { type: 'peaking', frequencyHz: 480, q: 2, gainDb: 3 },
    { type: 'peaking', frequencyHz: 1400, q: 1.5, gainDb: -5 },
    { type: 'peaking', frequencyHz: 2700, q: 1.5, gainDb: 4 },
    { type: 'lowpass', frequencyHz: 5200 },
    STEREO_CHORUS,
  ],
};

export const BRASS: Instrument = {
  attackMs: 4,
  releaseMs: 110,
  createNoteLayers: (hz) => [
    createOscillatorLayer('saw', hz, {
      unison: { voiceCount: 3, detuneCents: 10 },
      bendSemitones: createRamp(45, [-0.9, 0]),
    }),
  ],
  effects: [
    {
      type: 'sweep',
      filter: 'lowpass',
      cutoffHz: [
        [0, 900],
        [35, 7500],
        [420, 2000],
      ],
      q: 1.1,
    },
    { type: 'peaking', frequencyHz: 1200, gainDb: 6 },
    createDrive(6),
  ],
};

export const HOOVER: Instrument = {
  attackMs: 2,
  releaseMs: 90,
  createNoteLayers: (hz) =>
    [hz / 2, hz, 2 * hz].map((octaveHz) =>
      createOscillatorLayer('saw', octaveHz, {
        unison: { voiceCount: 5, detuneCents: 38 },
        bendSemitones: createRamp(110, [-6, -1, 0]),
      }),
    ),
  effects: [{ type: 'peaking', frequencyHz: 2400, gainDb: 6 }, createDrive(10), STEREO_CHORUS],
};

export const CHIP_LEAD: Instrument = {
  attackMs: 1,
  releaseMs: 40,
  createNoteLayers: (hz) => [
    createOscillatorLayer('square', hz, {
      bendSemitones: createRamp(14, [12, 0]),
      vibrato: { rateHz: 7, semitones: 0.15 },
    }),
  ],
  effects: [
    { type: 'decay', holdMs: 40, decayMs: 900 },
    { type: 'lowpass', frequencyHz: 9000 },
  ],
};

export const MELODICA: Instrument = {
  attackMs: 18,
  releaseMs: 70,
  createNoteLayers: (hz) => [
    createOscillatorLayer('square', hz, { bendSemitones: createRamp(60, [-0.35, 0]) }),
    createOscillatorLayer('saw', hz, { vibrato: { rateHz: 5, semitones: 0.07 }, peakDb: -2 }),
    { source: { type: 'noise', width: 0.3 }, peakDb: -24 },
  ],
  effects: [
    { type: 'peaking', frequencyHz: 1900, q: 1.4, gainDb: 8 },
    { type: 'lowpass', frequencyHz: 4600 },
  ],
};

export const ORGAN: Instrument = {
  attackMs: 1,
  releaseMs: 50,
  createNoteLayers: (hz) =>
    ORGAN_DRAWBARS.map(({ harmonic, peakDb }) =>
      createOscillatorLayer('sine', harmonic * hz, { peakDb }),
    ),
  effects: [
    { type: 'decay', holdMs: 40, decayMs: 1600 },
    createDrive(4),
    { type: 'chorus', delayMs: 2, depthMs: 0.3, rateHz: 6.4, mix: 0.4, stereoPhase: 0.3 },
  ],
};

export const ELECTRIC_PIANO: Instrument = {
  attackMs: 1,
  releaseMs: 140,
  createNoteLayers: (hz) => [
    createOscillatorLayer('sine', hz, { fm: { ratio: 1, index: 2.3, decayMs: 6000 } }),
    {
      ...createOscillatorLayer('sine', hz, {
        fm: { ratio: 14, index: 1, decayMs: 900 },
        peakDb: -11,
      }),
      effects: [{ type: 'decay', decayMs: 1400 }],
    },
  ],
  effects: [
    { type: 'decay', decayMs: 5200 },
    createDrive(2),
    { type: 'tremolo', rateHz: [[0, 4.5]], depth: 0.22 },
    STEREO_CHORUS,
  ],
};

export const FM_BELL: Instrument = {
  attackMs: 1,
  releaseMs: 600,
  createNoteLayers: (hz) => [
    createOscillatorLayer('sine', hz, {
      fm: { ratio: 3.5, index: 2.6, decayMs: 2400 },
      unison: { voiceCount: 3, detuneCents: 6 },
    }),
    createOscillatorLayer('sine', 2 * hz, { peakDb: -11 }),
  ],
  effects: [{ type: 'decay', decayMs: 1700 }],
};
