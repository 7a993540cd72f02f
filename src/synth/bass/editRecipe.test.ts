import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBassRecipe } from '@/test/fixtures/bassRecipes';

import { applyBassline, setBeatCount, setBeatRate, setCharacter, setVowel } from './editRecipe';
import { parseBassline } from './parseBassline';
import { listPulses } from './pulses';
import { VOWELS } from './vowels';

const typedRecipe = { ...buildBassRecipe(), beats: parseBassline('wub yah')!.beats };

test('a character brings its default tone', () => {
  assert.deepEqual(setCharacter(buildBassRecipe(), 'sub'), buildBassRecipe({ character: 'sub' }));
});

test('a character replaces the characters of typed syllables and keeps their vowels', () => {
  assert.deepEqual(
    listPulses(setCharacter(typedRecipe, 'reese')).map(({ character, vowel }) => [
      character,
      vowel,
    ]),
    [
      ['reese', VOWELS.oo],
      ['reese', VOWELS.ah],
    ],
  );
});

test('a vowel replaces the vowels of typed syllables and keeps their characters', () => {
  assert.deepEqual(
    listPulses(setVowel(typedRecipe, 1)).map(({ character, vowel }) => [character, vowel]),
    [
      ['classic', 1],
      ['talking', 1],
    ],
  );
});

test('a rate changes only its own beat', () => {
  assert.deepEqual(
    setBeatRate(buildBassRecipe({ rates: ['1/4', '1/4'] }), 1, 'rest'),
    buildBassRecipe({ rates: ['1/4', 'rest'] }),
  );
});

test('a bassline takes the tone of its first character', () => {
  const { character, sub } = applyBassline(buildBassRecipe({ character: 'sub' }), 'grr wub');
  assert.deepEqual([character, sub], ['growl', buildBassRecipe().sub]);
});

test('text with no syllable keeps the pattern', () => {
  assert.equal(applyBassline(typedRecipe, '123'), typedRecipe);
});

test('a longer pattern repeats the beats', () => {
  assert.deepEqual(
    setBeatCount(buildBassRecipe({ rates: ['1/4', '1/8'] }), 4),
    buildBassRecipe({ rates: ['1/4', '1/8', '1/4', '1/8'] }),
  );
});

test('a shorter pattern is never only rests', () => {
  assert.deepEqual(
    setBeatCount(buildBassRecipe({ rates: ['rest', '1/8'] }), 1),
    buildBassRecipe({ rates: ['1/8'] }),
  );
});
