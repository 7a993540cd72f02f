import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertMsToFrames } from '@/src/synth/musicalTime';

import { listRulerTicks } from './rulerTicks';

function listLabels(startMs: number, endMs: number, bpm: number | null) {
  const viewport = { startFrame: convertMsToFrames(startMs), endFrame: convertMsToFrames(endMs) };
  return listRulerTicks(viewport, 320, bpm).flatMap(({ label }) => label ?? []);
}

test('a long view labels every few bars', () => {
  assert.deepEqual(listLabels(0, 40_000, 120), ['1', '5', '9', '13', '17', '21']);
});

test('a zoomed view labels the visible beats', () => {
  assert.deepEqual(listLabels(2300, 4300, 120), ['2.2', '2.3', '2.4', '3']);
});

test('without a tempo the labels are seconds', () => {
  assert.deepEqual(listLabels(0, 2200, null), ['0s', '0.5s', '1s', '1.5s', '2s']);
});

test('a view of minutes labels minutes', () => {
  assert.deepEqual(listLabels(0, 130_000, null), ['0s', '30s', '1:00', '1:30', '2:00']);
});

test('a zoomed view past one minute keeps the fraction of a second', () => {
  assert.deepEqual(listLabels(64_900, 66_100, null), ['1:05', '1:05.5', '1:06']);
});
