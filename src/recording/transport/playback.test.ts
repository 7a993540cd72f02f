import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CUT_FADE_FRAMES } from '@/src/audio/plan/cutPlan';
import type { PadEvent, Sequence } from '@/src/storage/records/sequence';
import { findOnsetFrames } from '@/test/fixtures/engineFixture';
import { getMaxDifference } from '@/test/fixtures/plainMixer';
import {
  buildLoop,
  createTransportFixture,
  EMPTY_SEQUENCE,
  LEVELS,
  listOnsetTimesMs,
  PADS,
} from '@/test/fixtures/transportFixture';

const HELD_BASS = { sampleId: 'bass', tMs: 1900, releaseMs: 2300 };

const NULL_TEST_SEQUENCES: Record<string, Sequence> = {
  'holds, tails and clipping': buildLoop([
    {},
    { padIndex: 1 },
    { padIndex: 2 },
    HELD_BASS,
    { sampleId: 'crash', tMs: 1800 },
  ]),
  chokes: buildLoop([0, 333, 1700].map((tMs) => ({ sampleId: 'crash', tMs, choke: 'A' }))),
  ducking: buildLoop(
    [...range(0, 2000, 100).map((tMs) => ({ tMs })), { ...HELD_BASS, releaseMs: 4900 }],
    { duckAmount: 0.8 },
  ),
};

function buildEvenHits(intervalMs: number): Partial<PadEvent>[] {
  return range(0, 2000, intervalMs).map((tMs) => ({ tMs }));
}

for (const [name, sequence] of Object.entries(NULL_TEST_SEQUENCES)) {
  test(`sounds the same as the export, with ${name}`, async () => {
    const { transport, advance, device, renderExport } = await createTransportFixture();
    transport.play(sequence);
    await advance(4200);

    const expected = renderExport(sequence, 2).subarray(0, -CUT_FADE_FRAMES);
    const recording = device.getRecording();
    const actual = recording.subarray(findOnsetFrames(recording)[0]).subarray(0, expected.length);
    assert.ok(getMaxDifference(actual, expected) < 1e-5);
  });
}

test('drifts by at most one frame over 1,000 passes under timer jitter', async () => {
  const { transport, advance, device } = await createTransportFixture({}, { sampleRate: 8000 });
  transport.play(buildLoop([{}], { bars: undefined, lengthMs: 503 }));
  for (let passIndex = 0; passIndex < 1000; passIndex += 1) {
    await advance(503, 16 + ((passIndex * 37) % 200));
  }

  const frames = findOnsetFrames(device.getRecording());
  const passFrames = (Math.round(503 * 44.1) * 8000) / 44100;
  assert.equal(frames.length, 1000);
  assert.ok(Math.abs(frames[999] - frames[0] - 999 * passFrames) <= 1);
});

test('plays every hit on time through 500 ms stalls, the first just after Play', async () => {
  const { transport, advance, device } = await createTransportFixture();
  transport.play(buildLoop(buildEvenHits(20)));
  while (device.listSources().every(({ startFrame }) => startFrame === Infinity)) {
    await advance(0.01);
  }
  for (let stallIndex = 0; stallIndex < 20; stallIndex += 1) {
    device.stall(500);
    await advance(50);
  }

  const frames = findOnsetFrames(device.getRecording());
  assert.deepEqual(
    frames,
    range(548).map((index) => frames[0] + index * 882),
  );
});

test('Stop silences the sequence and the held pads', async () => {
  const { transport, advance, getCurrentLevel } = await createTransportFixture();
  transport.play(buildLoop([{ sampleId: 'crash' }, { sampleId: 'crash', tMs: 400 }]));
  transport.pressPad(1, PADS.bass);
  await advance(300);
  transport.stop();
  await advance(300);

  assert.equal(getCurrentLevel(), 0);
});

test('mutes a sounding layer at once, and unmutes it from its middle', async () => {
  const { transport, advance, getCurrentLevel } = await createTransportFixture();
  const sequence = buildLoop([{ sampleId: 'crash' }]);
  transport.play(sequence);
  await advance(300);
  transport.updateSequence({ ...sequence, layers: [{ ...sequence.layers[0], isMuted: true }] });
  await advance(30);
  assert.equal(getCurrentLevel(), 0);
  transport.updateSequence(sequence);
  await advance(30);
  assert.equal(getCurrentLevel(), LEVELS.crash);
});

test('keeps the musical position through a change of tempo', async () => {
  const { transport, advance, advanceToPosition, device } = await createTransportFixture();
  transport.play(buildLoop(buildEvenHits(500)));
  await advanceToPosition(750);
  const slowEvents = [0, 1000, 2000, 3000].map((tMs) => ({ tMs }));
  transport.updateSequence(buildLoop(slowEvents, { bpm: 60, lengthMs: 4000 }));
  await advance(1700);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 500, 1250, 2250]);
});

test('stops when its sequence is cleared', async () => {
  const { transport, advance } = await createTransportFixture();
  transport.play(buildLoop([{}]));
  await advance(100);
  transport.updateSequence(EMPTY_SEQUENCE);

  assert.equal(transport.getState().status, 'stopped');
});

test('ignores an edit of another sequence', async () => {
  const { transport } = await createTransportFixture();
  transport.play(buildLoop([{}]));
  transport.updateSequence({ ...EMPTY_SEQUENCE, id: 'other' });

  assert.equal(transport.getState().status, 'playing');
});

test('clicks on every beat while the metronome is on', async () => {
  const { transport, advance, device } = await createTransportFixture({ isMetronomeOn: true });
  transport.play(buildLoop([{ velocity: 0 }]));
  await advance(2300);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 500, 1000, 1500, 2000]);
});

test('stops with an error when the output cannot start', async () => {
  const { transport, engine, device, advance, errors } = await createTransportFixture();
  await engine.suspend();
  device.status.canResume = false;
  transport.play(buildLoop([{}]));
  await advance(100);

  assert.deepEqual([transport.getState().status, errors.length], ['stopped', 1]);
});
