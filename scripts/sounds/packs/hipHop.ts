import type { PackRecipe } from '../packRecipe';

export const HIP_HOP_PACK: PackRecipe = {
  name: 'Hip-Hop Crates',
  key: { root: 'A', scale: 'minor' },
  bpm: 90,
  pads: [
    { sound: 'Crate Break', label: 'Break' },
    { sound: 'Lounge Chords', label: 'Chords', gain: 0.17 },
    { sound: 'Feel the Groove', label: 'Groove', gain: 0.3 },
    { sound: 'Baby Scratch', label: 'Scratch' },
    { sound: 'Lowrider' },
    { sound: 'Trunk 808', label: '808 A' },
    { sound: 'Round 808', label: '808 F' },
    { sound: 'Grit 808', label: '808 E' },
    { sound: 'Lounge Keys', label: 'Keys' },
    { sound: 'Horn Stab', label: 'Horns' },
    { sound: 'Low Yeah', label: 'Yeah' },
    { sound: 'Thumb Bass', label: 'Thumb' },
    { sound: 'Crate Kick', label: 'Kick', gain: 0.43 },
    { sound: 'Crate Snare', label: 'Snare', gain: 0.38 },
    { sound: 'Crate Hat', label: 'Hat' },
    { sound: 'Crate Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 4,
    swing: 0.32,
    grids: { music: '1/8' },
    drums: {
      Kick: 'x......o..x..... x.o....ox.x..o..',
      Snare: '....x.......x..g ....x....g..x...',
    },
    hats: {
      Hat: 'o.x.o.xgo.x.o.x. o.x.o.xgo.x.o...',
      'Open Hat': '................ ..............o.',
    },
    music: {
      Bass: {
        '808 A': 'x....x.. ........ x....... ........',
        '808 F': '........ x.......',
        '808 E': '........ ....x...',
        Lowrider: '........ ........ ....x--- ........',
      },
      Keys: {
        Chords: 'x------- --------',
        Horns: 'o....... ........ o..o.... ........',
      },
      'Voice and FX': {
        Yeah: '...o.... ........ ........ ........',
        Scratch: '........ ......o. ........ ........',
        Groove: '........ ........ ........ .....o..',
      },
    },
  },
};
