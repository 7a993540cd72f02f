import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryFileStore, type MemoryFileStore } from '@/test/fakes/memoryFileStore';

import { createChangeJournal } from './changeJournal';
import { serializeRecord } from './recordFormat';

const NEW_RECORD = { id: 'new' };
const OLD_FILES = { 'a/deleted.json': 'old', 'a/replaced.json': 'old' };
const NEW_FILES = {
  'a/replaced.json': serializeRecord(NEW_RECORD),
  'b/added.json': serializeRecord(NEW_RECORD),
};
const CHANGE = {
  saves: Object.keys(NEW_FILES).map((path) => ({ path, record: NEW_RECORD })),
  deletedPaths: ['a/deleted.json'],
};
const APPLY_MUTATION_COUNT = 5;

async function createOldFiles() {
  const files = createMemoryFileStore();
  await files.createDirectory('a');
  for (const [path, text] of Object.entries(OLD_FILES)) {
    await files.writeText(path, text);
  }
  return files;
}

async function readAfterRelaunch({ disk }: MemoryFileStore) {
  const files = createMemoryFileStore(disk);
  await createChangeJournal(files).applyChange();
  const entries = files.listFilePaths().map(async (path) => [path, await files.readText(path)]);
  return Object.fromEntries(await Promise.all(entries));
}

test('a change that a kill left incomplete is discarded', async () => {
  const files = await createOldFiles();
  files.injectFault('kill', 4);

  await assert.rejects(createChangeJournal(files).commitChange(CHANGE));

  assert.deepEqual(await readAfterRelaunch(files), OLD_FILES);
});

test('a committed change is applied on a full disk', async () => {
  const files = await createOldFiles();
  const journal = createChangeJournal(files);
  await journal.commitChange(CHANGE);
  files.injectFault('diskFull');

  await journal.applyChange();

  assert.deepEqual(files.listFilePaths(), Object.keys(NEW_FILES));
});

test('a committed change survives a kill at every step of every launch', async () => {
  const files = await createOldFiles();
  await createChangeJournal(files).commitChange(CHANGE);

  for (let launchCount = 1; launchCount < APPLY_MUTATION_COUNT; launchCount += 1) {
    files.injectFault('kill', 1);
    await assert.rejects(createChangeJournal(files).applyChange(), /killed/);
  }

  assert.deepEqual(await readAfterRelaunch(files), NEW_FILES);
});

test('a cancelled change leaves no file', async () => {
  const files = await createOldFiles();

  const commit = createChangeJournal(files).commitChange(CHANGE, { signal: AbortSignal.abort() });

  await assert.rejects(commit, { name: 'CancelledError' });
  assert.deepEqual(files.listFilePaths(), Object.keys(OLD_FILES));
});
