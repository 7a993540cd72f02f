import type { PackRecipe } from '../packRecipe';

export const TRENCH_PACK: PackRecipe = {
  name: 'Trench',
  key: { root: 'C#', scale: 'minor' },
  bpm: 140,
  pads: [
    { sound: 'Trench Beat', label: 'Beat', gain: 0.21 },
    { sound: 'Midnight Zone', label: 'Midnight' },
    { sound: 'Go Deeper', label: 'Deeper' },
    { sound: 'Seabed Impact', label: 'Impact' },
    { sound: 'Ballast', gain: 0.29 },
    { sound: 'Leviathan' },
    { sound: 'Cold Current', label: 'Current' },
    { sound: 'Propeller' },
    { sound: 'Anglerfish', label: 'Angler' },
    { sound: 'Sonar Ping', label: 'Sonar', gain: 0.16 },
    { sound: 'Depth Charge', label: '808' },
    { sound: 'Seabed Sub', label: 'Sub' },
    { sound: 'Ballast Kick', label: 'Kick', gain: 0.34 },
    { sound: 'Bulkhead Snare', label: 'Snare', gain: 0.31 },
    { sound: 'Droplet Hat', label: 'Hat' },
    { sound: 'Airlock Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    swing: 0.26,
    drums: {
      Kick: 'x............... x.........o.....',
      Snare: '........x.......',
    },
    hats: {
      Hat: '..xg.gx...xg.ox.',
      'Open Hat': '................ ............o...',
    },
    music: {
      Bass: {
        '808': 'x... .... x... .... .... .... x... ....',
        Ballast: '..x- .... .... .... .... x-.. ..x- ....',
        Leviathan: '.... x--- .... .... .... .... .... x-..',
        Current: '.... .... .... .... x--- .... .... ....',
        Propeller: '.... .... ..x- .... .... ..x- .... ....',
        Angler: '.... .... .... x--- .... .... .... ....',
      },
      Melody: {
        Sonar: '.x.. .... .o.. .... .... .... .... ....',
        Midnight: '.... .... .... .... o--- ---- ---- ----',
      },
      'Voice and FX': {
        Impact: 'o... .... .... .... .... .... .... ....',
        Deeper: '.... .... .... .... .... .... .... ..x.',
      },
    },
  },
};
