import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import { buildBarSequence } from '@/test/fixtures/editorSequences';
import { buildSequence } from '@/test/fixtures/records';

import { appendBar, countBars, countSteps, prepareForSteps } from './stepGrid';

const EMPTY_SEQUENCE = buildSequence({ lengthMs: 0, layers: [] });
const FREE_SEQUENCE = { ...buildSequence({ lengthMs: 2000 }), bpm: 140 };

test('an empty sequence gets one bar at the given tempo', () => {
  const { bpm, bars, lengthMs } = prepareForSteps(EMPTY_SEQUENCE, 120);

  assert.deepEqual({ bpm, bars, lengthMs }, { bpm: 120, bars: 1, lengthMs: 2000 });
});

test('a recorded sequence keeps its tempo and its length', () => {
  assert.deepEqual(prepareForSteps(FREE_SEQUENCE, 90), FREE_SEQUENCE);
});

test('a bar has 16 sixteenths at every tempo, however its length is rounded', () => {
  for (const bpm of range(MIN_BPM, MAX_BPM + 1)) {
    assert.equal(countSteps(prepareForSteps(EMPTY_SEQUENCE, bpm), '1/16'), 16, `bpm ${bpm}`);
  }
});

test('a free length counts its partial last step and bar', () => {
  assert.deepEqual([countSteps(FREE_SEQUENCE, '1/16'), countBars(FREE_SEQUENCE)], [19, 2]);
});

test('appendBar adds one bar', () => {
  assert.deepEqual(appendBar(buildBarSequence(2, [{}])), buildBarSequence(3, [{}]));
});

test('appendBar first completes the last bar of a free length', () => {
  assert.equal(appendBar(FREE_SEQUENCE).bars, 3);
});
