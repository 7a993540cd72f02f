import { range } from 'es-toolkit';

import {
  hasSoundingBeat,
  type BassBeat,
  type BassCharacter,
  type BassRecipe,
  type BeatRate,
  type Syllable,
} from '@/src/storage/records/bassRecipe';

import { PATCHES } from './characters';

/** Like a preset, a character also sets the tone controls. Typed syllables keep their vowels. */
export function setCharacter(recipe: BassRecipe, character: BassCharacter): BassRecipe {
  const beats = updateSyllables(recipe.beats, { character });
  return { ...recipe, ...PATCHES[character].defaultTone, character, beats };
}

export function setVowel(recipe: BassRecipe, vowel: number): BassRecipe {
  return { ...recipe, vowel, beats: updateSyllables(recipe.beats, { vowel }) };
}

/** Returns `recipe` itself if the change would leave only rests. */
export function setBeatRate(recipe: BassRecipe, beatIndex: number, rate: BeatRate): BassRecipe {
  const beats = recipe.beats.map((beat, index) => (index === beatIndex ? { ...beat, rate } : beat));
  return hasSoundingBeat(beats) ? { ...recipe, beats } : recipe;
}

export function setAllRates(recipe: BassRecipe, rate: Exclude<BeatRate, 'rest'>): BassRecipe {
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

function updateSyllables(beats: BassBeat[], changes: Partial<Syllable>): BassBeat[] {
  return beats.map((beat) =>
    beat.syllables
      ? { ...beat, syllables: beat.syllables.map((syllable) => ({ ...syllable, ...changes })) }
      : beat,
  );
}
