import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getEnvelopeValue, type Envelope } from './envelope';

const ENVELOPE: Envelope = [
  [10, 0],
  [20, 1],
  [40, 0.5],
];

test('values between breakpoints are interpolated', () => {
  assert.deepEqual(
    [15, 20, 30].map((position) => getEnvelopeValue(ENVELOPE, position)),
    [0.5, 1, 0.75],
  );
});

test('the first and last values hold outside the breakpoints', () => {
  assert.deepEqual(
    [0, 99].map((position) => getEnvelopeValue(ENVELOPE, position)),
    [0, 0.5],
  );
});
