import { createBasses, createWobbles } from '../patches/bass';
import { createCymbal } from '../patches/cymbal';
import {
  createDrive,
  createDubEcho,
  createHall,
  createRoom,
  VINTAGE_SAMPLER,
} from '../patches/effectPresets';
import { createKeys } from '../patches/instrument';
import { createKick } from '../patches/kick';
import { createRamp } from '../patches/layers';
import { createDrumLoop, createMusicLoop } from '../patches/loop';
import { createSnare } from '../patches/snare';
import { HOOVER, SAW_PLUCK } from '../patches/synthInstruments';
import { createImpact, createRiser } from '../patches/transitions';
import { createSpokenVoice } from '../patches/voice';
import type { SoundRecipe } from '../soundRecipe';

export const CORTEX_SOUNDS: SoundRecipe[] = [
  ...createWobbles(175, [
    ['Synapse', 'neuro', 'F1', ['1/4', 'hold', '1/4', '1/8']],
    ['Grey Matter', 'reese', 'F1', ['1/4', 'hold', 'hold', '1/4'], { growl: 0.5, drive: 0.8 }],
    ['Brainstem', 'growl', 'F1', ['1/4T', '1/4T', '1/4', 'hold'], { vowel: 0.8 }],
    ['Twitch', 'neuro', 'F1', ['1/8', '1/8', '1/16', '1/16'], { vowel: 0.3, growl: 0.85 }],
    ['Inner Voice', 'talking', 'G#1', ['1/4', '1/8', '1/4', 'hold'], { growl: 0.7, drive: 0.7 }],
    ['Nerve Ending', 'metallic', 'D#1', ['1/8', '1/4', '1/8T', '1/4'], { growl: 0.3 }],
  ]),
  ...createBasses(175, [
    ['Theta Sub', 'drone', 'F1', ['1/4', 'hold', 'hold', 'hold'], { sub: 0.78 }],
    ['Reflex Stab', 'stab', 'F1', ['1/4'], { vowel: 0.85, growl: 0.7 }],
  ]),
  createKick({
    name: 'Pulse Kick',
    note: 'F1',
    durationMs: 170,
    sweepMs: 36,
    attackSemitones: 56,
    tailGain: 0.55,
    driveDb: 8,
    bursts: [
      { centreHz: 5000, decayMs: 70, peakDb: -1 },
      { centreHz: 1000, decayMs: 60, peakDb: -4 },
    ],
  }),
  createSnare({
    name: 'Axon Snare',
    durationMs: 260,
    driveDb: 13,
    body: { frequencyHz: 233, decayMs: 140, peakDb: 0 },
    ring: { frequencyHz: 523, decayMs: 230, peakDb: -5 },
    wires: { centreHz: 5200, holdMs: 35, decayMs: 250, peakDb: 0 },
    effects: [createRoom(0.06)],
  }),
  createSnare({
    name: 'Ghost Snare',
    durationMs: 130,
    driveDb: 10,
    body: { frequencyHz: 311, decayMs: 80, peakDb: -2 },
    wires: { centreHz: 3400, q: 1, attackMs: 1, holdMs: 14, decayMs: 150, peakDb: 1 },
    effects: VINTAGE_SAMPLER,
  }),
  createCymbal({
    name: 'Needle Hat',
    durationMs: 80,
    envelope: { holdMs: 16, decayMs: 140 },
    modeCount: 80,
    lowCutHz: 6400,
    presenceHz: 11000,
    noiseDb: -2,
  }),
  createCymbal({
    name: 'Scalpel Ride',
    durationMs: 650,
    envelope: { decayMs: 1100 },
    modeCount: 48,
    lowCutHz: 4000,
    presenceHz: 7600,
    noiseDb: -12,
  }),
  createSpokenVoice({
    name: 'Target Locked',
    stem: 'target-locked',
    style: 'megaphone',
    tailMs: 260,
    effects: [createRoom(0.07, 600)],
  }),
  createSpokenVoice({
    name: 'Override',
    stem: 'override',
    style: 'gritty',
    vocoder: { chord: 'F2', peakDb: 12 },
    tailMs: 220,
    effects: [{ type: 'crush', bitDepth: 8, holdRateHz: 9000 }, createRoom(0.07)],
  }),
  createKeys({
    name: 'Neural Stab',
    instrument: HOOVER,
    chord: 'F3+Ab3',
    gateMs: 130,
    durationMs: 950,
    effects: [
      { type: 'sweep', filter: 'bandpass', cutoffHz: createRamp(200, [5000, 700]), q: 1.5 },
      createDubEcho(175, 0.45),
    ],
  }),
  createRiser({
    name: 'Voltage Riser',
    bpm: 175,
    bars: 2,
    glide: { waveform: 'square', note: 'F3', semitones: 36, peakDb: -2 },
    pulseDepth: 0.7,
  }),
  createImpact({
    name: 'Blackout Impact',
    durationMs: 1400,
    boomHz: 44,
    metal: { lowHz: 900, highHz: 9000, modeCount: 24, decayMs: 900, peakDb: -4 },
    blastCutoffsHz: [16000, 2500, 500],
  }),
  createDrumLoop({
    name: 'Cortex Break',
    bpm: 175,
    bars: 2,
    effects: [],
    tracks: [
      { sound: 'Pulse Kick', steps: 'x.........x..... x.o.......x.....', peakDb: -1 },
      { sound: 'Axon Snare', steps: '....x...', peakDb: 0 },
      { sound: 'Ghost Snare', steps: '.......x.o.....o .......x.o....xo', peakDb: -9 },
      { sound: 'Needle Hat', steps: 'ogxg', peakDb: -5, pan: 0.2 },
      { sound: 'Scalpel Ride', steps: 'x.o.', peakDb: -11, pan: -0.3 },
    ],
  }),
  createMusicLoop({
    name: 'Brainwave Arp',
    key: 'F',
    bpm: 175,
    bars: 2,
    effects: [createDrive(6), createDubEcho(175, 0.35), createHall(0.1)],
    tracks: [
      {
        instrument: SAW_PLUCK,
        grid: '1/16',
        notes: 'F4 . F5 F4 . C5 F4 . Db5 . F4 C5 . F4 Ab4 .',
        peakDb: 0,
        effects: [
          {
            type: 'sweep',
            filter: 'highpass',
            cutoffHz: createRamp(2740, [250, 1500, 250]),
            q: 2.5,
          },
        ],
      },
    ],
  }),
];
