import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { fitToBars } from './fitToBars';

/** One bar lasts 2,000 ms. */
const BPM = 120;

function fitTake(events, lengthMs) {
  const layers = [buildLayer({ events: events.map(buildEvent) })];
  return fitToBars(buildSequence({ lengthMs, layers }), BPM);
}

function listTimes(sequence) {
  return sequence.layers[0].events.map(({ tMs }) => tMs);
}

test('the lead-in is dropped', () => {
  assert.deepEqual(listTimes(fitTake([{ tMs: 700 }, { tMs: 1700 }], 4800)), [0, 1000]);
});

test('the length becomes the nearest whole bars after the lead-in', () => {
  const { bars, lengthMs } = fitTake([{ tMs: 1500 }], 5900);

  assert.deepEqual({ bars, lengthMs }, { bars: 2, lengthMs: 4000 });
});

test('a short take becomes one bar', () => {
  assert.equal(fitTake([{ tMs: 100 }], 500).bars, 1);
});

test('a hold keeps its length', () => {
  assert.equal(fitTake([{ tMs: 700, releaseMs: 1100 }], 2700).layers[0].events[0].releaseMs, 400);
});

test('a closing downbeat does not double the opening one', () => {
  assert.deepEqual(listTimes(fitTake([{ tMs: 100 }, { tMs: 2080 }], 2300)), [0]);
});

test('another sound past the new end wraps to the start', () => {
  const fitted = fitTake([{ tMs: 100 }, { tMs: 2110, sampleId: 'crash' }], 2300);

  assert.deepEqual(listTimes(fitted), [0, 10]);
});
