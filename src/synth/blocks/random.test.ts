import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRandomSource, hashTextToSeed } from './random';

function drawValues(seed: number): number[] {
  return Array.from({ length: 10000 }, createRandomSource(seed));
}

test('equal seeds give equal sequences', () => {
  assert.deepEqual(drawValues(7), drawValues(7));
});

test('adjacent seeds give different sequences', () => {
  assert.notDeepEqual(drawValues(7), drawValues(8));
});

test('values are uniform from 0 to 1', () => {
  const values = drawValues(1);
  for (let decile = 0; decile < 10; decile += 1) {
    const count = values.filter((value) => Math.floor(value * 10) === decile).length;
    assert.ok(Math.abs(count - 1000) < 100, `decile ${decile} has ${count} values`);
  }
});

test('hashTextToSeed matches the FNV-1a test vector', () => {
  assert.equal(hashTextToSeed('foobar'), 0xbf9cf968);
});
