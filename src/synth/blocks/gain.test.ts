import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStereoAudio } from '../stereoAudio';
import { addScaled, measurePeak, normalisePeak } from './gain';

test('measurePeak reads only the given range of both channels', () => {
  const audio = { left: Float32Array.of(1, 0.25, 0), right: Float32Array.of(0, -0.5, 1) };
  assert.equal(measurePeak(audio, 1, 2), 0.5);
});

test('normalisePeak keeps the balance between the channels', () => {
  const audio = { left: Float32Array.of(0.125), right: Float32Array.of(-0.25) };
  normalisePeak(audio, 0);
  assert.deepEqual([audio.left[0], audio.right[0]], [0.5, -1]);
});

test('normalisePeak leaves silence unchanged', () => {
  const audio = createStereoAudio(4);
  normalisePeak(audio, 0);
  assert.deepEqual(audio, createStereoAudio(4));
});

test('addScaled stops at the end of a shorter source', () => {
  const target = Float32Array.of(1, 1, 1);
  addScaled(target, Float32Array.of(2, 4), 0.5);
  assert.deepEqual([...target], [2, 3, 1]);
});
