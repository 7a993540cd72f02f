import type { PackRecipe } from '../packRecipe';

export const RIDDIM_PACK: PackRecipe = {
  name: 'Riddim Yard',
  key: { root: 'E', scale: 'phrygian' },
  bpm: 150,
  pads: [
    { sound: 'Stomp Beat', label: 'Beat', gain: 0.19 },
    { sound: 'Crypt Bells', label: 'Bells', gain: 0.19 },
    { sound: 'Bow Down' },
    { sound: 'Air Horn' },
    { sound: 'Stomper' },
    { sound: 'Swamp Hop' },
    { sound: 'Tin Teeth' },
    { sound: 'Ray Gun' },
    { sound: 'Goblin' },
    { sound: 'Hornet' },
    { sound: 'Piston Stab', label: 'Stab' },
    { sound: 'Gravel Sub', label: 'Sub' },
    { sound: 'Stomp Kick', label: 'Kick', gain: 0.35 },
    { sound: 'Pan Snare', label: 'Snare', gain: 0.31 },
    { sound: 'Tin Hat', label: 'Hat' },
    { sound: 'Yard Clap', label: 'Clap', gain: 0.28 },
  ],
  demo: {
    bars: 8,
    grids: { drums: '1/8T', hats: '1/8T' },
    drums: {
      Kick: 'x.....o..... x.....o..... x.....o..... x.....o....o',
      Snare: '......x.....',
      Clap: '......g..... ......g..... ......g..... ......g..oo.',
    },
    hats: { Hat: '..ox.o..ox.o ..ox.o..oxoo' },
    music: {
      Bass: {
        Stomper: '.x-- x-.. x--- .... .x-- .... x-.. ....',
        'Swamp Hop': '.... ..x- .... .... .... x-.. .... ....',
        'Tin Teeth': '.... .... .... x-.. .... .... .... x...',
        'Ray Gun': '.... .... .... .... .... ..x- .... ....',
        Goblin: '.... .... .... ..x- .... .... ..x- ....',
        Hornet: '.... .... .... .... .... .... .... .x..',
        Stab: 'x... .... .... .... x... .... .... ....',
      },
      Bells: { Bells: '.... .... .... .... x--- ---- ---- --..' },
      'Voice and FX': {
        'Air Horn': 'o... .... .... .... .... .... .... ....',
        'Bow Down': '.... .... .... .... .... .... .... ..x.',
      },
    },
  },
};
