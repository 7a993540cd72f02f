import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { getCurrentSequence } from '@/src/state/currentSequence';
import { redoEdit, undoEdit } from '@/src/state/sequenceHistory';
import { serializeRecord } from '@/src/storage/recordFormat';
import { createBackup, pickAndOpenProject } from '@/test/fixtures/projectFiles';
import { launchTestApp, relaunchTestApp, startTake, type TestApp } from '@/test/fixtures/testApp';

import { cropSequence } from './cropSequence';
import { duplicateSequence } from './duplicateSequence';
import { deleteSequenceLayer } from './editLayer';
import { fitSequenceToBars } from './fitSequenceToBars';
import { retrySaves } from './retrySaves';

/** Returns an app that is overdubbing a sequence of one layer. Both takes have one hit. */
async function launchIntoOverdub() {
  const app = await launchTestApp();
  await startTake(app, 12);
  app.transport.stop();
  await startTake(app, 13);
  return { app, sequence: getCurrentSequence(app)! };
}

function stopAndListEvents(app: TestApp) {
  app.transport.stop();
  return getCurrentSequence(app)!.layers.flatMap(({ events }) => events);
}

function stopAndListPadIndexes(app: TestApp) {
  return stopAndListEvents(app).map(({ padIndex }) => padIndex);
}

/** Returns the time from the hit of the second take to that of the first, modulo the length. */
function stopAndMeasureIntervalMs(app: TestApp) {
  const [first, second] = stopAndListEvents(app);
  const { lengthMs } = getCurrentSequence(app)!;
  return (first.tMs - second.tMs + lengthMs) % lengthMs;
}

test('Undo during an overdub undoes that take', async () => {
  const { app, sequence } = await launchIntoOverdub();

  undoEdit(app, sequence.id);

  assert.equal(app.transport.getState().status, 'playing');
  assert.deepEqual(stopAndListPadIndexes(app), [12]);
});

test('Redo restores a take that was undone while it ran', async () => {
  const { app, sequence } = await launchIntoOverdub();
  undoEdit(app, sequence.id);

  redoEdit(app, sequence.id);

  assert.deepEqual(stopAndListPadIndexes(app), [12, 13]);
});

test('deleting the only layer keeps the running take', async () => {
  const { app, sequence } = await launchIntoOverdub();

  deleteSequenceLayer(app, sequence.id, sequence.layers[0]);

  assert.deepEqual(stopAndListPadIndexes(app), [13]);
});

test('Crop moves the running take with the other layers', async () => {
  const expectedMs = stopAndMeasureIntervalMs((await launchIntoOverdub()).app);
  const { app, sequence } = await launchIntoOverdub();

  await cropSequence(app, sequence.id, { startMs: 100, endMs: 500 });

  assert.equal(stopAndMeasureIntervalMs(app), expectedMs);
});

test('Fit to bars moves the running take with the other layers', async () => {
  const expectedMs = stopAndMeasureIntervalMs((await launchIntoOverdub()).app);
  const { app, sequence } = await launchIntoOverdub();

  await fitSequenceToBars(app, sequence);

  assert.equal(stopAndMeasureIntervalMs(app), expectedMs);
});

test('a duplicate includes the running take', async () => {
  const { app, sequence } = await launchIntoOverdub();

  await duplicateSequence(app, sequence.id);

  assert.equal(app.sequences.listRecords()[1].layers.length, 2);
});

test('a backup includes the running take', async () => {
  const { app } = await launchIntoOverdub();
  const receiver = await launchTestApp();

  await pickAndOpenProject(receiver, await createBackup(app));

  assert.equal(receiver.sequences.listRecords()[0].layers.length, 2);
});

test('a take that was saved by a retry and then undone is not recovered at launch', async () => {
  const app = await launchTestApp();
  await startTake(app);
  await app.services.engine.advanceClock(1500);
  app.services.files.injectFault('diskFull');
  app.transport.stop();
  await setImmediate();
  app.services.files.clearFault();
  await retrySaves(app);

  undoEdit(app, getCurrentSequence(app)!.id);
  await setImmediate();

  assert.deepEqual(getCurrentSequence(await relaunchTestApp(app))?.layers, []);
});

test('a recovered take brings its sequence out of Recently Deleted', async () => {
  const { app, sequence } = await launchIntoOverdub();
  await app.services.engine.advanceClock(1500);
  const outdatedSequence = { ...sequence, deletedAt: '2020-01-01T00:00:00.000Z' };
  await app.services.files.writeText(
    `sequences/${sequence.id}.json`,
    serializeRecord(outdatedSequence),
  );

  assert.equal(getCurrentSequence(await relaunchTestApp(app))?.layers.length, 2);
});
