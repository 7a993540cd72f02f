import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecordRepository } from '@/src/storage/recordRepository';
import { sequenceSchema } from '@/src/storage/records/sequence';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { buildSequence } from '@/test/fixtures/records';

import { createCollectionStore } from './collectionStore';

const MUTATIONS_FOR_FIRST_RECORD = 3;
const first = buildSequence({ id: 'first' });
const second = buildSequence({ id: 'second' });

function createCollection(files) {
  return createCollectionStore(createRecordRepository(files, 'sequences', sequenceSchema));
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
  await assert.rejects(collection.flushUpdates(), { message: 'Not enough storage' });
  return { files, collection };
}

test('the last of several quick updates reaches the disk', async () => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);

  ['A', 'B', 'C'].forEach((name) => collection.updateRecord({ ...first, name }));
  await collection.flushUpdates();

  assert.deepEqual(await listAfterRelaunch(files), [{ ...first, name: 'C' }]);
});

test('an update that cannot be saved stays in memory and is flagged', async () => {
  const { collection } = await updateOnFullDisk();

  assert.equal(collection.getRecord('first'), first);
  assert.notEqual(collection.getState().saveFailure, null);
});

test('a failed update is saved by the next flush', async () => {
  const { files, collection } = await updateOnFullDisk();

  files.clearFault();
  await collection.flushUpdates();

  assert.equal(collection.getState().saveFailure, null);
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

test('a pending update does not bring back a deleted record', async () => {
  const files = createMemoryFileStore();
  const collection = createCollection(files);

  collection.updateRecord(first);
  await collection.deleteRecords(['first']);
  await collection.flushUpdates();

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
