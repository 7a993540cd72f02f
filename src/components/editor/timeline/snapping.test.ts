import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getNudgeMs, moveSelectionEdge, type SnapRules } from './snapping';

const SELECTION = { startMs: 0, endMs: 3429 };
const RULES: SnapRules = { unit: 'off', bpm: 140, lengthMs: 3993, viewportMs: 3993 };

function moveStart(timeMs: number, overrides: Partial<SnapRules> = {}) {
  return moveSelectionEdge(SELECTION, 'startMs', timeMs, { ...RULES, ...overrides }).startMs;
}

test('an edge snaps to the nearest beat', () => {
  assert.equal(moveStart(1200, { unit: 'beat' }), 1286);
});

test('an edge snaps to the nearest bar', () => {
  assert.equal(moveStart(1200, { unit: 'bar' }), 1714);
});

test('a free edge moves in finer steps when zoomed in', () => {
  assert.deepEqual([moveStart(1234), moveStart(1234, { viewportMs: 250 })], [1230, 1234]);
});

test('a free edge stops 100 ms before the other edge', () => {
  assert.equal(moveStart(3900), 3329);
});

test('a snapped edge stays where it is instead of meeting the other edge', () => {
  assert.equal(moveStart(3400, { unit: 'bar' }), 0);
});

for (const unit of ['off', 'beat', 'bar'] as const) {
  test(`the end of the sequence can be reached with snap unit ${unit}`, () => {
    assert.equal(moveSelectionEdge(SELECTION, 'endMs', 3993, { ...RULES, unit }).endMs, 3993);
  });
}

test('a nudge moves a snapped edge by one unit', () => {
  assert.equal(moveStart(getNudgeMs({ ...RULES, unit: 'beat' }), { unit: 'beat' }), 429);
});
