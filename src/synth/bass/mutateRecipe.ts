import { clamp, round } from 'es-toolkit';

import {
  PLAIN_CHARACTERS,
  WOBBLE_CHARACTERS,
  type BassBeat,
  type BassCharacter,
  type BassRecipe,
  type BeatRate,
} from '@/src/storage/records/bassRecipe';

import { isWobbleCharacter } from './characters';
import { setCharacter } from './editRecipe';
import type { RandomSource } from '../blocks/random';

const CHARACTER_CHANGE_PROBABILITY = 0.3;
const MAX_TONE_CHANGE = 0.3;

/** A rate that is listed twice is twice as likely. */
const MUTATION_RATES: BeatRate[] = ['1/4', '1/4', '1/8', '1/8', '1/8T', '1/8T', '1/16', '1/16T'];

/** Varies one beat and the tone, and sometimes the character. Note, tempo and length stay. */
export function mutateRecipe(recipe: BassRecipe, getRandom: RandomSource): BassRecipe {
  const hasSyllables = recipe.beats.some((beat) => beat.syllables);
  const base =
    !hasSyllables && getRandom() < CHARACTER_CHANGE_PROBABILITY
      ? setCharacter(recipe, pickOtherCharacter(recipe.character, getRandom))
      : recipe;
  const beatIndex = Math.floor(getRandom() * base.beats.length);

  return {
    ...base,
    beats: base.beats.map((beat, index) =>
      index === beatIndex ? mutateBeat(beat, getRandom) : beat,
    ),
    vowel: varyFraction(base.vowel, getRandom),
    growl: varyFraction(base.growl, getRandom),
    drive: varyFraction(base.drive, getRandom),
  };
}

function mutateBeat(beat: BassBeat, getRandom: RandomSource): BassBeat {
  const rate = pickOtherItem(MUTATION_RATES, beat.rate, getRandom);
  if (!beat.syllables) {
    return { rate };
  }
  const syllables = beat.syllables.map(({ character, vowel }) => ({
    character: pickOtherCharacter(character, getRandom),
    vowel: varyFraction(vowel, getRandom),
  }));
  return { rate, syllables };
}

function pickOtherCharacter(character: BassCharacter, getRandom: RandomSource): BassCharacter {
  const characters = isWobbleCharacter(character) ? WOBBLE_CHARACTERS : PLAIN_CHARACTERS;
  return pickOtherItem(characters, character, getRandom);
}

function pickOtherItem<Item>(items: readonly Item[], current: Item, getRandom: RandomSource): Item {
  const others = items.filter((item) => item !== current);
  return others[Math.floor(getRandom() * others.length)];
}

function varyFraction(value: number, getRandom: RandomSource): number {
  return round(clamp(value + (2 * getRandom() - 1) * MAX_TONE_CHANGE, 0, 1), 2);
}
