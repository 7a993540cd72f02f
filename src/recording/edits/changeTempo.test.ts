import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { changeTempo } from './changeTempo';

function buildLoop(event, overrides = {}) {
  const layers = [buildLayer({ events: [buildEvent(event)] })];
  return buildSequence({ bpm: 120, lengthMs: 2000, layers, ...overrides });
}

test('half the tempo doubles the time and the length of a hold', () => {
  const slower = changeTempo(buildLoop({ tMs: 500, releaseMs: 900 }), 60);

  assert.deepEqual(slower.layers[0].events, [buildEvent({ tMs: 1000, releaseMs: 1800 })]);
});

test('a free length scales with the tempo', () => {
  assert.equal(changeTempo(buildLoop({}), 160).lengthMs, 1500);
});

test('a length in bars is rounded from the new tempo, not from the old length', () => {
  const loop = buildLoop({}, { bpm: 140, bars: 1, lengthMs: 1714 });

  assert.equal(changeTempo(loop, 60).lengthMs, 4000);
});

test('a hit on the last millisecond stays inside the loop', () => {
  const faster = changeTempo(buildLoop({ tMs: 1999 }, { bpm: 60 }), 200);

  assert.equal(faster.layers[0].events[0].tMs, faster.lengthMs - 1);
});

test('a section that scales to under 1 ms is dropped, so that the record stays valid', () => {
  const sections = [
    { name: 'Intro', startMs: 0, endMs: 1 },
    { name: 'Drop', startMs: 1, endMs: 2000 },
  ];

  const faster = changeTempo(buildLoop({}, { bpm: 60, sections }), 200);

  assert.deepEqual(faster.sections, [{ name: 'Drop', startMs: 0, endMs: 600 }]);
});
