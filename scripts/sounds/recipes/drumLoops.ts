import { createRoom, TAPE_WOW } from '../patches/effectPresets';
import { createDrumLoop } from '../patches/loop';
import type { PatchSoundRecipe } from '../soundRecipe';

export const DRUM_LOOP_RECIPES: PatchSoundRecipe[] = [
  createDrumLoop({
    name: 'Forge Beat',
    bpm: 140,
    bars: 2,
    effects: [],
    tracks: [
      { sound: 'Anvil Kick', steps: 'x............... x.....x.......o.', peakDb: -1 },
      { sound: 'Hammer Snare', steps: '........x.......', peakDb: 0 },
      { sound: 'Spark Hat', steps: 'x.o.x.ogo.x.x..g x.o.x.o.o.xgx.og', peakDb: -4, pan: 0.15 },
      {
        sound: 'Spark Open Hat',
        steps: '..............x. ....o...........',
        peakDb: -8,
        pan: -0.2,
      },
      { sound: 'Steel Pipe', steps: '................ ...........x....', peakDb: -11, pan: -0.4 },
      { sound: 'Side Stick', steps: '...o.......x.... .............o..', peakDb: -8, pan: 0.4 },
    ],
  }),
  createDrumLoop({
    name: 'Cellar Beat',
    bpm: 140,
    bars: 2,
    swing: 0.3,
    effects: [],
    tracks: [
      { sound: 'Cellar Kick', steps: 'x............... x..o..........o.', peakDb: -1 },
      { sound: 'Spring Snare', steps: '........x.......', peakDb: -1 },
      { sound: 'Drip Hat', steps: '..x..ox...x..gxo', peakDb: -4, pan: 0.25 },
      { sound: 'Shaker', steps: 'o.ggx..g', peakDb: -10, pan: -0.4 },
      { sound: 'Cave Bongo', steps: '...........o..x. ......x.........', peakDb: -7, pan: -0.3 },
      { sound: 'Conga', steps: '......x......... ...........x.o..', peakDb: -8, pan: 0.3 },
    ],
  }),
  createDrumLoop({
    name: 'Stomp Beat',
    bpm: 150,
    bars: 1,
    effects: [],
    tracks: [
      { sound: 'Stomp Kick', steps: 'x.......o.......', peakDb: -1 },
      { sound: 'Yard Clap', steps: '........x.......', peakDb: -1 },
      { sound: 'Trash Open Hat', steps: 'o...x...', peakDb: -6, pan: -0.2 },
      { sound: 'Tin Hat', steps: '..o..x..o.ox', grid: '1/8T', peakDb: -6, pan: 0.25 },
    ],
  }),
  createDrumLoop({
    name: 'Arena Beat',
    bpm: 150,
    bars: 2,
    effects: [],
    tracks: [
      { sound: 'Arena Kick', steps: 'x.....o......... x..o..x.........', peakDb: -1 },
      { sound: 'Canyon Snare', steps: '........x.......', peakDb: 0 },
      { sound: 'Sky Crash', steps: 'x...g...g...g... o...g...g.......', peakDb: -6, pan: -0.2 },
      { sound: 'Glass Hat', steps: 'o.xg', peakDb: -5, pan: 0.3 },
      { sound: 'Rack Tom', steps: '................ ............x.xo', peakDb: -4 },
    ],
  }),
  createDrumLoop({
    name: 'Crate Break',
    bpm: 90,
    bars: 1,
    swing: 0.32,
    crackleDb: -20,
    effects: [],
    tracks: [
      { sound: 'Crate Kick', steps: 'x......o..x..o..', peakDb: -1 },
      { sound: 'Crate Snare', steps: '....x....g..x..g', peakDb: 0 },
      { sound: 'Crate Hat', steps: 'x.o.x.ogx.o.x...', peakDb: -4, pan: 0.2 },
      { sound: 'Crate Open Hat', steps: '..............x.', peakDb: -10, pan: 0.2 },
      { sound: 'Tambourine', steps: '....x...', peakDb: -7, pan: -0.4 },
    ],
  }),
  createDrumLoop({
    name: 'Attic Break',
    bpm: 84,
    bars: 1,
    swing: 0.24,
    crackleDb: -17,
    effects: [createRoom(0.05), TAPE_WOW],
    tracks: [
      { sound: 'Attic Kick', steps: 'x.o.....x.x.....', peakDb: -1 },
      { sound: 'Attic Snare', steps: '....x.......x...', peakDb: 0 },
      { sound: 'Brush Snare', steps: '.......x.o.....x', peakDb: -7 },
      { sound: 'Attic Hat', steps: 'x.o.', peakDb: -5, pan: 0.25 },
      { sound: 'Smoke Ride', steps: 'x.o.', peakDb: -9, pan: -0.35 },
    ],
  }),
  createDrumLoop({
    name: 'Spark Tops',
    bpm: 140,
    bars: 1,
    swing: 0.15,
    effects: [createRoom(0.05)],
    tracks: [
      { sound: 'Spark Hat', steps: 'x.ogx.o.xgo.x..g', peakDb: 0, pan: 0.2 },
      { sound: 'Steam Open Hat', steps: '......o.......x.', peakDb: -4, pan: -0.2 },
      { sound: 'Shaker', steps: 'ggxo', peakDb: -6, pan: -0.5 },
      { sound: 'Woodblock', steps: '...x.......o.o..', peakDb: -7, pan: 0.5 },
    ],
  }),
];
