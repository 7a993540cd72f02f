import { range } from 'es-toolkit';

import {
  type BassBeat,
  type BassCharacter,
  type BassRecipe,
  type BeatRate,
  type Syllable,
} from '@/src/storage/records/bassRecipe';

import { PATCHES } from './characters';
import { parseBassline } from './parseBassline';

/** Like a preset, a character also sets the tone controls. Typed syllables keep their vowels. */
export function setCharacter(recipe: BassRecipe, character: BassCharacter): BassRecipe {
  const beats = updateSyllables(recipe.beats, { character });
  return { ...recipe, ...PATCHES[character].defaultTone, character, beats };
}

export function setVowel(recipe: BassRecipe, vowel: number): BassRecipe {
  return { ...recipe, vowel, beats: updateSyllables(recipe.beats, { vowel }) };
}

export function setBeatRate(recipe: BassRecipe, beatIndex: number, rate: BeatRate): BassRecipe {
  const beats = recipe.beats.map((beat, index) => (index === beatIndex ? { ...beat, rate } : beat));
  return { ...recipe, beats };
}

export function setAllRates(recipe: BassRecipe, rate: BeatRate): BassRecipe {
  return { ...recipe, beats: recipe.beats.map((beat) => ({ ...beat, rate })) };
}

/** Repeats or cuts the pattern. A cut that would leave only rests starts at the first sound. */
export function setBeatCount(recipe: BassRecipe, beatCount: number): BassRecipe {
  const { beats } = recipe;
  const firstSoundingIndex = beats.findIndex((beat) => beat.rate !== 'rest');
  const startIndex = firstSoundingIndex < beatCount ? 0 : firstSoundingIndex;
  return {
    ...recipe,
    beats: range(startIndex, startIndex + beatCount).map((index) => beats[index % beats.length]),
  };
}

/** The first syllable becomes the recipe's own. Text with no syllable leaves `recipe` as it is. */
export function applyBassline(recipe: BassRecipe, text: string): BassRecipe {
  const beats = parseBassline(text)?.beats;
  if (!beats) {
    return recipe;
  }
  const [firstSyllable] = beats.flatMap((beat) => beat.syllables ?? []);
  const { character } = firstSyllable;
  const base = character === recipe.character ? recipe : setCharacter(recipe, character);
  return { ...base, ...firstSyllable, beats };
}

function updateSyllables(beats: BassBeat[], changes: Partial<Syllable>): BassBeat[] {
  return beats.map((beat) =>
    beat.syllables
      ? { ...beat, syllables: beat.syllables.map((syllable) => ({ ...syllable, ...changes })) }
      : beat,
  );
}
