import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveSelection, validateSelection } from './selection';
import { getEventStartFrame } from './timing';

const TWO_BARS = { lengthMs: 3429, bpm: 140, bars: 2 };

test('an edge on the end of the sequence resolves to its exact length', () => {
  assert.equal(resolveSelection({ startMs: 0, endMs: 3429 }, TWO_BARS).endFrame, 151_200);
});

test('edges on beats resolve to the exact frames of those beats', () => {
  const range = resolveSelection({ startMs: 429, endMs: 1714 }, TWO_BARS);
  assert.deepEqual(range, { startFrame: 18_900, endFrame: 75_600 });
});

test('an edge on a beat is the frame of the hit quantised to it, at any tempo', () => {
  const timing = { lengthMs: 60_000, bpm: 143 };
  for (const beatIndex of range(64)) {
    const tMs = Math.round((beatIndex * 60_000) / timing.bpm);
    const { startFrame } = resolveSelection({ startMs: tMs, endMs: 60_000 }, timing);
    assert.equal(startFrame, getEventStartFrame({ tMs }, { grid: '1/16' }, timing));
  }
});

test('edges between beats resolve from their milliseconds', () => {
  const range = resolveSelection({ startMs: 430, endMs: 1000 }, TWO_BARS);
  assert.deepEqual(range, { startFrame: 18_963, endFrame: 44_100 });
});

test('a selection of exactly 100 ms up to the end is valid', () => {
  assert.equal(validateSelection({ startMs: 1900, endMs: 2000 }, 2000), null);
});

for (const [startMs, endMs, expectedMessage] of [
  [-1, 500, 'Choose times between 0 and 2 s'],
  [0, 2001, 'Choose times between 0 and 2 s'],
  [NaN, 500, 'Choose times between 0 and 2 s'],
  [500, 500, 'The start must come before the end'],
  [500, 599, 'Select at least 0.1 s'],
] as const) {
  test(`a selection from ${startMs} to ${endMs} ms of 2000 ms is invalid`, () => {
    assert.equal(validateSelection({ startMs, endMs }, 2000), expectedMessage);
  });
}
