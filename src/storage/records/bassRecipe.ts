import { z } from 'zod';

import { bpmSchema, fractionSchema } from './fields';

export const WOBBLE_CHARACTERS = [
  'classic',
  'growl',
  'yoi',
  'reese',
  'screech',
  'riddim',
  'talking',
  'metallic',
  'laser',
  'neuro',
  'hollow',
  'chord',
] as const;

export const PLAIN_CHARACTERS = ['sub', '808', 'pluck', 'stab', 'donk', 'drone'] as const;

/** Slowest first. `T` marks a triplet, so `1/4T` fits three wobbles into two beats. */
export const WOBBLE_RATES = ['1/4', '1/4T', '1/8', '1/8T', '1/16', '1/16T', '1/32'] as const;

/** C1 (33 Hz) to B3 (247 Hz). */
export const MIN_BASS_NOTE = 24;
export const MAX_BASS_NOTE = 59;
export const MAX_BASS_BEATS = 16;

const characterSchema = z.enum([...WOBBLE_CHARACTERS, ...PLAIN_CHARACTERS]);

const syllableSchema = z.object({ character: characterSchema, vowel: fractionSchema });

const beatSchema = z.object({
  /** `hold` extends the previous wobble through this beat. */
  rate: z.enum([...WOBBLE_RATES, 'hold', 'rest']),
  /** Overrides the recipe's character and vowel for each wobble of the beat, cyclically. */
  syllables: z.array(syllableSchema).min(1).optional(),
});

export const bassRecipeSchema = z.object({
  kind: z.literal('bass'),
  character: characterSchema,
  midiNote: z.int().min(MIN_BASS_NOTE).max(MAX_BASS_NOTE),
  bpm: bpmSchema,
  beats: z
    .array(beatSchema)
    .max(MAX_BASS_BEATS)
    .refine(hasSoundingBeat, { error: 'Expected at least one beat that is not a rest' }),
  /** The vowel at the peak of each wobble: 0 is "oo", then "oh", "ah", "eh", and 1 is "ee". */
  vowel: fractionSchema,
  growl: fractionSchema,
  drive: fractionSchema,
  sub: fractionSchema,
});

export type PlainCharacter = (typeof PLAIN_CHARACTERS)[number];
export type BassCharacter = z.infer<typeof characterSchema>;
export type WobbleRate = (typeof WOBBLE_RATES)[number];
export type Syllable = z.infer<typeof syllableSchema>;
export type BassBeat = z.infer<typeof beatSchema>;
export type BeatRate = BassBeat['rate'];
export type BassRecipe = z.infer<typeof bassRecipeSchema>;

export function hasSoundingBeat(beats: readonly BassBeat[]): boolean {
  return beats.some((beat) => beat.rate !== 'rest');
}
