import type { BassCharacter, BeatRate } from '@/src/storage/records/bassRecipe';
import { createBassRecipe } from '@/src/synth/bass/createBassRecipe';
import type { Tone } from '@/src/synth/bass/patches/patch';

import { getChordRoot, parseNote } from '../notation';
import type { SoundRecipe } from '../soundRecipe';

type BassRow = [
  name: string,
  character: BassCharacter,
  note: string,
  rates: BeatRate[],
  tone?: Partial<Tone>,
];

export function createBasses(bpm: number, rows: BassRow[]): SoundRecipe[] {
  return rows.map(([name, character, note, rates, tone]) => ({
    name,
    family: 'basses',
    key: getChordRoot(note),
    bass: createBassRecipe({ character, midiNote: parseNote(note), bpm, rates, ...tone }),
  }));
}

/** Unlike a plain bass, a wobble is rhythmic, so its sample is tagged with `bpm`. */
export function createWobbles(bpm: number, rows: BassRow[]): SoundRecipe[] {
  return createBasses(bpm, rows).map((sound) => ({ ...sound, family: 'wobbles', bpm }));
}
