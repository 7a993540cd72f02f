import assert from 'node:assert/strict';
import { test } from 'node:test';

import { projectPeaks } from './projectPeaks';

const MEASURED = { range: { startFrame: 400, endFrame: 800 }, peaks: [0.1, 0.9, 0.3, 0.4] };

test('a viewport equal to the measured range shows its peaks', () => {
  assert.deepEqual(projectPeaks(MEASURED, MEASURED.range, 4), MEASURED.peaks);
});

test('a pan moves the peaks and leaves the unmeasured part silent', () => {
  assert.deepEqual(
    projectPeaks(MEASURED, { startFrame: 600, endFrame: 1000 }, 4),
    [0.3, 0.4, 0, 0],
  );
});

test('a bar that covers several peaks shows the greatest', () => {
  assert.deepEqual(projectPeaks(MEASURED, { startFrame: 0, endFrame: 800 }, 4), [0, 0, 0.9, 0.4]);
});
