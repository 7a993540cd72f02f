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
