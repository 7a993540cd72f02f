import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTapTempo } from './tapTempo';

function registerTaps(timesMs) {
  const registerTap = createTapTempo();
  return timesMs.map((timeMs) => registerTap(timeMs));
}

test('the third tap gives the mean tempo', () => {
  assert.deepEqual(registerTaps([0, 480, 1000]), [null, null, 120]);
});

test('a pause starts a new measurement', () => {
  assert.equal(registerTaps([0, 1000, 2000, 9000, 9400, 9800]).at(-1), 150);
});

test('the tempo is clamped to 200 BPM', () => {
  assert.equal(registerTaps([0, 50, 100]).at(-1), 200);
});
