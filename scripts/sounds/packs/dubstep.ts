import type { PackRecipe } from '../packRecipe';

export const DUBSTEP_PACK: PackRecipe = {
  name: 'Dubstep Forge',
  key: { root: 'F', scale: 'minor' },
  bpm: 140,
  bassChoke: 'self',
  pads: [
    { sound: 'Forge Beat', label: 'Beat' },
    { sound: 'Ember Arp', label: 'Arp' },
    { sound: 'Bring the Bass', label: 'Bring It' },
    { sound: 'Forge Impact', label: 'Impact' },
    { sound: 'Big Wub' },
    { sound: 'Grizzly' },
    { sound: 'Yoi Yoi' },
    { sound: 'Banshee' },
    { sound: 'Triple Jaw' },
    { sound: 'Rivet Gun' },
    { sound: 'Sledge Stab', label: 'Stab' },
    { sound: 'Bedrock Sub', label: 'Sub' },
    { sound: 'Anvil Kick', label: 'Kick' },
    { sound: 'Hammer Snare', label: 'Snare' },
    { sound: 'Spark Hat', label: 'Hat' },
    { sound: 'Spark Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    drums: {
      Kick: 'x............... x.....x.......o. x............... x..o..x.........',
      Snare: '........x.......',
    },
    hats: {
      Hat: '..o.x.og..x.x..g ..o.x..g..xgx.og',
      'Open Hat': '..............o. ................',
    },
    music: {
      Bass: {
        'Big Wub': '.x-- .... .x.. .... .x-- .... .... ....',
        Grizzly: '.... x-.. .... x-.. .... .... x--- ....',
        'Yoi Yoi': '.... .... ..x- .... .... x-.. .... ....',
        Banshee: '.... .... .... ..x. .... ..x- .... ....',
        'Triple Jaw': '.... ..x- .... .... .... .... .... x...',
        'Rivet Gun': '.... .... .... ...x .... .... .... .x..',
        Stab: 'x... .... x... .... x... .... .... ....',
      },
      Arp: { Arp: '.... .... .... .... x--- ---- ---- --..' },
      'Voice and FX': {
        Impact: 'o... .... .... .... .... .... .... ....',
        'Bring It': '.... .... .... .... .... .... .... ..x.',
      },
    },
  },
};
