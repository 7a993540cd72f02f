import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findOnsetFrames } from '@/test/fixtures/engineFixture';
import {
  buildLoop,
  createTransportFixture,
  EMPTY_SEQUENCE,
  LEVELS,
  listEventTimes,
  listOnsetTimesMs,
  PADS,
  roundToTenMs,
} from '@/test/fixtures/transportFixture';

test('the first take stores a hit at 0 ms and sets the length', async () => {
  const { transport, tapPad, advance, getCommittedSequence } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.kick);
  await advance(1200);
  transport.stop();

  const { lengthMs, layers } = getCommittedSequence();
  assert.equal(roundToTenMs(lengthMs), 1200);
  assert.deepEqual(layers[0].events, [
    { padIndex: PADS.kick, sampleId: 'kick', tMs: 0, releaseMs: null, velocity: 1 },
  ]);
});

test('a take is at least 500 ms long', async () => {
  const { transport, tapPad, getCommittedSequence } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.kick);
  transport.stop();

  assert.equal(getCommittedSequence().lengthMs, 500);
});

test('discards a take with no events', async () => {
  const { transport, tapPad, advance, calls } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.empty);
  await advance(600);
  transport.stop();

  assert.deepEqual(calls.commits, []);
});

test('Stop stores a release for a held pad', async () => {
  const { transport, advance, getCommittedEvents } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  transport.pressPad(1, PADS.bass);
  await advance(700);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[0, 700]]);
});

test('a play-only pad sounds but is not recorded', async () => {
  const { transport, tapPad, advance, device, calls } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.playOnly);
  await advance(100);
  transport.stop();

  assert.deepEqual([findOnsetFrames(device.getRecording()).length, calls.commits], [1, []]);
});

test('reports a play-only pad once per take, and never outside one', async () => {
  const { transport, tapPad, calls } = await createTransportFixture();
  for (let takeIndex = 0; takeIndex < 2; takeIndex += 1) {
    tapPad(PADS.playOnly);
    transport.record(EMPTY_SEQUENCE);
    tapPad(PADS.playOnly);
    tapPad(PADS.playOnly);
    transport.stop();
  }
  assert.deepEqual(calls.playOnlyPads, [PADS.playOnly, PADS.playOnly]);
});

test('an overdub adds a layer with wrapped times, and keeps the length', async () => {
  const { transport, tapPad, advanceToPosition, getCommittedSequence } =
    await createTransportFixture();
  transport.record(buildLoop([{}]));
  await advanceToPosition(300);
  await advanceToPosition(300);
  tapPad(PADS.snare);
  transport.stop();

  const { lengthMs, layers } = getCommittedSequence();
  assert.deepEqual(
    [lengthMs, layers[1].index, listEventTimes(layers[1].events)],
    [2000, 1, [[300, null]]],
  );
});

test('an overdubbed hit sounds live once, and then on every later pass', async () => {
  const { transport, tapPad, advance, advanceToPosition, device } = await createTransportFixture();
  transport.record(buildLoop([{}]));
  await advanceToPosition(300);
  tapPad(PADS.crash);
  await advance(4100);

  const recording = device.getRecording();
  assert.deepEqual(listOnsetTimesMs(recording), [0, 300, 2000, 2300, 4000, 4300]);
  assert.deepEqual(new Set(recording), new Set([0, LEVELS.kick, LEVELS.crash]));
});

test('Overdub joins Play, and a second press commits, both without a restart', async () => {
  const { transport, tapPad, advance, advanceToPosition, device, calls } =
    await createTransportFixture();
  const sequence = buildLoop([{}]);
  transport.play(sequence);
  await advanceToPosition(600);
  transport.record(sequence);
  tapPad(PADS.snare);
  await advance(100);
  transport.record(sequence);
  await advance(2000);

  assert.deepEqual([transport.getState().status, calls.commits.length], ['playing', 1]);
  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 600, 2000, 2600]);
});

test('a second press of Record closes a free take and loops it', async () => {
  const { transport, tapPad, advance, device } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  await advance(200);
  tapPad(PADS.kick);
  await advance(800);
  transport.record(EMPTY_SEQUENCE);
  await advance(1500);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 1000, 2000]);
});

test('a hold across the loop end keeps its length', async () => {
  const { transport, advance, advanceToPosition, getCommittedEvents } =
    await createTransportFixture();
  transport.record(buildLoop([{}]));
  await advanceToPosition(1900);
  transport.pressPad(1, PADS.bass);
  await advance(400);
  transport.releasePad(1);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[1900, 2300]]);
});

test('commits a take onto the sequence as it was edited meanwhile', async () => {
  const { transport, tapPad, advanceToPosition, getCommittedSequence } =
    await createTransportFixture();
  transport.record(buildLoop([{}]));
  await advanceToPosition(500);
  tapPad(PADS.snare);
  await advanceToPosition(600);
  transport.updateSequence(buildLoop([{}], { name: 'Slow', bpm: 60, lengthMs: 4000 }));
  await advanceToPosition(3000);
  tapPad(PADS.snare);
  transport.stop();

  const { name, layers } = getCommittedSequence();
  assert.deepEqual(
    [name, listEventTimes(layers[1].events)],
    [
      'Slow',
      [
        [1000, null],
        [3000, null],
      ],
    ],
  );
});

test('Clear during an overdub drops the take', async () => {
  const { transport, tapPad, advance, calls } = await createTransportFixture();
  transport.record(buildLoop([{}]));
  await advance(200);
  tapPad(PADS.snare);
  transport.updateSequence(EMPTY_SEQUENCE);

  assert.deepEqual([transport.getState().status, calls.commits], ['stopped', []]);
});

test('an alarm stops and saves the take', async () => {
  const { transport, advance, device, getCommittedEvents } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  transport.pressPad(1, PADS.bass);
  await advance(800);
  device.interrupt();

  assert.equal(transport.getState().status, 'stopped');
  assert.deepEqual(listEventTimes(getCommittedEvents()), [[0, 800]]);
});

test('stops and saves a take at 60 minutes', async () => {
  const { transport, tapPad, advance, calls } = await createTransportFixture(
    {},
    { isRendered: false },
  );
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.kick);
  await advance(61 * 60000, 7000);

  assert.deepEqual(
    [transport.getState().status, calls.limitCount, calls.commits[0].lengthMs],
    ['stopped', 1, 3600000],
  );
});
