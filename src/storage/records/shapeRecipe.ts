import { z } from 'zod';

import { bpmSchema, fractionSchema, idSchema } from './fields';

export const MAX_PITCH_SEMITONES = 24;

/** The effects, in processing order. */
export const EFFECT_NAMES = ['filter', 'drive', 'crush', 'delay', 'reverb'] as const;

export const EFFECT_PRESETS = {
  filter: ['muffled', 'thin', 'radio', 'deep', 'bright'],
  drive: ['warm', 'hard', 'mangled'],
  crush: ['dusty', 'arcade', 'robot'],
  delay: ['slap', 'bounce', 'dub', 'canyon'],
  reverb: ['room', 'plate', 'hall', 'cave'],
} as const satisfies Record<EffectName, readonly string[]>;

const effectSchema = z.object({
  preset: z.enum(EFFECT_NAMES.flatMap((name) => EFFECT_PRESETS[name])),
  amount: fractionSchema,
});

export const shapeRecipeSchema = z.object({
  kind: z.literal('shape'),
  /** The source may have been deleted since. */
  sourceSampleId: idSchema,
  /** The trim, in frames at 44,100 Hz whatever the source's own rate. */
  startFrame: z.int().nonnegative(),
  endFrame: z.int().positive(),
  isReversed: z.boolean(),
  semitones: z.int().min(-MAX_PITCH_SEMITONES).max(MAX_PITCH_SEMITONES),
  /** The tempo of the fit and of the delay. */
  bpm: bpmSchema,
  /** Stretches the sound to this many beats at `bpm`; null keeps its length. */
  fitBeatCount: z.number().positive().nullable(),
  /** Fractions of the length before any delay or reverb tail. */
  fadeInFraction: fractionSchema,
  fadeOutFraction: fractionSchema,
  effects: z.partialRecord(z.enum(EFFECT_NAMES), effectSchema),
  isNormalised: z.boolean(),
});

export type EffectName = (typeof EFFECT_NAMES)[number];
export type Effect = z.infer<typeof effectSchema>;
export type ShapeRecipe = z.infer<typeof shapeRecipeSchema>;
