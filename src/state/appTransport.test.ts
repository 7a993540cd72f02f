import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchTestApp, relaunchTestApp, startTake } from '@/test/fixtures/testApp';

import { getCurrentSequence } from './currentSequence';
import { undoEdit } from './sequenceHistory';

async function launchIntoTake() {
  const app = await launchTestApp();
  await startTake(app);
  return app;
}

test('Undo after three takes leaves the first two as they were', async () => {
  const app = await launchTestApp();
  for (const padIndex of [12, 13, 14]) {
    await startTake(app, padIndex);
    app.transport.stop();
  }
  const { id, layers } = getCurrentSequence(app);

  undoEdit(app, id);

  assert.equal(layers.length, 3);
  assert.deepEqual(getCurrentSequence(app).layers, layers.slice(0, 2));
});

test('going to the background saves the running take', async () => {
  const app = await launchIntoTake();

  app.services.setAppState('background');
  await app.writer.flushUpdates();

  assert.equal(getCurrentSequence(await relaunchTestApp(app)).layers.length, 1);
});

test('choosing another sequence saves the running take to its own', async () => {
  const app = await launchIntoTake();
  const { id } = getCurrentSequence(app);

  app.settings.updateSettings({ currentSequenceId: 'another' });

  assert.equal(app.sequences.getRecord(id).layers.length, 1);
});

test('a take that a full disk refuses stays in memory', async () => {
  const app = await launchIntoTake();
  app.services.files.injectFault('diskFull');

  app.transport.stop();

  await assert.rejects(app.writer.flushUpdates(), { message: 'Not enough storage' });
  assert.equal(getCurrentSequence(app).layers.length, 1);
});

test('the screen stays awake only while the transport runs', async () => {
  const app = await launchIntoTake();
  assert.equal(app.services.calls.isKeptAwake, true);

  app.transport.stop();

  assert.equal(app.services.calls.isKeptAwake, false);
});
