import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bpmSchema } from '@/src/storage/records/fields';
import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import { buildSample, buildSampleMap } from '@/test/fixtures/records';

import {
  createInitialDraft,
  createNeutralRecipe,
  deriveSampleTags,
  isNeutralDraft,
  listFitBeatCounts,
} from './recipeRules';

const SOURCE = buildSample({ id: 'loop', frameCount: 151200, family: 'loops', key: 'F', bpm: 140 });
const REVERSED_RECIPE = buildRecipe({ isReversed: true });
const SHAPED = buildSample({ id: 'shaped', source: 'made', recipe: REVERSED_RECIPE });

function buildRecipe(changes: Partial<ShapeRecipe>): ShapeRecipe {
  return { ...createNeutralRecipe(SOURCE, 140), ...changes };
}

function deriveTags(changes: Partial<ShapeRecipe>) {
  return deriveSampleTags({ source: SOURCE, recipe: buildRecipe(changes) });
}

test('a shaped sample reopens with its source and recipe', () => {
  const draft = createInitialDraft(SHAPED, buildSampleMap([SOURCE, SHAPED]), 150);
  assert.deepEqual(draft, { source: SOURCE, recipe: REVERSED_RECIPE });
});

test('a shaped sample whose source was deleted opens as its own source', () => {
  const draft = createInitialDraft(SHAPED, buildSampleMap([SHAPED]), 150);
  assert.equal(draft.source, SHAPED);
  assert.ok(isNeutralDraft(draft));
});

test('a long sample opens trimmed to 30 seconds', () => {
  const sample = buildSample({ sampleRate: 48000, frameCount: 600 * 48000 });
  assert.equal(createInitialDraft(sample, new Map(), 140).recipe.endFrame, 30 * 44100);
});

test('the key follows the pitch in both directions', () => {
  const keys = [-24, -7, 0, 2, 19].map((semitones) => deriveTags({ semitones }).key);
  assert.deepEqual(keys, ['F', 'A#', 'F', 'G', 'C']);
});

test('the tempo follows the pitch', () => {
  assert.equal(deriveTags({ semitones: 2 }).bpm, 157.14);
});

test('the tempo stays valid at every pitch', () => {
  for (let semitones = -24; semitones <= 24; semitones += 1) {
    assert.ok(bpmSchema.safeParse(deriveTags({ semitones }).bpm).success);
  }
});

test('a fitted sound takes the recipe’s tempo', () => {
  assert.equal(deriveTags({ semitones: 2, bpm: 150, fitBeatCount: 8 }).bpm, 150);
});

test('the fits on offer are near the length of the sound', () => {
  assert.deepEqual(listFitBeatCounts(buildRecipe({ bpm: 150 })), [4, 8, 12, 16]);
});

test('the chosen fit stays on offer', () => {
  assert.deepEqual(listFitBeatCounts(buildRecipe({ fitBeatCount: 6 })), [4, 6, 8, 12, 16]);
});
