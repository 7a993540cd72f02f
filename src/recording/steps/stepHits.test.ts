import { range, sumBy } from 'es-toolkit';
import { assert as assertProperty, constantFrom, property } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GRIDS } from '@/constants/grids';
import type { Layer } from '@/src/storage/records/sequence';
import { buildBarSequence, buildEventsAt } from '@/test/fixtures/editorSequences';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';

import { countBars, prepareForSteps } from './stepGrid';
import { listBarHits } from './stepHits';

function listStepIndexes(layer: Partial<Layer>, barIndex: number) {
  return listBarHits(buildBarSequence(2, [layer]), '1/16', barIndex).map(
    ({ stepIndex }) => stepIndex,
  );
}

test('a hit played just before a bar line belongs to the next bar', () => {
  assert.deepEqual(listStepIndexes({ events: buildEventsAt(1700) }, 1), [16]);
});

test('a hit played just before the loop end belongs to the first step', () => {
  assert.deepEqual(listStepIndexes({ events: buildEventsAt(3415) }, 0), [0]);
});

test('a hit is on the step that the grid of its layer moves it to', () => {
  assert.deepEqual(listStepIndexes({ events: buildEventsAt(320), grid: '1/4' }, 0), [4]);
});

test('swing moves no hit to another step', () => {
  assert.deepEqual(listStepIndexes({ events: buildEventsAt(214), grid: '1/8', swing: 1 }, 0), [2]);
});

test('a solo marks the hits of other layers as inaudible', () => {
  const hits = listBarHits(buildBarSequence(1, [{}, { isSolo: true }]), '1/16', 0);

  assert.deepEqual(
    hits.map(({ isAudible }) => isAudible),
    [false, true],
  );
});

test('the bars of any sequence list each of its hits once', () => {
  const countProperty = property(
    createSequenceArbitrary(['kick']),
    constantFrom(...GRIDS),
    (source, grid) => {
      const sequence = prepareForSteps(source, 140);

      const hits = range(countBars(sequence)).flatMap((barIndex) =>
        listBarHits(sequence, grid, barIndex),
      );

      assert.equal(
        hits.length,
        sumBy(sequence.layers, ({ events }) => events.length),
      );
    },
  );
  assertProperty(countProperty, { seed: 6, numRuns: 200 });
});
