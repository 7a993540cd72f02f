import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConstantAudio } from '@/test/fixtures/blockSignals';
import { findOnsetFrames, measureMaxStep } from '@/test/fixtures/engineFixture';
import { getMaxDifference } from '@/test/fixtures/plainMixer';
import { buildSine } from '@/test/fixtures/testSignals';
import {
  buildLoop,
  createTransportFixture,
  LEVELS,
  listOnsetTimesMs,
} from '@/test/fixtures/transportFixture';

import { createPreviewPlayer } from './createPreviewPlayer';

async function createPreviewFixture() {
  const fixture = await createTransportFixture();
  const previews = createPreviewPlayer({
    engine: fixture.engine,
    onError: (error) => fixture.errors.push(error),
  });
  const crash = { kind: 'sample', sample: fixture.samples.get('crash')! } as const;
  return { ...fixture, previews, crash };
}

test('plays a sample to its end and then becomes idle', async () => {
  const { previews, crash, advance, getCurrentLevel } = await createPreviewFixture();
  previews.play('row', crash);
  await advance(1000);
  assert.deepEqual([previews.getState().key, getCurrentLevel()], ['row', LEVELS.crash]);
  await advance(200);
  assert.deepEqual([previews.getState().key, getCurrentLevel()], [null, 0]);
});

test('plays one preview at a time', async () => {
  const { previews, crash, advance, getCurrentLevel } = await createPreviewFixture();
  previews.play('row', crash);
  await advance(200);
  previews.play('lab', { kind: 'audio', audio: createConstantAudio(44100, 0.5) });
  await advance(200);

  assert.equal(getCurrentLevel(), 0.5);
});

test('ignores a stop for another key', async () => {
  const { previews, crash } = await createPreviewFixture();
  previews.play('row', crash);
  previews.stop('lab');

  assert.equal(previews.getState().key, 'row');
});

test('stays silent when it is stopped while it loads', async () => {
  const { previews, crash, advance, device } = await createPreviewFixture();
  previews.play('row', crash);
  previews.stop();
  await advance(300);

  assert.deepEqual(findOnsetFrames(device.getRecording()), []);
});

test('stops when the output is suspended', async () => {
  const { previews, crash, advance, engine } = await createPreviewFixture();
  previews.play('row', crash);
  await advance(200);
  await engine.suspend();

  assert.equal(previews.getState().key, null);
});

test('replaces looping audio in place, without a click', async () => {
  const { previews, advance, device } = await createPreviewFixture();
  const quietSine = buildSine(45, { frameCount: 132300, amplitude: 0.25 });
  previews.play('lab', {
    kind: 'audio',
    audio: buildSine(45, { frameCount: 132300 }),
    isLooped: true,
  });
  await advance(2517);
  previews.update('lab', { kind: 'audio', audio: quietSine, isLooped: true });
  await advance(1000);

  const recording = device.getRecording();
  const secondPass = recording.subarray(findOnsetFrames(recording)[0] - 1 + 132300);
  assert.ok(measureMaxStep(recording) < 0.004);
  assert.ok(getMaxDifference(secondPass, quietSine.left.subarray(0, secondPass.length)) < 1e-4);
});

test('plays a looped selection as it is exported', async () => {
  const { previews, samples, advance, device, renderExport } = await createPreviewFixture();
  const sequence = buildLoop([{ sampleId: 'crash', tMs: 200 }, { tMs: 500 }, { tMs: 900 }]);
  const selection = { startMs: 500, endMs: 1000 };
  previews.play('editor', { kind: 'sequence', sequence, samples, selection, loopCount: 3 });
  await advance(2000);

  const expected = renderExport(sequence, 3, { startFrame: 22050, endFrame: 44100 });
  const recording = device.getRecording();
  const actual = recording.subarray(
    findOnsetFrames(recording)[0],
    recording.findLastIndex((value) => value > 1e-4) + 1,
  );
  assert.ok(getMaxDifference(actual, expected) < 1e-4);
});

test('reports a position inside the selection', async () => {
  const { previews, samples, advance } = await createPreviewFixture();
  const selection = { startMs: 500, endMs: 1000 };
  previews.play('editor', {
    kind: 'sequence',
    sequence: buildLoop([{}]),
    samples,
    selection,
    loopCount: 2,
  });
  await advance(750);

  assert.ok(Math.abs(previews.getPositionMs() - 700) <= 10);
});

test('follows an edit without restarting', async () => {
  const { previews, samples, advance, device } = await createPreviewFixture();
  const source = { kind: 'sequence', samples, loopCount: Infinity } as const;
  previews.play('editor', { ...source, sequence: buildLoop([{ tMs: 0 }, { tMs: 1000 }]) });
  await advance(500);
  previews.update('editor', { ...source, sequence: buildLoop([{ tMs: 0 }, { tMs: 750 }]) });
  await advance(2500);

  assert.deepEqual(listOnsetTimesMs(device.getRecording()), [0, 750, 2000, 2750]);
});
