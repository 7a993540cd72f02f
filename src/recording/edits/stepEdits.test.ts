import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { StepSequence } from '@/src/recording/steps/stepGrid';
import {
  buildBarSequence,
  buildEventsAt,
  buildStepSound,
  listStartFrames,
  SIXTEENTH_FRAMES,
} from '@/test/fixtures/editorSequences';
import { buildEvent } from '@/test/fixtures/records';

import { changeStepLength, changeStepLevel, toggleStep } from './stepEdits';

const { template } = buildStepSound();
const SECOND_BEAT = { sampleId: template.sampleId, grid: '1/16', stepIndex: 4 } as const;

function toggleSixteenth(sequence: StepSequence, stepIndex: number) {
  return toggleStep(sequence, template, '1/16', stepIndex);
}

test('a new hit sounds on the exact frame of its step', () => {
  assert.deepEqual(listStartFrames(toggleSixteenth(buildBarSequence(1, []), 5)), [
    5 * SIXTEENTH_FRAMES,
  ]);
});

test('a triplet step keeps its position in a layer with a straight grid', () => {
  const sequence = toggleStep(buildBarSequence(1, [{ grid: '1/4' }]), template, '1/8T', 1);

  assert.deepEqual(listStartFrames(sequence), [0, 6300]);
});

test('a new hit joins the newest audible layer that has its sample', () => {
  const { layers } = toggleSixteenth(buildBarSequence(1, [{}, {}, { isMuted: true }]), 4);

  assert.deepEqual(
    layers.map(({ events }) => events.length),
    [1, 2, 1],
  );
});

test('the first hit of a sample creates a layer named Steps', () => {
  const sequence = buildBarSequence(1, [{ index: 4, events: [buildEvent({ sampleId: 'other' })] }]);

  const { name, index } = toggleSixteenth(sequence, 0).layers[1];

  assert.deepEqual({ name, index }, { name: 'Steps', index: 5 });
});

test('hits of further samples share the Steps layer', () => {
  const sequence = { ...toggleSixteenth(buildBarSequence(1, []), 0), bpm: 140 };

  const { layers } = toggleStep(sequence, { ...template, sampleId: 'other' }, '1/16', 0);

  assert.deepEqual(
    layers.map(({ events }) => events.length),
    [2],
  );
});

test('toggling a step removes its loosely played hits from every layer', () => {
  const sequence = buildBarSequence(1, [
    { events: buildEventsAt(0, 410) },
    { events: buildEventsAt(450, 900) },
  ]);

  const { layers } = toggleSixteenth(sequence, 4);

  assert.deepEqual(
    layers.flatMap(({ events }) => events),
    buildEventsAt(0, 900),
  );
});

test('removing the last hit drops its layer and keeps the length', () => {
  const { layers, bars } = toggleSixteenth(buildBarSequence(2, [{}]), 0);

  assert.deepEqual({ layers, bars }, { layers: [], bars: 2 });
});

test('a layer without a hit on the step keeps its identity', () => {
  const sequence = buildBarSequence(1, [{}, { events: buildEventsAt(429, 900) }]);

  assert.equal(toggleSixteenth(sequence, 4).layers[0], sequence.layers[0]);
});

test('a level applies only to the hits of the step', () => {
  const sequence = buildBarSequence(1, [{ events: buildEventsAt(0, 440) }]);

  const { events } = changeStepLevel(sequence, SECOND_BEAT, 0.2).layers[0];

  assert.deepEqual(
    events.map(({ velocity }) => velocity),
    [1, 0.2],
  );
});

test('a length in steps becomes a hold from the raw time', () => {
  const sequence = buildBarSequence(1, [{ events: buildEventsAt(440) }]);

  assert.equal(changeStepLength(sequence, SECOND_BEAT, 2).layers[0].events[0].releaseMs, 654);
});

test('a null length makes the hit a one-shot', () => {
  const sequence = buildBarSequence(1, [{ events: [buildEvent({ tMs: 440, releaseMs: 500 })] }]);

  assert.equal(changeStepLength(sequence, SECOND_BEAT, null).layers[0].events[0].releaseMs, null);
});
