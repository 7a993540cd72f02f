import type { BassCharacter, BassRecipe, BeatRate } from '@/src/storage/records/bassRecipe';
import { noteNameSchema, type NoteName } from '@/src/storage/records/musicalKey';
import { createBassRecipe } from '@/src/synth/bass/createBassRecipe';
import type { Tone } from '@/src/synth/bass/patches/patch';
import { getMidiNote } from '@/src/synth/notes';

export type NamedBassRecipe = { name: string; recipe: BassRecipe };

type BassRow = [
  name: string,
  character: BassCharacter,
  note: `${NoteName}${1 | 2}`,
  rates: BeatRate[],
  tone?: Partial<Tone>,
];

export function defineBasses(bpm: number, rows: BassRow[]): NamedBassRecipe[] {
  return rows.map(([name, character, note, rates, tone]) => {
    const midiNote = getMidiNote(noteNameSchema.parse(note.slice(0, -1)), Number(note.slice(-1)));
    return { name, recipe: createBassRecipe({ character, midiNote, bpm, rates, ...tone }) };
  });
}
