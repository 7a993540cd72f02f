import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildNoiseRecipe } from '@/test/fixtures/soundRecipes';

import { renderSounds } from './renderSounds';

test('the audio of a sound does not depend on the other recipes', () => {
  const [alone] = renderSounds([buildNoiseRecipe('Hiss')]);
  const [, afterAnother] = renderSounds([buildNoiseRecipe('Static'), buildNoiseRecipe('Hiss')]);
  assert.deepEqual(afterAnother.wavBytes, alone.wavBytes);
});

test('the file path comes from the family and the name', () => {
  const [{ sample }] = renderSounds([buildNoiseRecipe('Hiss in F#')]);
  assert.equal(sample.filePath, 'fx/hiss-in-f-sharp.wav');
});

test('a duplicate name throws', () => {
  const recipes = [buildNoiseRecipe('Hiss'), buildNoiseRecipe('Hiss')];
  assert.throws(() => renderSounds(recipes), /Found 2 recipes named "Hiss"/);
});
