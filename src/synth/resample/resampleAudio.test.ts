import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runJobSync } from '@/src/utils/job';
import { buildSine, measureFrequencyHz, measureLevelDb } from '@/test/fixtures/testSignals';

import { copyRange } from '../frameRange';
import { SAMPLE_RATE_HZ } from '../stereoAudio';
import { resampleAudio, resampleRange } from './resampleAudio';
import { createConversionSpec, createPitchSpec } from './resampleSpecs';
import { buildSincTable } from './sincTable';

const HIGH_RATES_HZ = [44101, 47999, 48000, 88200, 96000, 192000];
const LOW_RATES_HZ = [8000, 11025, 22050, 22254, 32000];
const TONE_LEVEL_DB = measureLevelDb(buildSine(1000).left);
const EDGE_FRAMES = 500;

function convertTone(frequencyHz: number, rateHz: number) {
  const input = buildSine(frequencyHz, { rateHz, frameCount: Math.round(rateHz / 5) });
  return runJobSync(resampleAudio(input, createConversionSpec(rateHz)));
}

function measureGainDb(values: Float32Array) {
  return measureLevelDb(values.subarray(EDGE_FRAMES, -EDGE_FRAMES)) - TONE_LEVEL_DB;
}

for (const rateHz of [37800, ...HIGH_RATES_HZ]) {
  test(`conversion from ${rateHz} Hz changes no level up to 16 kHz by over 0.5 dB`, () => {
    for (const frequencyHz of [100, 1000, 8000, 14000, 16000]) {
      const gainDb = measureGainDb(convertTone(frequencyHz, rateHz).left);
      assert.ok(Math.abs(gainDb) < 0.5, `${gainDb} dB at ${frequencyHz} Hz`);
    }
  });
}

for (const rateHz of HIGH_RATES_HZ) {
  test(`conversion from ${rateHz} Hz keeps aliases under -70 dB`, () => {
    for (const fraction of [0.001, 0.01, 0.05, 0.2, 0.5, 0.95]) {
      const frequencyHz = (SAMPLE_RATE_HZ + fraction * (rateHz - SAMPLE_RATE_HZ)) / 2;
      const gainDb = measureGainDb(convertTone(frequencyHz, rateHz).left);
      assert.ok(gainDb < -70, `${gainDb} dB at ${frequencyHz} Hz`);
    }
  });
}

for (const rateHz of [...LOW_RATES_HZ, ...HIGH_RATES_HZ]) {
  test(`a tone converted from ${rateHz} Hz nulls against the ideal tone below -70 dB`, () => {
    const frequencyHz = 0.29 * Math.min(rateHz, SAMPLE_RATE_HZ);
    const actual = convertTone(frequencyHz, rateHz);
    const expected = buildSine(frequencyHz);
    for (const channel of ['left', 'right'] as const) {
      const error = actual[channel].map((value, frame) => value - expected[channel][frame]);
      assert.ok(measureGainDb(error) < -70, `${measureGainDb(error)} dB on the ${channel}`);
    }
  });
}

test('conversion keeps the duration', () => {
  assert.equal(convertTone(440, 48000).left.length, SAMPLE_RATE_HZ / 5);
});

test('audio that is already at 44,100 Hz is unchanged', () => {
  assert.deepEqual(convertTone(20000, 44100), buildSine(20000, { frameCount: 8820 }));
});

test('a single input frame gives at least one output frame', () => {
  const input = buildSine(440, { frameCount: 1 });
  assert.equal(runJobSync(resampleAudio(input, createConversionSpec(192000))).left.length, 1);
});

test('any output range equals the same frames of the whole conversion', () => {
  const input = buildSine(3000, { rateHz: 48000, frameCount: 9600 });
  const spec = createConversionSpec(48000);
  const table = runJobSync(buildSincTable(spec));
  const whole = runJobSync(resampleAudio(input, spec));
  const frameArbitrary = fc.nat(whole.left.length);

  fc.assert(
    fc.property(frameArbitrary, frameArbitrary, (first, second) => {
      const range = { startFrame: Math.min(first, second), endFrame: Math.max(first, second) };
      assert.deepEqual(runJobSync(resampleRange(input, table, range)), copyRange(whole, range));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('every transposition from -24 to 24 semitones is within half a cent', () => {
  const input = buildSine(1000, { frameCount: 12000 });
  for (let semitones = -24; semitones <= 24; semitones += 1) {
    const { left } = runJobSync(resampleAudio(input, createPitchSpec(semitones)));
    const frequencyHz = measureFrequencyHz(left.subarray(EDGE_FRAMES, -EDGE_FRAMES));
    const errorCents = 1200 * Math.log2(frequencyHz / 1000) - 100 * semitones;
    assert.ok(Math.abs(errorCents) < 0.5, `${errorCents} cents at ${semitones} semitones`);
  }
});
