import { createHall, createRoom } from '../patches/effectPresets';
import { createMetalSource, createNoiseBurst, createRamp } from '../patches/layers';
import { createPercussion } from '../patches/percussion';
import type { SoundRecipe } from '../soundRecipe';

const JINGLES = { lowHz: 4800, highHz: 14000, modeCount: 36, decayMs: 330 };

export const PERCUSSION_RECIPES: SoundRecipe[] = [
  createPercussion({
    name: 'Floor Tom',
    resonator: 'tom',
    note: 'F2',
    durationMs: 480,
    effects: [createRoom(0.08)],
  }),
  createPercussion({
    name: 'Rack Tom',
    resonator: 'tom',
    note: 'D3',
    durationMs: 430,
    effects: [createRoom(0.1)],
  }),
  createPercussion({
    name: 'Conga',
    resonator: 'handDrum',
    note: 'A3',
    durationMs: 260,
    effects: [createRoom(0.05)],
  }),
  createPercussion({
    name: 'Cave Bongo',
    resonator: 'handDrum',
    note: 'D4',
    durationMs: 520,
    effects: [createHall(0.1, 900)],
  }),
  createPercussion({
    name: 'Woodblock',
    resonator: 'wood',
    note: 'G5',
    durationMs: 170,
    effects: [createRoom(0.05)],
  }),
  createPercussion({
    name: 'Side Stick',
    resonator: 'rim',
    note: 'A4',
    durationMs: 160,
    effects: [createRoom(0.06)],
  }),
  createPercussion({
    name: 'Cowbell',
    resonator: 'cowbell',
    note: 'C5',
    durationMs: 300,
    effects: [],
  }),
  createPercussion({
    name: 'Steel Pipe',
    resonator: 'steel',
    note: 'F4',
    durationMs: 500,
    effects: [createRoom(0.1)],
  }),
  {
    name: 'Shaker',
    family: 'percussion',
    patch: {
      durationMs: 140,
      layers: [
        {
          source: { type: 'crackle', clicksPerSecond: 9000 },
          effects: [{ type: 'bandpass', frequencyHz: 6800, q: 1.6 }],
        },
        createNoiseBurst({ centreHz: 9500, q: 2, decayMs: 400, peakDb: -8 }),
      ],
      effects: [
        { type: 'highpass', frequencyHz: 3000 },
        { type: 'gain', envelope: createRamp(140, [0.15, 1, 0.55, 0.2, 0.08, 0.03, 0]) },
        { type: 'limit', driveDb: 4 },
      ],
    },
  },
  {
    name: 'Tambourine',
    family: 'percussion',
    patch: {
      durationMs: 300,
      layers: [
        createNoiseBurst({ centreHz: 900, q: 2, decayMs: 45, peakDb: -9 }),
        { source: createMetalSource('strike', JINGLES) },
        { source: createMetalSource('rebound', JINGLES), startMs: 14, peakDb: -3 },
        { source: createMetalSource('rattle', JINGLES), startMs: 37, peakDb: -8 },
      ],
      effects: [createRoom(0.08), { type: 'limit', driveDb: 3 }],
    },
  },
];
