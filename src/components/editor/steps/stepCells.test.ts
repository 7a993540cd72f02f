import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { StepSequence } from '@/src/recording/steps/stepGrid';
import { listBarHits } from '@/src/recording/steps/stepHits';
import { buildBarSequence, buildStepSound } from '@/test/fixtures/editorSequences';
import { buildEvent, buildSequence } from '@/test/fixtures/records';

import { getVisibleBar, listStepCells } from './stepCells';

function listBeatStates(sequence: StepSequence, sound = buildStepSound()) {
  const hits = listBarHits(sequence, '1/4', 0);
  return listStepCells(sound, hits, getVisibleBar(sequence, '1/4', 0)).map(({ state }) => state);
}

test('a hold sustains over the steps that it covers', () => {
  const sequence = buildBarSequence(1, [{ events: [buildEvent({ tMs: 429, releaseMs: 1286 })] }]);

  assert.deepEqual(listBeatStates(sequence), ['empty', 'hit', 'sustain', 'empty']);
});

test('a one-shot of a looping sound sustains for the length of its sample', () => {
  const states = listBeatStates(buildBarSequence(1, [{}]), buildStepSound({ canLoop: true }));

  assert.deepEqual(states, ['hit', 'sustain', 'empty', 'empty']);
});

test('a hit in a muted layer is marked', () => {
  assert.equal(listBeatStates(buildBarSequence(1, [{ isMuted: true }]))[0], 'mutedHit');
});

test('an audible hit takes precedence over a muted one on the same step', () => {
  assert.equal(listBeatStates(buildBarSequence(1, [{}, { isMuted: true }]))[0], 'hit');
});

test('steps past the end of a free length are outside', () => {
  const sequence = { ...buildSequence({ lengthMs: 800 }), bpm: 140 };

  assert.deepEqual(listBeatStates(sequence), ['hit', 'empty', 'outside', 'outside']);
});
