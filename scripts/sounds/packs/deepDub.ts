import type { PackRecipe } from '../packRecipe';

export const DEEP_DUB_PACK: PackRecipe = {
  name: 'Deep Dub',
  key: { root: 'D', scale: 'minor' },
  bpm: 140,
  pads: [
    { sound: 'Cellar Beat', label: 'Beat', gain: 0.3 },
    { sound: 'Cellar Skank', label: 'Skank' },
    { sound: 'Low End Pressure', label: 'Pressure' },
    { sound: 'Dub Siren', label: 'Siren', gain: 0.16 },
    { sound: 'Low Tide' },
    { sound: 'Cellar Wub' },
    { sound: 'Fog Bank' },
    { sound: 'Mumbler' },
    { sound: 'Bubbler' },
    { sound: 'Echo Chord', label: 'Chord', gain: 0.32 },
    { sound: 'Dub Knock', label: 'Knock' },
    { sound: 'Abyss Sub', label: 'Sub' },
    { sound: 'Cellar Kick', label: 'Kick' },
    { sound: 'Spring Snare', label: 'Snare' },
    { sound: 'Drip Hat', label: 'Hat' },
    { sound: 'Steam Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    swing: 0.3,
    drums: {
      Kick: 'x............... x..o..........o.',
      Snare: '........x....... ........x....... ........x....... ........x....g..',
    },
    hats: {
      Hat: '..x..ox...x..gxo ..x..ox...xg.o..',
      'Open Hat': '................ ..............o.',
    },
    music: {
      Bass: {
        'Low Tide': 'x--- .... x--- .... .... .... x--- ....',
        'Cellar Wub': '.... x--- .... .... .... x--- .... ....',
        'Fog Bank': '.... .... .... .... x--- .... .... ....',
        Mumbler: '.... .... .... x-.. .... .... .... ....',
        Bubbler: '.... .... .... ..x- .... .... .... ....',
        Sub: '.... .... .... .... .... .... .... x--.',
      },
      Chords: {
        Chord: '.x.. ...o .x.. .... .... .... .... ....',
        Skank: '.... .... .... .... x--- ---- ---- ....',
      },
      'Voice and FX': {
        Siren: '.... .... .... .o.. .... .... .... ....',
        Pressure: '.... .... .... .... .... .... .... .x..',
      },
    },
  },
};
