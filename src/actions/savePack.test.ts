import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCurrentPack, getPads, hasUnsavedPadEdits } from '@/src/state/currentPads';
import { CONFIRMED } from '@/src/state/dialogStore';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import {
  DOWNLOADED_PACK,
  EDITED_LABEL,
  launchWithEditedPack,
  SAVED_PACK,
} from '@/test/fixtures/editedPackApp';
import { buildPack } from '@/test/fixtures/records';
import { answerDialog, relaunchTestApp } from '@/test/fixtures/testApp';

import { overwritePack, saveAsNewPack, savePadEdits } from './savePack';

test('a new pack becomes the current one, with no unsaved edits', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  await Promise.all([saveAsNewPack(app), answerDialog(app, 'Dawn')]);
  assert.equal(getCurrentPack(app)?.name, 'Dawn');
  assert.equal(hasUnsavedPadEdits(getPads(app), getCurrentPack(app)), false);
});

test('a name that is taken gets a number', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  await Promise.all([saveAsNewPack(app), answerDialog(app, 'Night')]);
  assert.equal(getCurrentPack(app)?.name, 'Night 2');
});

test('the copy of a store pack keeps its key and tempo, and no link to the store', async () => {
  const app = await launchWithEditedPack(DOWNLOADED_PACK);
  await Promise.all([savePadEdits(app), answerDialog(app, 'Copy')]);

  const copy = getCurrentPack(app)!;
  const { key, bpm } = DOWNLOADED_PACK;
  const { id, updatedAt } = copy;
  assert.deepEqual(copy, buildPack({ id, updatedAt, name: 'Copy', pads: getPads(app), key, bpm }));
});

test('Overwrite stores the current pads in the chosen pack', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  await Promise.all([overwritePack(app, SAVED_PACK), answerDialog(app, CONFIRMED)]);
  assert.equal(
    (await relaunchTestApp(app)).packs.getRecord(SAVED_PACK.id)?.pads[0].label,
    EDITED_LABEL,
  );
});

test('Overwrite changes nothing without confirmation', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  await Promise.all([overwritePack(app, SAVED_PACK), answerDialog(app, null)]);
  assert.deepEqual(app.packs.getRecord(SAVED_PACK.id), SAVED_PACK);
});

test('Overwrite fails for a store pack', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  assert.equal((await overwritePack(app, DOWNLOADED_PACK)).status, 'failed');
});
