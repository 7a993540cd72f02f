import { z } from 'zod';

import { GRIDS } from '@/constants/grids';

export const THEMES = ['system', 'light', 'dark'] as const;
export const TAKE_BAR_COUNTS = [1, 2, 4, 8, 16] as const;
export const HINTS = ['editPad', 'overdub', 'export'] as const;
export const MAX_LATENCY_OFFSET_MS = 500;

const gridSchema = z.enum(GRIDS);

/** A missing or invalid value takes its default, and the other settings are kept. */
export const settingsSchema = z.object({
  /** The ids may be stale, because iOS backups leave AsyncStorage out. */
  currentPackId: z.string().nullable().catch(null),
  currentSequenceId: z.string().nullable().catch(null),
  /** The previous sequence, while the current one is new and has no file yet. */
  fallbackSequenceId: z.string().nullable().catch(null),
  theme: z.enum(THEMES).catch('system'),
  isHapticsEnabled: z.boolean().catch(true),
  isMetronomeEnabled: z.boolean().catch(false),
  isCountInEnabled: z.boolean().catch(false),
  /** Length of a first take; null for a free length. */
  takeBarCount: z.literal(TAKE_BAR_COUNTS).nullable().catch(null),
  /** Grid and swing of new layers. */
  recordGrid: gridSchema.nullable().catch(null),
  recordSwing: z.number().min(0).max(1).catch(0),
  isRollEnabled: z.boolean().catch(false),
  rollGrid: gridSchema.catch('1/16'),
  /** Output delay that is subtracted from hits played against the loop or the metronome. */
  latencyOffsetMs: z.int().min(0).max(MAX_LATENCY_OFFSET_MS).catch(0),
  dismissedHints: z.array(z.enum(HINTS)).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Theme = Settings['theme'];
export type Hint = (typeof HINTS)[number];
