import type { PackRecipe } from '../packRecipe';

export const NIGHT_BUS_PACK: PackRecipe = {
  name: 'Night Bus',
  key: { root: 'G', scale: 'minor' },
  bpm: 135,
  pads: [
    { sound: 'Two-Step Beat', label: 'Beat' },
    { sound: 'Streetlight Chords', label: 'Chords' },
    { sound: 'All Aboard', label: 'Aboard' },
    { sound: 'Flyover Riser', label: 'Riser' },
    { sound: 'Top Deck' },
    { sound: 'Ring Road' },
    { sound: 'Last Stop' },
    { sound: 'Underpass' },
    { sound: 'Speed Bump', label: 'Bump' },
    { sound: 'Oh Yeah Chop', label: 'Oh Yeah', gain: 0.22 },
    { sound: 'Bell Donk', label: 'Donk' },
    { sound: 'Depot Sub', label: 'Sub' },
    { sound: 'Kerb Kick', label: 'Kick' },
    { sound: 'Two-Step Snare', label: 'Snare' },
    { sound: 'Skip Hat', label: 'Hat' },
    { sound: 'Air Brake Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    swing: 0.5,
    drums: {
      Kick: 'x.........x..... x......o..x.....',
      Snare: '....x.......x... ....x.......x..g',
    },
    hats: {
      Hat: '...x.g.oox.o.g.x',
      'Open Hat': '..o.',
    },
    music: {
      Bass: {
        'Top Deck': 'x--- .... x--. .... x--- .... x-.. ....',
        'Ring Road': '.... x-.. .... .... .... .... ..x- ....',
        'Last Stop': '.... .... .... .... .... x-.. .... ....',
        Underpass: '.... .... .... x-.. .... .... .... x-..',
        Bump: '.... ..x- .... ..x- .... ..x- .... ....',
        Donk: '.... .... ...x .... .... .... .... ....',
      },
      Chords: { Chords: 'o--- ----' },
      Voices: {
        'Oh Yeah': '.... .... ..x. .... ..x. .... ..x. ....',
        Aboard: '.... .... .... .... .... .... .... ..x.',
      },
    },
  },
};
