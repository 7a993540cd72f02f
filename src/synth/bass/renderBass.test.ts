import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  bassRecipeSchema,
  hasSoundingBeat,
  MAX_BASS_NOTE,
  MIN_BASS_NOTE,
  PLAIN_CHARACTERS,
  WOBBLE_CHARACTERS,
  WOBBLE_RATES,
  type BassRecipe,
} from '@/src/storage/records/bassRecipe';
import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import { runJobSync } from '@/src/utils/job';
import { filterSignal, findWobbleFrames, mixToMono } from '@/test/fixtures/bassMeasurements';
import { buildBassRecipe } from '@/test/fixtures/bassRecipes';
import { measureLevelDb } from '@/test/fixtures/testSignals';

import { parseBassline } from './parseBassline';
import { renderBass } from './renderBass';
import { measurePeak } from '../blocks/gain';
import type { StereoAudio } from '../stereoAudio';

const CHARACTERS = [...WOBBLE_CHARACTERS, ...PLAIN_CHARACTERS];
const FRAMES_PER_BEAT = 18900;
const EDGE_FRAMES = 8;

const fractionArbitrary = fc.integer({ min: 0, max: 10 }).map((tenths) => tenths / 10);

const recipeArbitrary: fc.Arbitrary<BassRecipe> = fc.record({
  kind: fc.constant('bass'),
  character: fc.constantFrom(...CHARACTERS),
  midiNote: fc.integer({ min: MIN_BASS_NOTE, max: MAX_BASS_NOTE }),
  bpm: fc.integer({ min: MIN_BPM, max: MAX_BPM }),
  beats: fc
    .array(fc.record({ rate: fc.constantFrom(...WOBBLE_RATES, 'hold', 'rest') }), { maxLength: 3 })
    .filter(hasSoundingBeat),
  vowel: fractionArbitrary,
  growl: fractionArbitrary,
  drive: fractionArbitrary,
  sub: fractionArbitrary,
});

function renderRecipe(overrides: Parameters<typeof buildBassRecipe>[0] = {}): StereoAudio {
  return runJobSync(renderBass(buildBassRecipe(overrides)));
}

function assertCleanAudio(audio: StereoAudio): void {
  const frameCount = audio.left.length;
  // A single NaN makes the peak NaN, which fails the range check.
  const peak = measurePeak(audio);
  assert.ok(peak > 0.4 && peak < 0.95, `peak is ${peak}`);
  const startPeak = measurePeak(audio, 0, 1);
  const endPeak = measurePeak(audio, frameCount - EDGE_FRAMES, frameCount);
  assert.ok(startPeak === 0 && endPeak < 0.04, `startPeak is ${startPeak}, endPeak is ${endPeak}`);
}

test('one bar at 140 BPM has 75,600 frames', () => {
  assert.equal(renderRecipe().left.length, 75600);
});

test('a length that is not whole frames is rounded once', () => {
  assert.equal(renderRecipe({ bpm: 137 }).left.length, 77255);
});

test('the same recipe renders the same audio', () => {
  assert.deepEqual(renderRecipe(), renderRecipe());
});

test('a rest is silent once the chorus has rung out', () => {
  const audio = renderRecipe({ rates: ['1/8', 'rest', '1/8'] });
  assert.ok(measurePeak(audio, FRAMES_PER_BEAT + 1500, 2 * FRAMES_PER_BEAT) < 1e-5);
});

test('the sub runs on without a click between wobbles of different characters', () => {
  const beats = parseBassline('wub hoo')!.beats;
  const audio = runJobSync(renderBass({ ...buildBassRecipe({ sub: 1 }), beats }));
  const highs = filterSignal(mixToMono(audio), { type: 'highpass', frequencyHz: 2000 });
  assert.ok(measureLevelDb(highs.subarray(FRAMES_PER_BEAT - 50, FRAMES_PER_BEAT + 50)) < -80);
});

test('progress rises to 1', () => {
  const fractions = [...renderBass(buildBassRecipe())];
  assert.ok(fractions.every((fraction, index) => fraction >= (fractions[index - 1] ?? 0)));
  assert.equal(fractions.at(-1), 1);
});

for (const character of WOBBLE_CHARACTERS) {
  test(`${character} wobbles eight times in a bar at 1/8`, () => {
    assert.equal(findWobbleFrames(renderRecipe({ character, midiNote: 29 }), 29).length, 8);
  });
}

for (const control of ['vowel', 'growl', 'drive', 'sub'] as const) {
  test(`${control} changes what a phone's speaker plays for every character`, () => {
    for (const character of CHARACTERS) {
      const [low, high] = [0.1, 0.9].map((value) => {
        const audio = renderRecipe({ character, rates: ['1/4'], [control]: value });
        return filterSignal(mixToMono(audio), { type: 'highpass', frequencyHz: 300 });
      });
      const difference = low.map((value, frame) => value - high[frame]);
      const changeDb = measureLevelDb(difference) - measureLevelDb(low);
      assert.ok(changeDb > -12, `changeDb of ${character} is ${changeDb}`);
    }
  });
}

test('200 random patches have no silence, NaN, clipping or click at an edge', () => {
  fc.assert(
    fc.property(recipeArbitrary, (recipe) => assertCleanAudio(runJobSync(renderBass(recipe)))),
    { seed: 7, numRuns: 200 },
  );
});

test('200 random texts have no silence, NaN, clipping or click at an edge', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z][a-z ouy.-]{0,12}$/), (text) => {
      const { beats } = parseBassline(text)!;
      const recipe = bassRecipeSchema.parse({ ...buildBassRecipe({ bpm: MAX_BPM }), beats });
      assertCleanAudio(runJobSync(renderBass(recipe)));
    }),
    { seed: 7, numRuns: 200 },
  );
});
