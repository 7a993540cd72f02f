import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSignal } from '@/test/fixtures/testSignals';

import {
  createEqualMarkers,
  createTransientMarkers,
  cutSlice,
  getMarkerBounds,
  getSliceRanges,
  MIN_SLICE_FRAMES,
  SLICE_COUNTS,
} from './chop';
import { CUT_FADE_IN_FRAMES, CUT_FADE_OUT_FRAMES } from './cutEdges';

const FRAME_COUNT = 50003;
const RAMP = buildSignal(FRAME_COUNT, (frame) => frame + 1);

for (const sliceCount of SLICE_COUNTS) {
  test(`${sliceCount} equal slices concatenate to their source, outside the fades`, () => {
    const markers = createEqualMarkers(FRAME_COUNT, sliceCount);
    const slices = getSliceRanges(markers, FRAME_COUNT).map((range) => cutSlice(RAMP, range));
    const isInFade = (frame: number) =>
      markers
        .slice(1)
        .some((cut) => frame >= cut - CUT_FADE_OUT_FRAMES && frame < cut + CUT_FADE_IN_FRAMES);

    assert.equal(slices.length, sliceCount);
    for (const channel of ['left', 'right'] as const) {
      const rebuilt = slices.flatMap((slice) => [...slice[channel]]);
      assert.equal(rebuilt.length, FRAME_COUNT);
      assert.ok(rebuilt.every((value, frame) => value === RAMP[channel][frame] || isInFade(frame)));
    }
  });
}

test('a slice cut from the middle starts and ends at zero', () => {
  const { left } = cutSlice(RAMP, { startFrame: 1000, endFrame: 5000 });
  assert.deepEqual([left[0], left.at(-1)], [0, 0]);
});

test('a very short sound gets fewer equal slices', () => {
  assert.equal(createEqualMarkers(3 * MIN_SLICE_FRAMES, 16).length, 3);
  assert.deepEqual(createEqualMarkers(1, 16), [0]);
});

test('transient markers are the start and the strongest hits, in time order', () => {
  const transients = [
    { frame: 20, strength: 1 },
    { frame: 5000, strength: 0.1 },
    { frame: 10000, strength: 0.5 },
    { frame: 20000, strength: 0.2 },
    { frame: 30000, strength: 0.9 },
  ];
  const expected = [10000, 20000, 30000].map((frame) => frame - CUT_FADE_IN_FRAMES);
  assert.deepEqual(createTransientMarkers(transients, FRAME_COUNT, 4), [0, ...expected]);
});

test('a marker stays a minimum slice away from its neighbours and from the end', () => {
  const markers = [0, 10000, 20000];
  assert.deepEqual(
    markers.map((_, index) => getMarkerBounds(markers, index, FRAME_COUNT)),
    [
      { minFrame: 0, maxFrame: 10000 - MIN_SLICE_FRAMES },
      { minFrame: MIN_SLICE_FRAMES, maxFrame: 20000 - MIN_SLICE_FRAMES },
      { minFrame: 10000 + MIN_SLICE_FRAMES, maxFrame: FRAME_COUNT - MIN_SLICE_FRAMES },
    ],
  );
});
