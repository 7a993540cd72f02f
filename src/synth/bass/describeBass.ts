import { capitalize, uniq } from 'es-toolkit';

import type { BassCharacter, BassRecipe } from '@/src/storage/records/bassRecipe';
import type { Sample } from '@/src/storage/records/sample';

import { isWobbleCharacter } from './characters';
import { listPulses } from './pulses';
import { getNoteName } from '../notes';

/** Returns null if the recipe's syllables mix several characters. */
export function findSoleCharacter(recipe: BassRecipe): BassCharacter | null {
  const characters = uniq(listPulses(recipe).map((pulse) => pulse.character));
  return characters.length === 1 ? characters[0] : null;
}

export function getBassTitle(recipe: BassRecipe): string {
  return capitalize(findSoleCharacter(recipe) ?? 'bassline');
}

/** A single plain note has no rhythm, so it carries no tempo. */
export function deriveBassTags(recipe: BassRecipe): Pick<Sample, 'family' | 'key' | 'bpm'> {
  const pulses = listPulses(recipe);
  const isWobble = pulses.some((pulse) => isWobbleCharacter(pulse.character));
  return {
    family: isWobble ? 'wobbles' : 'basses',
    key: getNoteName(recipe.midiNote),
    bpm: isWobble || pulses.length > 1 ? recipe.bpm : undefined,
  };
}
