import { sortBy } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecordRepository } from '@/src/storage/recordRepository';
import { sequenceSchema } from '@/src/storage/records/sequence';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { buildSequence } from '@/test/fixtures/records';

import { createCollectionStore } from './collectionStore';
import { createLibraryWriter } from './libraryWriter';

const MUTATIONS_FOR_FIRST_RECORD = 3;
const first = buildSequence({ id: 'first' });
const second = buildSequence({ id: 'second' });

function createCollection(files) {
  const writer = createLibraryWriter(files);
  const repository = createRecordRepository(files, 'sequences', sequenceSchema);
  return { ...createCollectionStore(writer, repository), writer };
}

async function listAfterRelaunch(files) {
  const collection = createCollection(createMemoryFileStore(files.disk));
  await collection.loadRecords();
  return collection.listRecords();
}

async function updateOnFullDisk() {
  const files = createMemoryFileStore();
  const collection = createCollection(files);
  files.injectFault('diskFull');
  collection.updateRecord(first);
  await assert.rejects(collection.writer.flushUpdates(), { message: 'Not enough storage' });
  return { files, collection };
}

test('the last of several quick updates reaches the disk', async () => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);

  ['A', 'B', 'C'].forEach((name) => collection.updateRecord({ ...first, name }));
  await collection.writer.flushUpdates();

  assert.deepEqual(await listAfterRelaunch(files), [{ ...first, name: 'C' }]);
});

test('an update that cannot be saved stays in memory and is flagged', async () => {
  const { collection } = await updateOnFullDisk();

  assert.equal(collection.getRecord('first'), first);
  assert.notEqual(collection.writer.getState().saveFailure, null);
});

test('a failed update is saved by the next flush', async () => {
  const { files, collection } = await updateOnFullDisk();

  files.clearFault();
  await collection.writer.flushUpdates();

  assert.equal(collection.writer.getState().saveFailure, null);
  assert.deepEqual(await listAfterRelaunch(files), [first]);
});

test('saveRecords keeps none of the records when one of them fails', async () => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);
  files.injectFault('diskFull', MUTATIONS_FOR_FIRST_RECORD);

  await assert.rejects(collection.saveRecords([first, second]));

  assert.deepEqual(collection.listRecords(), []);
  assert.deepEqual(files.listFilePaths(), []);
});

test('a change that could not be applied does not overwrite a later update', async (context) => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);
  const movePath = context.mock.method(files, 'movePath');
  // The first move commits the change, and the second applies it.
  movePath.mock.mockImplementationOnce(() => Promise.reject(new Error('EIO')), 1);
  await collection.saveRecords([first, second]);

  collection.updateRecord({ ...first, name: 'Later' });
  await collection.writer.flushUpdates();

  const records = sortBy(await listAfterRelaunch(files), ['id']);
  assert.deepEqual(records, [{ ...first, name: 'Later' }, second]);
});

test('a save of several records keeps a damaged file that one of them replaces', async () => {
  const files = createMemoryFileStore();
  await files.createDirectory('sequences');
  await files.writeText('sequences/first.json', 'not JSON');
  const collection = createCollection(files);
  await collection.loadRecords();

  await collection.saveRecords([first, second]);

  const damagedPath = files.listFilePaths().find((path) => path.endsWith('.damaged'));
  assert.equal(await files.readText(damagedPath), 'not JSON');
});

test('several records can be deleted from a full disk', async () => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);
  await collection.saveRecords([first, second]);
  files.injectFault('diskFull');

  await collection.deleteRecords(['first', 'second']);

  assert.deepEqual(files.listFilePaths(), []);
});

test('a pending update does not bring back a deleted record', async () => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);

  collection.updateRecord(first);
  await collection.deleteRecords(['first']);
  await collection.writer.flushUpdates();

  assert.deepEqual(await listAfterRelaunch(files), []);
});

test('loading does not replace a newer record in memory', async () => {
  const files = createMemoryFileStore();
  await createCollection(files).saveRecords([first]);
  const collection = createCollection(files);

  const loading = collection.loadRecords(['first']);
  collection.updateRecord({ ...first, name: 'Newer' });
  await loading;

  assert.equal(collection.getRecord('first').name, 'Newer');
});
