import type { PackRecipe } from '../packRecipe';

export const TRIP_HOP_PACK: PackRecipe = {
  name: 'Trip-Hop Noir',
  key: { root: 'C', scale: 'minor' },
  bpm: 84,
  pads: [
    { sound: 'Attic Break', label: 'Break' },
    { sound: 'Noir Strings', label: 'Strings', gain: 0.2 },
    { sound: 'After Dark' },
    { sound: 'Cavern Impact', label: 'Impact' },
    { sound: 'Slow Smoke' },
    { sound: 'Velvet Bass', label: 'Bass C' },
    { sound: 'Felt Bass', label: 'Bass G#' },
    { sound: 'Wire Bass', label: 'Bass G', gain: 0.27 },
    { sound: 'Spy Guitar', label: 'Guitar' },
    { sound: 'Dulcimer' },
    { sound: 'Ghost Ooh', label: 'Ooh', gain: 0.2 },
    { sound: 'Smoke Ride', label: 'Ride', gain: 0.18 },
    { sound: 'Attic Kick', label: 'Kick', gain: 0.43 },
    { sound: 'Attic Snare', label: 'Snare', gain: 0.38 },
    { sound: 'Attic Hat', label: 'Hat' },
    { sound: 'Brush Snare', label: 'Brush', gain: 0.24 },
  ],
  demo: {
    bars: 4,
    swing: 0.24,
    grids: { music: '1/8' },
    drums: {
      Kick: 'x.o.......x..... x.o.....x.o.....',
      Snare: '....x.......x...',
      Brush: '.......o.g.....g',
    },
    hats: {
      Hat: 'o.x.o.x.o.x.o.xg',
      Ride: '................ ................ ..o...o...o...o. ..o...o...o...o.',
    },
    music: {
      Bass: {
        'Bass C': 'x....x.. ........ x....... ........',
        'Bass G#': '........ x.......',
        'Bass G': '........ ....x...',
        'Slow Smoke': '........ ........ ....x--- ........',
      },
      Strings: {
        Strings: 'x------- --------',
        Guitar: '...o.... ........ ........ ........',
      },
      Voices: {
        Ooh: '........ ........ .o...... ........',
        'After Dark': '........ ........ ........ .....o..',
      },
    },
  },
};
