import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { BeatRate } from '@/src/storage/records/bassRecipe';
import { buildBassRecipe } from '@/test/fixtures/bassRecipes';

import { listPulses } from './pulses';

function listSpans(rates: BeatRate[]): number[][] {
  return listPulses(buildBassRecipe({ rates })).map((pulse) => [pulse.startBeat, pulse.endBeat]);
}

test('a rate divides its beat equally', () => {
  assert.deepEqual(listSpans(['1/4', '1/8']), [
    [0, 1],
    [1, 1.5],
    [1.5, 2],
  ]);
});

test('a hold extends only the last pulse of the previous beat', () => {
  assert.deepEqual(listSpans(['1/8', 'hold', 'hold']), [
    [0, 0.5],
    [0.5, 3],
  ]);
});

test('a hold after a rest starts a pulse', () => {
  assert.deepEqual(listSpans(['1/4', 'rest', 'hold']), [
    [0, 1],
    [2, 3],
  ]);
});

test('quarter-note triplets fit three pulses into two beats', () => {
  assert.deepEqual(listSpans(['1/4T', '1/4T']), [
    [0, 2 / 3],
    [2 / 3, 4 / 3],
    [4 / 3, 2],
  ]);
});

test('syllables repeat across the pulses of their beat', () => {
  const syllables = [
    { character: 'yoi', vowel: 0 },
    { character: 'laser', vowel: 1 },
  ] as const;
  const pulses = listPulses({
    ...buildBassRecipe(),
    beats: [{ rate: '1/8T', syllables: [...syllables] }],
  });
  assert.deepEqual(
    pulses.map((pulse) => pulse.character),
    ['yoi', 'laser', 'yoi'],
  );
});
