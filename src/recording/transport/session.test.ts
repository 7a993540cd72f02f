import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planSequence } from '@/src/audio/plan/planSequence';
import {
  buildLoop,
  createTransportFixture,
  EMPTY_SEQUENCE,
  listEventTimes,
  listOnsetTimesMs,
  PADS,
} from '@/test/fixtures/transportFixture';

test('counts in four beats before it records', async () => {
  const { transport, advance } = await createTransportFixture({ isCountInOn: true });
  const stages: (string | number)[] = [];
  transport.subscribe(({ status, countInBeat }) => stages.push(countInBeat ?? status));
  transport.record(EMPTY_SEQUENCE);
  await advance(2500);

  assert.deepEqual(stages, [1, 2, 3, 4, 'recording']);
});

test('clicks only during the count-in while the metronome is off', async () => {
  const { transport, advance, device } = await createTransportFixture({ isCountInOn: true });
  transport.record(EMPTY_SEQUENCE);
  await advance(3000);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 500, 1000, 1500]);
});

test('of the hits in the count-in, records only an early downbeat', async () => {
  const { transport, tapPad, advance, getCommittedEvents } = await createTransportFixture({
    isCountInOn: true,
  });
  transport.record(EMPTY_SEQUENCE);
  await advance(1000);
  tapPad(PADS.snare);
  await advance(1030);
  assert.equal(transport.getState().status, 'countingIn');
  tapPad(PADS.kick);
  await advance(600);
  transport.stop();

  assert.deepEqual(
    getCommittedEvents().map(({ sampleId, tMs }) => [sampleId, tMs]),
    [['kick', 0]],
  );
});

test('a take with a length in bars runs into its playback with no gap', async () => {
  const { transport, tapPad, advance, device, getCommittedSequence } = await createTransportFixture(
    { takeBars: 1 },
  );
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.kick);
  await advance(1900);
  tapPad(PADS.snare);
  await advance(2200);

  const { bars, bpm, lengthMs } = getCommittedSequence();
  assert.deepEqual([transport.getState().status, bars, bpm, lengthMs], ['playing', 1, 120, 2000]);
  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 1900, 2000, 3900, 4000]);
});

test('a bar take does not record its downbeat again when the next one is early', async () => {
  const { transport, tapPad, advance, getCommittedEvents } = await createTransportFixture({
    takeBars: 1,
  });
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.kick);
  await advance(1980);
  tapPad(PADS.kick);
  await advance(100);

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[0, null]]);
});

test('the bar line releases a recorded hold', async () => {
  const { transport, advance, getCommittedEvents } = await createTransportFixture({ takeBars: 1 });
  transport.record(EMPTY_SEQUENCE);
  transport.pressPad(1, PADS.bass);
  await advance(2300);

  assert.equal(getCommittedEvents()[0].releaseMs, 2000);
});

test('an empty bar take stops at its end', async () => {
  const { transport, advance, calls } = await createTransportFixture({ takeBars: 1 });
  transport.record(EMPTY_SEQUENCE);
  await advance(2100);

  assert.deepEqual([transport.getState().status, calls.commits], ['stopped', []]);
});

test('gives the new layer the record grid and swing, and keeps its raw times', async () => {
  const { transport, tapPad, advance, getCommittedSequence } = await createTransportFixture({
    recordGrid: '1/8',
    swing: 0.5,
  });
  transport.record(EMPTY_SEQUENCE);
  await advance(220);
  tapPad(PADS.kick);
  transport.stop();

  const { grid, swing, events } = getCommittedSequence().layers[0];
  assert.deepEqual([grid, swing, listEventTimes(events)], ['1/8', 0.5, [[220, null]]]);
});

test('a hit that is quantised forward sounds once on its pass', async () => {
  const { transport, tapPad, advance, advanceToPosition, device } = await createTransportFixture({
    recordGrid: '1/4',
  });
  transport.record(buildLoop([{}]));
  await advanceToPosition(800);
  tapPad(PADS.snare);
  await advance(2500);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 800, 2000, 3000]);
});

test('an early downbeat is quantised to 0, and does not sound again on that downbeat', async () => {
  const { transport, tapPad, advance, advanceToPosition, device, samples, getCommittedSequence } =
    await createTransportFixture({ recordGrid: '1/16' });
  transport.record(buildLoop([{ tMs: 1000 }]));
  await advanceToPosition(1980);
  tapPad(PADS.snare);
  await advance(2200);
  transport.stop();

  assert.equal(planSequence(getCommittedSequence(), samples).voices[0].startFrame, 0);
  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 980, 2000, 3000]);
});

test('takes the latency offset out of an overdub', async () => {
  const { transport, advance, advanceToPosition, getCommittedEvents } =
    await createTransportFixture({ latencyOffsetMs: 150 });
  transport.record(buildLoop([{}]));
  await advanceToPosition(650);
  transport.pressPad(1, PADS.bass);
  await advance(300);
  transport.releasePad(1);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[500, 800]]);
});

test('applies no latency offset to a first take without a click', async () => {
  const { transport, tapPad, advance, getCommittedEvents } = await createTransportFixture({
    latencyOffsetMs: 150,
  });
  transport.record(EMPTY_SEQUENCE);
  await advance(400);
  tapPad(PADS.kick);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[400, null]]);
});
