import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBarSequence } from '@/test/fixtures/editorSequences';

import { removeLayer } from './removeLayer';

test('the remaining layers keep their index', () => {
  const { layers } = removeLayer(buildBarSequence(1, [{}, {}, {}]), 'layer-1');

  assert.deepEqual(
    layers.map(({ index }) => index),
    [0, 2],
  );
});

test('removing the last layer resets the length', () => {
  const { lengthMs, bars } = removeLayer(buildBarSequence(1, [{}]), 'layer-0');

  assert.deepEqual({ lengthMs, bars }, { lengthMs: 0, bars: undefined });
});

test('an unknown layerId returns the same sequence', () => {
  const sequence = buildBarSequence(1, [{}]);

  assert.equal(removeLayer(sequence, 'unknown'), sequence);
});
