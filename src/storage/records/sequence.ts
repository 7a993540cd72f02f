import { z } from 'zod';

import { GRIDS } from '@/constants/grids';

import {
  bpmSchema,
  fractionSchema,
  idSchema,
  nameSchema,
  padIndexSchema,
  timestampSchema,
} from './fields';

/** `self` chokes the same sample on the same pad; the four groups are shared by all packs. */
export const CHOKES = ['self', 'A', 'B', 'C', 'D'] as const;

export const gridSchema = z.enum(GRIDS);
export const chokeSchema = z.enum(CHOKES);

export const padEventSchema = z.object({
  padIndex: padIndexSchema,
  sampleId: idSchema,
  tMs: z.int().nonnegative(),
  /** `tMs` plus the time held, not wrapped at the loop end; null for a one-shot. */
  releaseMs: z.int().nonnegative().nullable(),
  /** The pad's gain when it was hit. */
  velocity: fractionSchema,
  choke: chokeSchema.optional(),
  /** First frame of the sample to play, for a crop or a slide. Defaults to 0. */
  offsetFrames: z.int().nonnegative().optional(),
  /** Overrides the layer's grid, so a roll or a step keeps its own note value. */
  grid: gridSchema.optional(),
});

export const layerSchema = z.object({
  id: idSchema,
  index: z.int().nonnegative(),
  events: z.array(padEventSchema),
  name: nameSchema.optional(),
  /** Quantises at playback; `events` keep their raw times. */
  grid: gridSchema.optional(),
  /** Delay of every second step of a straight grid: 0 (default) is none, 1 is half a step. */
  swing: fractionSchema.optional(),
  /** Defaults to 1. */
  volume: fractionSchema.optional(),
  isMuted: z.boolean().optional(),
  isSolo: z.boolean().optional(),
});

const sectionSchema = z.object({
  name: nameSchema,
  startMs: z.int().nonnegative(),
  endMs: z.int().positive(),
});

export const sequenceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** With `bpm` and `bars`, only the rounding of the exact length that they define. */
  lengthMs: z.int().nonnegative(),
  layers: z.array(layerSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  bpm: bpmSchema.optional(),
  /** Length in 4/4 bars; absent for a free length. */
  bars: z.int().positive().optional(),
  /** Gain of the whole mix. Defaults to 1. */
  volume: fractionSchema.optional(),
  /** Gain reduction of basses under kicks and snares. Defaults to 0. */
  duckAmount: fractionSchema.optional(),
  sections: z.array(sectionSchema).optional(),
  /** Set while the sequence is in Recently Deleted. */
  deletedAt: timestampSchema.optional(),
});

export type Grid = z.infer<typeof gridSchema>;
export type Choke = z.infer<typeof chokeSchema>;
export type PadEvent = z.infer<typeof padEventSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Sequence = z.infer<typeof sequenceSchema>;

/** Hits with the same key choke each other. Null for a hit that has no choke. */
export function getChokeKey({
  choke,
  padIndex,
  sampleId,
}: Pick<PadEvent, 'choke' | 'padIndex' | 'sampleId'>): string | null {
  return choke === 'self' ? `${padIndex}:${sampleId}` : (choke ?? null);
}
