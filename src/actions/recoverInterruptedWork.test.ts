import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCurrentSequence } from '@/src/state/currentSequence';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { buildSequence } from '@/test/fixtures/records';
import {
  launchTestApp,
  launchWithServices,
  relaunchTestApp,
  startTake,
} from '@/test/fixtures/testApp';

import { createCurrentSequence } from './createSequence';
import { deleteSequenceLayer } from './editLayer';
import { retrySaves } from './retrySaves';

async function recoverTakeOnFullDisk() {
  const killedApp = await launchTestApp();
  await startTake(killedApp);
  await killedApp.services.engine.advanceClock(1500);
  const services = createFakeServices(killedApp.services.device);
  services.files.injectFault('diskFull');
  return launchWithServices(services);
}

test('a take that is recovered on a full disk is recovered again by the next launch', async () => {
  const app = await recoverTakeOnFullDisk();

  assert.equal(getCurrentSequence(await relaunchTestApp(app)).layers.length, 1);
});

test('a take that is recovered on a full disk and then deleted does not return', async () => {
  const app = await recoverTakeOnFullDisk();
  const { id, layers } = getCurrentSequence(app);

  deleteSequenceLayer(app, id, layers[0]);
  app.services.files.clearFault();
  await retrySaves(app);

  assert.deepEqual(getCurrentSequence(await relaunchTestApp(app)).layers, []);
});

test('a damaged take is reported by one launch only', async () => {
  const app = await launchTestApp({ files: { 'takes/take-0.json': 'not JSON' } });

  const nextApp = await relaunchTestApp(app);

  assert.match(app.toasts.getState().toast.message, /damaged/);
  assert.equal(nextApp.toasts.getState().toast, null);
});

test('the previous sequence is current again if new ones were never saved', async () => {
  const sequence = buildSequence();
  const app = await launchTestApp({
    sequences: [sequence],
    settings: { currentSequenceId: sequence.id },
  });
  app.services.files.injectFault('diskFull');

  createCurrentSequence(app);
  createCurrentSequence(app);

  assert.deepEqual(getCurrentSequence(await relaunchTestApp(app)), sequence);
});
