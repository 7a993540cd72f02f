import { createBasses, createWobbles } from '../patches/bass';
import { createCymbal } from '../patches/cymbal';
import { createDubEcho, createHall, createRoom, STEREO_CHORUS } from '../patches/effectPresets';
import { createKeys } from '../patches/instrument';
import { createKick } from '../patches/kick';
import { createDrumLoop, createMusicLoop } from '../patches/loop';
import { createPercussion } from '../patches/percussion';
import { createSnare } from '../patches/snare';
import { ELECTRIC_PIANO, ORGAN } from '../patches/synthInstruments';
import { createRiser } from '../patches/transitions';
import { createSpokenVoice, createSungVoice } from '../patches/voice';
import type { SoundRecipe } from '../soundRecipe';

export const NIGHT_BUS_SOUNDS: SoundRecipe[] = [
  ...createWobbles(135, [
    ['Top Deck', 'hollow', 'G1', ['1/4', '1/8', '1/4', '1/8'], { growl: 0.6, drive: 0.75 }],
    ['Ring Road', 'classic', 'G1', ['1/8', '1/8', '1/4T', '1/4T'], { vowel: 0.1, growl: 0.15 }],
    ['Last Stop', 'reese', 'G1', ['1/4', 'hold', '1/4', '1/8'], { growl: 0.1 }],
    ['Oi Driver', 'yoi', 'G1', ['1/8', '1/4', '1/8', '1/16'], { vowel: 0.4 }],
    ['Underpass', 'hollow', 'A#1', ['1/4', 'hold', '1/8T', '1/8T'], { vowel: 0.5 }],
    ['Speed Bump', 'riddim', 'F1', ['1/8', '1/8', '1/8', '1/8'], { growl: 0.15, drive: 0.35 }],
  ]),
  ...createBasses(135, [
    ['Depot Sub', 'sub', 'G1', ['1/4', 'hold', 'hold', 'hold']],
    ['Bell Donk', 'donk', 'G1', ['1/4']],
  ]),
  createKick({
    name: 'Kerb Kick',
    note: 'G1',
    durationMs: 220,
    sweepMs: 34,
    attackSemitones: 44,
    tailGain: 0.45,
    driveDb: 6,
    bursts: [
      { centreHz: 3000, decayMs: 35, peakDb: -2 },
      { centreHz: 600, q: 1.5, decayMs: 80, peakDb: -3 },
    ],
  }),
  createSnare({
    name: 'Two-Step Snare',
    durationMs: 210,
    driveDb: 12,
    body: { frequencyHz: 294, decayMs: 110, peakDb: 0 },
    ring: { frequencyHz: 784, decayMs: 140, peakDb: -1 },
    wires: { centreHz: 4600, holdMs: 14, decayMs: 180, peakDb: 1 },
    effects: [createRoom(0.06)],
  }),
  createSnare({
    name: 'Shelter Clap',
    durationMs: 380,
    driveDb: 13,
    clap: { frequencyHz: 1250, spacingMs: 10, decayMs: 190, peakDb: 0 },
    effects: [createRoom(0.14, 650)],
  }),
  createCymbal({
    name: 'Skip Hat',
    durationMs: 85,
    envelope: { attackMs: 3, holdMs: 10, decayMs: 90 },
    modeCount: 60,
    lowCutHz: 5000,
    presenceHz: 9000,
    noiseDb: -2,
  }),
  createCymbal({
    name: 'Air Brake Hat',
    durationMs: 210,
    envelope: { holdMs: 80, decayMs: 520 },
    modeCount: 80,
    lowCutHz: 5200,
    presenceHz: 8200,
    noiseDb: -5,
  }),
  createPercussion({
    name: 'Ticket Rim',
    resonator: 'rim',
    note: 'D5',
    durationMs: 170,
    effects: [createRoom(0.08)],
  }),
  createSpokenVoice({
    name: 'All Aboard',
    stem: 'all-aboard',
    style: 'megaphone',
    tailMs: 700,
    effects: [createDubEcho(135, 0.25)],
  }),
  createSungVoice({
    name: 'Oh Yeah Chop',
    note: 'G4',
    gateMs: 420,
    bendSemitones: [
      [0, 2],
      [40, 3],
      [170, 3],
      [215, 0],
    ],
    vowels: [
      [120, 'oh'],
      [200, 'ee'],
      [290, 'eh'],
      [440, 'ah'],
    ],
    tailMs: 450,
    effects: [STEREO_CHORUS, createHall(0.15, 1100)],
  }),
  createKeys({
    name: 'Depot Organ',
    instrument: ORGAN,
    chord: 'G3+Bb3+D4+F4',
    gateMs: 170,
    durationMs: 560,
    effects: [createHall(0.12, 800)],
  }),
  createRiser({
    name: 'Flyover Riser',
    bpm: 135,
    bars: 2,
    glide: { waveform: 'saw', note: 'G3', semitones: 24, peakDb: -8 },
    pulseDepth: 0.45,
  }),
  createDrumLoop({
    name: 'Two-Step Beat',
    bpm: 135,
    bars: 2,
    swing: 0.5,
    effects: [],
    tracks: [
      { sound: 'Kerb Kick', steps: 'x.........x..... x......o..x.....', peakDb: -1 },
      { sound: 'Two-Step Snare', steps: '....x.......x... ....x.......x..g', peakDb: 0 },
      { sound: 'Shelter Clap', steps: '............x...', peakDb: -5 },
      { sound: 'Skip Hat', steps: 'o..x.g.oox.o.g.x', peakDb: -4, pan: 0.25 },
      { sound: 'Air Brake Hat', steps: '..x.', peakDb: -8, pan: -0.2 },
      { sound: 'Ticket Rim', steps: '.......x.....o.. ...o.....x......', peakDb: -6, pan: -0.4 },
    ],
  }),
  createMusicLoop({
    name: 'Streetlight Chords',
    key: 'G',
    bpm: 135,
    bars: 2,
    swing: 0.5,
    crackleDb: -14,
    effects: [createDubEcho(135, 0.25), createHall(0.1)],
    tracks: [
      {
        instrument: ELECTRIC_PIANO,
        grid: '1/8',
        notes: 'G3+Bb3+F4+A4 - . G3+Bb3+F4+A4 - . . . Eb3+Bb3+D4+G4 - . F3+A3+C4+G4 - - . .',
        peakDb: 0,
      },
      { instrument: ORGAN, grid: '1/16', notes: '. . . . . . . . . . D5 . . F5 G5 .', peakDb: -8 },
    ],
  }),
];
