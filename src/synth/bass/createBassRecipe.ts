import type { BassCharacter, BassRecipe, BeatRate } from '@/src/storage/records/bassRecipe';

import { PATCHES } from './characters';
import type { Tone } from './patches/patch';

type BassRecipeOptions = Partial<Tone> & {
  character: BassCharacter;
  midiNote: number;
  bpm: number;
  /** One for each beat. */
  rates: readonly BeatRate[];
};

/** Tone controls that `options` leaves out take the character's defaults. */
export function createBassRecipe({ rates, ...fields }: BassRecipeOptions): BassRecipe {
  return {
    kind: 'bass',
    ...PATCHES[fields.character].defaultTone,
    ...fields,
    beats: rates.map((rate) => ({ rate })),
  };
}
