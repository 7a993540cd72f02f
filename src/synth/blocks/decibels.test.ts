import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertDbToGain, convertGainToDb } from './decibels';

test('20 dB is a gain of 10 in both directions', () => {
  assert.equal(convertDbToGain(20), 10);
  assert.equal(convertGainToDb(10), 20);
});
