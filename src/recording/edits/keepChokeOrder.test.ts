import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planSequence } from '@/src/audio/plan/planSequence';
import type { Sequence } from '@/src/storage/records/sequence';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { runJobSync } from '@/src/utils/job';
import {
  buildEvent,
  buildLayer,
  buildSample,
  buildSampleMap,
  buildSequence,
} from '@/test/fixtures/records';

import { cropToSelection } from './cropToSelection';
import { repeatTwice } from './repeatTwice';
import { arrangeSequences } from '../arrange/arrangeSequences';

const SAMPLES = buildSampleMap([buildSample({ id: 'choked' }), buildSample({ id: 'choking' })]);

/** The second layer's hit is quantised to 428.57 ms, so the first layer's chokes it at once. */
const SEQUENCE = buildSequence({
  bpm: 140,
  layers: [
    buildLayer({ index: 0, events: [buildEvent({ sampleId: 'choking', choke: 'A', tMs: 429 })] }),
    buildLayer({
      index: 1,
      grid: '1/4',
      events: [buildEvent({ sampleId: 'choked', choke: 'A', tMs: 440 })],
    }),
  ],
});

function listSustainedSampleIds(sequence: Sequence) {
  return planSequence(sequence, SAMPLES)
    .voices.filter(({ startFrame, endFrame }) => endFrame - startFrame > convertMsToFrames(20))
    .map(({ sampleId }) => sampleId);
}

test('Crop keeps which of two hits under 1 ms apart chokes the other', () => {
  const cropped = runJobSync(cropToSelection(SEQUENCE, { startMs: 100, endMs: 1500 }, SAMPLES));

  assert.deepEqual(listSustainedSampleIds(cropped), ['choking']);
});

test('Double keeps which of two hits under 1 ms apart chokes the other', () => {
  const doubled = runJobSync(repeatTwice(SEQUENCE));

  assert.deepEqual(listSustainedSampleIds(doubled), ['choking', 'choking']);
});

test('Arrange keeps which of two hits under 1 ms apart chokes the other', () => {
  const entries = [{ id: 'entry', source: SEQUENCE, repeatCount: 2, colorIndex: 0 }];

  const { track } = runJobSync(arrangeSequences({ entries }, SAMPLES));

  assert.deepEqual(listSustainedSampleIds(track), ['choking', 'choking']);
});
