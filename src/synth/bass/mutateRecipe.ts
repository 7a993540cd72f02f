import { clamp, round } from 'es-toolkit';

import {
  PLAIN_CHARACTERS,
  WOBBLE_CHARACTERS,
  type BassCharacter,
  type BassRecipe,
  type BeatRate,
} from '@/src/storage/records/bassRecipe';

import { isWobbleCharacter } from './characters';
import { setBeatRate, setCharacter, setVowel } from './editRecipe';
import type { RandomSource } from '../blocks/random';

const CHARACTER_CHANGE_PROBABILITY = 0.3;
const MAX_TONE_CHANGE = 0.3;

/** A rate that is listed twice is twice as likely. */
const MUTATION_RATES: BeatRate[] = ['1/4', '1/4', '1/8', '1/8', '1/8T', '1/8T', '1/16', '1/16T'];

/** Varies the rhythm and the tone, and sometimes the character. Note, tempo and length stay. */
export function mutateRecipe(recipe: BassRecipe, getRandom: RandomSource): BassRecipe {
  const pickIndex = (count: number): number => Math.floor(getRandom() * count);

  function pickOther<Item>(items: readonly Item[], current: Item): Item {
    const others = items.filter((item) => item !== current);
    return others[pickIndex(others.length)];
  }

  function varyFraction(value: number): number {
    return round(clamp(value + (2 * getRandom() - 1) * MAX_TONE_CHANGE, 0, 1), 2);
  }

  const beatIndex = pickIndex(recipe.beats.length);
  const rate = pickOther(MUTATION_RATES, recipe.beats[beatIndex].rate);
  let mutated = setBeatRate(recipe, beatIndex, rate);
  if (getRandom() < CHARACTER_CHANGE_PROBABILITY) {
    const characters = isWobbleCharacter(recipe.character) ? WOBBLE_CHARACTERS : PLAIN_CHARACTERS;
    mutated = setCharacter(mutated, pickOther<BassCharacter>(characters, recipe.character));
  }
  return {
    ...setVowel(mutated, varyFraction(mutated.vowel)),
    growl: varyFraction(mutated.growl),
    drive: varyFraction(mutated.drive),
  };
}
