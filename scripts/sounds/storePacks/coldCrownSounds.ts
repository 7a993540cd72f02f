import { createBasses, createWobbles } from '../patches/bass';
import { createCymbal } from '../patches/cymbal';
import { createDrive, createHall } from '../patches/effectPresets';
import { createKeys } from '../patches/instrument';
import { createKick } from '../patches/kick';
import { createDrumLoop, createMusicLoop } from '../patches/loop';
import { createPercussion } from '../patches/percussion';
import { createSnare } from '../patches/snare';
import { PIANO } from '../patches/struckInstruments';
import { BRASS, FM_BELL } from '../patches/synthInstruments';
import { createImpact, createRiser } from '../patches/transitions';
import { createSpokenVoice } from '../patches/voice';
import type { SoundRecipe } from '../soundRecipe';

export const COLD_CROWN_SOUNDS: SoundRecipe[] = [
  ...createWobbles(150, [
    ['Frostbite', 'screech', 'D#1', ['1/4T', '1/4T', '1/4', '1/8'], { growl: 0.25 }],
    ['Ice Pick', 'laser', 'D#1', ['1/8', '1/4', '1/8T', '1/8T'], { growl: 0.1 }],
    ['Tyrant', 'growl', 'D#1', ['1/4', 'hold', '1/8T', '1/4'], { vowel: 0.3, drive: 0.75 }],
    ['Chainmail', 'metallic', 'F#1', ['1/4', '1/4', '1/8', '1/16'], { vowel: 1 }],
  ]),
  ...createBasses(150, [
    ['Throne 808', '808', 'D#1', ['1/4', 'hold', 'hold', 'hold'], { drive: 0.7 }],
    ['Sceptre 808', '808', 'B1', ['1/4', 'hold', 'hold'], { vowel: 0.5, drive: 0.6 }],
    ['Warlord 808', '808', 'F#1', ['1/4', 'hold', 'hold'], { growl: 0.55, drive: 0.9, sub: 0.76 }],
    ['Ermine 808', '808', 'A#1', ['1/4', 'hold', 'hold'], { growl: 0.1, drive: 0.3, sub: 0.9 }],
  ]),
  createKick({
    name: 'Gavel Kick',
    note: 'D#1',
    durationMs: 180,
    sweepMs: 40,
    attackSemitones: 50,
    tailGain: 0.4,
    driveDb: 11,
    bursts: [
      { centreHz: 2800, decayMs: 45, peakDb: -2 },
      { centreHz: 500, decayMs: 90, peakDb: -3 },
    ],
  }),
  createKick({
    name: 'Glacier Kick',
    note: 'A#1',
    durationMs: 520,
    sweepMs: 28,
    attackSemitones: 46,
    tailGain: 0.35,
    driveDb: 5,
    bursts: [
      { centreHz: 3800, decayMs: 60, peakDb: 0 },
      { centreHz: 750, decayMs: 120, peakDb: -2 },
    ],
    effects: [createHall(0.14, 1000)],
  }),
  createSnare({
    name: 'Icicle Snare',
    durationMs: 230,
    driveDb: 10,
    body: { frequencyHz: 311, decayMs: 150, peakDb: 0 },
    ring: { frequencyHz: 466, decayMs: 110, peakDb: -6 },
    wires: { centreHz: 6200, q: 0.8, attackMs: 1, holdMs: 20, decayMs: 260, peakDb: 2 },
    effects: [],
  }),
  createSnare({
    name: 'Parade Snare',
    durationMs: 620,
    driveDb: 12,
    body: { frequencyHz: 233, decayMs: 170, peakDb: 0 },
    wires: { centreHz: 3800, holdMs: 30, decayMs: 320, peakDb: 1 },
    effects: [createHall(0.18, 1200)],
  }),
  createSnare({
    name: 'Court Clap',
    durationMs: 300,
    driveDb: 13,
    clap: { frequencyHz: 1050, spacingMs: 11, decayMs: 340, peakDb: 0 },
    effects: [],
  }),
  createCymbal({
    name: 'Frost Hat',
    durationMs: 60,
    envelope: { holdMs: 8, decayMs: 70 },
    modeCount: 36,
    lowCutHz: 9800,
    presenceHz: 11000,
    noiseDb: -8,
  }),
  createCymbal({
    name: 'Blizzard Open Hat',
    durationMs: 460,
    envelope: { holdMs: 70, decayMs: 900 },
    modeCount: 36,
    lowCutHz: 5600,
    presenceHz: 7600,
    noiseDb: -9,
  }),
  createPercussion({
    name: 'Crown Rim',
    resonator: 'rim',
    note: 'A#4',
    durationMs: 480,
    effects: [createHall(0.14, 900)],
  }),
  createSpokenVoice({
    name: 'Take the Crown',
    stem: 'take-the-crown',
    style: 'gritty',
    semitones: -3,
    tailMs: 340,
    effects: [createHall(0.07, 900)],
  }),
  createSpokenVoice({
    name: 'Crowd What',
    stem: 'what',
    style: 'crowd',
    tailMs: 400,
    effects: [createHall(0.14, 900)],
  }),
  createKeys({
    name: 'Royal Brass',
    instrument: BRASS,
    chord: 'D#3+A#3+D#4+F#4',
    gateMs: 300,
    durationMs: 900,
    effects: [createDrive(6), createHall(0.16, 1100)],
  }),
  createKeys({
    name: 'Ice Bell',
    instrument: FM_BELL,
    chord: 'D#6',
    gateMs: 400,
    durationMs: 1200,
    effects: [createHall(0.2)],
  }),
  createRiser({
    name: 'Avalanche Riser',
    bpm: 150,
    bars: 2,
    glide: { waveform: 'sine', note: 'D#4', semitones: 36, peakDb: -3 },
    pulseDepth: 0.3,
  }),
  createImpact({
    name: 'Throne Impact',
    durationMs: 1800,
    boomHz: 39,
    metal: { lowHz: 2200, highHz: 12000, modeCount: 40, decayMs: 2200, peakDb: -3 },
    blastCutoffsHz: [9000, 1200, 500],
  }),
  createDrumLoop({
    name: 'Cold Crown Beat',
    bpm: 150,
    bars: 2,
    effects: [],
    tracks: [
      { sound: 'Gavel Kick', steps: 'x.....x.....o... x..o......x.....', peakDb: -1 },
      { sound: 'Court Clap', steps: '........x.......', peakDb: -2 },
      { sound: 'Icicle Snare', steps: '........x.....o. ........x....o.o', peakDb: -2 },
      { sound: 'Frost Hat', steps: 'x.x.x.xox.x..... x.x.....x.x.xoxo', peakDb: -4, pan: 0.15 },
      {
        sound: 'Frost Hat',
        grid: '1/16T',
        steps: '..................xooxoo ......ggooxx............',
        peakDb: -5,
        pan: -0.3,
      },
      { sound: 'Blizzard Open Hat', steps: '..x............. ................', peakDb: -9 },
    ],
  }),
  createMusicLoop({
    name: 'Winter Bells',
    key: 'D#',
    bpm: 150,
    bars: 2,
    effects: [createHall(0.17)],
    tracks: [
      {
        instrument: FM_BELL,
        grid: '1/8',
        notes: 'D#5 A#5 F#5 D#5 B5 . A#5 . D#5 A#5 F#5 D#5 F5 . F#5 F5',
        peakDb: 0,
      },
      {
        instrument: PIANO,
        grid: '1/4',
        notes: 'D#3+A#3+F#4 - - - B2+F#3+D#4 - A#2+F3+C#4 -',
        peakDb: -3,
      },
    ],
  }),
];
