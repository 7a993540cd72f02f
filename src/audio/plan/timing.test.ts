import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getEventStartFrame, getSequenceLengthFrames } from './timing';

const ONE_BAR = { lengthMs: 1714, bpm: 140, bars: 1 };
const SIXTEENTH_FRAMES = 4725;

test('a length in bars is exact, not the rounded milliseconds', () => {
  assert.equal(getSequenceLengthFrames(ONE_BAR), 75_600);
});

test('a free length comes from its milliseconds', () => {
  assert.equal(getSequenceLengthFrames({ lengthMs: 2000, bpm: 140 }), 88_200);
});

test('a hit without a grid keeps its time', () => {
  assert.equal(getEventStartFrame({ tMs: 130 }, {}, ONE_BAR), 5733);
});

test('a hit at the very end of a take wraps to 0', () => {
  assert.equal(getEventStartFrame({ tMs: 2000 }, {}, { lengthMs: 2000 }), 0);
});

test('quantising moves early and late hits to the nearest step', () => {
  const frames = [80, 135].map((tMs) => getEventStartFrame({ tMs }, { grid: '1/16' }, ONE_BAR));
  assert.deepEqual(frames, [SIXTEENTH_FRAMES, SIXTEENTH_FRAMES]);
});

test('a downbeat played 15 ms early is quantised to 0', () => {
  assert.equal(getEventStartFrame({ tMs: 1699 }, { grid: '1/16' }, ONE_BAR), 0);
});

test('an early downbeat is quantised to 0 when a free length ends between steps', () => {
  const timing = { lengthMs: 1800, bpm: 140 };
  assert.equal(getEventStartFrame({ tMs: 1785 }, { grid: '1/4' }, timing), 0);
});

test("an event's grid overrides its layer's", () => {
  assert.equal(getEventStartFrame({ tMs: 143, grid: '1/8T' }, { grid: '1/4' }, ONE_BAR), 6300);
});

test('full swing delays every second step by half a step', () => {
  const layer = { grid: '1/8', swing: 1 } as const;
  const frames = [0, 214, 429].map((tMs) => getEventStartFrame({ tMs }, layer, ONE_BAR));
  assert.deepEqual(frames, [0, 3 * SIXTEENTH_FRAMES, 4 * SIXTEENTH_FRAMES]);
});

test('swing leaves triplets alone', () => {
  assert.equal(getEventStartFrame({ tMs: 143 }, { grid: '1/8T', swing: 1 }, ONE_BAR), 6300);
});
