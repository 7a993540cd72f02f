import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertFramesToMs } from '@/src/synth/musicalTime';
import { createEngineFixture } from '@/test/fixtures/engineFixture';

const SLOW_DEVICE = { sampleRate: 48000, burstFrames: 2048, isRendered: false };

test('moves evenly although currentTime moves in bursts of 43 ms', async () => {
  const { engine, device } = createEngineFixture(SLOW_DEVICE);
  await engine.resume();
  await device.advance(1000);
  const startFrame = engine.getClockFrame();

  for (let elapsedMs = 7; elapsedMs < 3000; elapsedMs += 7) {
    await device.advance(7);
    const errorMs = convertFramesToMs(engine.getClockFrame() - startFrame) - elapsedMs;
    assert.ok(Math.abs(errorMs) <= 3, `The error at ${elapsedMs} ms is ${errorMs} ms`);
  }
});

test('does not count the time of a suspension', async () => {
  const { engine, device } = createEngineFixture(SLOW_DEVICE);
  await engine.resume();
  await device.advance(500);
  await engine.suspend();
  device.stall(60000);
  await engine.resume();
  await device.advance(500);

  assert.ok(Math.abs(convertFramesToMs(engine.getClockFrame()) - 1000) < 50);
});
