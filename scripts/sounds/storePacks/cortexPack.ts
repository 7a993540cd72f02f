import type { PackRecipe } from '../packRecipe';

export const CORTEX_PACK: PackRecipe = {
  name: 'Cortex',
  key: { root: 'F', scale: 'minor' },
  bpm: 175,
  pads: [
    { sound: 'Cortex Break', label: 'Break', gain: 0.28 },
    { sound: 'Brainwave Arp', label: 'Arp' },
    { sound: 'Target Locked', label: 'Locked' },
    { sound: 'Blackout Impact', label: 'Impact' },
    { sound: 'Synapse' },
    { sound: 'Grey Matter', label: 'Reese' },
    { sound: 'Brainstem' },
    { sound: 'Twitch' },
    { sound: 'Inner Voice', label: 'Talker' },
    { sound: 'Nerve Ending', label: 'Nerve' },
    { sound: 'Reflex Stab', label: 'Stab' },
    { sound: 'Theta Sub', label: 'Sub' },
    { sound: 'Pulse Kick', label: 'Kick', gain: 0.46 },
    { sound: 'Axon Snare', label: 'Snare', gain: 0.38 },
    { sound: 'Needle Hat', label: 'Hat' },
    { sound: 'Ghost Snare', label: 'Ghost', gain: 0.16 },
  ],
  demo: {
    bars: 8,
    drums: {
      Kick: 'x.........x..... x.........x..... x.........x..... x.o...x...x.....',
      Snare: '....x...',
      Ghost: '.......x.o.....o .......x.o....xo',
    },
    hats: { Hat: '..xgo.xg' },
    music: {
      Bass: {
        Synapse: 'x--- .... x-.. .... x--- .... .... ....',
        Reese: '.... x-.. .... .... .... .... x--- ....',
        Brainstem: '.... .... ..x- .... .... x-.. .... ....',
        Twitch: '.... ..x- .... .... .... .... .... x-..',
        Talker: '.... .... .... x-.. .... ..x- .... ....',
        Nerve: '.... .... .... ..x- .... .... .... ....',
      },
      Arp: { Arp: '.... .... .... .... o--- ---- ---- --..' },
      'Voice and FX': {
        Impact: 'o... .... .... .... .... .... .... ....',
        Locked: '.... .... .... .... .... .... .... ..x.',
      },
    },
  },
};
