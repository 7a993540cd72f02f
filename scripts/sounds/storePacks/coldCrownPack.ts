import type { PackRecipe } from '../packRecipe';

export const COLD_CROWN_PACK: PackRecipe = {
  name: 'Cold Crown',
  key: { root: 'D#', scale: 'minor' },
  bpm: 150,
  bassChoke: 'A',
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
    layers: [
      {
        name: 'Drums',
        grid: '1/16',
        tracks: {
          Kick: 'x.....x.....o... x..o......x.....',
          Snare: '........x....... ........x....g.o',
        },
      },
      {
        name: 'Hats',
        grid: '1/16T',
        tracks: {
          Hat: '...x..x..x.....x..xooxoo ...x..ggooxx...x..x.o.o.',
          'Open Hat': '...o.................... ........................',
        },
      },
      {
        name: 'Bass',
        grid: '1/4',
        tracks: {
          '808 D#': 'x... .... x... .... x... x... x... ....',
          '808 B': '.... x... .... x... .... .... .... ....',
          '808 A#': '.... ..x. .... ..x. .... .... .... ....',
          '808 F#': '.... .... ...x .... .... .... .... x...',
          Frostbite: '.... .... .... .... ..x- .... .... ....',
          'Ice Pick': '.... .... .... .... .... .x-- .... ....',
          Tyrant: '.... .... .... .... .... .... .x-- ....',
        },
      },
      {
        name: 'Melody',
        grid: '1/4',
        tracks: {
          Bells: 'x--- ---- ---- ---- .... .... .... ....',
          Brass: '.... .... .... .... ox.. o... o... ....',
        },
      },
      {
        name: 'Voice',
        grid: '1/4',
        tracks: { 'The Crown': '.... .... .... .... .... .... .... .x..' },
      },
    ],
  },
};
