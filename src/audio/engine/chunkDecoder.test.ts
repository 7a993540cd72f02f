import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { buildVoice, createEngineFixture } from '@/test/fixtures/engineFixture';
import { getMaxDifference } from '@/test/fixtures/plainMixer';
import { buildSine } from '@/test/fixtures/testSignals';

import { decodeChannels } from './fileDecoding';

const LONG_SECONDS = 15.5;
const LONG_SINE = buildSine(997.3, { frameCount: LONG_SECONDS * SAMPLE_RATE_HZ });
const PLAY_ONLY = { recordable: false, dataOffset: null };

for (const sampleRate of [44100, 48000]) {
  for (const [kind, fields] of Object.entries({ recordable: {}, 'play-only': PLAY_ONLY })) {
    test(`plays a long ${kind} sample without seams at ${sampleRate} Hz`, async () => {
      const { engine, device, files, addSample, startEngine } = createEngineFixture({ sampleRate });
      const sample = await addSample('long', LONG_SINE, fields);
      await startEngine(sample);
      engine.scheduleVoice(buildVoice(sample, 4567), sample);
      await device.advance(16000, 16);

      const { buffer } = await files.readBytes('long');
      const [expected] = await decodeChannels(device.output, buffer, sampleRate);
      const startFrame = Math.round((4567 * sampleRate) / SAMPLE_RATE_HZ);
      const actual = device.getRecording().subarray(startFrame, startFrame + expected.length - 1);
      assert.ok(getMaxDifference(actual, expected.subarray(0, -1)) < 1e-4);
    });
  }

  test(`plays a live hit of a long sample without a seam at ${sampleRate} Hz`, async () => {
    const { engine, device, files, addSample, startEngine } = createEngineFixture({ sampleRate });
    const sample = await addSample('long', LONG_SINE);
    await startEngine(sample);
    await device.advance(503);
    const startFrame = device.getRecording().length;
    engine.triggerVoice(buildVoice(sample, engine.getClockFrame()), sample);
    await device.advance(4500, 16);

    const { buffer } = await files.readBytes('long');
    const [expected] = await decodeChannels(device.output, buffer, sampleRate);
    const recording = device.getRecording();
    const actual = recording.subarray(recording.findIndex((value) => value !== 0) - 1);
    assert.ok(recording.length - actual.length - startFrame < sampleRate / 30);
    assert.ok(getMaxDifference(actual, expected.subarray(0, actual.length)) < 1e-4);
  });
}

test('wraps a held long sample from its end to its start', async () => {
  const { engine, device, addSample, startEngine } = createEngineFixture();
  const sample = await addSample('long', LONG_SINE);
  await startEngine(sample);
  const voice = buildVoice(sample, 10000, { isLooped: true });
  engine.scheduleVoice({ ...voice, offsetFrames: sample.frameCount - 500 }, sample);
  await device.advance(400);

  const expected = [...LONG_SINE.left.subarray(-500), ...LONG_SINE.left.subarray(0, 500)];
  assert.ok(getMaxDifference(device.getRecording().subarray(10000, 11000), expected) < 1e-4);
});

test('reports a missing audio file once, by name', async () => {
  const { engine, device, files, errors, addSample, startEngine } = createEngineFixture();
  const sample = await addSample('snare', buildSine(200));
  await files.deletePath(sample.filePath);
  await startEngine(sample);
  engine.scheduleVoice(buildVoice(sample, 5000), sample);
  await device.advance(200);

  assert.deepEqual(errors.map(String), [
    'UserFacingError: The audio for “snare” is missing or damaged',
  ]);
});
