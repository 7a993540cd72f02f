import { createBasses, createWobbles } from '../patches/bass';
import { createCymbal } from '../patches/cymbal';
import { createDrive, createGate, createHall, createRoom } from '../patches/effectPresets';
import { createKeys } from '../patches/instrument';
import { createKick } from '../patches/kick';
import { createDrumLoop, createMusicLoop } from '../patches/loop';
import { createPercussion } from '../patches/percussion';
import { createSnare } from '../patches/snare';
import { createToneEffect } from '../patches/soundEffects';
import { BRASS, CHIP_LEAD } from '../patches/synthInstruments';
import { createImpact, createRiser } from '../patches/transitions';
import { createSpokenVoice } from '../patches/voice';
import type { SoundRecipe } from '../soundRecipe';

export const SCRAPYARD_SOUNDS: SoundRecipe[] = [
  ...createWobbles(150, [
    ['Car Crusher', 'growl', 'F#1', ['1/4', '1/4', '1/4T', '1/4T'], { growl: 0.95, drive: 0.85 }],
    ['Nail Gun', 'metallic', 'F#1', ['1/16', '1/16', '1/16', '1/16T'], { growl: 0.85, drive: 0.9 }],
    ['Bandsaw', 'screech', 'F#1', ['1/4', 'hold', '1/8', '1/8'], { growl: 0.8, drive: 0.85 }],
    ['Jackhammer', 'riddim', 'F#1', ['1/8T', '1/8T', '1/8T', '1/4'], { growl: 0.9, drive: 0.9 }],
    ['Yard Dog', 'talking', 'A1', ['1/8', '1/4', '1/8', '1/4'], { growl: 0.95, drive: 0.85 }],
    ['Arc Welder', 'laser', 'E1', ['1/8', '1/8', '1/16', '1/16'], { growl: 0.85, drive: 0.8 }],
  ]),
  ...createBasses(150, [
    [
      'Diesel Sub',
      'sub',
      'F#1',
      ['1/4', 'hold', 'hold', 'hold'],
      { growl: 0.6, drive: 0.9, sub: 0.84 },
    ],
    ['Wrecker', 'stab', 'F#1', ['1/4'], { growl: 0.95, drive: 0.95 }],
  ]),
  createKick({
    name: 'Crusher Kick',
    note: 'F#1',
    durationMs: 270,
    sweepMs: 42,
    attackSemitones: 62,
    tailGain: 0.42,
    driveDb: 12,
    bursts: [
      { centreHz: 4400, holdMs: 6, decayMs: 90, peakDb: 0 },
      { centreHz: 800, decayMs: 140, peakDb: -3 },
    ],
  }),
  createKick({
    name: 'Diesel Kick',
    note: 'F#1',
    durationMs: 420,
    sweepMs: 54,
    attackSemitones: 54,
    tailGain: 0.6,
    driveDb: 22,
    bursts: [{ centreHz: 2200, decayMs: 300, peakDb: -6 }],
    effects: [createRoom(0.1)],
  }),
  createSnare({
    name: 'Girder Snare',
    durationMs: 520,
    driveDb: 15,
    body: { frequencyHz: 185, decayMs: 220, peakDb: 0 },
    ring: { frequencyHz: 740, decayMs: 650, peakDb: -3 },
    wires: { centreHz: 5000, holdMs: 50, decayMs: 420, peakDb: 0 },
    effects: [createRoom(0.12, 700)],
  }),
  createSnare({
    name: 'Hubcap Snare',
    durationMs: 300,
    driveDb: 13,
    body: { frequencyHz: 277, decayMs: 120, peakDb: 0 },
    ring: { frequencyHz: 1109, decayMs: 560, peakDb: 0 },
    wires: { centreHz: 7000, decayMs: 200, peakDb: 1 },
    effects: [],
  }),
  createSnare({
    name: 'Shrapnel Clap',
    durationMs: 420,
    driveDb: 16,
    clap: { frequencyHz: 1500, spacingMs: 11, decayMs: 330, peakDb: 0 },
    effects: [{ type: 'echo', delayMs: 2.7, feedback: 0.8, wetGain: 0.4 }, createRoom(0.1)],
  }),
  createCymbal({
    name: 'Chain Hat',
    durationMs: 120,
    envelope: { holdMs: 16, decayMs: 140 },
    modeCount: 32,
    lowCutHz: 3200,
    presenceHz: 8500,
    noiseDb: -5,
  }),
  createCymbal({
    name: 'Sheet Metal China',
    durationMs: 750,
    envelope: { holdMs: 50, decayMs: 1200 },
    modeCount: 70,
    lowCutHz: 1700,
    presenceHz: 4300,
    noiseDb: -6,
  }),
  createPercussion({
    name: 'Tyre Iron',
    resonator: 'steel',
    note: 'C#5',
    durationMs: 520,
    effects: [createDrive(8), createRoom(0.12)],
  }),
  createSpokenVoice({
    name: 'Break It Down',
    stem: 'break-it-down',
    style: 'gritty',
    semitones: -3,
    vocoder: { chord: 'F#2', peakDb: -6 },
    tailMs: 240,
    effects: [createRoom(0.09, 600)],
  }),
  createSpokenVoice({
    name: 'Crush',
    stem: 'crush',
    style: 'crowd',
    semitones: -1,
    tailMs: 340,
    effects: [createHall(0.1, 900)],
  }),
  createKeys({
    name: 'War Horn',
    instrument: BRASS,
    chord: 'F#2+C#3+F#3',
    gateMs: 750,
    durationMs: 1300,
    effects: [createDrive(12), createHall(0.16)],
  }),
  createRiser({
    name: 'Grinder Riser',
    bpm: 150,
    bars: 2,
    glide: { waveform: 'saw', note: 'F#2', semitones: 36, peakDb: 4 },
    pulseDepth: 0.85,
    effects: [createDrive(10)],
  }),
  createImpact({
    name: 'Wrecking Impact',
    durationMs: 1800,
    boomHz: 46,
    metal: { lowHz: 240, highHz: 7500, modeCount: 40, decayMs: 2000, peakDb: 3 },
    blastCutoffsHz: [14000, 6000, 3000],
  }),
  createToneEffect({
    name: 'Crane Alarm',
    waveform: 'saw',
    note: 'F#4',
    durationMs: 1200,
    vibrato: { rateHz: 2.5, semitones: 6 },
    unison: { voiceCount: 3, detuneCents: 20 },
    effects: [
      createDrive(12),
      { type: 'bandpass', frequencyHz: 1800 },
      createGate(2, 780, 40),
      createHall(0.14, 900),
    ],
  }),
  createDrumLoop({
    name: 'Scrapyard Beat',
    bpm: 150,
    bars: 2,
    effects: [],
    tracks: [
      { sound: 'Crusher Kick', steps: 'x.....o......... x..o..x.......o.', peakDb: -1 },
      { sound: 'Girder Snare', steps: '........x.......', peakDb: 0 },
      { sound: 'Sheet Metal China', steps: 'x...o...', peakDb: -7, pan: -0.25 },
      { sound: 'Chain Hat', steps: '..x...xo', peakDb: -5, pan: 0.25 },
      { sound: 'Tyre Iron', steps: '...........x....', peakDb: -10, pan: 0.4 },
    ],
  }),
  createMusicLoop({
    name: 'Siege Horns',
    key: 'F#',
    bpm: 150,
    bars: 2,
    effects: [
      createDrive(9),
      { type: 'highshelf', frequencyHz: 2500, gainDb: 6 },
      createHall(0.14),
    ],
    tracks: [
      {
        instrument: BRASS,
        grid: '1/8',
        notes: 'F#2+F#3 - . F#2+F#3 - . A2+A3 - F#2+F#3 - . D3+D4 - . C#3+C#4 -',
        peakDb: 0,
      },
      { instrument: CHIP_LEAD, grid: '1/8', notes: 'F#5 C#6', peakDb: -15 },
    ],
  }),
];
