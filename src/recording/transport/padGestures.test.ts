import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planSequence } from '@/src/audio/plan/planSequence';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { findOnsetFrames, measureMaxStep } from '@/test/fixtures/engineFixture';
import {
  buildLoop,
  createTransportFixture,
  EMPTY_SEQUENCE,
  listEventTimes,
  listOnsetTimesMs,
  PADS,
} from '@/test/fixtures/transportFixture';

/** The slope of the slide pad's sine, plus that of a fade. */
const MAX_SMOOTH_STEP = 0.004;

async function recordSlide(latencyOffsetMs = 0) {
  const fixture = await createTransportFixture({ latencyOffsetMs });
  const { transport, advanceToPosition } = fixture;
  transport.record(buildLoop([{ velocity: 0 }]));
  await advanceToPosition(1370);
  transport.pressPad(1, PADS.slide);
  await advanceToPosition(1400);
  transport.slidePad(1, 3);
  await advanceToPosition(1700);
  transport.slidePad(1, 0);
  await advanceToPosition(300);
  transport.releasePad(1);
  await advanceToPosition(400);
  transport.stop();
  return fixture;
}

test('a roll repeats from the press while the transport is stopped', async () => {
  const { transport, advance, device } = await createTransportFixture({ rollGrid: '1/8' });
  transport.pressPad(1, PADS.snare);
  await advance(900);
  transport.releasePad(1);
  await advance(1000);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 250, 500, 750]);
});

test('a roll stays on the exact steps of the loop through a stall', async () => {
  const { transport, advanceToPosition, device } = await createTransportFixture({
    rollGrid: '1/8',
  });
  transport.play(buildLoop([{}]));
  await advanceToPosition(230);
  transport.pressPad(1, PADS.snare);
  await advanceToPosition(600);
  device.stall(500);

  const [originFrame, , ...repeatFrames] = findOnsetFrames(device.getRecording());
  assert.deepEqual(
    repeatFrames,
    [2, 3, 4].map((stepIndex) => originFrame + stepIndex * 11025),
  );
});

test('a roll follows a change of rate while it is held', async () => {
  const { transport, settings, advance, device } = await createTransportFixture({
    rollGrid: '1/4',
  });
  transport.pressPad(1, PADS.snare);
  await advance(600);
  settings.rollGrid = '1/8';
  await advance(500);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 500, 750, 1000]);
});

test('a swung roll records hits that play back where they sounded', async () => {
  const { transport, advance, samples, getCommittedSequence } = await createTransportFixture({
    rollGrid: '1/8',
    swing: 1,
  });
  transport.record(EMPTY_SEQUENCE);
  await advance(20);
  transport.pressPad(1, PADS.snare);
  await advance(930);
  transport.stop();

  const { voices } = planSequence(getCommittedSequence(), samples);
  assert.deepEqual(
    voices.map(({ startFrame }) => convertFramesToMs(startFrame)),
    [0, 375, 500, 875],
  );
});

test('a roll on a hold pad records notes that last one step', async () => {
  const { transport, advance, getCommittedEvents } = await createTransportFixture({
    rollGrid: '1/8',
  });
  transport.record(EMPTY_SEQUENCE);
  transport.pressPad(1, PADS.bass);
  await advance(600);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [
    [0, 250],
    [250, 500],
    [500, 600],
  ]);
});

test('a roll of 60 s keeps the number of nodes bounded', async () => {
  const { transport, advance, device } = await createTransportFixture(
    { rollGrid: '1/32', bpm: 200 },
    { isRendered: false },
  );
  transport.pressPad(1, PADS.crash);
  for (const second of range(60)) {
    await advance(1000, 16);
    assert.ok(device.getConnectedNodeCount() < 140, `Too many nodes after ${second} s`);
  }
});

test('a slide records a held event from each beat on which it switched', async () => {
  const events = (await recordSlide()).getCommittedEvents();

  assert.deepEqual(
    events.map(({ sampleId }) => sampleId),
    ['slide1', 'slide3', 'slide0'],
  );
  assert.deepEqual(listEventTimes(events), [
    [1370, 1500],
    [1500, 2000],
    [0, 300],
  ]);
});

test('a live slide continues in phase, without a click', async () => {
  const recording = (await recordSlide()).device.getRecording();
  const note = recording.subarray(findOnsetFrames(recording)[0]);
  const periodFrames = 980;

  assert.ok(measureMaxStep(recording) < MAX_SMOOTH_STEP);
  assert.ok(
    range(38000).every((frame) => Math.abs(note[frame] - note[frame + periodFrames]) < 1e-3),
  );
});

test('a slide that is recorded with a latency offset exports in phase', async () => {
  const { renderExport, getCommittedSequence } = await recordSlide(55);
  const note = renderExport(getCommittedSequence(), 2).subarray(1330 * 44.1);

  assert.ok(range(38000).every((frame) => Math.abs(note[frame] - note[frame + 980]) < 0.01));
});

test('a slide that returns before the beat does not switch', async () => {
  const { transport, advance, getCommittedEvents } = await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  transport.pressPad(1, PADS.slide);
  await advance(100);
  transport.slidePad(1, 3);
  await advance(100);
  transport.slidePad(1, 1);
  await advance(600);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[0, 800]]);
});
