import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads } from '@/src/state/currentPads';
import { CONFIRMED } from '@/src/state/dialogStore';
import {
  DOWNLOADED_PACK,
  EDITED_LABEL,
  launchWithEditedPack,
  SAVED_PACK,
} from '@/test/fixtures/editedPackApp';
import { answerDialog, relaunchTestApp } from '@/test/fixtures/testApp';

import { deletePack } from './deletePack';

for (const pack of [SAVED_PACK, DOWNLOADED_PACK]) {
  test(`deletes the loaded ${pack.origin} pack and keeps the pads`, async () => {
    const app = await launchWithEditedPack(pack);
    await Promise.all([deletePack(app, pack), answerDialog(app, CONFIRMED)]);

    const relaunched = await relaunchTestApp(app);
    assert.equal(relaunched.packs.getRecord(pack.id), undefined);
    assert.equal(getPads(relaunched)[0].label, EDITED_LABEL);
  });
}

test('keeps the pack without confirmation', async () => {
  const app = await launchWithEditedPack(SAVED_PACK);
  await Promise.all([deletePack(app, SAVED_PACK), answerDialog(app, null)]);
  assert.ok(app.packs.getRecord(SAVED_PACK.id));
});
