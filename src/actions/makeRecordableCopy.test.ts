import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPadSample, readPadAudio } from '@/test/fixtures/padAudio';
import { buildStoredFile, encodeMonoTone } from '@/test/fixtures/playOnlySamples';
import { buildPad } from '@/test/fixtures/records';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';
import { buildSine, measureLevelDb } from '@/test/fixtures/testSignals';

import { makeRecordableCopy } from './makeRecordableCopy';

const ORIGINAL = buildStoredFile(encodeMonoTone(1000, 48000), { family: 'loops', bpm: 120 });

function launchWithOriginal() {
  return launchTestApp({ samples: [ORIGINAL], pads: [buildPad({ sampleId: ORIGINAL.sample.id })] });
}

test('a 48 kHz mono file becomes the same tone in 44.1 kHz stereo on the pad', async () => {
  const app = await launchWithOriginal();

  await makeRecordableCopy(app, 0, ORIGINAL.sample);

  const { left, right } = await readPadAudio(app, 0);
  const error = buildSine(1000).left.map((value, frame) => value - left[frame]);
  assert.equal(left.length, 44100);
  assert.ok(measureLevelDb(error.subarray(100, -100)) < -80);
  assert.deepEqual(right, left);
});

test('the copy keeps the family and the tempo', async () => {
  const app = await launchWithOriginal();
  await makeRecordableCopy(app, 0, ORIGINAL.sample);

  const { family, bpm } = getPadSample(app, 0);
  assert.deepEqual({ family, bpm }, { family: 'loops', bpm: 120 });
});

test('the original stays in the library as it was', async () => {
  const app = await launchWithOriginal();
  await makeRecordableCopy(app, 0, ORIGINAL.sample);
  assert.deepEqual(app.samples.getRecord(ORIGINAL.sample.id), ORIGINAL.sample);
});

test('cancelling leaves the pad and the files as they were', async () => {
  const app = await launchWithOriginal();
  const initialPaths = app.services.files.listFilePaths();
  app.tasks.subscribe(({ tasks }) => tasks.at(0)?.controller.abort());

  const { status } = await makeRecordableCopy(app, 0, ORIGINAL.sample);

  assert.equal(status, 'cancelled');
  assert.equal(getPadSample(app, 0).id, ORIGINAL.sample.id);
  assert.deepEqual(app.services.files.listFilePaths(), initialPaths);
});

test('a missing original is reported by name', async () => {
  const app = await launchWithOriginal();
  await app.services.files.deletePath(ORIGINAL.sample.filePath);

  await makeRecordableCopy(app, 0, ORIGINAL.sample);

  assert.match((await answerDialog(app, null)).title, /“imported-file” is missing/);
});
