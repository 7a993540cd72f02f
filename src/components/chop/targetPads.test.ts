import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPad } from '@/test/fixtures/records';

import { fitFirstPadIndex, suggestFirstPadIndex } from './targetPads';

function buildPads(emptyIndexes: number[]) {
  return range(16).map((padIndex) =>
    buildPad({ padIndex, sampleId: emptyIndexes.includes(padIndex) ? null : 'sample-1' }),
  );
}

test('the first run of empty pads that is long enough is suggested', () => {
  assert.equal(suggestFirstPadIndex(buildPads([1, 2, 6, 7, 8, 9]), 4), 6);
});

test('a run that the last pad cuts short is not suggested', () => {
  assert.equal(suggestFirstPadIndex(buildPads([14, 15]), 4), 0);
});

test('slices that would pass the last pad move back', () => {
  assert.equal(fitFirstPadIndex(14, 8), 8);
});
