import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createImpulse } from '@/test/fixtures/blockSignals';

import { convertMsToFrames } from '../musicalTime';
import { SAMPLE_RATE_HZ, type StereoAudio } from '../stereoAudio';
import { createReverb } from './reverb';

function renderImpulseResponse(): StereoAudio {
  const audio = createImpulse(SAMPLE_RATE_HZ);
  const options = { decayMs: 1000, size: 0.6, wetGain: 1, dampingHz: Infinity, lowCutHz: 100 };
  createReverb(options)(audio, 0, SAMPLE_RATE_HZ);
  return audio;
}

function sumProducts(first: Float32Array, second: Float32Array, startMs: number): number {
  const startFrame = convertMsToFrames(startMs);
  return first
    .subarray(startFrame, startFrame + convertMsToFrames(200))
    .reduce((sum, value, offset) => sum + value * second[startFrame + offset], 0);
}

test('the tail falls by 30 dB in half of decayMs', () => {
  const { left } = renderImpulseResponse();
  const fallDb = 10 * Math.log10(sumProducts(left, left, 200) / sumProducts(left, left, 700));
  assert.ok(Math.abs(fallDb - 30) < 2, `fell by ${fallDb} dB`);
});

test('the channels of the tail are uncorrelated', () => {
  const { left, right } = renderImpulseResponse();
  assert.ok(Math.abs(sumProducts(left, right, 200) / sumProducts(left, left, 200)) < 0.2);
});

test('the dry signal is unchanged', () => {
  assert.equal(renderImpulseResponse().left[0], 1);
});
