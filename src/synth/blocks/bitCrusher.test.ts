import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAMPLE_RATE_HZ } from '../stereoAudio';
import { createBitCrusher } from './bitCrusher';

test('values are rounded to the bit depth', () => {
  const values = Float32Array.of(0.1, 0.3, -0.6, 0.9);
  createBitCrusher({ bitDepth: 2, holdRateHz: SAMPLE_RATE_HZ })(values, 0, 4);
  assert.deepEqual([...values], [0, 0.5, -0.5, 1]);
});

test('half the sample rate holds each value for two frames', () => {
  const values = Float32Array.of(0.25, 0.5, 0.75, 1);
  createBitCrusher({ bitDepth: 16, holdRateHz: SAMPLE_RATE_HZ / 2 })(values, 0, 4);
  assert.deepEqual([...values], [0.25, 0.25, 0.75, 0.75]);
});
