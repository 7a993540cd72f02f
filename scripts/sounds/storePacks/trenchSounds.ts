import { createBasses, createWobbles } from '../patches/bass';
import { createCymbal } from '../patches/cymbal';
import { createDubEcho, createHall, createRoom } from '../patches/effectPresets';
import { createKeys } from '../patches/instrument';
import { createKick } from '../patches/kick';
import { createDrumLoop, createMusicLoop } from '../patches/loop';
import { createPercussion } from '../patches/percussion';
import { createSnare } from '../patches/snare';
import { KALIMBA, VIBRAPHONE } from '../patches/struckInstruments';
import { STRINGS } from '../patches/synthInstruments';
import { createImpact } from '../patches/transitions';
import { createSpokenVoice } from '../patches/voice';
import type { SoundRecipe } from '../soundRecipe';

export const TRENCH_SOUNDS: SoundRecipe[] = [
  ...createWobbles(140, [
    ['Ballast', 'hollow', 'C#2', ['1/8', '1/8', '1/8', '1/8'], { growl: 0.4 }],
    [
      'Leviathan',
      'growl',
      'C#1',
      ['1/4', 'hold', '1/4', '1/4'],
      { vowel: 0.2, drive: 0.35, sub: 0.62 },
    ],
    ['Cold Current', 'reese', 'C#1', ['1/4', 'hold', 'hold', 'hold'], { sub: 0.62 }],
    ['Propeller', 'classic', 'C#1', ['1/8T', '1/8T', '1/8T', '1/8T'], { vowel: 0, sub: 0.62 }],
    ['Anglerfish', 'yoi', 'E1', ['1/4', '1/4', '1/8', '1/4'], { drive: 0.3, sub: 0.65 }],
    ['Hull Creak', 'neuro', 'G#1', ['1/4T', '1/4T', '1/4', 'hold'], { drive: 0.3, sub: 0.62 }],
  ]),
  ...createBasses(140, [
    ['Seabed Sub', 'sub', 'C#1', ['1/4', 'hold', 'hold', 'hold'], { drive: 0.6, sub: 0.9 }],
    ['Depth Charge', '808', 'C#2', ['1/4', 'hold'], { vowel: 0, growl: 0.6 }],
  ]),
  createKick({
    name: 'Ballast Kick',
    note: 'C#1',
    durationMs: 400,
    sweepMs: 62,
    attackSemitones: 56,
    tailGain: 0.5,
    driveDb: 7,
    bursts: [
      { centreHz: 2600, q: 1.5, decayMs: 35, peakDb: -2 },
      { centreHz: 520, q: 2, decayMs: 110, peakDb: -3 },
    ],
    effects: [createRoom(0.05, 700)],
  }),
  createSnare({
    name: 'Bulkhead Snare',
    durationMs: 1000,
    driveDb: 12,
    body: { frequencyHz: 208, decayMs: 160, peakDb: 0 },
    ring: { frequencyHz: 831, decayMs: 180, peakDb: -1 },
    wires: { centreHz: 4200, holdMs: 15, decayMs: 210, peakDb: 1 },
    effects: [createHall(0.22, 1900)],
  }),
  createCymbal({
    name: 'Droplet Hat',
    durationMs: 90,
    envelope: { holdMs: 3, decayMs: 95 },
    modeCount: 26,
    lowCutHz: 8200,
    presenceHz: 10500,
    noiseDb: -8,
  }),
  createCymbal({
    name: 'Airlock Open Hat',
    durationMs: 420,
    envelope: { attackMs: 16, holdMs: 60, decayMs: 620 },
    modeCount: 100,
    lowCutHz: 2600,
    presenceHz: 7200,
    noiseDb: -1,
    effects: [
      {
        type: 'sweep',
        filter: 'bandpass',
        cutoffHz: [
          [0, 11000],
          [420, 3500],
        ],
        q: 1.4,
      },
    ],
  }),
  createPercussion({
    name: 'Hull Knock',
    resonator: 'wood',
    note: 'G#4',
    durationMs: 600,
    effects: [createHall(0.18, 1100)],
  }),
  createPercussion({
    name: 'Pressure Drum',
    resonator: 'handDrum',
    note: 'C#3',
    durationMs: 330,
    effects: [createRoom(0.12)],
  }),
  createSpokenVoice({
    name: 'Go Deeper',
    stem: 'go-deeper',
    style: 'clean',
    semitones: -2,
    tailMs: 900,
    effects: [createDubEcho(140, 0.28), createHall(0.06)],
  }),
  createSpokenVoice({
    name: 'No Light Down Here',
    stem: 'no-light',
    style: 'whisper',
    tailMs: 600,
    effects: [createHall(0.1)],
  }),
  createKeys({
    name: 'Sonar Ping',
    instrument: VIBRAPHONE,
    chord: 'C#6',
    gateMs: 80,
    durationMs: 1600,
    effects: [createDubEcho(140, 0.35), createHall(0.25, 2400)],
  }),
  createImpact({
    name: 'Seabed Impact',
    durationMs: 2000,
    boomHz: 41,
    metal: { lowHz: 130, highHz: 1600, modeCount: 18, decayMs: 2600, peakDb: -2 },
    blastCutoffsHz: [3000, 900, 300],
  }),
  createDrumLoop({
    name: 'Trench Beat',
    bpm: 140,
    bars: 2,
    swing: 0.26,
    effects: [],
    tracks: [
      { sound: 'Ballast Kick', steps: 'x............... x.........o.....', peakDb: -1 },
      { sound: 'Bulkhead Snare', steps: '........x.......', peakDb: 0 },
      { sound: 'Droplet Hat', steps: '..xg.gx...xg.ox.', peakDb: -4, pan: 0.25 },
      {
        sound: 'Airlock Open Hat',
        steps: '................ ..............x.',
        peakDb: -9,
        pan: -0.2,
      },
      { sound: 'Hull Knock', steps: '...........x.... .....o..........', peakDb: -8, pan: -0.4 },
      { sound: 'Pressure Drum', steps: '......x.......o. ...x............', peakDb: -8 },
    ],
  }),
  createMusicLoop({
    name: 'Midnight Zone',
    key: 'C#',
    bpm: 140,
    bars: 2,
    effects: [createHall(0.2, 2000)],
    tracks: [
      {
        instrument: KALIMBA,
        grid: '1/8',
        notes: 'C#5 . . G#4 . . E5 . D#5 . . G#4 . . B4 .',
        peakDb: 0,
        effects: [createDubEcho(140, 0.4)],
      },
      { instrument: STRINGS, grid: '1/4', notes: 'C#3+G#3+E4 - - - - - - -', peakDb: -8 },
    ],
  }),
];
