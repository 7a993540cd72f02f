import { createWobbles } from '../patches/bass';
import type { SoundRecipe } from '../soundRecipe';

const DUBSTEP_WOBBLES = createWobbles(140, [
  ['Big Wub', 'classic', 'F1', ['1/8', '1/8', '1/8', '1/8']],
  ['Grizzly', 'growl', 'F1', ['1/4', '1/4', '1/8', '1/8']],
  ['Yoi Yoi', 'yoi', 'F1', ['1/4T', '1/4T', '1/4T', '1/4T']],
  ['Banshee', 'screech', 'F1', ['1/8', '1/8', '1/4', '1/16']],
  ['Backchat', 'talking', 'F1', ['1/4', '1/8', '1/4', '1/8T']],
  ['Rivet Gun', 'metallic', 'F1', ['1/16', '1/16']],
  ['Triple Jaw', 'growl', 'G#1', ['1/8T', '1/8T', '1/8T', '1/8T'], { vowel: 0.75, growl: 0.75 }],
  ['Motor Wub', 'classic', 'F1', ['1/4', '1/8', '1/16', '1/16T'], { growl: 0.55, drive: 0.7 }],
  ['Slow Roar', 'growl', 'F1', ['1/4', 'hold'], { growl: 0.8, drive: 0.7 }],
  ['Undertow', 'reese', 'D#1', ['1/4', 'hold', '1/4', '1/4']],
]);

const DEEP_DUB_WOBBLES = createWobbles(140, [
  ['Low Tide', 'hollow', 'D1', ['1/4', '1/4', '1/4', '1/4']],
  [
    'Cellar Wub',
    'classic',
    'D1',
    ['1/8T', '1/8T', '1/8', '1/4'],
    { vowel: 0, drive: 0.2, sub: 0.65 },
  ],
  ['Fog Bank', 'reese', 'D1', ['1/4', 'hold', '1/4', 'hold'], { drive: 0.2, sub: 0.65 }],
  [
    'Mumbler',
    'talking',
    'F1',
    ['1/8', '1/4', '1/4', 'hold'],
    { vowel: 0.2, drive: 0.2, sub: 0.65 },
  ],
  ['Bubbler', 'hollow', 'A1', ['1/8T', '1/8T', '1/16', '1/8'], { growl: 0.25 }],
]);

const RIDDIM_WOBBLES = createWobbles(150, [
  ['Stomper', 'riddim', 'E1', ['1/4', '1/4', '1/4', '1/4']],
  ['Swamp Hop', 'riddim', 'E1', ['1/4T', '1/4T', '1/4T', '1/4T'], { vowel: 0.8, growl: 0.7 }],
  ['Tin Teeth', 'metallic', 'E1', ['1/8T', '1/8T', '1/4', '1/8T']],
  ['Ray Gun', 'laser', 'E1', ['1/4', '1/8', '1/4', '1/8T']],
  ['Goblin', 'yoi', 'F1', ['1/8', '1/8', '1/8T', '1/4'], { vowel: 0.55, drive: 0.7 }],
  ['Hornet', 'screech', 'G1', ['1/8T', '1/16T'], { growl: 0.7 }],
]);

const MELODIC_WOBBLES = createWobbles(150, [
  ['Skyline', 'chord', 'G1', ['1/4', '1/4', '1/8', '1/8']],
  ['Daybreak', 'chord', 'D#1', ['1/4', 'hold', '1/8T', '1/8T'], { vowel: 0.5 }],
  ['Updraft', 'chord', 'A#1', ['1/8', '1/8', '1/4T', '1/4T'], { vowel: 1 }],
  ['Starfall', 'chord', 'F1', ['1/4T', '1/4T', '1/16', '1/4']],
  ['Lionheart', 'growl', 'G1', ['1/4', 'hold', '1/8', '1/16'], { vowel: 0.35, growl: 0.45 }],
  ['Comet Tail', 'neuro', 'G1', ['1/8', '1/4', '1/8', '1/4']],
]);

const HIP_HOP_WOBBLES = createWobbles(90, [
  ['Lowrider', 'classic', 'A1', ['1/8', '1/4'], { vowel: 0.1, growl: 0.1, drive: 0.15, sub: 0.65 }],
]);

const TRIP_HOP_WOBBLES = createWobbles(84, [
  ['Slow Smoke', 'hollow', 'C2', ['1/4', '1/8'], { growl: 0.2, drive: 0.25 }],
]);

export const WOBBLE_RECIPES: SoundRecipe[] = [
  ...DUBSTEP_WOBBLES,
  ...DEEP_DUB_WOBBLES,
  ...RIDDIM_WOBBLES,
  ...MELODIC_WOBBLES,
  ...HIP_HOP_WOBBLES,
  ...TRIP_HOP_WOBBLES,
];
