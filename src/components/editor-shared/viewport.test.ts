import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bindFrameHandle, zoomToRange } from './viewport';

const VIEWPORT = { startFrame: 40000, endFrame: 50000 };

function bindHandle() {
  const movedFrames: number[] = [];
  const onMove = (frame: number) => movedFrames.push(frame);
  return { movedFrames, ...bindFrameHandle(VIEWPORT, { label: 'Marker', frame: 44100, onMove }) };
}

test('a drag maps its fraction onto the viewport', () => {
  const { onDrag, movedFrames } = bindHandle();
  onDrag(0.25);
  assert.deepEqual(movedFrames, [42500]);
});

test('a screen reader step is a hundredth of the viewport', () => {
  const { onStep, movedFrames } = bindHandle();
  onStep(1);
  onStep(-1);
  assert.deepEqual(movedFrames, [44200, 44000]);
});

test('a handle speaks its position in seconds', () => {
  assert.equal(bindHandle().valueText, '1.000 seconds');
});

test('a zoom leaves a margin only where the sound has one', () => {
  assert.deepEqual(zoomToRange(VIEWPORT, 51000), { startFrame: 37500, endFrame: 51000 });
});
