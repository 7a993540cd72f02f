import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Sequence } from '@/src/storage/records/sequence';
import { createConstantAudio } from '@/test/fixtures/blockSignals';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import { launchTestApp } from '@/test/fixtures/testApp';

import { resampleSelection } from './resampleSelection';

/** The sequence has two overlapping 100 ms hits, at 1,000 ms and at 1,050 ms. */
async function resampleRange(startMs: number, endMs: number, overrides: Partial<Sequence> = {}) {
  const events = [buildEvent({ tMs: 1000 }), buildEvent({ tMs: 1050, velocity: 0.5 })];
  const sequence = buildSequence({ layers: [buildLayer({ events })], ...overrides });
  const samples = [buildStoredSample(createConstantAudio(4410, 0.25))];
  const app = await launchTestApp({ samples, sequences: [sequence] });
  return resampleSelection(app, sequence.id, { startMs, endMs });
}

test('the sound is the mix of the selection', async () => {
  const { left } = (await resampleRange(900, 1400)).audio;

  assert.equal(left.length, 22050);
  assert.deepEqual(
    [4409, 4410, 7000, 10000].map((frame) => left[frame]),
    [0, 0.25, 0.375, 0.125],
  );
});

test('a whole bar has its exact frames and the sequence’s tempo', async () => {
  const { audio, bpm } = await resampleRange(0, 1714, { bpm: 140, bars: 1, lengthMs: 1714 });
  assert.deepEqual([audio.left.length, bpm], [75600, 140]);
});

test('a silent selection is refused', async () => {
  await assert.rejects(resampleRange(0, 500), /silent/);
});

test('a selection that is not a number is refused', async () => {
  await assert.rejects(resampleRange(NaN, 500), /can’t be used/);
});

test('a selection over the length limit is refused', async () => {
  await assert.rejects(resampleRange(0, 3_600_000, { lengthMs: 3_600_000 }), /too long/);
});
