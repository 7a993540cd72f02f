import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchWithEditedPack, SAVED_PACK } from '@/test/fixtures/editedPackApp';
import { answerDialog, relaunchTestApp } from '@/test/fixtures/testApp';

import { renamePack } from './renamePack';

async function renameSavedPack(name: string) {
  const app = await launchWithEditedPack(SAVED_PACK);
  await Promise.all([renamePack(app, SAVED_PACK), answerDialog(app, name)]);
  return (await relaunchTestApp(app)).packs.getRecord(SAVED_PACK.id);
}

test('stores the new name, and none of the unsaved pad edits', async () => {
  assert.deepEqual(await renameSavedPack('Dawn'), { ...SAVED_PACK, name: 'Dawn' });
});

test('does not number an unchanged name', async () => {
  assert.equal((await renameSavedPack('Night'))?.name, 'Night');
});

test('keeps a change that was saved while the prompt was open', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  const result = renamePack(app, SAVED_PACK);
  await app.packs.saveRecords([{ ...SAVED_PACK, bpm: 90 }]);
  await Promise.all([result, answerDialog(app, 'Dawn')]);
  assert.equal(app.packs.getRecord(SAVED_PACK.id)?.bpm, 90);
});
