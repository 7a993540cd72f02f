import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EFFECT_NAMES, EFFECT_PRESETS, type ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import { runJobSync } from '@/src/utils/job';
import { createConstantAudio, measureToneDb } from '@/test/fixtures/blockSignals';
import { buildSample } from '@/test/fixtures/records';
import {
  buildHits,
  buildSignal,
  buildSine,
  measureFrequencyHz,
  measureLevelDb,
} from '@/test/fixtures/testSignals';

import { convertGainToDb } from '../blocks/decibels';
import { measurePeak } from '../blocks/gain';
import { createStereoAudio, type StereoAudio } from '../stereoAudio';
import { MAX_IN_MEMORY_FRAMES } from './lengthLimit';
import { createNeutralRecipe } from './recipeRules';
import { shapeAudio } from './shapeAudio';

function applyShape(audio: StereoAudio, changes: Partial<ShapeRecipe>) {
  const recipe = createNeutralRecipe(buildSample({ frameCount: audio.left.length }), 140);
  return runJobSync(shapeAudio(structuredClone(audio), { ...recipe, ...changes }));
}

test('a neutral recipe changes nothing', () => {
  assert.deepEqual(applyShape(buildSine(440), {}), buildSine(440));
});

test('reverse mirrors the frames', () => {
  const { left, right } = applyShape(
    buildSignal(10000, (frame) => frame),
    { isReversed: true },
  );
  assert.deepEqual([left[0], left[1], left[9000], right[0]], [9999, 9998, 999, 4999.5]);
});

test('an octave up halves the length', () => {
  assert.equal(applyShape(buildSine(440), { semitones: 12 }).left.length, 22050);
});

test('a fit to one bar at 140 BPM has exactly 75,600 frames', () => {
  assert.equal(applyShape(buildSine(440), { fitBeatCount: 4 }).left.length, 75600);
});

test('a fit keeps the transposed pitch', () => {
  const { left } = applyShape(buildSine(440), { semitones: -12, fitBeatCount: 4 });
  assert.ok(Math.abs(measureFrequencyHz(left) - 220) < 1);
});

test('fades run from and to zero and leave the middle as it is', () => {
  const { left } = applyShape(createConstantAudio(1001, 1), {
    fadeInFraction: 0.2,
    fadeOutFraction: 0.4,
  });
  assert.deepEqual(
    [0, 100, 400, 800, 1000].map((frame) => left[frame]),
    [0, 0.25, 1, 0.25, 0],
  );
});

test('normalise raises the peak to -0.3 dB', () => {
  const peak = measurePeak(applyShape(buildSine(440, { amplitude: 0.05 }), { isNormalised: true }));
  assert.ok(Math.abs(convertGainToDb(peak) + 0.3) < 0.001);
});

test('normalise leaves silence silent', () => {
  assert.deepEqual(
    applyShape(createStereoAudio(100), { isNormalised: true }),
    createStereoAudio(100),
  );
});

test('the muffled filter removes highs', () => {
  const effects = { filter: { preset: 'muffled', amount: 0.5 } } as const;
  assert.ok(measureToneDb(applyShape(buildSine(8000), { effects }).left, 8000) < -40);
});

test('an echo falls on the beat of the recipe’s tempo', () => {
  const effects = { delay: { preset: 'canyon', amount: 1 } } as const;
  const { left } = applyShape(buildHits(8000, [0]), { effects, bpm: 120 });
  assert.equal(
    left.findIndex((value, frame) => frame > 8000 && Math.abs(value) > 0.05),
    22050,
  );
});

test('a reverb tail rings past the sound and has died away at the end', () => {
  const effects = { reverb: { preset: 'hall', amount: 1 } } as const;
  const { left } = applyShape(buildHits(8000, [0]), { effects });
  assert.ok(measureLevelDb(left.subarray(8000, 20000)) > -45);
  assert.ok(measureLevelDb(left.subarray(-2000)) < -70);
});

test('the tail of a fitted loop wraps onto its start', () => {
  const effects = { delay: { preset: 'canyon', amount: 1 } } as const;
  const { left } = applyShape(buildHits(75600, [66150]), { effects, fitBeatCount: 4 });
  assert.equal(left.length, 75600);
  assert.equal(
    left.findIndex((value) => Math.abs(value) > 0.05),
    9450,
  );
});

for (const name of EFFECT_NAMES) {
  test(`every ${name} preset changes the sound more as its amount rises`, () => {
    const source = buildSignal(20000, (frame) => 0.05 * Math.sin((frame * frame) / 40000));
    for (const preset of EFFECT_PRESETS[name]) {
      const [subtleDb, extremeDb] = [0, 1].map((amount) => {
        const { left } = applyShape(source, { effects: { [name]: { preset, amount } } });
        return measureLevelDb(source.left.map((value, frame) => value - left[frame]));
      });
      assert.ok(subtleDb > -80 && extremeDb > subtleDb, `${preset}: ${subtleDb}, ${extremeDb}`);
    }
  });
}

test('a result over the length limit is refused before any work', () => {
  const changes = { endFrame: MAX_IN_MEMORY_FRAMES, semitones: -1 };
  assert.throws(() => applyShape(createStereoAudio(1), changes), /too long/);
});

test('any recipe gives audio that is finite and does not clip', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const effectEntries = EFFECT_NAMES.map((name) => [
    name,
    fc.record({ preset: fc.constantFrom(...EFFECT_PRESETS[name]), amount: fraction }),
  ]);
  const changesArbitrary = fc.record({
    isReversed: fc.boolean(),
    isNormalised: fc.boolean(),
    semitones: fc.integer({ min: -24, max: 24 }),
    fitBeatCount: fc.constantFrom(null, 0.5, 2),
    fadeInFraction: fraction,
    fadeOutFraction: fraction,
    effects: fc.record(Object.fromEntries(effectEntries), { requiredKeys: [] }),
  });

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12000 }), changesArbitrary, (frameCount, changes) => {
      const peak = measurePeak(applyShape(buildHits(frameCount, [0, 5000], [0.99]), changes));
      assert.ok(peak < 1, `Peak ${peak}`);
    }),
    { seed: 3, numRuns: 40 },
  );
});
