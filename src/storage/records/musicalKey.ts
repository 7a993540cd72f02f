import { z } from 'zod';

/** Indexed by pitch class: `NOTE_NAMES[midiNote % 12]`. */
export const NOTE_NAMES = [
  'C',
  'C#',
  'D',
  'D#',
  'E',
  'F',
  'F#',
  'G',
  'G#',
  'A',
  'A#',
  'B',
] as const;

export const noteNameSchema = z.enum(NOTE_NAMES);

export const musicalKeySchema = z.object({
  root: noteNameSchema,
  scale: z.enum(['minor', 'major', 'dorian', 'phrygian']),
});

export type NoteName = z.infer<typeof noteNameSchema>;
export type MusicalKey = z.infer<typeof musicalKeySchema>;
