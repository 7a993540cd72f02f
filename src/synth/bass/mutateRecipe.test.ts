import { difference, range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bassRecipeSchema } from '@/src/storage/records/bassRecipe';
import { buildBassRecipe } from '@/test/fixtures/bassRecipes';

import { isWobbleCharacter } from './characters';
import { applyBassline } from './editRecipe';
import { mutateRecipe } from './mutateRecipe';
import { createRandomSource } from '../blocks/random';

const original = buildBassRecipe({ vowel: 0, growl: 1 });
const mutations = range(100).map((seed) => mutateRecipe(original, createRandomSource(seed)));

test('every mutation is a valid recipe', () => {
  assert.ok(mutations.every((mutation) => bassRecipeSchema.safeParse(mutation).success));
});

test('every mutation changes the rhythm', () => {
  mutations.forEach(({ beats }) => assert.notDeepEqual(beats, original.beats));
});

test('a mutation keeps the note, the tempo and the length', () => {
  for (const { midiNote, bpm, beats } of mutations) {
    assert.deepEqual([midiNote, bpm, beats.length], [29, 140, 4]);
  }
});

test('a wobble stays a wobble', () => {
  assert.ok(mutations.every(({ character }) => isWobbleCharacter(character)));
});

test('a typed bassline keeps all but one of its words', () => {
  const typed = applyBassline(original, 'wub yoi grr pew');
  for (const seed of range(20)) {
    const { beats } = mutateRecipe(typed, createRandomSource(seed));
    assert.equal(difference(beats, typed.beats).length, 1);
  }
});
