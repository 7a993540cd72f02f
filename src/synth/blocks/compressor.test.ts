import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConstantAudio } from '@/test/fixtures/blockSignals';

import { createCompressor } from './compressor';
import { convertDbToGain, convertGainToDb } from './decibels';

const FRAME_COUNT = 4410;

function measureOutputDb(inputDb: number, frame: number): number {
  const audio = createConstantAudio(FRAME_COUNT, convertDbToGain(inputDb));
  createCompressor({ thresholdDb: -20, ratio: 4, attackMs: 5, releaseMs: 50 })(
    audio,
    0,
    FRAME_COUNT,
  );
  return Math.round(convertGainToDb(audio.left[frame]));
}

test('a level below the threshold is unchanged', () => {
  assert.equal(measureOutputDb(-30, FRAME_COUNT - 1), -30);
});

test('the excess over the threshold is divided by the ratio', () => {
  assert.equal(measureOutputDb(-4, FRAME_COUNT - 1), -16);
});

test('a transient passes before the attack time', () => {
  assert.equal(measureOutputDb(-4, 10), -4);
});
