import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { PROJECT_LIBRARY } from '@/test/fixtures/projectFiles';
import { launchTestApp } from '@/test/fixtures/testApp';

import { exportSequence } from './exportSequence';
import { shareLibraryBackup } from './shareProjectFile';
import { startFromDemo } from './startFromDemo';

function runTwice(action: () => Promise<unknown>) {
  return Promise.all([action(), action()]);
}

test('a double tap on Export writes one file', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);

  await runTwice(() => exportSequence(app, 'sequence-1', { startMs: 0, endMs: 500, loopCount: 1 }));

  assert.equal(app.exports.listRecords().length, 1);
});

test('a double tap on the backup shares one file', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);

  await runTwice(() => shareLibraryBackup(app));

  assert.equal(app.services.calls.sharedFiles.length, 1);
});

test('a double tap on Start from demo creates one sequence', async () => {
  const app = await launchTestApp();

  await runTwice(() => startFromDemo(app, DEFAULT_PACK));

  assert.equal(app.sequences.listRecords().length, 1);
});
