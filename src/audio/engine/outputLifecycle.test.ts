import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createConstantAudio } from '@/test/fixtures/blockSignals';
import { buildVoice, createEngineFixture, findOnsetFrames } from '@/test/fixtures/engineFixture';

test('runs after a resume that overlaps a suspend', async () => {
  const { engine } = createEngineFixture();
  await engine.resume();
  const suspension = engine.suspend();
  await setImmediate();
  await Promise.all([suspension, engine.resume()]);

  assert.equal(engine.isRunning(), true);
});

test('stops after a suspend that overlaps a resume', async () => {
  const { engine, device } = createEngineFixture();
  await Promise.all([engine.resume(), engine.suspend()]);

  assert.equal(device.output.context.state, 'suspended');
});

test('holds the audio session only while it runs', async () => {
  const { engine, device } = createEngineFixture();
  await engine.resume();
  assert.equal(device.status.isSessionActive, true);
  await engine.suspend();
  assert.equal(device.status.isSessionActive, false);
});

test('explains a refused resume, and succeeds on a later call', async () => {
  const { engine, device } = createEngineFixture();
  device.status.canResume = false;
  await assert.rejects(engine.resume(), { name: 'UserFacingError' });
  device.status.canResume = true;
  await engine.resume();

  assert.equal(engine.isRunning(), true);
});

test('plays no voice from before a suspension after it', async () => {
  const { engine, device, addSample, startEngine } = createEngineFixture();
  const sample = await addSample('tone', createConstantAudio(44100, 0.5));
  await startEngine(sample);
  engine.scheduleVoice(buildVoice(sample, 0, { isLooped: true }), sample);
  engine.scheduleVoice(buildVoice(sample, 20000), sample);
  await device.advance(100);
  await engine.suspend();
  const suspendFrame = device.getRecording().length;
  await engine.resume();
  await device.advance(1000);

  assert.deepEqual(findOnsetFrames(device.getRecording().subarray(suspendFrame)), []);
});

test('creates no source while it is suspended', async () => {
  const { engine, device, addSample } = createEngineFixture();
  const sample = await addSample('tone', createConstantAudio(100, 0.5));
  await engine.setPadSamples([sample]);
  engine.triggerVoice(buildVoice(sample, 0), sample);
  engine.scheduleVoice(buildVoice(sample, 1000), sample);
  await device.advance(100);

  assert.equal(device.status.createdSourceCount, 0);
});

for (const isReported of [true, false]) {
  test(`notices ${isReported ? 'a reported' : 'an unreported'} interruption`, async (context) => {
    const { engine, device } = createEngineFixture();
    const listener = context.mock.fn();
    engine.subscribeToSuspension(listener);
    await engine.resume();
    device.interrupt({ isReported });
    await device.advance(100);

    assert.equal(listener.mock.callCount(), 1);
  });
}
