import {
  createDrive,
  createDubEcho,
  createGate,
  createHall,
  createRoom,
  VINTAGE_SAMPLER,
} from '../patches/effectPresets';
import { createRamp } from '../patches/layers';
import { createScratch, createToneEffect } from '../patches/soundEffects';
import { createImpact, createRiser } from '../patches/transitions';
import type { SoundRecipe } from '../soundRecipe';
import type { Effect } from '../synthesis/patch';

/** The low-pass keeps the fastest part of the spin from aliasing. */
const SPIN_BACK: Effect[] = [
  { type: 'reverse' },
  { type: 'lowpass', frequencyHz: 2600 },
  {
    type: 'varispeed',
    speed: [
      [0, 2],
      [60, 6],
      [500, 2.8],
      [1300, 0.3],
    ],
  },
];

export const FX_RECIPES: SoundRecipe[] = [
  createRiser({
    name: 'Turbine Riser',
    bpm: 140,
    bars: 4,
    glide: { waveform: 'saw', note: 'F2', semitones: 36, peakDb: 0 },
    pulseDepth: 0.6,
  }),
  createRiser({
    name: 'Alarm Riser',
    bpm: 150,
    bars: 2,
    glide: { waveform: 'square', note: 'G4', semitones: 24, peakDb: 2 },
    pulseDepth: 0.9,
  }),
  createRiser({
    name: 'Dust Riser',
    bpm: 90,
    bars: 1,
    glide: { waveform: 'sine', note: 'A3', semitones: 12, peakDb: -9 },
    pulseDepth: 0.15,
    effects: VINTAGE_SAMPLER,
  }),
  createRiser({
    name: 'Smoke Riser',
    bpm: 84,
    bars: 1,
    glide: { waveform: 'saw', note: 'C3', semitones: 12, peakDb: 6 },
    pulseDepth: 0.35,
    effects: [{ type: 'lowpass', frequencyHz: 4200 }],
  }),
  createImpact({
    name: 'Forge Impact',
    durationMs: 1700,
    boomHz: 44,
    metal: { lowHz: 170, highHz: 5200, modeCount: 34, decayMs: 1500, peakDb: -3 },
    blastCutoffsHz: [15000, 5500, 2200],
  }),
  createImpact({
    name: 'Cavern Impact',
    durationMs: 1500,
    boomHz: 49,
    metal: { lowHz: 110, highHz: 900, modeCount: 20, decayMs: 900, peakDb: -7 },
    blastCutoffsHz: [4500, 700, 400, 250],
  }),
  createToneEffect({
    name: 'Dub Siren',
    waveform: 'square',
    note: 'D5',
    durationMs: 1500,
    vibrato: { rateHz: 7, semitones: 5 },
    bendSemitones: createRamp(560, [-2, 3]),
    effects: [
      { type: 'lowpass', frequencyHz: 3800, q: 1.5 },
      createGate(2, 540, 40),
      createDubEcho(140, 0.5),
      createHall(0.06),
    ],
  }),
  createToneEffect({
    name: 'Laser Zap',
    waveform: 'saw',
    note: 'E3',
    durationMs: 520,
    unison: { voiceCount: 3, detuneCents: 25 },
    bendSemitones: createRamp(200, [58, 26, 9, 0]),
    effects: [
      createDrive(8),
      { type: 'decay', holdMs: 80, decayMs: 220 },
      { type: 'echo', delayMs: 100, feedback: 0.45, wetGain: 0.4 },
    ],
  }),
  createToneEffect({
    name: 'Air Horn',
    waveform: 'saw',
    note: 'E4',
    durationMs: 1100,
    unison: { voiceCount: 3, detuneCents: 14 },
    bendSemitones: [
      [0, -3],
      [35, 0],
      [195, 0],
      [200, -3],
      [235, 0],
      [395, 0],
      [400, -3],
      [440, 0],
      [800, 0],
      [950, -2],
    ],
    effects: [
      { type: 'peaking', frequencyHz: 1500, gainDb: 14 },
      createDrive(15),
      { type: 'highpass', frequencyHz: 400 },
      { type: 'lowpass', frequencyHz: 7000 },
      {
        type: 'gain',
        envelope: [
          [125, 1],
          [145, 0],
          [200, 0],
          [205, 1],
          [325, 1],
          [345, 0],
          [400, 0],
          [405, 1],
          [820, 1],
          [950, 0],
        ],
      },
      createRoom(0.09, 600),
    ],
  }),
  createToneEffect({
    name: 'Sub Dive',
    waveform: 'sine',
    note: 'C1',
    durationMs: 1200,
    bendSemitones: createRamp(1200, [26, 10, 0]),
    effects: [{ type: 'decay', holdMs: 200, decayMs: 2200 }, createDrive(13)],
  }),
  createScratch({ name: 'Baby Scratch', bpm: 90, strokeSpeeds: [1.5, -1.3, 2, -1] }),
  {
    name: 'Downdraft',
    family: 'fx',
    patch: {
      durationMs: 1700,
      layers: [{ source: { type: 'noise', width: 0.9 } }],
      effects: [
        {
          type: 'sweep',
          filter: 'bandpass',
          cutoffHz: createRamp(1700, [11000, 2000, 350]),
          q: 2.2,
        },
        { type: 'tremolo', rateHz: createRamp(1700, [19, 5]), depth: 0.55 },
        { type: 'highpass', frequencyHz: 150 },
        createHall(0.15),
        { type: 'gain', envelope: createRamp(1700, [1, 0.9, 0]) },
        { type: 'limit', driveDb: 4 },
      ],
    },
  },
  {
    name: 'Rewind',
    family: 'fx',
    patch: {
      durationMs: 1300,
      layers: [
        { source: { type: 'sound', name: 'Forge Beat' }, effects: SPIN_BACK },
        { source: { type: 'sound', name: 'Ember Arp' }, effects: SPIN_BACK },
      ],
      effects: [
        { type: 'highpass', frequencyHz: 90 },
        { type: 'limit', driveDb: 4 },
      ],
    },
  },
];
