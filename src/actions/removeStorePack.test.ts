import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clearLayers } from '@/src/recording/edits/clearLayers';
import { getPads, updatePad } from '@/src/state/currentPads';
import { CONFIRMED } from '@/src/state/dialogStore';
import { editSequence, undoEdit } from '@/src/state/sequenceHistory';
import { assertAtomicChange, snapshotLibrary } from '@/test/fixtures/librarySnapshot';
import { buildPack, buildSequence } from '@/test/fixtures/records';
import {
  findSampleByName,
  launchWithStorePack,
  PACK_VERSION_1,
  publishAndInstall,
  saveSequenceUsing,
  STORE_PACK_ID,
} from '@/test/fixtures/storeApp';
import { answerDialog, relaunchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { clearPad } from './clearPad';
import { removeStorePack } from './removeStorePack';

function removeWithAnswer(app: TestApp, answer: string | null = CONFIRMED) {
  return Promise.all([removeStorePack(app, STORE_PACK_ID), answerDialog(app, answer)]);
}

function savePackUsing(app: TestApp, sampleName: string) {
  const pads = buildPack().pads.map((pad) => ({
    ...pad,
    sampleId: findSampleByName(app, sampleName).id,
  }));
  return app.packs.saveRecords([buildPack({ pads })]);
}

async function assignToPad(app: TestApp, sampleName: string) {
  updatePad(app, 0, { sampleId: findSampleByName(app, sampleName).id });
}

test('deletes the pack with all of its files', async () => {
  const app = await launchWithStorePack();

  await removeWithAnswer(app);

  assert.deepEqual(snapshotLibrary(app), { samples: [], packs: [], sequences: [], filePaths: [] });
});

test('keeps the pack when the user cancels', async () => {
  const app = await launchWithStorePack();

  await removeWithAnswer(app, null);

  assert.deepEqual(snapshotLibrary(app).packs, ['Sub Cellar v1']);
});

for (const [referrer, addReference] of Object.entries({
  sequence: saveSequenceUsing,
  pack: savePackUsing,
  pad: assignToPad,
})) {
  test(`keeps a sample and its audio while a ${referrer} uses it`, async () => {
    const app = await launchWithStorePack();
    await addReference(app, 'Tone 220');

    await removeWithAnswer(app);

    assert.deepEqual(snapshotLibrary(await relaunchTestApp(app)).samples, ['Tone 220']);
    assert.ok(await app.services.files.exists(findSampleByName(app, 'Tone 220').filePath));
  });
}

test('keeps every sample while a damaged sequence might use them', async () => {
  const app = await launchWithStorePack({ files: { 'sequences/damaged.json': '{"name":' } });

  await removeWithAnswer(app);

  assert.equal(snapshotLibrary(app).samples.length, 3);
});

test('keeps every sample while a take is in progress', async (context) => {
  const app = await launchWithStorePack();
  app.transport.record(buildSequence({ layers: [], lengthMs: 0 }));
  context.after(() => app.transport.stop());

  await removeWithAnswer(app);

  assert.equal(snapshotLibrary(app).samples.length, 3);
});

test('deletes a kept sample at the first launch after its last use', async () => {
  const app = await launchWithStorePack();
  await saveSequenceUsing(app, 'Tone 220');
  await removeWithAnswer(app);

  await app.sequences.deleteRecords(['sequence-1']);

  assert.deepEqual(snapshotLibrary(await relaunchTestApp(app)).filePaths, []);
});

test('reuses a kept sample when the pack is installed again', async () => {
  const app = await launchWithStorePack();
  await saveSequenceUsing(app, 'Tone 220');
  const expectedSnapshot = snapshotLibrary(app);
  await removeWithAnswer(app);

  await publishAndInstall(app, PACK_VERSION_1);

  assert.deepEqual(snapshotLibrary(app), expectedSnapshot);
});

test('a removal is all or nothing under a kill at each step', async () => {
  await assertAtomicChange('kill', launchWithStorePack, removeWithAnswer);
});

test('keeps a sample that Undo can bring back', async () => {
  const app = await launchWithStorePack();
  await saveSequenceUsing(app, 'Tone 220');
  editSequence(app, 'sequence-1', { label: 'Clear', apply: clearLayers });

  await removeWithAnswer(app);

  assert.equal(undoEdit(app, 'sequence-1'), 'Clear');
  assert.deepEqual(snapshotLibrary(app).samples, ['Tone 220']);
});

test('while a save is failing, keeps only the samples that the outdated file uses', async () => {
  const app = await launchWithStorePack();
  await assignToPad(app, 'Tone 220');
  await app.writer.flushUpdates();
  app.services.files.injectFault('diskFull');
  clearPad(app, 0);

  await removeWithAnswer(app);

  assert.deepEqual(snapshotLibrary(app).samples, ['Tone 220']);
});

test('the Undo of a toast does not put a deleted sample back on a pad', async () => {
  const app = await launchWithStorePack();
  await assignToPad(app, 'Tone 220');
  clearPad(app, 0);
  await removeWithAnswer(app);

  app.toasts.getState().toast?.action?.onPress();

  assert.equal(getPads(app)[0].sampleId, null);
});
