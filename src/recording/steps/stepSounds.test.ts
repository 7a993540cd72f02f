import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildEvent,
  buildLayer,
  buildPad,
  buildSample,
  buildSampleMap,
} from '@/test/fixtures/records';

import { listStepSounds } from './stepSounds';

const SAMPLES = buildSampleMap([
  buildSample({ id: 'wobble', family: 'wobbles' }),
  buildSample({ id: 'kick', family: 'kicks' }),
  buildSample({ id: 'imported' }),
  buildSample({ id: 'mp3', recordable: false }),
]);

function listSampleIds(padSampleIds: (string | null)[], eventSampleIds: string[] = []) {
  const pads = padSampleIds.map((sampleId, padIndex) => buildPad({ padIndex, sampleId }));
  const layer = buildLayer({ events: eventSampleIds.map((sampleId) => buildEvent({ sampleId })) });
  return listStepSounds(pads, [layer], SAMPLES).map(({ sample }) => sample.id);
}

test('drums come first, and sounds without a family last', () => {
  assert.deepEqual(listSampleIds(['imported', 'wobble', 'kick']), ['kick', 'wobble', 'imported']);
});

test('empty and play-only pads have no row', () => {
  assert.deepEqual(listSampleIds([null, 'mp3', 'kick']), ['kick']);
});

test('a sound in the sequence has a row although it is on no pad', () => {
  assert.deepEqual(listSampleIds(['kick'], ['wobble']), ['kick', 'wobble']);
});

test('a sample on two pads and in the sequence has one row', () => {
  assert.deepEqual(listSampleIds(['kick', 'kick'], ['kick']), ['kick']);
});

test('new hits take the gain and the choke of the pad', () => {
  const pad = buildPad({ sampleId: 'kick', gain: 0.4, choke: 'B' });

  const [{ template }] = listStepSounds([pad], [], SAMPLES);

  assert.deepEqual(template, { padIndex: 0, sampleId: 'kick', velocity: 0.4, choke: 'B' });
});
