import { createBasses } from '../patches/bass';
import type { SoundRecipe } from '../soundRecipe';

const DUBSTEP_BASSES = createBasses(140, [
  ['Bedrock Sub', 'sub', 'F1', ['1/4', 'hold', 'hold', 'hold'], { drive: 0.7, sub: 0.88 }],
  ['Sledge Stab', 'stab', 'F1', ['1/4']],
]);

const DEEP_DUB_BASSES = createBasses(140, [
  ['Abyss Sub', 'sub', 'D1', ['1/4', 'hold', 'hold', 'hold'], { drive: 0.45 }],
  ['Dub Knock', 'donk', 'D1', ['1/4'], { growl: 0.25, sub: 0.62 }],
]);

const RIDDIM_BASSES = createBasses(150, [
  [
    'Gravel Sub',
    'sub',
    'E1',
    ['1/4', 'hold', 'hold', 'hold'],
    { vowel: 0.5, growl: 0.8, drive: 1, sub: 0.8 },
  ],
  ['Piston Stab', 'donk', 'E1', ['1/4'], { vowel: 0.9, growl: 0.9, drive: 0.9 }],
]);

const MELODIC_BASSES = createBasses(150, [
  ['Horizon Sub', 'drone', 'G1', ['1/4', 'hold', 'hold', 'hold'], { sub: 0.75 }],
  ['Flare Stab', 'stab', 'G2', ['1/4'], { vowel: 1, growl: 0.1, drive: 0.3 }],
]);

const HIP_HOP_BASSES = createBasses(90, [
  ['Trunk 808', '808', 'A1', ['1/4', 'hold']],
  ['Round 808', '808', 'F1', ['1/4', 'hold'], { vowel: 0.1, drive: 0.3, sub: 0.9 }],
  ['Grit 808', '808', 'E1', ['1/4', 'hold'], { vowel: 0.5, growl: 0.5, drive: 0.8, sub: 0.8 }],
  ['Thumb Bass', 'pluck', 'A1', ['1/4'], { growl: 0.75, drive: 0.85, sub: 0.55 }],
]);

const TRIP_HOP_BASSES = createBasses(84, [
  ['Velvet Bass', 'pluck', 'C2', ['1/4', 'hold']],
  ['Felt Bass', 'pluck', 'G#1', ['1/4', 'hold'], { vowel: 0.1, growl: 0, drive: 0.1, sub: 0.78 }],
  ['Wire Bass', 'pluck', 'G1', ['1/4', 'hold'], { vowel: 0.7, growl: 0.35, drive: 0.7 }],
]);

export const BASS_RECIPES: SoundRecipe[] = [
  ...DUBSTEP_BASSES,
  ...DEEP_DUB_BASSES,
  ...RIDDIM_BASSES,
  ...MELODIC_BASSES,
  ...HIP_HOP_BASSES,
  ...TRIP_HOP_BASSES,
];
