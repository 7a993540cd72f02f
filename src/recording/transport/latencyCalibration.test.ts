import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { START_DELAY_FRAMES } from '@/src/audio/engine/scheduler';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { createFakeAudioEngine } from '@/test/fakes/fakeAudioEngine';

import {
  CALIBRATION_CLICK_COUNT,
  createLatencyCalibration,
  estimateLatency,
} from './latencyCalibration';

function listTapTimesMs(offsetsMs: number[], tapCount = CALIBRATION_CLICK_COUNT) {
  return range(tapCount).map((index) => index * 600 + offsetsMs[index % offsetsMs.length]);
}

test('measures the median offset, which one stray tap in four does not move far', () => {
  assert.deepEqual(estimateLatency(listTapTimesMs([78, 80, 82, 400])), {
    status: 'measured',
    offsetMs: 81,
  });
});

test('measures a delay of more than half a beat', () => {
  assert.deepEqual(estimateLatency(listTapTimesMs([350])), { status: 'measured', offsetMs: 350 });
});

test('measures no delay for taps ahead of the click', () => {
  assert.deepEqual(estimateLatency(listTapTimesMs([-20])), { status: 'measured', offsetMs: 0 });
});

test('refuses too few taps', () => {
  assert.equal(estimateLatency(listTapTimesMs([80], 9)).status, 'refused');
});

test('refuses uneven taps', () => {
  assert.equal(estimateLatency(listTapTimesMs([0, 100, 200, 300])).status, 'refused');
});

test('plays its clicks and measures the taps against them', async () => {
  const engine = createFakeAudioEngine();
  const calibration = createLatencyCalibration(engine);
  await calibration.start();
  await engine.advanceClock(convertFramesToMs(START_DELAY_FRAMES) + 120);
  for (let tapIndex = 0; tapIndex < CALIBRATION_CLICK_COUNT; tapIndex += 1) {
    calibration.addTap();
    await engine.advanceClock(600);
  }

  assert.equal(engine.calls.voices.length, CALIBRATION_CLICK_COUNT);
  assert.deepEqual(calibration.getState(), { status: 'measured', offsetMs: 120 });
});

test('is cancelled by a suspension', async () => {
  const engine = createFakeAudioEngine();
  const calibration = createLatencyCalibration(engine);
  await calibration.start();
  await engine.suspend();

  assert.equal(calibration.getState().status, 'idle');
});
