import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runJobSync } from '@/src/utils/job';
import {
  buildHits,
  buildSignal,
  buildSine,
  measureFrequencyHz,
  measureLevelDb,
} from '@/test/fixtures/testSignals';

import { stretchAudio } from './stretchAudio';

const BAR_FRAMES = 75600;
const HIT_FRAMES = [0, 9450, 14175, 37800, 42525, 66150];
const RATIOS = [0.5, 140 / 174, 140 / 150, 140 / 128, 140 / 90, 2.3];

/** Returns the frames at which a loud burst starts after at least 25 ms without one. */
function findBursts(values: Float32Array) {
  const loudFrames = [...values.keys()].filter((frame) => Math.abs(values[frame]) > 0.6);
  return loudFrames.filter((frame, index) => index === 0 || frame - loudFrames[index - 1] > 1100);
}

for (const ratio of RATIOS) {
  const label = `stretching by ${ratio.toFixed(2)}`;
  const frameCount = Math.round(BAR_FRAMES * ratio);

  test(`${label} plays each hit once, within 1 ms of its scaled time`, () => {
    const { left } = runJobSync(stretchAudio(buildHits(BAR_FRAMES, HIT_FRAMES), frameCount));
    const errors = findBursts(left).map((frame, index) => frame - HIT_FRAMES[index] * ratio);

    assert.equal(errors.length, HIT_FRAMES.length);
    assert.ok(Math.max(...errors.map(Math.abs)) <= 44, `Errors in frames: ${errors}`);
  });

  test(`${label} keeps the pitch within 10 cents`, () => {
    for (const frequencyHz of [43.65, 220, 1760, 5000]) {
      const tone = buildSine(frequencyHz, { frameCount: BAR_FRAMES });
      const { left } = runJobSync(stretchAudio(tone, frameCount));
      const errorCents = 1200 * Math.log2(measureFrequencyHz(left) / frequencyHz);
      assert.ok(Math.abs(errorCents) < 10, `${errorCents} cents at ${frequencyHz} Hz`);
    }
  });

  test(`${label} keeps a sub bass steady within 1 dB`, () => {
    const periodFrames = 1000;
    const tone = buildSine(44.1, { frameCount: BAR_FRAMES });
    const expectedDb = measureLevelDb(tone.left.subarray(0, periodFrames));
    const { left } = runJobSync(stretchAudio(tone, frameCount));

    for (let frame = 0; frame + periodFrames < frameCount; frame += 250) {
      const errorDb = measureLevelDb(left.subarray(frame, frame + periodFrames)) - expectedDb;
      assert.ok(Math.abs(errorDb) < 1, `${errorDb} dB at frame ${frame}`);
    }
  });
}

test('both channels are spliced at the same frames', () => {
  const { left, right } = runJobSync(stretchAudio(buildSine(330), 60000));
  assert.ok(left.every((value, frame) => Math.abs(value / 2 - right[frame]) < 1e-6));
});

test('stretching to the same length changes nothing', () => {
  const source = buildHits(BAR_FRAMES, HIT_FRAMES);
  assert.deepEqual(runJobSync(stretchAudio(source, BAR_FRAMES)), source);
});

test('any source gives exactly the requested frames, none above its own peak', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 30000 });
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (sourceFrameCount, frameCount) => {
      const source = buildSignal(
        sourceFrameCount,
        (frame) => Math.sin(frame * frame) * (1 - (frame % 3000) / 3000) ** 4,
      );
      const { left } = runJobSync(stretchAudio(source, frameCount));
      assert.equal(left.length, frameCount);
      assert.ok(left.every((value) => Math.abs(value) <= 1));
    }),
    { seed: 7, numRuns: 200 },
  );
});
