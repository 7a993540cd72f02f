import type { PackRecipe } from '../packRecipe';

export const MELODIC_DUBSTEP_PACK: PackRecipe = {
  name: 'Melodic Skies',
  key: { root: 'G', scale: 'minor' },
  bpm: 150,
  pads: [
    { sound: 'Arena Beat', label: 'Beat' },
    { sound: 'Aurora Chords', label: 'Chords' },
    { sound: 'Hold On to Me', label: 'Hold On' },
    { sound: 'Alarm Riser', label: 'Riser' },
    { sound: 'Skyline' },
    { sound: 'Daybreak' },
    { sound: 'Updraft' },
    { sound: 'Starfall' },
    { sound: 'Lionheart' },
    { sound: 'Sky Chop', gain: 0.22 },
    { sound: 'Flare Stab', label: 'Stab' },
    { sound: 'Horizon Sub', label: 'Sub' },
    { sound: 'Arena Kick', label: 'Kick' },
    { sound: 'Canyon Snare', label: 'Snare' },
    { sound: 'Glass Hat', label: 'Hat' },
    { sound: 'Steam Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    drums: {
      Kick: 'x.....o......... x..o..x.........',
      Snare: '........x....... ........x....... ........x....... ........x.....go',
    },
    hats: {
      Hat: '..xg..x...xg..xo',
      'Open Hat': '....o.......o...',
    },
    music: {
      Bass: {
        Skyline: 'x--- .... .... .... x-.. .... .... ....',
        Daybreak: '.... x--- .... .... .... x--- .... ....',
        Updraft: '.... .... x--- .... .... .... x--- ....',
        Starfall: '.... .... .... x--- .... .... .... ....',
        Lionheart: '.... .... .... .... ..x- .... .... ....',
      },
      Chords: { Chords: 'o--- ---- ---- ----' },
      Voices: {
        'Sky Chop': '.x.. .o.. .... .... .x.. .o.. .... ....',
        'Hold On': '.... .... .... .... .... .... .... x...',
      },
    },
  },
};
