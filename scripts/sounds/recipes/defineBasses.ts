import type { BassCharacter, BassRecipe, BeatRate } from '@/src/storage/records/bassRecipe';
import { createBassRecipe } from '@/src/synth/bass/createBassRecipe';
import type { Tone } from '@/src/synth/bass/patches/patch';

import { parseNote } from '../notation';

export type NamedBassRecipe = { name: string; recipe: BassRecipe };

type BassRow = [
  name: string,
  character: BassCharacter,
  note: string,
  rates: BeatRate[],
  tone?: Partial<Tone>,
];

export function defineBasses(bpm: number, rows: BassRow[]): NamedBassRecipe[] {
  return rows.map(([name, character, note, rates, tone]) => ({
    name,
    recipe: createBassRecipe({ character, midiNote: parseNote(note), bpm, rates, ...tone }),
  }));
}
