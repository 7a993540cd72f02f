import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measureResponseDb, processSine } from '@/test/fixtures/blockSignals';

import { createBiquadFilter } from './biquadFilter';
import { createSweptFilter } from './sweptFilter';

for (const type of ['lowpass', 'highpass', 'bandpass'] as const) {
  test(`a ${type} with a constant cutoff matches the biquad`, () => {
    const actualDb = measureResponseDb(
      createSweptFilter({ type, getCutoffHz: () => 800, q: 3 }),
      500,
    );
    const expectedDb = measureResponseDb(createBiquadFilter({ type, frequencyHz: 800, q: 3 }), 500);
    assert.ok(Math.abs(actualDb - expectedDb) < 0.01);
  });
}

test('the output stays bounded when the cutoff jumps beyond both limits', () => {
  const getCutoffHz = (frame: number) => (frame % 64 < 32 ? -5 : 90000);
  const values = processSine(createSweptFilter({ type: 'lowpass', getCutoffHz }), 440);
  assert.ok(values.every((value) => Math.abs(value) < 4));
});
