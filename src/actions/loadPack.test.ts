import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCurrentPack, getPads } from '@/src/state/currentPads';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { EDITED_LABEL, launchWithEditedPack, SAVED_PACK } from '@/test/fixtures/editedPackApp';
import { answerDialog, launchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { loadPack } from './loadPack';

async function loadWithAnswers(app: TestApp, packId: string, answers: (string | null)[]) {
  const result = loadPack(app, packId);
  for (const answer of answers) {
    await answerDialog(app, answer);
  }
  return result;
}

test('replaces unedited pads without asking', async () => {
  const app = await launchTestApp({ packs: [SAVED_PACK] });
  await loadPack(app, SAVED_PACK.id);
  assert.deepEqual(getPads(app), SAVED_PACK.pads);
});

test('Cancel keeps the edited pads', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  await loadWithAnswers(app, DEFAULT_PACK.id, [null]);
  assert.equal(getPads(app)[0].label, EDITED_LABEL);
});

test('Discard loads the pack and saves nothing', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  await loadWithAnswers(app, DEFAULT_PACK.id, ['discard']);
  assert.deepEqual(getPads(app), DEFAULT_PACK.pads);
  assert.deepEqual(app.packs.getRecord(SAVED_PACK.id), SAVED_PACK);
});

test('Save updates the saved pack before it loads the other', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  await loadWithAnswers(app, DEFAULT_PACK.id, ['save']);
  assert.equal(app.packs.getRecord(SAVED_PACK.id)?.pads[0].label, EDITED_LABEL);
  assert.equal(getCurrentPack(app), DEFAULT_PACK);
});

test('Save puts edits to a built-in pack in a copy', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  await loadWithAnswers(app, SAVED_PACK.id, ['save', 'Copy']);
  const copy = app.packs.listRecords().find(({ name }) => name === 'Copy');
  assert.equal(copy?.pads[0].label, EDITED_LABEL);
});

test('Save keeps the edits when the same pack is loaded again', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  await loadWithAnswers(app, SAVED_PACK.id, ['save']);
  assert.equal(getPads(app)[0].label, EDITED_LABEL);
});

test('keeps the edited pads when the name prompt is cancelled', async () => {
  const app = await launchWithEditedPack(DEFAULT_PACK);
  await loadWithAnswers(app, SAVED_PACK.id, ['save', null]);
  assert.equal(getPads(app)[0].label, EDITED_LABEL);
});

test('keeps the edited pads when saving them fails', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  app.services.files.injectFault('diskFull');
  await loadWithAnswers(app, DEFAULT_PACK.id, ['save']);
  assert.equal(getPads(app)[0].label, EDITED_LABEL);
});
