import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bassRecipeSchema } from '@/src/storage/records/bassRecipe';

import { parseBassline } from './parseBassline';
import { VOWELS } from './vowels';

function parseRates(text: string): string {
  return parseBassline(text)!
    .beats.map((beat) => beat.rate)
    .join(' ');
}

function parseSyllables(text: string) {
  return parseBassline(text)!.beats.flatMap((beat) => beat.syllables ?? []);
}

test('a line fills whole bars, ending in rests', () => {
  assert.equal(parseRates('wub wub yoi-yoi wuuub'), '1/4 1/4 1/8 1/4 hold hold rest rest');
});

test('hyphens subdivide a beat', () => {
  assert.equal(parseRates('wub-wub-wub yo-yo-yo-yo'), '1/8T 1/16');
});

test('syllables without hyphens also subdivide a beat', () => {
  assert.deepEqual(parseBassline('wubwub yoiyoi'), parseBassline('wub-wub yoi-yoi'));
});

test('more than eight syllables run into the next beat', () => {
  assert.equal(parseRates('wa'.repeat(10)), '1/32 1/8');
});

test('"oo" is one beat, and each further letter adds one', () => {
  assert.equal(parseRates('woob woooob'), '1/4 1/4 hold hold');
});

test('a full stop is a rest', () => {
  assert.equal(parseRates('wub . . wub'), '1/4 rest rest 1/4');
});

test('consonants choose the character', () => {
  assert.deepEqual(
    parseSyllables('wub grr yoi vum skree dub yah tink pew neh hoo la boom').map(
      ({ character }) => character,
    ),
    'classic growl yoi reese screech riddim talking metallic laser neuro hollow chord 808'.split(
      ' ',
    ),
  );
});

test('vowel letters choose the vowel', () => {
  assert.deepEqual(
    parseSyllables('wub wob wab web wib').map(({ vowel }) => vowel),
    Object.values(VOWELS),
  );
});

test('case, accents and typographic dashes make no difference', () => {
  assert.deepEqual(parseBassline('WÜB–Wub!'), parseBassline('wub-wub'));
});

test('text past four bars is cut and reported', () => {
  const bassline = parseBassline('wub '.repeat(17))!;
  assert.deepEqual([bassline.beats.length, bassline.isTruncated], [16, true]);
});

test('text with no syllable gives no pattern', () => {
  assert.deepEqual(['', '...', '123', '🔊', 'ワブ'].map(parseBassline), Array(5).fill(null));
});

test('any text gives valid beats or no pattern', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'binary' })), (text) => {
      const bassline = parseBassline(text);
      return bassline === null || bassRecipeSchema.shape.beats.safeParse(bassline.beats).success;
    }),
    { seed: 7, numRuns: 500 },
  );
});
