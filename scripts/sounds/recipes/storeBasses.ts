import { defineBasses, type NamedBassRecipe } from './defineBasses';

type PackBasses = { wobbles: NamedBassRecipe[]; basses: NamedBassRecipe[] };

/** Keyed by store id. */
export const STORE_BASS_RECIPES = {
  scrapyard: {
    wobbles: defineBasses(150, [
      ['Car Crusher', 'growl', 'F#1', ['1/4', '1/4', '1/4T', '1/4T'], { growl: 0.95, drive: 0.85 }],
      [
        'Nail Gun',
        'metallic',
        'F#1',
        ['1/16', '1/16', '1/16', '1/16T'],
        { growl: 0.85, drive: 0.9 },
      ],
      ['Bandsaw', 'screech', 'F#1', ['1/4', 'hold', '1/8', '1/8'], { growl: 0.8, drive: 0.85 }],
      ['Jackhammer', 'riddim', 'F#1', ['1/8T', '1/8T', '1/8T', '1/4'], { growl: 0.9, drive: 0.9 }],
      ['Yard Dog', 'talking', 'A1', ['1/8', '1/4', '1/8', '1/4'], { growl: 0.95, drive: 0.85 }],
      ['Arc Welder', 'laser', 'E1', ['1/8', '1/8', '1/16', '1/16'], { growl: 0.85, drive: 0.8 }],
    ]),
    basses: defineBasses(150, [
      [
        'Diesel Sub',
        'sub',
        'F#1',
        ['1/4', 'hold', 'hold', 'hold'],
        { growl: 0.6, drive: 0.9, sub: 0.84 },
      ],
      ['Wrecker', 'stab', 'F#1', ['1/4'], { growl: 0.95, drive: 0.95 }],
    ]),
  },
  trench: {
    wobbles: defineBasses(140, [
      ['Ballast', 'hollow', 'C#2', ['1/8', '1/8', '1/8', '1/8'], { growl: 0.4 }],
      [
        'Leviathan',
        'growl',
        'C#1',
        ['1/4', 'hold', '1/4', '1/4'],
        { vowel: 0.2, drive: 0.35, sub: 0.62 },
      ],
      ['Cold Current', 'reese', 'C#1', ['1/4', 'hold', 'hold', 'hold'], { sub: 0.62 }],
      ['Propeller', 'classic', 'C#1', ['1/8T', '1/8T', '1/8T', '1/8T'], { vowel: 0, sub: 0.62 }],
      ['Anglerfish', 'yoi', 'E1', ['1/4', '1/4', '1/8', '1/4'], { drive: 0.3, sub: 0.65 }],
      ['Hull Creak', 'neuro', 'G#1', ['1/4T', '1/4T', '1/4', 'hold'], { drive: 0.3, sub: 0.62 }],
    ]),
    basses: defineBasses(140, [
      ['Seabed Sub', 'sub', 'C#1', ['1/4', 'hold', 'hold', 'hold'], { drive: 0.6, sub: 0.9 }],
      ['Depth Charge', '808', 'C#2', ['1/4', 'hold'], { vowel: 0, growl: 0.6 }],
    ]),
  },
  cortex: {
    wobbles: defineBasses(175, [
      ['Synapse', 'neuro', 'F1', ['1/4', 'hold', '1/4', '1/8']],
      ['Grey Matter', 'reese', 'F1', ['1/4', 'hold', 'hold', '1/4'], { growl: 0.5, drive: 0.8 }],
      ['Brainstem', 'growl', 'F1', ['1/4T', '1/4T', '1/4', 'hold'], { vowel: 0.8 }],
      ['Twitch', 'neuro', 'F1', ['1/8', '1/8', '1/16', '1/16'], { vowel: 0.3, growl: 0.85 }],
      ['Inner Voice', 'talking', 'G#1', ['1/4', '1/8', '1/4', 'hold'], { growl: 0.7, drive: 0.7 }],
      ['Nerve Ending', 'metallic', 'D#1', ['1/8', '1/4', '1/8T', '1/4'], { growl: 0.3 }],
    ]),
    basses: defineBasses(175, [
      ['Theta Sub', 'drone', 'F1', ['1/4', 'hold', 'hold', 'hold'], { sub: 0.78 }],
      ['Reflex Stab', 'stab', 'F1', ['1/4'], { vowel: 0.85, growl: 0.7 }],
    ]),
  },
  'night-bus': {
    wobbles: defineBasses(135, [
      ['Top Deck', 'hollow', 'G1', ['1/4', '1/8', '1/4', '1/8'], { growl: 0.6, drive: 0.75 }],
      ['Ring Road', 'classic', 'G1', ['1/8', '1/8', '1/4T', '1/4T'], { vowel: 0.1, growl: 0.15 }],
      ['Last Stop', 'reese', 'G1', ['1/4', 'hold', '1/4', '1/8'], { growl: 0.1 }],
      ['Oi Driver', 'yoi', 'G1', ['1/8', '1/4', '1/8', '1/16'], { vowel: 0.4 }],
      ['Underpass', 'hollow', 'A#1', ['1/4', 'hold', '1/8T', '1/8T'], { vowel: 0.5 }],
      ['Speed Bump', 'riddim', 'F1', ['1/8', '1/8', '1/8', '1/8'], { growl: 0.15, drive: 0.35 }],
    ]),
    basses: defineBasses(135, [
      ['Depot Sub', 'sub', 'G1', ['1/4', 'hold', 'hold', 'hold']],
      ['Bell Donk', 'donk', 'G1', ['1/4']],
    ]),
  },
  'cold-crown': {
    wobbles: defineBasses(150, [
      ['Frostbite', 'screech', 'D#1', ['1/4T', '1/4T', '1/4', '1/8'], { growl: 0.25 }],
      ['Ice Pick', 'laser', 'D#1', ['1/8', '1/4', '1/8T', '1/8T'], { growl: 0.1 }],
      ['Tyrant', 'growl', 'D#1', ['1/4', 'hold', '1/8T', '1/4'], { vowel: 0.3, drive: 0.75 }],
      ['Chainmail', 'metallic', 'F#1', ['1/4', '1/4', '1/8', '1/16'], { vowel: 1 }],
    ]),
    basses: defineBasses(150, [
      ['Throne 808', '808', 'D#1', ['1/4', 'hold', 'hold', 'hold'], { drive: 0.7 }],
      ['Sceptre 808', '808', 'B1', ['1/4', 'hold', 'hold'], { vowel: 0.5, drive: 0.6 }],
      [
        'Warlord 808',
        '808',
        'F#1',
        ['1/4', 'hold', 'hold'],
        { growl: 0.55, drive: 0.9, sub: 0.76 },
      ],
      ['Ermine 808', '808', 'A#1', ['1/4', 'hold', 'hold'], { growl: 0.1, drive: 0.3, sub: 0.9 }],
    ]),
  },
  'bit-rot': {
    wobbles: defineBasses(108, [
      ['Bad Sector', 'neuro', 'E1', ['1/8', '1/8T', '1/4', '1/16']],
      ['Chatbot', 'talking', 'E1', ['1/8', '1/8', '1/8T', '1/4'], { vowel: 0.7, growl: 0.5 }],
      ['Dial Up', 'yoi', 'E1', ['1/8T', '1/8T', '1/8', '1/16T'], { vowel: 0.9 }],
      ['Core Dump', 'growl', 'E1', ['1/4', '1/8', '1/4T', '1/4T'], { vowel: 0.65 }],
      ['Pixel Zap', 'laser', 'G1', ['1/16', '1/8', '1/16T', '1/32'], { growl: 0.5 }],
      ['Rubber Disk', 'classic', 'D1', ['1/16', '1/4', '1/8T', '1/4'], { vowel: 0.6, growl: 0.6 }],
    ]),
    basses: defineBasses(108, [
      [
        'Kernel Sub',
        'sub',
        'E1',
        ['1/4', 'hold', 'hold', 'hold'],
        { vowel: 0.5, growl: 0.4, drive: 0.6 },
      ],
      ['Slap Byte', 'pluck', 'E1', ['1/4'], { vowel: 0.9, growl: 0.9, drive: 0.9, sub: 0.5 }],
    ]),
  },
} satisfies Record<string, PackBasses>;
