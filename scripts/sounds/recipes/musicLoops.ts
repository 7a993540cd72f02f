import {
  createDubEcho,
  createHall,
  createRoom,
  TAPE_WOW,
  VINTAGE_SAMPLER,
} from '../patches/effectPresets';
import { createMusicLoop } from '../patches/loop';
import { DULCIMER, PIANO, VIBRAPHONE } from '../patches/struckInstruments';
import {
  DUB_STAB,
  ELECTRIC_PIANO,
  FM_BELL,
  MELODICA,
  ORGAN,
  SAW_PLUCK,
  STRINGS,
  SUPERSAW,
} from '../patches/synthInstruments';
import type { SoundRecipe } from '../soundRecipe';

export const MUSIC_LOOP_RECIPES: SoundRecipe[] = [
  createMusicLoop({
    name: 'Ember Arp',
    key: 'F',
    bpm: 140,
    bars: 2,
    effects: [{ type: 'highshelf', frequencyHz: 3000, gainDb: 4 }, createHall(0.1)],
    tracks: [
      {
        instrument: SAW_PLUCK,
        grid: '1/16',
        notes:
          'F5 . F4 C5 . F4 Ab4 . F5 . F4 Db5 . F4 C5 . F5 . F4 C5 . F4 Ab4 . G5 . G4 Ab5 . Ab4 Eb5 .',
        peakDb: 0,
        effects: [createDubEcho(140, 0.3)],
      },
      { instrument: STRINGS, grid: '1/4', notes: 'F3+C4+Ab4 - - - - - Eb3+C4+G4 -', peakDb: -8 },
    ],
  }),
  createMusicLoop({
    name: 'Cellar Skank',
    key: 'D',
    bpm: 140,
    bars: 2,
    effects: [createDubEcho(140, 0.4), createHall(0.08)],
    tracks: [
      { instrument: DUB_STAB, grid: '1/16', notes: '. . . . D4+F4+A4+D5 . . .', peakDb: 0 },
      { instrument: ORGAN, grid: '1/16', notes: '. . D3+A3 . . . F3+A3 .', peakDb: -13 },
      {
        instrument: MELODICA,
        grid: '1/8',
        notes: 'D5 - - F5 E5 . A4 - - . . . C5 . A4 C5',
        peakDb: -11,
      },
    ],
  }),
  createMusicLoop({
    name: 'Crypt Bells',
    key: 'E',
    bpm: 150,
    bars: 2,
    effects: [createHall(0.13)],
    tracks: [
      {
        instrument: FM_BELL,
        grid: '1/8T',
        notes: 'E5 . . B5 . E5 F5 . . B4 . . E5 . . C6 . B5 F5 . . G5 . F5',
        peakDb: 0,
      },
      { instrument: STRINGS, grid: '1/4', notes: 'E3+B3 - - - - - F3+C4 -', peakDb: -7 },
    ],
  }),
  createMusicLoop({
    name: 'Aurora Chords',
    key: 'G',
    bpm: 150,
    bars: 4,
    effects: [createHall(0.12)],
    tracks: [
      {
        instrument: SUPERSAW,
        grid: '1/4',
        notes: 'G3+D4+Bb4 - - - Eb3+Bb3+G4 - - - Bb3+F4+D5 - - - F3+C4+A4 - - -',
        peakDb: 0,
        effects: [{ type: 'tremolo', rateHz: [[0, 150 / 60]], depth: 0.7 }],
      },
      {
        instrument: PIANO,
        grid: '1/8',
        notes:
          'D5 - G5 Bb5 - A5 G5 - Eb5 - G5 Bb5 - C6 Bb5 - D6 - Bb5 F5 - Bb5 D6 - C6 - - A5 - F5 A5 -',
        peakDb: -1,
      },
    ],
  }),
  createMusicLoop({
    name: 'Lounge Chords',
    key: 'A',
    bpm: 90,
    bars: 2,
    crackleDb: -13,
    effects: [createRoom(0.07), TAPE_WOW, ...VINTAGE_SAMPLER],
    tracks: [
      {
        instrument: ELECTRIC_PIANO,
        grid: '1/8',
        notes: 'A3+C4+E4+G4+B4 - - - - A3+C4+E4+G4 - . F3+A3+C4+E4+G4 - - - E3+G3+B3+D4+G4 - - .',
        peakDb: 0,
      },
      {
        instrument: VIBRAPHONE,
        grid: '1/8',
        notes: '. . E5 G5 A5 - . E5 G5 - E5 C5 D5 - B4 -',
        peakDb: -7,
      },
    ],
  }),
  createMusicLoop({
    name: 'Noir Strings',
    key: 'C',
    bpm: 84,
    bars: 2,
    crackleDb: -11,
    effects: [createHall(0.13), TAPE_WOW],
    tracks: [
      {
        instrument: STRINGS,
        grid: '1/4',
        notes: 'C3+G3+Eb4+C5 - - - Ab3+Eb4+G4+C5 - G3+D4+G4+Bb4 -',
        peakDb: 0,
      },
      {
        instrument: DULCIMER,
        grid: '1/8',
        notes: 'G5 - . Eb5 D5 Eb5 C5 - Ab5 - G5 Eb5 D5 - - .',
        peakDb: -1,
      },
    ],
  }),
];
