import type { PackRecipe } from '../packRecipe';

export const BIT_ROT_PACK: PackRecipe = {
  name: 'Bit Rot',
  key: { root: 'E', scale: 'minor' },
  bpm: 108,
  pads: [
    { sound: 'Bit Rot Beat', label: 'Beat' },
    { sound: 'Cartridge Funk', label: 'Chiptune' },
    { sound: 'Fatal Error', label: 'Error' },
    { sound: 'Power Down', label: 'Power Off', gain: 0.14 },
    { sound: 'Bad Sector', label: 'Sector' },
    { sound: 'Chatbot' },
    { sound: 'Dial Up' },
    { sound: 'Core Dump' },
    { sound: 'Pixel Zap' },
    { sound: 'Rubber Disk', label: 'Rubber' },
    { sound: 'Slap Byte', label: 'Slap' },
    { sound: 'Kernel Sub', label: 'Sub' },
    { sound: 'Boot Kick', label: 'Kick' },
    { sound: 'Crash Log Snare', label: 'Snare' },
    { sound: 'Cursor Hat', label: 'Hat' },
    { sound: 'Buffer Open Hat', label: 'Open Hat', gain: 0.16 },
  ],
  demo: {
    bars: 4,
    swing: 0.36,
    drums: {
      Kick: 'x......ox.x..... x..o....x.o.....',
      Snare: '....x.......x... ....x.......x..g',
    },
    hats: {
      Hat: '..xgo.xo',
      'Open Hat': '..............o.',
    },
    music: {
      Bass: {
        Slap: 'x... .... x... ....',
        Sector: '.x-. .... .... ....',
        Chatbot: '.... x-.. .... ....',
        'Dial Up': '.... ..x. .... x-..',
        'Core Dump': '.... .... .x-- ....',
        'Pixel Zap': '...x .... .... ....',
        Rubber: '.... ...x .... ....',
      },
      Chiptune: { Chiptune: 'o--- ---- ---- --..' },
      Voice: { Error: '.... .... .... ..x.' },
    },
  },
};
