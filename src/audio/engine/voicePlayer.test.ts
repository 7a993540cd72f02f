import assert from 'node:assert/strict';
import { test } from 'node:test';

import { releaseVoice } from '@/src/audio/plan/voice';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';
import type { FakeOutputOptions } from '@/test/fakes/fakeAudioOutput';
import { createConstantAudio } from '@/test/fixtures/blockSignals';
import {
  buildVoice,
  createEngineFixture,
  findOnsetFrames,
  measureMaxStep,
} from '@/test/fixtures/engineFixture';
import { getMaxDifference } from '@/test/fixtures/plainMixer';
import { buildSignal, buildSine, measureFrequencyHz } from '@/test/fixtures/testSignals';

const SHORT_TONE = createConstantAudio(20, 0.5);
const LONG_TONE = createConstantAudio(3 * SAMPLE_RATE_HZ, 0.5);
const RAMP = buildSignal(30000, (frame) => (frame + 1) / 32768);
const START_FRAME = 4410;
const MAX_FADE_STEP = 0.002;

async function startWithSample(audio: StereoAudio, options?: FakeOutputOptions) {
  const fixture = createEngineFixture(options);
  const sample = await fixture.addSample('tone', audio);
  await fixture.startEngine(sample);
  return { ...fixture, sample };
}

test('starts every voice on its exact frame although the device truncates times', async () => {
  const { engine, device, sample } = await startWithSample(SHORT_TONE);
  const frames = Array.from({ length: 300 }, (_, index) => START_FRAME + index * 101);
  frames.forEach((frame) => engine.scheduleVoice(buildVoice(sample, frame), sample));
  await device.advance(900);

  assert.deepEqual(findOnsetFrames(device.getRecording()), frames);
});

test('creates at most 32 sources between two renders', async () => {
  const { engine, device, sample } = await startWithSample(SHORT_TONE, { burstFrames: 8192 });
  for (let index = 0; index < 200; index += 1) {
    engine.scheduleVoice(buildVoice(sample, SAMPLE_RATE_HZ + index), sample);
  }
  await device.advance(100);

  assert.equal(device.status.createdSourceCount, 32);
});

test('loops a held voice over every frame of its sample', async () => {
  const frameCount = [...Array(2000).keys()].findLast(
    (count) => Math.floor((count / SAMPLE_RATE_HZ) * SAMPLE_RATE_HZ) < count,
  )!;
  const { engine, device, sample } = await startWithSample(
    buildSignal(frameCount, (frame) => (frame === 0 ? 0.5 : 0)),
  );
  engine.scheduleVoice(buildVoice(sample, START_FRAME, { isLooped: true }), sample);
  await device.advance(400);

  assert.equal(findOnsetFrames(device.getRecording())[5], START_FRAME + 5 * frameCount);
});

test('keeps the pitch of a sample on a 48 kHz device', async () => {
  const { engine, device, sample } = await startWithSample(buildSine(440), { sampleRate: 48000 });
  engine.triggerVoice(buildVoice(sample, engine.getClockFrame()), sample);
  await device.advance(500);

  const frequencyHz = (measureFrequencyHz(device.getRecording()) * 48000) / SAMPLE_RATE_HZ;
  assert.equal(Math.round(frequencyHz), 440);
});

test('clips a loud sum instead of scaling it down', async () => {
  const { engine, device, sample } = await startWithSample(
    buildSignal(2, (frame) => [0.75, 0.25][frame]),
  );
  engine.scheduleVoice(buildVoice(sample, START_FRAME), sample);
  engine.scheduleVoice(buildVoice(sample, START_FRAME), sample);
  await device.advance(200);

  assert.deepEqual([...device.getRecording().subarray(START_FRAME, START_FRAME + 2)], [1, 0.5]);
});

test('has a source ready before each touch', async () => {
  const { engine, device, sample } = await startWithSample(SHORT_TONE);
  for (let touchIndex = 0; touchIndex < 3; touchIndex += 1) {
    const { createdSourceCount } = device.status;
    engine.triggerVoice(buildVoice(sample, engine.getClockFrame()), sample);
    assert.equal(device.status.createdSourceCount, createdSourceCount);
    await device.advance(30);
  }
});

test('plays a live hit from its first frame in the next render', async () => {
  const { engine, device, sample } = await startWithSample(RAMP);
  const nextFrame = device.getRecording().length;
  engine.triggerVoice(buildVoice(sample, engine.getClockFrame()), sample);
  await device.advance(20);

  assert.equal(device.getRecording()[nextFrame], RAMP.left[0]);
});

test('joins a late voice from its middle', async () => {
  const { engine, device, sample } = await startWithSample(RAMP);
  engine.scheduleVoice(buildVoice(sample, 100), sample);
  await device.advance(200);

  assert.equal(device.getRecording()[5100], RAMP.left[5000]);
});

test('joins, changes gain and stops without a click', async () => {
  const { engine, device, sample } = await startWithSample(LONG_TONE);
  const handle = engine.scheduleVoice(buildVoice(sample, 0), sample);
  await device.advance(100);
  handle.updateVoice(buildVoice(sample, 0, { gain: 0.25 }));
  await device.advance(4);
  handle.updateVoice(buildVoice(sample, 0, { gain: 0.5 }));
  await device.advance(100);
  assert.equal(device.getRecording().at(-1), 0.25);
  handle.stopVoice();
  await device.advance(100);

  assert.equal(device.getRecording().at(-1), 0);
  assert.ok(measureMaxStep(device.getRecording()) < MAX_FADE_STEP);
});

test('brings back a voice whose end is withdrawn after it has passed', async () => {
  const { engine, device, sample } = await startWithSample(LONG_TONE);
  const voice = buildVoice(sample, START_FRAME);
  const handle = engine.scheduleVoice(releaseVoice(voice, START_FRAME + 100), sample);
  await device.advance(300);
  handle.updateVoice(voice);
  await device.advance(100);

  assert.equal(device.getRecording().at(-1), 0.5);
});

test('follows an envelope with more points than a parameter can queue', async () => {
  const { engine, device, sample } = await startWithSample(LONG_TONE);
  const envelope = Array.from({ length: 150 }, (_, index) => ({
    frame: index * 500,
    gain: index % 2,
  }));
  engine.scheduleVoice({ ...buildVoice(sample, START_FRAME), envelope }, sample);
  await device.advance(2000);

  const recording = device.getRecording();
  const levels = envelope.map(({ frame }) => recording[START_FRAME + frame]);
  assert.ok(
    getMaxDifference(
      levels,
      envelope.map(({ gain }) => gain / 2),
    ) < 1e-4,
  );
});

test('never sounds a voice that is stopped before its start', async () => {
  const { engine, device, sample } = await startWithSample(LONG_TONE);
  engine.scheduleVoice(buildVoice(sample, START_FRAME), sample).stopVoice();
  await device.advance(300);

  assert.deepEqual(findOnsetFrames(device.getRecording()), []);
});

test('frees the nodes and audio of ended, stopped and cancelled voices', async () => {
  const { engine, device, sample } = await startWithSample(RAMP);
  const idleNodeCount = device.getConnectedNodeCount();
  engine.scheduleVoice(buildVoice(sample, START_FRAME), sample);
  engine.scheduleVoice(buildVoice(sample, SAMPLE_RATE_HZ), sample).stopVoice();
  const hold = engine.scheduleVoice(buildVoice(sample, 0, { isLooped: true }), sample);
  const sources = device.listSources().filter(({ startFrame }) => startFrame < Infinity);
  await device.advance(100);
  hold.stopVoice();
  await device.advance(1100);

  assert.equal(device.getConnectedNodeCount(), idleNodeCount);
  assert.deepEqual(
    sources.map(({ buffer }) => buffer),
    [null, null, null],
  );
});
