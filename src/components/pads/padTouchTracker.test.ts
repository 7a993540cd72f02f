import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';

import { buildPad } from '@/test/fixtures/records';

import { createPadTouchTracker, LONG_PRESS_MS, SLIDE_STEP_PT } from './padTouchTracker';

const GRID_SIZE = { width: 400, height: 400 };
const PAD_5_CENTER = { id: 0, x: 50, y: 150 };
const PAD_5_LABEL = { id: 0, x: 50, y: 110 };
const PAD_16_CENTER = { id: 1, x: 350, y: 350 };

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

function pressTouches(touches, { pad = {}, status = 'stopped', isRollEnabled = false } = {}) {
  const calls = { pressed: [], released: [], slid: [], longPressed: [] };
  const tracker = createPadTouchTracker({
    transport: {
      getState: () => ({ status }),
      pressPad: (_, padIndex) => calls.pressed.push(padIndex),
      releasePad: (pointerId) => calls.released.push(pointerId),
      slidePad: (_, rateIndex) => calls.slid.push(rateIndex),
    },
    getPad: (padIndex) => buildPad({ padIndex, ...pad }),
    isRollEnabled: () => isRollEnabled,
    onLongPress: (padIndex) => calls.longPressed.push(padIndex),
    onSlide() {},
  });
  tracker.pressTouches(touches, GRID_SIZE);
  return { tracker, calls };
}

function listLongPresses(touches, options) {
  const { calls } = pressTouches(touches, options);
  mock.timers.tick(LONG_PRESS_MS);
  return calls.longPressed;
}

test('every finger of one event presses its own pad', () => {
  assert.deepEqual(pressTouches([PAD_5_CENTER, PAD_16_CENTER]).calls.pressed, [4, 15]);
});

test('a lifted finger releases only its own pad', () => {
  const { tracker, calls } = pressTouches([PAD_5_CENTER, PAD_16_CENTER]);

  tracker.releaseTouches([PAD_16_CENTER]);

  assert.deepEqual(calls.released, [1]);
});

test('a cancelled gesture releases every finger', () => {
  const { tracker, calls } = pressTouches([PAD_5_CENTER, PAD_16_CENTER]);

  tracker.releaseAllTouches();

  assert.deepEqual(calls.released, [0, 1]);
});

test('a long-press on a one-shot pad edits it', () => {
  assert.deepEqual(listLongPresses([PAD_5_CENTER]), [4]);
});

test('a long-press with another finger down edits nothing', () => {
  assert.deepEqual(listLongPresses([PAD_5_CENTER, PAD_16_CENTER]), []);
});

test('a long-press while recording edits nothing', () => {
  assert.deepEqual(listLongPresses([PAD_5_CENTER], { status: 'recording' }), []);
});

test('the body of a hold pad can be held', () => {
  assert.deepEqual(listLongPresses([PAD_5_CENTER], { pad: { mode: 'hold' } }), []);
});

test('a long-press on the label strip of a hold pad edits it', () => {
  assert.deepEqual(listLongPresses([PAD_5_LABEL], { pad: { mode: 'hold' } }), [4]);
});

test('a pad can be held for a roll', () => {
  assert.deepEqual(listLongPresses([PAD_5_CENTER], { isRollEnabled: true }), []);
});

test('moving up a slide pad selects each faster rate once', () => {
  const pad = { mode: 'hold', sampleId: 'b', slideSampleIds: ['a', 'b', 'c', 'd'] };
  const { tracker, calls } = pressTouches([PAD_5_CENTER], { pad });

  for (const stepCount of [0.5, 1, 1.5, 2, 5]) {
    tracker.moveTouches([{ ...PAD_5_CENTER, y: PAD_5_CENTER.y - stepCount * SLIDE_STEP_PT }]);
  }

  assert.deepEqual(calls.slid, [2, 3]);
});
