import type { PackRecipe } from '../packRecipe';

export const SCRAPYARD_PACK: PackRecipe = {
  name: 'Scrapyard',
  key: { root: 'F#', scale: 'minor' },
  bpm: 150,
  pads: [
    { sound: 'Scrapyard Beat', label: 'Beat' },
    { sound: 'Siege Horns', label: 'Horns' },
    { sound: 'Break It Down', label: 'Break It' },
    { sound: 'Wrecking Impact', label: 'Impact' },
    { sound: 'Car Crusher', label: 'Crusher' },
    { sound: 'Nail Gun' },
    { sound: 'Bandsaw', gain: 0.26 },
    { sound: 'Jackhammer', label: 'Hammer' },
    { sound: 'Yard Dog' },
    { sound: 'Arc Welder', label: 'Welder' },
    { sound: 'Wrecker', label: 'Stab' },
    { sound: 'Diesel Sub', label: 'Sub' },
    { sound: 'Crusher Kick', label: 'Kick' },
    { sound: 'Girder Snare', label: 'Snare' },
    { sound: 'Chain Hat', label: 'Hat' },
    { sound: 'Hubcap Snare', label: 'Hubcap', gain: 0.28 },
  ],
  demo: {
    bars: 8,
    drums: {
      Kick: 'x.....o......... x..o..x.........',
      Snare: '........x.......',
      Hubcap: '................ ..............oo',
    },
    hats: { Hat: '..o.x.o...o.x.og' },
    music: {
      Bass: {
        Stab: 'x... .... x... .... x... .... .... ....',
        Crusher: '.x-- .... .x.. .... .x-- .... x-.. ....',
        'Nail Gun': '.... x-.. .... .... .... ..x- .... x...',
        Bandsaw: '.... .... ..x- .... .... .... ..x- ....',
        Hammer: '.... .... .... x-.. .... x-.. .... ....',
        'Yard Dog': '.... ..x- .... .... .... .... .... ....',
        Welder: '.... .... .... ..x- .... .... .... .x..',
      },
      Horns: { Horns: '.... .... .... .... o--- ---- ---- --..' },
      'Voice and FX': {
        Impact: 'o... .... .... .... .... .... .... ....',
        'Break It': '.... .... .... .... .... .... .... ..x.',
      },
    },
  },
};
