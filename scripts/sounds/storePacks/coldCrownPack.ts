import type { PackRecipe } from '../packRecipe';

export const COLD_CROWN_PACK: PackRecipe = {
  name: 'Cold Crown',
  key: { root: 'D#', scale: 'minor' },
  bpm: 150,
  pads: [
    { sound: 'Cold Crown Beat', label: 'Beat' },
    { sound: 'Winter Bells', label: 'Bells' },
    { sound: 'Take the Crown', label: 'The Crown' },
    { sound: 'Throne Impact', label: 'Impact' },
    { sound: 'Frostbite' },
    { sound: 'Ice Pick' },
    { sound: 'Tyrant' },
    { sound: 'Royal Brass', label: 'Brass' },
    { sound: 'Throne 808', label: '808 D#' },
    { sound: 'Warlord 808', label: '808 F#' },
    { sound: 'Ermine 808', label: '808 A#' },
    { sound: 'Sceptre 808', label: '808 B' },
    { sound: 'Gavel Kick', label: 'Kick' },
    { sound: 'Icicle Snare', label: 'Snare' },
    { sound: 'Frost Hat', label: 'Hat' },
    { sound: 'Blizzard Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    grids: { hats: '1/16T' },
    drums: {
      Kick: 'x.....x.....o... x..o......x.....',
      Snare: '........x....... ........x....g.o',
    },
    hats: {
      Hat: '...x..x..x.....x..xooxoo ...x..ggooxx...x..x.o.o.',
      'Open Hat': '...o.................... ........................',
    },
    music: {
      Bass: {
        '808 D#': 'x... .... x... .... x... x... x... ....',
        '808 B': '.... x... .... x... .... .... .... ....',
        '808 A#': '.... ..x. .... ..x. .... .... .... ....',
        '808 F#': '.... .... ...x .... .... .... .... x...',
        Frostbite: '.... .... .... .... ..x- .... .... ....',
        'Ice Pick': '.... .... .... .... .... .x-- .... ....',
        Tyrant: '.... .... .... .... .... .... .x-- ....',
      },
      Melody: {
        Bells: 'x--- ---- ---- ---- .... .... .... ....',
        Brass: '.... .... .... .... ox.. o... o... ....',
      },
      Voice: { 'The Crown': '.... .... .... .... .... .... .... .x..' },
    },
  },
};
