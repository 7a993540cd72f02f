import { omit } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BYTES_PER_MB } from '@/src/catalogue/archive/archiveLimits';
import { getFileName } from '@/src/storage/paths';
import { snapshotLibrary } from '@/test/fixtures/librarySnapshot';
import {
  createBackup,
  getLastSharedFile,
  pickAndOpenProject,
  PROJECT_LIBRARY,
} from '@/test/fixtures/projectFiles';
import { buildPad } from '@/test/fixtures/records';
import { answerDialog, launchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { shareLibraryBackup, sharePackFile, shareSequenceFile } from './shareProjectFile';

const [sequence] = PROJECT_LIBRARY.sequences;

/** Opens the shared file on a fresh install and lists the names in it. */
async function listSharedContents(sender: TestApp) {
  const receiver = await launchTestApp();
  await pickAndOpenProject(receiver, getLastSharedFile(sender).bytes);
  return omit(snapshotLibrary(receiver), ['filePaths']);
}

async function assertBackupFails(app: TestApp, expectedTitle: string | undefined) {
  const expectedSnapshot = snapshotLibrary(app);

  await shareLibraryBackup(app);

  assert.equal(app.dialogs.getState().queue.at(0)?.title, expectedTitle);
  assert.deepEqual(app.services.calls.sharedFiles, []);
  assert.deepEqual(snapshotLibrary(app), expectedSnapshot);
}

test('a sequence file holds the sequence and only its samples', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);

  await shareSequenceFile(app, sequence.id);

  assert.deepEqual(await listSharedContents(app), {
    samples: ['Growl'],
    packs: [],
    sequences: ['Drop'],
  });
});

test('a pack file holds the pack and only its samples', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);

  await sharePackFile(app, 'pack-1');

  assert.deepEqual(await listSharedContents(app), {
    samples: ['Growl'],
    packs: ['Night'],
    sequences: [],
  });
});

test('a backup holds everything but Recently Deleted', async () => {
  const deleted = {
    ...sequence,
    id: 'deleted',
    name: 'Deleted',
    deletedAt: new Date().toISOString(),
  };
  const app = await launchTestApp({ ...PROJECT_LIBRARY, sequences: [sequence, deleted] });

  await shareLibraryBackup(app);

  assert.deepEqual(await listSharedContents(app), {
    samples: ['Growl', 'Unused'],
    packs: ['Night'],
    sequences: ['Drop'],
  });
});

test('replaces the characters that a file name cannot hold', async () => {
  const app = await launchTestApp({
    ...PROJECT_LIBRARY,
    sequences: [{ ...sequence, name: 'Drop 1/2 [VIP] 🔊' }],
  });

  await shareSequenceFile(app, sequence.id);

  assert.match(
    getFileName(getLastSharedFile(app).path),
    /^Drop 1-2 -VIP- 🔊-\d{8}-\d{4}\.wubsmith\.zip$/,
  );
});

test('leaves out a sample with damaged audio, names it, and writes a file that opens', async () => {
  const app = await launchTestApp({
    ...PROJECT_LIBRARY,
    files: { 'samples/sample-1.wav': 'damaged' },
  });

  const [, dialog] = await Promise.all([shareLibraryBackup(app), answerDialog(app, null)]);

  assert.deepEqual(dialog.kind === 'alert' && dialog.items, ['Growl']);
  assert.deepEqual(await listSharedContents(app), {
    samples: ['Unused'],
    packs: ['Night'],
    sequences: ['Drop'],
  });
});

test('refuses to write a project that exceeds the limits for opening', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);
  app.services.files.getByteCount = async () => 129 * BYTES_PER_MB;

  await assertBackupFails(app, 'This project file is too large');
});

test('deletes the partial file when the disk fills', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);
  app.services.files.injectFault('diskFull', 10);

  await assertBackupFails(app, 'Not enough storage');
});

test('leaves nothing and shows no error when the user cancels', async () => {
  const app = await launchTestApp(PROJECT_LIBRARY);
  app.tasks.subscribe(({ tasks }) => tasks.at(0)?.controller.abort());

  await assertBackupFails(app, undefined);
});

test('a backup holds unsaved pad edits as a pack', async () => {
  const pad = buildPad({ label: 'Edited' });
  const sender = await launchTestApp({ samples: PROJECT_LIBRARY.samples, pads: [pad] });
  const receiver = await launchTestApp();

  await pickAndOpenProject(receiver, await createBackup(sender));

  const pack = receiver.packs.listRecords().find(({ name }) => name === 'Unsaved pads');
  assert.equal(pack?.pads[0].label, 'Edited');
});
