import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getSpanFrames } from '@/src/components/editor-shared/viewport';

import { addOverscan, MIN_VIEWPORT_FRAMES, scaleViewport, shiftViewport } from './zoomMath';

const LENGTH_FRAMES = 800_000;
const WHOLE_RANGE = { startFrame: 0, endFrame: LENGTH_FRAMES };
const VIEWPORT = { startFrame: 210_000, endFrame: 310_000 };

test('zooming keeps the anchor frame at its position', () => {
  assert.deepEqual(scaleViewport(WHOLE_RANGE, 2, 0.25, LENGTH_FRAMES), {
    startFrame: 100_000,
    endFrame: 500_000,
  });
});

test('zooming out stops at the whole sequence', () => {
  assert.deepEqual(scaleViewport(VIEWPORT, 0.01, 0.9, LENGTH_FRAMES), WHOLE_RANGE);
});

test('zooming in stops at the minimum span', () => {
  assert.equal(
    getSpanFrames(scaleViewport(VIEWPORT, 1000, 0.5, LENGTH_FRAMES)),
    MIN_VIEWPORT_FRAMES,
  );
});

test('panning stops at the end and keeps the span', () => {
  assert.deepEqual(shiftViewport(VIEWPORT, 100, LENGTH_FRAMES), {
    startFrame: 700_000,
    endFrame: LENGTH_FRAMES,
  });
});

test('a short pan leaves the overscanned range unchanged', () => {
  const panned = shiftViewport(VIEWPORT, 0.2, LENGTH_FRAMES);

  assert.deepEqual(addOverscan(panned, LENGTH_FRAMES), addOverscan(VIEWPORT, LENGTH_FRAMES));
});

test('the overscan stays inside the sequence', () => {
  assert.deepEqual(addOverscan(WHOLE_RANGE, LENGTH_FRAMES), WHOLE_RANGE);
});
